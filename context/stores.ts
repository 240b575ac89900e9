import { Platform } from 'react-native';
import { SAMPLE_MAX_CHARACTERS } from '@/constants/limits';
import type { FontServices } from '@/modules/font-catalog/types';
import { createCatalogStore } from './catalog/catalogStore';
import { createFontCache } from './catalog/fontCache';
import { createColumnsStore } from './columns/columnsStore';
import { createCoverageStore } from './coverage/coverageStore';
import { createFavoritesStore } from './favorites/favoritesStore';
import { createLanguageStore } from './languages/languageStore';
import { createDraftStore } from './sample/draftStore';
import { createHeldSizeStore } from './sample/heldSizeStore';
import { createMeasureOnce } from './sample/measureOnce';
import { createPaintQueue } from './sample/paintQueue';
import { createRecentsStore } from './sample/recentsStore';
import { createSettingsStore } from './settings/settingsStore';
import { createSheetStore } from './sheets/sheetStore';
import type { StorageRecovery } from './storage/storedStore';
import { createToastStore } from './toasts/toastStore';
import { counted } from './wording';

export function createStores(services: FontServices) {
  const { platform } = services;
  const toasts = createToastStore();
  const recovery: StorageRecovery = {
    makeRoom: () => platform.dropSnapshot(),
    onWriteFailed: () => toasts.show("Couldn't save. The change holds until you close the app."),
  };
  const settings = createSettingsStore(recovery);
  const columns = createColumnsStore(recovery);
  const favorites = createFavoritesStore(recovery);
  const recents = createRecentsStore(recovery);
  const faces = createFontCache((postScriptName) =>
    platform.loadFace(postScriptName, { size: settings.getState().sizePt }),
  );
  const details = createFontCache((postScriptName) => platform.readDetails(postScriptName));
  const catalog = createCatalogStore(services, () => {
    faces.clear();
    details.clear();
  });
  const languages = createLanguageStore(catalog);
  const coverage = createCoverageStore(settings, catalog);

  return {
    platform,
    toasts,
    settings,
    columns,
    favorites,
    recents,
    catalog,
    languages,
    coverage,
    draft: createDraftStore(settings, recents, {
      onCut: () => toasts.show(`The sample was cut to ${counted(SAMPLE_MAX_CHARACTERS, 'character')}`),
      onLikelyText: coverage.judgeAhead,
    }),
    faces,
    details,
    heldSizes: createHeldSizeStore(settings, columns, Platform.OS === 'web'),
    measureOnce: createMeasureOnce(platform),
    // A browser blocks for milliseconds to find one face among thousands.
    faceQueue: createPaintQueue({ batchMs: 60 }),
    textQueue: createPaintQueue({ batchMs: 0 }),
    sheets: createSheetStore(),

    /** Reads everything that the first screen depends on. */
    async restore() {
      await Promise.all([settings.load(), columns.load(), favorites.load(), recents.load()]);
      if (columns.getState().columns.some(({ query }) => query.languages.length > 0)) await languages.load();
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
