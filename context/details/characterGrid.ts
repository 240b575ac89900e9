import { UNICODE_BLOCKS } from '@/constants/unicodeBlocks.generated';
import { foldQuery } from '@/context/catalog/names';
import { analyzeText } from '@/context/coverage/analyzeText';
import type { FontDetails } from '@/modules/font-catalog/types';

export interface CharacterBlock {
  name: string;
  codePoints: number[];
}

export interface GridRow {
  codePoints: readonly number[];
  /** Set on a block's first row. */
  block: CharacterBlock | null;
}

const NO_BLOCK = 'Unassigned';
const BLOCK_QUERY_MIN_LENGTH = 3;

export function groupByBlock(ranges: FontDetails['characterRanges']): CharacterBlock[] {
  const blocks: CharacterBlock[] = [];
  let block: CharacterBlock | undefined;
  let index = 0;
  for (const [first, last] of ranges) {
    for (let codePoint = first; codePoint <= last; codePoint++) {
      while (UNICODE_BLOCKS[index][1] < codePoint) index++;
      const name = UNICODE_BLOCKS[index][0] <= codePoint ? UNICODE_BLOCKS[index][2] : NO_BLOCK;
      if (block?.name !== name) blocks.push((block = { name, codePoints: [] }));
      block.codePoints.push(codePoint);
    }
  }
  return blocks;
}

/** Finds code points written "U+20B9" or "20B9", blocks by name, and otherwise the typed characters. */
export function searchBlocks(blocks: readonly CharacterBlock[], typed: string): readonly CharacterBlock[] {
  const characters = analyzeText(typed).codePoints;
  if (characters.length === 0) return blocks;

  const query = foldQuery(typed);
  const named = blocks.filter(({ name }) => ` ${name.toLowerCase()}`.includes(` ${query}`));
  if (query.length >= BLOCK_QUERY_MIN_LENGTH && named.length > 0) return named;

  const prefixed = query.match(/\b(u\+|0x)[\da-f]{1,6}\b/g)?.map((code) => code.slice(2));
  const bare = /^[\da-f]{2,6}$/.test(query) ? [query] : [];
  const wanted = new Set((prefixed ?? bare).map((digits) => parseInt(digits, 16)));
  // "20B9" can only be a code point, but "face" and "42" may be meant as they are spelled.
  const isCodePoint = prefixed || (bare.length > 0 && query.length >= 4 && /\d/.test(query));
  if (!isCodePoint) characters.forEach((codePoint) => wanted.add(codePoint));

  return blocks
    .map(({ name, codePoints }) => ({
      name,
      codePoints: codePoints.filter((codePoint) => wanted.has(codePoint)),
    }))
    .filter(({ codePoints }) => codePoints.length > 0);
}

export const toGridRows = (blocks: readonly CharacterBlock[], across: number): GridRow[] =>
  blocks.flatMap((block) =>
    Array.from({ length: Math.ceil(block.codePoints.length / across) }, (_, row) => ({
      codePoints: block.codePoints.slice(row * across, (row + 1) * across),
      block: row === 0 ? block : null,
    })),
  );
