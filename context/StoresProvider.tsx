import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import type { FontServices } from '@/modules/font-catalog/types';
import { onWriteInOtherTab } from './storage/otherTabs';
import { createStores, type Stores } from './stores';

export const StoresContext = createContext<Stores | null>(null);

/** Shows its children once the stored state is back, so that defaults never flash. */
export function StoresProvider({ services, children }: PropsWithChildren<{ services: FontServices }>) {
  const [stores] = useState(() => createStores(services));
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    stores.catalog.load();
    stores.restore().finally(() => setRestored(true));
    return onWriteInOtherTab(() => {
      stores.favorites.load();
      stores.recents.load();
    });
  }, [stores]);

  return isRestored && <StoresContext value={stores}>{children}</StoresContext>;
}
