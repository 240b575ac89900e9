import type { FontRecord } from '@/modules/font-catalog/types';
import { analyzeText, type AnalyzedText, type Cluster } from './analyzeText';
import type { Coverage } from './firstLacking';
import type { Sample, SampleRun } from './types';

export type SampledFont = Pick<
  FontRecord,
  'postScriptName' | 'characterSet' | 'ownSample' | 'hasColorGlyphs'
>;

/** What a font lacks of a text. */
export interface Shortfall {
  codePoints: ReadonlySet<number>;
  /** Each once, in order. */
  clusters: readonly Cluster[];
  drawsNothing: boolean;
}

/** A text that works out, once for each character set that is asked about, what a font lacks of it. */
export interface SampleText extends AnalyzedText {
  shortfallOf: (font: SampledFont) => Shortfall;
}

const lacksAny = (lacking: ReadonlySet<number>, cluster: Cluster) =>
  cluster.codePoints.some((codePoint) => lacking.has(codePoint));

export function createSampleText(text: AnalyzedText, coverage: Coverage): SampleText {
  const shortfalls = new Map<number, Shortfall>();

  function shortfallOf({ postScriptName, characterSet }: SampledFont): Shortfall {
    const known = shortfalls.get(characterSet);
    if (known) return known;
    const codePoints = new Set(coverage(postScriptName, text.codePoints));
    const clusters = text.distinctClusters.filter((cluster) => lacksAny(codePoints, cluster));
    const shortfall = {
      codePoints,
      clusters,
      drawsNothing: clusters.length === text.distinctClusters.length,
    };
    shortfalls.set(characterSet, shortfall);
    return shortfall;
  }

  return { ...text, shortfallOf };
}

/** What the font shows for the text, or for its first `maxClusters`. */
export function sampleOf(font: SampledFont, text: SampleText, wrap: boolean, maxClusters = Infinity): Sample {
  const shortfall = text.shortfallOf(font);
  const isOwnSample = shortfall.drawsNothing;
  const shown = isOwnSample ? analyzeText(font.ownSample) : text;
  // Asked for a presentation that the font is not made for, text engines would turn to another font.
  const foreignSelector = font.hasColorGlyphs ? /\uFE0E/g : /\uFE0F/g;

  const runs: SampleRun[] = [];
  for (const cluster of shown.clusters.slice(0, maxClusters)) {
    const lacking = !isOwnSample && lacksAny(shortfall.codePoints, cluster);
    const drawn = cluster.text === '\n' && !wrap ? ' ' : cluster.text;
    const run = runs.at(-1);
    if (run?.lacking === lacking) run.text += drawn;
    else runs.push({ text: drawn, lacking });
  }
  for (const run of runs) {
    if (!run.lacking) run.text = run.text.replace(foreignSelector, '');
  }
  return { runs, rightToLeft: shown.rightToLeft, isOwnSample };
}
