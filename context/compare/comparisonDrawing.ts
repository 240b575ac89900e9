import { IMAGE_PADDING_PT } from '@/constants/image';
import { OVERLAY_OPACITY } from '@/constants/theme';
import { mergeDrawings, translateDrawing } from '@/context/clipboard/drawing';
import { layOutSample, type SampleDrawing } from '@/context/clipboard/sampleDrawing';
import type { Sample } from '@/context/coverage/types';
import type { Drawing, FontPlatform } from '@/modules/font-catalog/types';

/** One font of a comparison, at each size that the view shows. */
export interface Specimen {
  name: string;
  sample: Sample;
  fontFamily: string;
  sizes: readonly number[];
  color: string;
}

type Measure = FontPlatform['measure'];

const LABEL_SIZE = 11;

const layOutLabel = ({ name, color }: Specimen, measure: Measure) =>
  layOutSample(
    {
      sample: { runs: [{ text: name, lacking: false }], rightToLeft: false, isOwnSample: false },
      fontFamily: null,
      sizePt: LABEL_SIZE,
      color,
      wrapWidthPt: null,
    },
    measure,
  );

/** Each drawing brings its own padding, which neighbours share. */
function stackOnLeftEdge(lines: readonly SampleDrawing[], left: number): Drawing {
  return lines.reduce(
    (above, line) =>
      mergeDrawings([
        above,
        translateDrawing(line, left - line.left, Math.max(0, above.height - IMAGE_PADDING_PT)),
      ]),
    mergeDrawings([]),
  );
}

const widestLeft = (lines: readonly SampleDrawing[]) => Math.max(...lines.map((line) => line.left));

/** Labelled blocks, `across` to a row. */
export function drawSideBySide(
  specimens: readonly Specimen[],
  { across, ...wrapping }: { across: number; wrapWidthPt: number | null; lineHeightPt?: number },
  measure: Measure,
): Drawing {
  const linesByFont = specimens.map((specimen) => [
    layOutLabel(specimen, measure),
    ...specimen.sizes.map((sizePt) => layOutSample({ ...specimen, sizePt, ...wrapping }, measure)),
  ]);
  const left = widestLeft(linesByFont.flat());
  const blocks = linesByFont.map((lines) => stackOnLeftEdge(lines, left));
  const pitch = Math.max(...blocks.map((block) => block.width)) + IMAGE_PADDING_PT;

  const rows: Drawing[] = [];
  for (let start = 0; start < blocks.length; start += across) {
    const top = rows.at(-1)?.height ?? 0;
    const row = blocks.slice(start, start + across);
    rows.push(mergeDrawings(row.map((block, index) => translateDrawing(block, index * pitch, top))));
  }
  return mergeDrawings(rows);
}

/** The fonts over each other on one baseline, the first on top, under their names. */
export function drawOverlay(specimens: readonly Specimen[], measure: Measure): Drawing {
  const layers = specimens.map((specimen) =>
    layOutSample({ ...specimen, sizePt: specimen.sizes[0], wrapWidthPt: null }, measure),
  );
  const left = widestLeft(layers);
  const baseline = Math.max(...layers.map((layer) => layer.baseline));
  const merged = mergeDrawings(
    layers.map((layer) => translateDrawing(layer, left - layer.left, baseline - layer.baseline)).reverse(),
  );
  const texts = merged.texts.map((text) => ({ ...text, opacity: OVERLAY_OPACITY }));
  const lines = [
    ...specimens.map((specimen) => layOutLabel(specimen, measure)),
    { ...merged, texts, left, baseline },
  ];
  return stackOnLeftEdge(lines, widestLeft(lines));
}
