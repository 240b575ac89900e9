import createBidi, { type BidiCharTypeName } from 'bidi-js';
import { JOINS_NEXT, JOINS_PREVIOUS } from '@/constants/joiningLetters.generated';
import type { SampleRun } from '@/context/coverage/types';
import type { Span } from './lineBreaks';
import { splitBefore, textOf, type Cluster } from './paragraphs';

/** A run in one font and one direction, which a platform can shape on its own. */
export interface DirectedRun extends SampleRun {
  rightToLeft: boolean;
}

const bidi = createBidi();

const JOINER = '\u200D';
const NON_JOINER = '\u200C';

const NEUTRAL = '!';
const EXAMPLE_OF_TYPE: Partial<Record<BidiCharTypeName, string>> = {
  L: 'a',
  R: '\u05D0',
  AL: '\u0627',
  EN: '0',
  AN: '\u0660',
};

/** One code unit with the cluster's direction, since bidi-js reads every surrogate as left-to-right. */
function directionProxy({ text }: Cluster): string {
  const [base] = text;
  if (base.length === 1) return base;
  if (/\p{Extended_Pictographic}/u.test(base)) return NEUTRAL;
  return EXAMPLE_OF_TYPE[bidi.getBidiCharTypeName(base)] ?? NEUTRAL;
}

/** Where a cut parts two joined letters, a joiner on each side keeps their joined forms. */
function joinerAt(paragraph: readonly Cluster[], cut: number): string {
  const before = paragraph[cut - 1]?.text ?? '';
  const after = paragraph[cut]?.text ?? '';
  return JOINS_NEXT.test(before) && !before.includes(NON_JOINER) && JOINS_PREVIOUS.test(after) ? JOINER : '';
}

/** Gives each line of a paragraph as runs, from left to right. */
export function orderLines(
  paragraph: readonly Cluster[],
  lines: readonly Span[],
  rightToLeft: boolean,
): DirectedRun[][] {
  const proxies = paragraph.map(directionProxy).join('');
  const embedding = bidi.getEmbeddingLevels(proxies, rightToLeft ? 'rtl' : 'ltr');
  const { levels } = embedding;

  const startsRun = (index: number, previous: number) =>
    levels[index] !== levels[previous] || paragraph[index].lacking !== paragraph[previous].lacking;

  function toRun(indices: readonly number[]): DirectedRun {
    const start = Math.min(...indices);
    const end = start + indices.length;
    return {
      text: joinerAt(paragraph, start) + textOf(paragraph.slice(start, end)) + joinerAt(paragraph, end),
      lacking: paragraph[start].lacking,
      rightToLeft: levels[start] % 2 === 1,
    };
  }

  return lines.map(({ start, end }) => {
    const leftToRight = bidi.getReorderedIndices(proxies, embedding, start, end - 1).slice(start, end);
    return splitBefore(leftToRight, startsRun).map(toRun);
  });
}
