import { space } from '@/constants/theme';
import { joinClusters } from '@/context/coverage/analyzeText';
import { sampleOf, type SampledFont, type SampleText } from '@/context/coverage/fontSample';
import type { Sample } from '@/context/coverage/types';
import type { TextExtents } from '@/modules/font-catalog/types';

/** Room on both sides of a sample, which overhanging ink may use. */
export const SAMPLE_GUTTER = space.lg;
/** What a desktop's scroll bar may take from a frame's width. */
const SCROLL_BAR = 16;

/** In em. Fonts' own line metrics are ignored, so rows share a baseline unless their ink needs more. */
const LINE = { above: 1, below: 0.3 };
/** In em: few texts average a wider character, and few letters overhang further. */
const WIDE_ADVANCE = 0.9;
const LARGE_OVERHANG = 0.4;
const TYPICAL_ADVANCE = 0.5;
/** The rest of a text may be narrower than its start. */
const SURPLUS = 1.2;
/** Nearby sizes then cut a text at the same place, and it is measured once. */
const CUT_STEP = 8;

const toCutStep = (count: number) => Math.ceil(count / CUT_STEP) * CUT_STEP;

export interface SampleFrame {
  size: number;
  width: number;
  wrap: boolean;
  maxLines: number;
  /** Without it, lines are as far apart as their ink needs. */
  lineHeight?: number;
  /** A single line is set at this size, and scaled to `size`. */
  heldSize?: number;
}

export interface SampleLayout {
  /** Cut to a little more than the frame can show. */
  sample: Sample;
  size: number;
  /** From the top to the first baseline, and from the last baseline to the bottom. */
  above: number;
  below: number;
  lineHeight: number;
  left: number;
  right: number;
  /** However it wraps, the sample takes no more lines than this. */
  mostLines: number;
}

type Measure = (line: string) => TextExtents;

/** Lines can wrap, but overhanging ink cannot, and must leave them half of the frame. */
function roomNeeded({ advance, left, right }: TextExtents, wrap: boolean): number {
  const overhang = Math.max(0, left) + Math.max(0, right);
  return wrap ? 2 * overhang : advance + overhang;
}

/** Shaping is the cost of a keystroke, so text far beyond the frame is left out. */
function cutToFrame(
  font: SampledFont,
  text: SampleText,
  { size, width, wrap, maxLines }: SampleFrame,
  measure: Measure,
) {
  function take(count: number) {
    const sample = sampleOf(font, text, wrap, count);
    const line = joinClusters(sample.runs).replace(/\n/g, ' ');
    return { count, sample, line, ink: measure(line) };
  }

  if (text.shortfallOf(font).drawsNothing) {
    // Nothing is lost by ending an own sample at its last whole character.
    const room = (width - 2 * SAMPLE_GUTTER - SCROLL_BAR) / size;
    let own = take([...font.ownSample].length);
    while (own.count > 1 && roomNeeded(own.ink, wrap) > room)
      own = take(Math.floor((own.count * room) / roomNeeded(own.ink, wrap)) || 1);
    return own;
  }

  const room = (width * (wrap ? maxLines + 1 : 1)) / size;
  let part = take(toCutStep(room / WIDE_ADVANCE));
  while (part.count < text.clusters.length && part.ink.advance < room) {
    part = take(toCutStep((SURPLUS * part.count * room) / part.ink.advance));
  }
  return part;
}

/** Fits a font's sample to a frame so that none of its ink is clipped. */
export function layOutInFrame(
  font: SampledFont,
  text: SampleText,
  frame: SampleFrame,
  measure: Measure,
): SampleLayout {
  const { size, width, wrap, lineHeight } = frame;
  const { sample, line, ink } = cutToFrame(font, text, frame, measure);

  // Any word can end up at the edge of a wrapped line.
  const edgeWords = wrap && size * LARGE_OVERHANG > SAMPLE_GUTTER ? [...new Set(line.split(' '))] : [];
  const edges = [ink, ...edgeWords.map(measure)];
  const room = (least: number, reach: number) => Math.max(Math.round(least), Math.ceil(reach * size) + 1);
  const above = room(LINE.above * size, ink.top);
  const below = room(LINE.below * size + 1, ink.bottom);
  const left = room(SAMPLE_GUTTER, Math.max(...edges.map((edge) => edge.left)));
  const right = room(SAMPLE_GUTTER, Math.max(...edges.map((edge) => edge.right)));
  const fullLines = (ink.advance * size) / Math.max(1, width - left - right - SCROLL_BAR);

  return {
    sample,
    size,
    above,
    below,
    lineHeight: Math.round(lineHeight ?? above + below),
    left,
    right,
    // A line wraps only where it could not hold the next one too.
    mostLines: wrap ? 2 * Math.floor(fullLines) + joinClusters(sample.runs).split('\n').length : 1,
  };
}

export const heightOfLines = ({ above, below, lineHeight }: SampleLayout, lines: number) =>
  above + (lines - 1) * lineHeight + below;

export const usualLineHeight = (size: number) =>
  Math.round(LINE.above * size) + Math.round(LINE.below * size + 1);

/** The height to hold for a sample whose face is not ready. */
export function expectedHeight(clusterCount: number, { size, width, wrap, maxLines }: SampleFrame): number {
  const lines = wrap ? Math.min(maxLines, Math.ceil((clusterCount * TYPICAL_ADVANCE * size) / width)) : 1;
  return Math.max(1, lines) * usualLineHeight(size);
}
