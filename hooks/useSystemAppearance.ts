import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { palettes } from '@/constants/theme';
import { useSettings } from './useStores';
import { useScheme } from './useTheme';

/** Makes what the system draws (keyboard, share sheet, the ground behind a rotation) match the app. */
export function useSystemAppearance() {
  const appearance = useSettings((settings) => settings.appearance);
  const scheme = useScheme();

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);
}
