import { useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import type { Scheme } from '@/constants/theme';
import { customTheme, type Theme } from '@/context/theme/colors';
import { ThemeContext } from '@/context/theme/ThemeContext';
import { useSettings } from './useStores';

export const useTheme = () => useContext(ThemeContext);

export function useScheme(): Scheme {
  const appearance = useSettings((settings) => settings.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? system : appearance;
}

/** The theme of areas that show samples: the app's own, or one made from the user's colours. */
export function useSampleTheme(): Theme {
  const theme = useTheme();
  const isCustom = useSettings((settings) => settings.colorMode === 'custom');
  const text = useSettings((settings) => settings.textColor);
  const background = useSettings((settings) => settings.backgroundColor);
  return useMemo(
    () => (isCustom ? customTheme(text, background) : theme),
    [isCustom, text, background, theme],
  );
}
