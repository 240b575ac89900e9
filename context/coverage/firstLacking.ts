import type { FontCatalog } from '@/modules/font-catalog/types';

export type Coverage = FontCatalog['coverage'];

/**
 * The index of the first code point from `start` on that the font lacks, or their count if it has all.
 * Most fonts fail early or never, so it asks about ever larger batches.
 */
export function firstLacking(
  coverage: Coverage,
  postScriptName: string,
  codePoints: readonly number[],
  start = 0,
): number {
  for (let from = start, batch = 1; from < codePoints.length; from += batch, batch *= 8) {
    const lacking = coverage(postScriptName, codePoints.slice(from, from + batch));
    if (lacking.length > 0) return codePoints.indexOf(lacking[0], from);
  }
  return codePoints.length;
}
