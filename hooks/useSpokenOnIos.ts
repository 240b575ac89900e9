import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so a view that is one elsewhere speaks its changes through this. */
export function useSpokenOnIos(message: string | undefined) {
  const spoken = useRef(message);

  useEffect(() => {
    if (Platform.OS === 'ios' && message && message !== spoken.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
    spoken.current = message;
  }, [message]);
}
