import { createStore } from 'zustand';
import type {
  CatalogChanges,
  CatalogReport,
  FontErrorCode,
  FontServices,
} from '@/modules/font-catalog/types';
import { errorCode } from './errorCode';
import { createLibraryBuilder, type Library } from './library';

interface CatalogState extends Pick<CatalogReport, 'phase' | 'unreadable' | 'scanned' | 'total'> {
  library: Library;
  failure: FontErrorCode | null;
}

export function createCatalogStore({ catalog, platform }: FontServices, onFontsReplaced: () => void) {
  const buildLibrary = createLibraryBuilder();
  let records: CatalogReport['fonts'] = [];
  let hasWholeList = false;
  let latestRequest = 0;

  const store = createStore<CatalogState>(() => ({
    phase: 'scanning',
    unreadable: [],
    scanned: 0,
    total: 0,
    library: buildLibrary(records),
    failure: null,
  }));

  function libraryOf(fonts: CatalogReport['fonts']): Library {
    if (fonts === records) return store.getState().library;
    records = fonts;
    return buildLibrary(fonts);
  }

  /** Resolves to what changed, or to null if the catalog failed or a later call took over. */
  async function load({ rescan = false } = {}): Promise<CatalogChanges | null> {
    const request = ++latestRequest;
    let changes: CatalogChanges = { added: 0, removed: 0, updated: 0 };
    if (records.length === 0 || store.getState().failure)
      store.setState({ phase: 'scanning', failure: null });

    function onReport({ fonts, changes: reportedChanges, ...progress }: CatalogReport) {
      if (request !== latestRequest) return;
      changes = reportedChanges;
      if (fonts !== records && changes.updated + changes.removed > 0) onFontsReplaced();
      // A list that was whole stays so while it is scanned again.
      const isPartial = progress.phase === 'scanning';
      store.setState({ ...progress, library: libraryOf(isPartial && hasWholeList ? records : fonts) });
    }

    try {
      const fonts = await catalog.list({ rescan, onReport });
      if (request !== latestRequest) return null;
      hasWholeList = true;
      if (store.getState().phase === 'scanning')
        store.setState({ phase: 'complete', library: libraryOf(fonts) });
      return changes;
    } catch (error) {
      if (request === latestRequest) store.setState({ failure: errorCode(error) });
      return null;
    }
  }

  return {
    ...store,
    load,
    coverage: catalog.coverage.bind(catalog),
    requestAccess: () =>
      platform.requestAccess().then(
        () => load(),
        (error: unknown) => store.setState({ failure: errorCode(error) }),
      ),
  };
}

export type CatalogStore = ReturnType<typeof createCatalogStore>;
