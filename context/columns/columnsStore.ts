import * as v from 'valibot';
import { KINDS } from '@/constants/kinds';
import { SORTS } from '@/constants/sorts';
import { flag, listOf, oneOf, optionalName } from '@/context/storage/schemas';
import { createStoredStore, type StorageRecovery } from '@/context/storage/storedStore';

const group = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.fallback(v.object(entries), v.parse(v.object(entries), {}));

const columnSchema = group({
  query: group({
    nameFilter: v.fallback(v.string(), ''),
    kinds: listOf(v.picklist(KINDS)),
    favoritesOnly: flag(false),
    languages: listOf(v.string()),
    sort: oneOf(SORTS),
    reversed: flag(false),
    /** A PostScript name. While set, likeness to that font takes the place of `sort`. */
    similarTo: optionalName,
  }),
  tab: oneOf(['rendered', 'missing']),
  expansion: group({ all: flag(false), exceptFamilies: listOf(v.string()) }),
  /** Rows differ in height, so a place in the list is a row and how far it is scrolled out. */
  position: group({ topRow: optionalName, scrollOffset: v.fallback(v.pipe(v.number(), v.minValue(0)), 0) }),
});

const fourColumns = v.tuple([columnSchema, columnSchema, columnSchema, columnSchema]);
const schema = v.object({ columns: v.fallback(fourColumns, v.parse(fourColumns, [])) });

export type Column = v.InferOutput<typeof columnSchema>;
export type ColumnQuery = Column['query'];

const NEW_COLUMN: Column = v.parse(columnSchema, {});

export const toggled = <T>(list: readonly T[], item: T): T[] =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export const isExpanded = ({ all, exceptFamilies }: Column['expansion'], familyName: string) =>
  all !== exceptFamilies.includes(familyName);

/** Always holds four columns, so that a hidden one comes back as it was. */
export function createColumnsStore(recovery: StorageRecovery) {
  const store = createStoredStore<{ columns: Column[] }>({ key: 'sidebearing.columns.v1', schema }, recovery);
  const columnAt = (index: number) => store.getState().columns[index];

  const set = (index: number, changes: Partial<Column>) =>
    store.update(({ columns }) => ({
      columns: columns.map((column, at) => (at === index ? { ...column, ...changes } : column)),
    }));

  const setQuery = (index: number, changes: Partial<ColumnQuery>) =>
    set(index, { query: { ...columnAt(index).query, ...changes }, position: NEW_COLUMN.position });

  return {
    ...store,
    setQuery,
    clearQuery: (index: number) => setQuery(index, NEW_COLUMN.query),
    setTab: (index: number, tab: Column['tab']) => set(index, { tab, position: NEW_COLUMN.position }),
    setPosition: (index: number, position: Column['position']) => set(index, { position }),
    expandAll: (index: number, all: boolean) => set(index, { expansion: { all, exceptFamilies: [] } }),

    expandFamily(index: number, familyName: string, expanded: boolean) {
      const { expansion } = columnAt(index);
      if (isExpanded(expansion, familyName) === expanded) return;
      set(index, {
        expansion: { ...expansion, exceptFamilies: toggled(expansion.exceptFamilies, familyName) },
      });
    },
  };
}

export type ColumnsStore = ReturnType<typeof createColumnsStore>;
