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
