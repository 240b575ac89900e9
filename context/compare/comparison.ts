import type { Font } from '@/context/catalog/font';
import type { LetterMeasurements } from '@/modules/font-catalog/types';

export type CompareView = 'stack' | 'overlay' | 'sizes' | 'paragraph';
export type Match = 'size' | 'xHeight' | 'capHeight';

/** A starred font under the name that Compare shows for it. */
export interface Candidate {
  font: Font;
  name: string;
}

/** Paragraphs have a size of their own, since their texture is judged at reading sizes. */
export interface ParagraphSetting {
  size: number;
  /** In em. */
  lineSpacing: number;
}

export const WATERFALL_SIZES = [72, 48, 36, 24, 18, 14, 12, 10, 8];

/** In em: typical heights, so that matched fonts stay near the chosen size. */
const MATCHED_HEIGHTS = { xHeight: 0.5, capHeight: 0.7 };

export function matchedSize(size: number, match: Match, measurements: LetterMeasurements | null): number {
  if (match === 'size' || !measurements?.[match]) return size;
  return (size * MATCHED_HEIGHTS[match]) / measurements[match];
}

/** With a blind order, fonts are numbered in it, since the order of starring would give them away. */
export function toCandidates(fonts: readonly Font[], blindOrder: readonly string[] | null): Candidate[] {
  if (!blindOrder) return fonts.map((font) => ({ font, name: font.displayName }));
  const order = [...new Set([...blindOrder, ...fonts.map((font) => font.postScriptName)])];
  return order.flatMap((postScriptName, index) =>
    fonts
      .filter((font) => font.postScriptName === postScriptName)
      .map((font) => ({ font, name: `Font ${index + 1}` })),
  );
}

export const shuffledNames = (fonts: readonly Font[]) =>
  fonts
    .map(({ postScriptName }) => ({ postScriptName, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ postScriptName }) => postScriptName);

export type OverlayPair = readonly [upper: Candidate, lower: Candidate];

/** The two chosen fonts. The first others take the place of any that is not starred. */
export function overlayPair(candidates: readonly Candidate[], chosen: readonly string[]): OverlayPair | null {
  if (candidates.length < 2) return null;
  const [upper, lower] = [0, 1].map((layer) =>
    candidates.find(({ font }) => font.postScriptName === chosen[layer]),
  );
  const others = candidates.filter((candidate) => candidate !== upper && candidate !== lower);
  return [upper ?? others[0], lower ?? others[upper ? 0 : 1]];
}

const BLOCK_MIN_WIDTH = 320;

/** How many blocks of equal width stand side by side. */
export const blocksAcross = (width: number, count: number) =>
  Math.max(1, Math.min(Math.max(2, count), Math.floor(width / BLOCK_MIN_WIDTH)));
