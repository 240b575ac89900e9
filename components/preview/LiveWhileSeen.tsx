import { useMemo, type PropsWithChildren } from 'react';
import { StoresContext } from '@/context/StoresProvider';
import { useRelay } from '@/hooks/useRelay';
import { useStores } from '@/hooks/useStores';

interface Props extends PropsWithChildren {
  /** No other screen covers this one. */
  isOnTop: boolean;
  isInView: boolean;
}

/**
 * Spares a column changes while it cannot be seen. Beneath another screen its rows must not change at all:
 * a browser measures them as flat there, so its list would mount every one to fill the view.
 */
export function LiveWhileSeen({ isOnTop, isInView, children }: Props) {
  const stores = useStores();
  const pace = isOnTop && isInView ? 'at once' : 'after a pause';
  const coverage = useRelay(stores.coverage, isOnTop ? pace : 'never');
  const catalog = useRelay(stores.catalog, isOnTop ? 'at once' : 'never');
  const favorites = useRelay(stores.favorites, isOnTop ? 'at once' : 'never');
  // A swipe back from Settings uncovers the rows, which must have the new colours by then.
  const settings = useRelay(stores.settings, pace);
  const relayed = useMemo(
    () => ({ ...stores, coverage, catalog, favorites, settings }),
    [stores, coverage, catalog, favorites, settings],
  );
  return <StoresContext value={relayed}>{children}</StoresContext>;
}
