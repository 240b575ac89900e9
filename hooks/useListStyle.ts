import { useMemo } from 'react';
import { useTheme } from './useTheme';

/** Fills its parent. A browser scrolls a list without drawing it again only if its ground is opaque. */
export function useListStyle() {
  const { surface } = useTheme();
  return useMemo(() => ({ flex: 1, backgroundColor: surface }), [surface]);
}
