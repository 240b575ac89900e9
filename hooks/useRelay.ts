import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** Longer than the gap between two keys, or two steps of a drag. */
const CATCH_UP_AFTER_MS = 400;

/**
 * The store as a part of a screen hears it: at once while that part is in view, after a pause while it is
 * scrolled away, and not at all until its screen is on top again.
 */
export function useRelay<Store extends StoreApi<object>>(store: Store, isInView: boolean): Store {
  const [relay] = useState(() => createStore(store.getState));

  useFocusEffect(
    useCallback(() => {
      let pause: ReturnType<typeof setTimeout> | undefined;
      const passOn = () => relay.setState(store.getState(), true);
      function passOnLater() {
        clearTimeout(pause);
        pause = setTimeout(passOn, CATCH_UP_AFTER_MS);
      }

      passOn();
      const unsubscribe = store.subscribe(isInView ? passOn : passOnLater);
      return () => {
        unsubscribe();
        clearTimeout(pause);
      };
    }, [store, relay, isInView]),
  );

  return useMemo(() => ({ ...store, subscribe: relay.subscribe }), [store, relay]);
}
