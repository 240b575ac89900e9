import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useStores } from './useStores';

/** Fonts may have come or gone while the app was away. A browser's list is fixed until it restarts. */
export function useRecheckOnForeground() {
  const { catalog } = useStores();

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && catalog.getState().phase !== 'scanning') catalog.load();
    });
    return () => subscription.remove();
  }, [catalog]);
}
