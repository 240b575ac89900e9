import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { SampleRun } from '@/context/coverage/types';

/** A run of exactly one grapheme cluster: the smallest thing that layout moves. */
export type Cluster = SampleRun;

export const textOf = (runs: readonly SampleRun[]) => runs.map((run) => run.text).join('');

export function splitParagraphs(runs: readonly SampleRun[]): Cluster[][] {
  const paragraphs: Cluster[][] = [[]];
  for (const run of runs) {
    for (const text of splitGraphemes(run.text)) {
      if (text === '\n') paragraphs.push([]);
      else paragraphs[paragraphs.length - 1].push({ text, lacking: run.lacking });
    }
  }
  return paragraphs;
}

/** Cuts a list before each item, after the first, that `startsGroup` picks. */
export function splitBefore<Item>(
  items: readonly Item[],
  startsGroup: (item: Item, previous: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || startsGroup(item, items[index - 1])) groups.push([item]);
    else groups[groups.length - 1].push(item);
  });
  return groups;
}
