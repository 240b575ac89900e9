import type { FontRecord } from '@/modules/font-catalog/types';
import { firstLacking, type Coverage } from './firstLacking';

type JudgedFont = Pick<FontRecord, 'postScriptName' | 'characterSet'>;

/** By character set: 1 where its fonts are Missing, 0 where they are Rendered. */
export type Verdicts = Readonly<Uint8Array>;

export const isMissing = (verdicts: Verdicts, font: JudgedFont) => verdicts[font.characterSet] === 1;

/**
 * Judges every font against a text that keeps changing, given as its distinct code points.
 *
 * The code points wait in a queue, oldest first. Each character set remembers how far along the queue
 * it got: it has everything before that place, and lacks what stands there. An edit sends a set on only
 * if it had reached the end or if what stopped it is gone. So one more character costs a Rendered set one
 * look-up and a Missing set none, and taking that character back costs nothing.
 *
 * The same array is given back for as long as no font changes sides.
 */
export function createVerdictMemo(fonts: readonly JudgedFont[], coverage: Coverage) {
  const delegates = [...new Map(fonts.map((font) => [font.characterSet, font])).values()];
  const reached = new Uint32Array(delegates.length);
  let queue: readonly number[] = [];
  let verdicts = new Uint8Array(delegates.reduce((size, font) => Math.max(size, font.characterSet + 1), 0));

  return function judge(codePoints: readonly number[]): Verdicts {
    const arriving = new Set(codePoints);
    const staying: number[] = [];
    const stays: boolean[] = [];
    const newPlaces: number[] = [];
    for (const codePoint of queue) {
      const isInText = arriving.delete(codePoint);
      newPlaces.push(staying.length);
      stays.push(isInText);
      if (isInText) staying.push(codePoint);
    }
    newPlaces.push(staying.length);
    stays.push(false);
    if (arriving.size === 0 && staying.length === queue.length) return verdicts;
    queue = [...staying, ...arriving];

    const previous = verdicts;
    for (let index = 0; index < delegates.length; index++) {
      const place = reached[index];
      reached[index] = newPlaces[place];
      if (stays[place]) continue;

      const { postScriptName, characterSet } = delegates[index];
      reached[index] = firstLacking(coverage, postScriptName, queue, newPlaces[place]);
      const verdict = reached[index] < queue.length ? 1 : 0;
      if (verdict === verdicts[characterSet]) continue;
      if (verdicts === previous) verdicts = previous.slice();
      verdicts[characterSet] = verdict;
    }
    return verdicts;
  };
}
