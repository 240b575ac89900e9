import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

export function usePageTitle(title: string | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = title ? `${title} · Sidebearing` : 'Sidebearing';
    }, [title]),
  );
}
