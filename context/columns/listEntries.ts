import type { Font } from '@/context/catalog/font';
import type { Library } from '@/context/catalog/library';
import type { Language } from '@/context/languages/languageStore';
import type { ColumnQuery } from './columnsStore';
import { selectEntries, type Entry } from './selectEntries';
import { sortEntries } from './sortEntries';

interface Sources {
  library: Library;
  groupByFamily: boolean;
  starred: ReadonlyMap<string, unknown> | null;
  /** Those that the query names. */
  languages: readonly Language[];
  canWrite: (font: Font, language: Language) => boolean;
}

const NO_STYLES: readonly Font[] = [];

const ordersByLibrary = new WeakMap<Library, Map<string, readonly Entry[]>>();

/** The whole library, put in each order once for all columns and filters. */
function inOrder(library: Library, groupByFamily: boolean, query: ColumnQuery): readonly Entry[] {
  const orders = ordersByLibrary.get(library) ?? new Map<string, readonly Entry[]>();
  const order = JSON.stringify([groupByFamily, query.sort, query.reversed, query.similarTo]);
  const known = orders.get(order);
  if (known) return known;

  const byName = groupByFamily
    ? library.families.map((family) => ({ font: family.regular, family, revealed: NO_STYLES }))
    : library.fonts.map((font) => ({ font, family: null, revealed: NO_STYLES }));
  const sorted = sortEntries(byName, query, library);
  ordersByLibrary.set(library, orders.set(order, sorted));
  return sorted;
}

/** What a column lists on its two tabs, in order. */
export function listEntries(
  query: ColumnQuery,
  { library, groupByFamily, starred, languages, canWrite }: Sources,
): readonly Entry[] {
  return selectEntries(inOrder(library, groupByFamily, query), {
    query,
    isStarred: (font) => starred?.has(font.postScriptName) ?? false,
    languageTests: languages.map((language) => (font) => canWrite(font, language)),
  });
}
