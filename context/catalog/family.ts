import type { FontRecord } from '@/modules/font-catalog/types';
import { toFont, type Font } from './font';
import { compareStrings, naturalSortKey } from './names';

export interface Family {
  name: string;
  sortKey: string;
  /** By width, weight, then slant. */
  fonts: readonly Font[];
  regular: Font;
  otherStyles: readonly Font[];
}

const REGULAR_WEIGHT = 400;
const NORMAL_WIDTH = 100;
const REGULAR_NAME = /^(regular|book|roman|normal)$/i;

const isNamedRegular = (font: Font) =>
  !font.italic && font.width === NORMAL_WIDTH && REGULAR_NAME.test(font.style);

/** Compares by each rank in turn. The name settles ties, so that listing order never does. */
const byRanks =
  (...ranks: ((font: Font) => number | boolean)[]) =>
  (a: Font, b: Font) => {
    for (const rank of ranks) {
      const difference = Number(rank(a)) - Number(rank(b));
      if (difference !== 0) return difference;
    }
    return compareStrings(naturalSortKey(a.postScriptName), naturalSortKey(b.postScriptName));
  };

const byStyle = byRanks(
  (font) => font.width,
  (font) => font.weight,
  (font) => font.italic,
);

const byRegularity = byRanks(
  (font) => !isNamedRegular(font),
  (font) => font.italic,
  (font) => Math.abs(font.weight - REGULAR_WEIGHT),
  (font) => Math.abs(font.width - NORMAL_WIDTH),
  (font) => !/regular/i.test(font.style),
);

export function toFamily(name: string, records: readonly FontRecord[]): Family {
  const fonts = records.map((record) => toFont(record, records)).sort(byStyle);
  const regular = fonts.reduce((best, font) => (byRegularity(font, best) < 0 ? font : best));
  const otherStyles = fonts.filter((font) => font !== regular);
  return { name, sortKey: naturalSortKey(name), fonts, regular, otherStyles };
}
