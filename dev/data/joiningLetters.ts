import { readRanges } from './readRanges';
import { writeConstants } from './writeConstants';

const escaped = (codePoint: number) => `\\u{${codePoint.toString(16)}}`;

async function startsWithJoiningType(oneSidedType: string): Promise<string> {
  const types = [oneSidedType, 'Dual_Joining', 'Join_Causing'];
  const ranges = (await Promise.all(types.map((type) => readRanges(`Joining_Type/${type}`)))).flat();
  return `/^[${ranges.map(([first, last]) => `${escaped(first)}-${escaped(last)}`).join('')}]/u`;
}

export async function writeJoiningLetters(): Promise<void> {
  writeConstants(
    'joiningLetters',
    'Letters that join, as in Arabic, from the Unicode Character Database 17.0.',
    [
      `export const JOINS_NEXT = ${await startsWithJoiningType('Left_Joining')};`,
      `export const JOINS_PREVIOUS = ${await startsWithJoiningType('Right_Joining')};`,
    ],
  );
}
