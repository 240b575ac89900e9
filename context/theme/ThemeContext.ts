import { createContext } from 'react';
import { palettes, type Scheme } from '@/constants/theme';
import type { Theme } from './colors';

export const automaticThemes: Record<Scheme, Theme> = {
  light: { ...palettes.light, sampleInk: palettes.light.ink },
  dark: { ...palettes.dark, sampleInk: palettes.dark.ink },
};

export const ThemeContext = createContext(automaticThemes.light);
