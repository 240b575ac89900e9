import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface Cluster {
  /** As it is drawn. */
  text: string;
  /** Those that a font must have: none for whitespace and invisibles. */
  codePoints: readonly number[];
}

export interface AnalyzedText {
  clusters: readonly Cluster[];
  /** The visible clusters, each once, in order. */
  distinctClusters: readonly Cluster[];
  /** Every code point that a font must have, each once. A text with none is empty. */
  codePoints: readonly number[];
  rightToLeft: boolean;
}

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Controls, soft hyphens, zero-width spaces and fillers: fonts draw boxes or gaps for them. */
const UNDRAWN = /(?!\n)[\p{Cc}\u00AD\u200B\u2060-\u2064\u3164\uFEFF\uFFA0]/gu;
/** Joiners and bidi marks among these stay in the drawn text, since they steer shaping and order. */
const INVISIBLE = /[\p{White_Space}\p{Default_Ignorable_Code_Point}]/u;
const VARIATION_SELECTOR = /\p{Variation_Selector}/u;
const PICTOGRAPH = /\p{Extended_Pictographic}/u;
const FLAG_TAG = /[\u{E0020}-\u{E007F}]/u;
const JOINER = '\u200D';
const DIRECTIONAL = /[\p{L}\u200E\u200F\u061C]/u;
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

function requiredCharacters(cluster: string): string[] {
  const characters = [...cluster];
  if (characters.every((character) => INVISIBLE.test(character))) return [];
  return characters.filter((character, index) => {
    if (character === JOINER) return PICTOGRAPH.test(characters[index + 1] ?? '');
    if (FLAG_TAG.test(character)) return PICTOGRAPH.test(characters[0]);
    return !INVISIBLE.test(character) || VARIATION_SELECTOR.test(character);
  });
}

function toCluster(typed: string): Cluster {
  // NFC would turn a lone ohm sign into an omega, which is not what the user asked about.
  const text = requiredCharacters(typed).length > 1 ? typed.normalize('NFC') : typed;
  return { text, codePoints: requiredCharacters(text).map((character) => character.codePointAt(0)!) };
}

export function analyzeText(typed: string): AnalyzedText {
  const text = typed.replace(LINE_BREAKS, '\n').replace(/\t/g, ' ').replace(UNDRAWN, '');
  const byTypedForm = new Map<string, Cluster>();
  const byCodePoints = new Map<string, Cluster>();

  const clusters = Array.from(splitGraphemes(text), (typedForm) => {
    const known = byTypedForm.get(typedForm);
    if (known) return known;
    const cluster = toCluster(typedForm);
    byTypedForm.set(typedForm, cluster);
    const identity = cluster.codePoints.join();
    if (identity && !byCodePoints.has(identity)) byCodePoints.set(identity, cluster);
    return cluster;
  });

  const distinctClusters = [...byCodePoints.values()];
  return {
    clusters,
    distinctClusters,
    codePoints: [...new Set(distinctClusters.flatMap((cluster) => cluster.codePoints))],
    rightToLeft: RIGHT_TO_LEFT.test(DIRECTIONAL.exec(text)?.[0] ?? ''),
  };
}

export const joinClusters = (clusters: readonly { text: string }[]) =>
  clusters.map(({ text }) => text).join('');

export const formatCodePoint = (codePoint: number) =>
  `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
