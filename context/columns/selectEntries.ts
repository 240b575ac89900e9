import type { Family } from '@/context/catalog/family';
import type { Font } from '@/context/catalog/font';
import { foldQuery } from '@/context/catalog/names';
import type { ColumnQuery } from './columnsStore';

/** What a tab counts: a font, or a family shown by its regular font. */
export interface Entry {
  font: Font;
  family: Family | null;
  /** Styles that show unasked, because they are why the family is listed. */
  revealed: readonly Font[];
}

type Test = (font: Font) => boolean;

interface Selection {
  query: ColumnQuery;
  isStarred: Test;
  /** One for each chosen language. */
  languageTests: readonly Test[];
}

/** The entries that pass a column's filters. The text plays no part, so typing never redoes this. */
export function selectEntries(
  candidates: readonly Entry[],
  { query: { nameFilter, kinds, favoritesOnly }, isStarred, languageTests }: Selection,
): readonly Entry[] {
  const name = foldQuery(nameFilter);
  const hasName: Test = (font) => font.searchNames.includes(name);
  const hasKind: Test = (font) => kinds.some((kind) => font.kinds.includes(kind));
  const byRegular = (test: Test) => (entry: Entry) => test(entry.font);
  const byAnyStyle = (test: Test) => (entry: Entry) => entry.family?.fonts.some(test) ?? test(entry.font);

  function withReasons(entry: Entry): Entry {
    const foundByStyle = !hasName(entry.font);
    if (!entry.family || (!favoritesOnly && !foundByStyle)) return entry;
    const isReason: Test = (font) => (favoritesOnly && isStarred(font)) || (foundByStyle && hasName(font));
    return { ...entry, revealed: entry.family.otherStyles.filter(isReason) };
  }

  let entries = candidates;
  if (favoritesOnly) entries = entries.filter(byAnyStyle(isStarred));
  if (name !== '') entries = entries.filter(byAnyStyle(hasName));
  if (kinds.length > 0) entries = entries.filter(byRegular(hasKind));
  for (const test of languageTests) entries = entries.filter(byRegular(test));
  return favoritesOnly || name !== '' ? entries.map(withReasons) : entries;
}
