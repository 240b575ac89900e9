import { useMemo } from 'react';
import { buildRows } from '@/context/columns/buildRows';
import { listEntries } from '@/context/columns/listEntries';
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

  const entries = useMemo(
    () => listEntries(query, { library, groupByFamily, starred, languages, canWrite }),
    [query, library, groupByFamily, starred, languages, canWrite],
  );

  return useMemo(() => buildRows(entries, verdicts, tab, expansion), [entries, verdicts, tab, expansion]);
}
