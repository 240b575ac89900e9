import { useEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** Longer than the gap between two keys, or two steps of a drag. */
const PAUSE_MS = 400;

/** A copy of the store that follows it at the given pace, and catches up whenever that changes. */
export function useRelay<Store extends StoreApi<object>>(
  store: Store,
  pace: 'at once' | 'after a pause' | 'never',
): Store {
  const [relay] = useState(() => createStore(store.getState));

  useEffect(() => {
    if (pace === 'never') return;
    let pause: ReturnType<typeof setTimeout> | undefined;
    const passOn = () => relay.setState(store.getState(), true);
    function passOnLater() {
      clearTimeout(pause);
      pause = setTimeout(passOn, PAUSE_MS);
    }

    passOn();
    const unsubscribe = store.subscribe(pace === 'at once' ? passOn : passOnLater);
    return () => {
      unsubscribe();
      clearTimeout(pause);
    };
  }, [store, relay, pace]);

  return useMemo(() => ({ ...store, getState: relay.getState, subscribe: relay.subscribe }), [store, relay]);
}
