import { LineBreaker } from 'linebreak';
import { textOf, type Cluster } from './paragraphs';

/** Clusters of a paragraph, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

const SOFT_HYPHEN = '\u00AD';
const UNSPACED_SCRIPTS = /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]+/gu;

/** Only a dictionary finds the words of these scripts. Hermes has none, and breaks them at spaces. */
function unspacedWordStarts(text: string): number[] {
  if (!Intl.Segmenter) return [];
  const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
  return [...text.matchAll(UNSPACED_SCRIPTS)].flatMap((phrase) =>
    [...segmenter.segment(phrase[0])].slice(1).map((word) => phrase.index + word.index),
  );
}

/** The stretches between break opportunities, each with the spaces that follow it. */
function findWords(paragraph: readonly Cluster[]): Span[] {
  const text = textOf(paragraph);
  const breakOffsets = new Set(unspacedWordStarts(text));
  for (const { position } of new LineBreaker(text)) {
    // Breaking there would call for a hyphen, which the font may lack.
    if (text[position - 1] !== SOFT_HYPHEN) breakOffsets.add(position);
  }
  breakOffsets.add(text.length);

  const words: Span[] = [];
  let offset = 0;
  paragraph.forEach((cluster, index) => {
    offset += cluster.text.length;
    if (breakOffsets.has(offset)) words.push({ start: words.at(-1)?.end ?? 0, end: index + 1 });
  });
  return words;
}

function withoutTrailingSpaces(paragraph: readonly Cluster[], { start, end }: Span): Span {
  while (end > start && paragraph[end - 1].text.trim() === '') end--;
  return { start, end };
}

const eachCluster = ({ start, end }: Span): Span[] =>
  Array.from({ length: end - start }, (_, index) => ({ start: start + index, end: start + index + 1 }));

/** Fills each line in turn. A word wider than a whole line is broken between clusters. */
export function wrapParagraph(
  paragraph: readonly Cluster[],
  maxWidth: number,
  widthOfClusters: (clusters: readonly Cluster[]) => number,
): Span[] {
  const widthOf = ({ start, end }: Span) => widthOfClusters(paragraph.slice(start, end));
  const visibleWidthOf = (span: Span) => widthOf(withoutTrailingSpaces(paragraph, span));

  const lines: Span[] = [{ start: 0, end: 0 }];
  let filled = 0;

  function place(span: Span): void {
    const needed = visibleWidthOf(span);
    if (filled > 0 && needed > 0 && filled + needed > maxWidth) {
      lines.push({ start: span.start, end: span.start });
      filled = 0;
    }
    if (needed > maxWidth && span.end - span.start > 1) return eachCluster(span).forEach(place);
    lines[lines.length - 1].end = span.end;
    filled += widthOf(span);
  }

  findWords(paragraph).forEach(place);
  return lines.map((line) => withoutTrailingSpaces(paragraph, line));
}
