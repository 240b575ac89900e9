import { useMemo } from 'react';
import { buildRows } from '@/context/columns/buildRows';
import { selectEntries } from '@/context/columns/selectEntries';
import { sortEntries } from '@/context/columns/sortEntries';
import { useChosenLanguages } from './useLanguages';
import { useCatalog, useColumn, useCoverage, useFavorites, useSettings, useStores } from './useStores';

export function useColumnRows(column: number) {
  const { canWrite } = useStores().languages;
  const library = useCatalog((catalog) => catalog.library);
  const verdicts = useCoverage((coverage) => coverage.verdicts);
  const groupByFamily = useSettings((settings) => settings.groupByFamily);
  const query = useColumn(column, (state) => state.query);
  const tab = useColumn(column, (state) => state.tab);
  const expansion = useColumn(column, (state) => state.expansion);
  const languages = useChosenLanguages(query.languages);
  // Only a shortlist depends on the stars, so a star leaves other columns alone.
  const starred = useFavorites((favorites) => (query.favoritesOnly ? favorites.starred : null));

  const entries = useMemo(() => {
    const passing = selectEntries(library, {
      query,
      groupByFamily,
      isStarred: (font) => starred?.has(font.postScriptName) ?? false,
      writesLanguages: (font) => languages.every((language) => canWrite(font, language)),
    });
    return sortEntries(passing, query, library);
  }, [library, query, groupByFamily, starred, languages, canWrite]);

  return useMemo(() => buildRows(entries, verdicts, tab, expansion), [entries, verdicts, tab, expansion]);
}
