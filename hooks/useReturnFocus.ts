import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import { Platform, type FocusEvent, type View } from 'react-native';

/**
 * Browsers drop the focus when a screen is covered. This gives it back to the control that last had it,
 * or at first to `initialRef`. Put the returned handler on the screen's root.
 */
export function useReturnFocus(initialRef?: RefObject<View | null>) {
  const lastFocused = useRef<Pick<View, 'focus'>>(null);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') (lastFocused.current ?? initialRef?.current)?.focus();
    }, [initialRef]),
  );

  return (event: FocusEvent) => {
    lastFocused.current = event.target;
  };
}
