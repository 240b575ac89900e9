import type { PropsWithChildren } from 'react';
import { useCatalog } from '@/hooks/useStores';
import { CatalogNotice } from './CatalogNotice';

export const useHasFonts = () => useCatalog(({ failure, library }) => !failure && library.fonts.length > 0);

/** Shows its children once there are fonts, and until then why there are none. */
export function CatalogGate({ children }: PropsWithChildren) {
  return useHasFonts() ? children : <CatalogNotice />;
}
