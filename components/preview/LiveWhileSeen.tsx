import { useMemo, type PropsWithChildren } from 'react';
import { StoresContext } from '@/context/StoresProvider';
import { useRelay } from '@/hooks/useRelay';
import { useStores } from '@/hooks/useStores';

/** Spares its children each change of text or setting while they cannot be seen. They catch up later. */
export function LiveWhileSeen({ isInView, children }: PropsWithChildren<{ isInView: boolean }>) {
  const stores = useStores();
  const coverage = useRelay(stores.coverage, isInView);
  const settings = useRelay(stores.settings, isInView);
  const relayed = useMemo(() => ({ ...stores, coverage, settings }), [stores, coverage, settings]);
  return <StoresContext value={relayed}>{children}</StoresContext>;
}
