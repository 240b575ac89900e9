import { Dimensions } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import { buildRows } from '@/context/columns/buildRows';
import type { Column, ColumnQuery } from '@/context/columns/columnsStore';
import { listEntries } from '@/context/columns/listEntries';
import { joinClusters } from '@/context/coverage/analyzeText';
import { sampleOf } from '@/context/coverage/fontSample';
import { languagesWithCodes } from '@/context/languages/languageStore';
import { usualLineHeight } from '@/context/sample/sampleLayout';
import { useStores } from './useStores';

/** About a line. The first use of a glyph in a font is what takes time. */
const CLUSTERS_WARMED = 80;

/**
 * Gives the props of controls that fill a column with other fonts. They act on release, and use the time
 * that they are held for to load the faces that will then be in view.
 */
export function useColumnChoice(column: number) {
  const { platform, columns, catalog, coverage, favorites, languages, settings, faces, faceQueue } =
    useStores();
  const current = () => columns.getState().columns[column];

  async function warmUp(font: Font) {
    const { fontFamily } = await faces.load(font);
    const { runs } = sampleOf(font, coverage.getState().text, false, CLUSTERS_WARMED);
    platform.measure(fontFamily, joinClusters(runs));
  }

  function loadFirstFaces({ query, tab, expansion }: Column) {
    const { groupByFamily, sizePt } = settings.getState();
    const entries = listEntries(query, {
      library: catalog.getState().library,
      groupByFamily,
      starred: favorites.getState().starred,
      languages: languagesWithCodes(languages.getState().languages, query.languages),
      canWrite: languages.canWrite,
    });
    const { rows } = buildRows(entries, coverage.getState().verdicts, tab, expansion);
    const mostInView = Dimensions.get('window').height / (TOUCH_TARGET + usualLineHeight(sizePt));
    for (const { font } of rows.slice(0, mostInView)) {
      // The font's row reports a failure.
      if (!faces.peek(font)) faceQueue(() => void warmUp(font).catch(() => {}));
    }
  }

  return {
    chooseQuery: (changesTo: (query: ColumnQuery) => Partial<ColumnQuery>, onChosen?: () => void) => ({
      delayPressIn: 0,
      onPressIn() {
        const { query } = current();
        loadFirstFaces({ ...current(), query: { ...query, ...changesTo(query) } });
      },
      onPress() {
        columns.setQuery(column, changesTo(current().query));
        onChosen?.();
      },
    }),

    chooseTab: (tab: Column['tab']) => ({
      delayPressIn: 0,
      onPressIn: () => loadFirstFaces({ ...current(), tab }),
      onPress() {
        if (tab !== current().tab) columns.setTab(column, tab);
      },
    }),
  };
}
