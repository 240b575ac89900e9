import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { createStore } from 'zustand';
import { StoresContext } from '@/context/StoresProvider';
import { useStores } from '@/hooks/useStores';

/** Its children hear of a new text only while their screen is on top, and catch up when it returns. */
export function TextWhileFocused({ children }: PropsWithChildren) {
  const stores = useStores();
  const { coverage } = stores;
  const [relay] = useState(() => createStore(coverage.getState));

  useFocusEffect(
    useCallback(() => {
      const passOn = () => relay.setState(coverage.getState(), true);
      passOn();
      return coverage.subscribe(passOn);
    }, [coverage, relay]),
  );

  const relayed = useMemo(
    () => ({ ...stores, coverage: { ...coverage, subscribe: relay.subscribe } }),
    [stores, coverage, relay],
  );
  return <StoresContext value={relayed}>{children}</StoresContext>;
}
