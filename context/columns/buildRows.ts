import type { Family } from '@/context/catalog/family';
import type { Font } from '@/context/catalog/font';
import { isMissing, type Verdicts } from '@/context/coverage/verdictMemo';
import type { Column } from './columnsStore';
import type { Entry } from './selectEntries';

export interface Row {
  font: Font;
  /** Set where the row stands for a whole family. */
  family: Family | null;
  /** Set where the row is listed under its family's. */
  isStyle?: boolean;
}

export const rowKey = (row: Row) => row.font.postScriptName;

export type TabCounts = Record<Column['tab'], number>;

export function buildRows(
  entries: readonly Entry[],
  verdicts: Verdicts,
  tab: Column['tab'],
  expansion: Column['expansion'],
): { rows: Row[]; counts: TabCounts } {
  const wantsMissing = tab === 'missing';
  const exceptions = new Set(expansion.exceptFamilies);
  const rows: Row[] = [];
  let listed = 0;

  for (const entry of entries) {
    if (isMissing(verdicts, entry.font) !== wantsMissing) continue;
    listed++;
    rows.push(entry);
    const { family, revealed } = entry;
    if (!family) continue;
    const styles = expansion.all === exceptions.has(family.name) ? revealed : family.otherStyles;
    for (const font of styles) rows.push({ font, family: null, isStyle: true });
  }

  const missing = wantsMissing ? listed : entries.length - listed;
  return { rows, counts: { rendered: entries.length - missing, missing } };
}

/**
 * Where a list goes on when every row in view, `start` to `end`, has left it: at the next row that
 * stayed. Null while one of them is still there to hold the place, or when none follows.
 */
export function placeAfterLeaving(before: readonly Row[], start: number, end: number, after: readonly Row[]) {
  const inView = new Set(before.slice(start, end + 1).map(rowKey));
  if (after.some((row) => inView.has(rowKey(row)))) return null;
  const following = new Set(before.slice(end + 1).map(rowKey));
  const index = after.findIndex((row) => following.has(rowKey(row)));
  return index < 0 ? null : index;
}
