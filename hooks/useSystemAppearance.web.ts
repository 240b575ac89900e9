import { useLayoutEffect } from 'react';
import { palettes } from '@/constants/theme';
import { useScheme } from './useTheme';

/** Makes what the browser draws (scroll bars, title bar, focus ring) match the app. */
export function useSystemAppearance() {
  const scheme = useScheme();

  useLayoutEffect(() => {
    const { background, accent } = palettes[scheme];
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    style.backgroundColor = background;
    style.setProperty('--focus-ring', accent);
    document
      .querySelectorAll('meta[name=theme-color]')
      .forEach((meta) => meta.setAttribute('content', background));
  }, [scheme]);
}
