import { createContext, useContext } from 'react';
import type { ViewProps } from 'react-native';

/** Hears where in the window the press is. */
export type OnHold = (x: number, y: number) => void;

export const ClaimPressContext = createContext<(onHold: OnHold | null) => false>(() => false);

/** Props for a view inside a `LongPressArea`. Of the views under a press, the innermost hears of it. */
export function useLongPress(onHold: OnHold): Pick<ViewProps, 'onStartShouldSetResponderCapture'> {
  const claim = useContext(ClaimPressContext);
  return { onStartShouldSetResponderCapture: () => claim(onHold) };
}
