import type { Family } from '@/context/catalog/family';
import type { Font } from '@/context/catalog/font';
import type { Library } from '@/context/catalog/library';
import { foldQuery } from '@/context/catalog/names';
import type { ColumnQuery } from './columnsStore';

/** What a tab counts: a font, or a family shown by its regular font. */
export interface Entry {
  font: Font;
  family: Family | null;
  /** Styles that show unasked, because they are why the family is listed. */
  revealed: readonly Font[];
}

export interface Selection {
  query: ColumnQuery;
  groupByFamily: boolean;
  isStarred: (font: Font) => boolean;
  writesLanguages: (font: Font) => boolean;
}

const NONE: readonly Font[] = [];

/** The entries that pass a column's filters, by name. The text plays no part, so typing never redoes this. */
export function selectEntries(
  library: Library,
  { query: { nameFilter, kinds, favoritesOnly }, groupByFamily, isStarred, writesLanguages }: Selection,
): Entry[] {
  const name = foldQuery(nameFilter);
  const passesName = (font: Font) => font.searchNames.includes(name);
  const passesStars = (font: Font) => !favoritesOnly || isStarred(font);
  const passesTraits = (font: Font) =>
    (kinds.length === 0 || kinds.some((kind) => font.kinds.includes(kind))) && writesLanguages(font);

  if (!groupByFamily) {
    return library.fonts
      .filter((font) => passesName(font) && passesStars(font) && passesTraits(font))
      .map((font) => ({ font, family: null, revealed: NONE }));
  }

  function reasonsFor({ regular, otherStyles }: Family): readonly Font[] {
    const foundByStyle = !passesName(regular);
    if (!favoritesOnly && !foundByStyle) return NONE;
    return otherStyles.filter(
      (font) => (favoritesOnly && isStarred(font)) || (foundByStyle && passesName(font)),
    );
  }

  return library.families
    .filter(
      ({ fonts, regular }) => fonts.some(passesName) && fonts.some(passesStars) && passesTraits(regular),
    )
    .map((family) => ({ font: family.regular, family, revealed: reasonsFor(family) }));
}
