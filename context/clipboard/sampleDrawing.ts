import { IMAGE_PADDING_PT } from '@/constants/image';
import { palettes } from '@/constants/theme';
import type { Sample, SampleRun } from '@/context/coverage/types';
import type { Drawing, DrawnRectangle, FontPlatform, TextExtents } from '@/modules/font-catalog/types';
import { scaleDrawing } from './drawing';
import { wrapParagraph } from './lineBreaks';
import { splitBefore, splitParagraphs, textOf, type Cluster } from './paragraphs';
import { orderLines, type DirectedRun } from './visualOrder';

interface SampleSetting {
  sample: Sample;
  /** A face's alias, or null for system type. */
  fontFamily: string | null;
  sizePt: number;
  color: string;
  wrapWidthPt: number | null;
  /** Without it, lines are as far apart as their ink needs. */
  lineHeightPt?: number;
}

export interface SampleDrawing extends Drawing {
  /** Of the first line. */
  baseline: number;
  /** The left edge of the text, which ink may overhang. */
  left: number;
}

type MeasureRun = (run: SampleRun) => TextExtents;
type PlacedRun = DirectedRun & TextExtents & { x: number; line: number };

// Lengths are in em until the drawing is scaled to its size.
const LEAST_ASCENT = 0.95;
const LEAST_DESCENT = 0.3;
const TINT = { top: -0.9, height: 1.15 };
const UNDERLINE = { top: 0.13, height: 0.055 };

const RIGHT_TO_LEFT_MARK = '\u200F';

/** An image can land on any ground, so marks bring their own. */
const { missing, missingTint } = palettes.light;

function breakLines(sample: Sample, maxWidth: number | null, measureRun: MeasureRun): DirectedRun[][] {
  // Words and single characters recur, and on a phone each measurement is a native call.
  const widths = new Map<string, number>();
  function widthOf(clusters: readonly Cluster[]): number {
    const text = textOf(clusters);
    const width =
      widths.get(text) ??
      splitBefore(clusters, (cluster, previous) => cluster.lacking !== previous.lacking)
        .map((run) => measureRun({ text: textOf(run), lacking: run[0].lacking }))
        .reduce((sum, { advance }) => sum + advance, 0);
    widths.set(text, width);
    return width;
  }

  return splitParagraphs(sample.runs).flatMap((paragraph) => {
    const lines =
      maxWidth === null ? [{ start: 0, end: paragraph.length }] : wrapParagraph(paragraph, maxWidth, widthOf);
    return orderLines(paragraph, lines, sample.rightToLeft);
  });
}

/** Every line starts at x = 0, so a right-to-left one lies to the left of that. */
function placeRuns(lines: DirectedRun[][], rightToLeft: boolean, measureRun: MeasureRun): PlacedRun[] {
  return lines.flatMap((runs, line) => {
    let width = 0;
    const placed = runs.map((run) => {
      // `measure` takes no direction: marks put punctuation at the end where it will be drawn.
      const mark = run.rightToLeft ? RIGHT_TO_LEFT_MARK : '';
      const extents = measureRun({ ...run, text: mark + run.text + mark });
      const x = width;
      width += extents.advance;
      return { ...run, ...extents, x, line };
    });
    return rightToLeft ? placed.map((run) => ({ ...run, x: run.x - width })) : placed;
  });
}

const markOf = (x: number, baseline: number, width: number): DrawnRectangle[] => [
  { x, y: baseline + TINT.top, width, height: TINT.height, color: missingTint },
  { x, y: baseline + UNDERLINE.top, width, height: UNDERLINE.height, color: missing },
];

/** Lays a sample out in points, with padding around both the text and any ink that overhangs it. */
export function layOutSample(
  { sample, fontFamily, sizePt, color, wrapWidthPt, lineHeightPt }: SampleSetting,
  measure: FontPlatform['measure'],
): SampleDrawing {
  const familyOf = (run: SampleRun) => (run.lacking ? null : fontFamily);
  const measureRun: MeasureRun = (run) => measure(familyOf(run), run.text);
  const lines = breakLines(sample, wrapWidthPt === null ? null : wrapWidthPt / sizePt, measureRun);
  const runs = placeRuns(lines, sample.rightToLeft, measureRun);

  const furthest = (reach: (run: PlacedRun) => number, least = 0) => Math.max(least, ...runs.map(reach));
  const padding = IMAGE_PADDING_PT / sizePt;
  const ascent = furthest((run) => run.top, LEAST_ASCENT);
  const descent = furthest((run) => run.bottom, LEAST_DESCENT);
  const lineHeight = lineHeightPt ? lineHeightPt / sizePt : ascent + descent;
  const origin = padding + furthest((run) => Math.max(run.left, 0) - run.x);
  const baselineOf = (line: number) => padding + ascent + line * lineHeight;

  const inEm: Drawing = {
    width: origin + furthest((run) => run.x + run.advance + Math.max(run.right, 0)) + padding,
    height: baselineOf(lines.length - 1) + descent + padding,
    rectangles: runs.flatMap((run) =>
      run.lacking ? markOf(origin + run.x, baselineOf(run.line), run.advance) : [],
    ),
    texts: runs.map((run) => ({
      text: run.text,
      fontFamily: familyOf(run),
      size: 1,
      x: origin + run.x,
      baseline: baselineOf(run.line),
      rightToLeft: run.rightToLeft,
      color: run.lacking ? missing : color,
      opacity: 1,
    })),
  };
  return {
    ...scaleDrawing(inEm, sizePt),
    baseline: baselineOf(0) * sizePt,
    left: (origin - furthest((run) => -run.x)) * sizePt,
  };
}
