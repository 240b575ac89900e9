import { Alphabet } from '@/modules/font-catalog/src/shapes/alphabet';
import { type Evidence, gatherEvidence } from '@/modules/font-catalog/src/shapes/evidence';
import type { GenreModel } from '@/modules/font-catalog/src/shapes/genre';
import { readLetters } from '@/modules/font-catalog/src/shapes/readLetters';

import type { LabelledFont } from './labelledFonts';
import { fitScale } from './logisticRegression';

interface Example {
  kind: string;
  evidence: Evidence;
  weight: number;
}

const DERIVED_WEIGHT = 0.1;
const OBLIQUE_SLANT = 12;
/** Scripts are only a quarter of the families, yet each kind should be found about equally often. */
const SCRIPT_WEIGHT = 2;
const PENALTY = { script: 10, serif: 1 };

/** The font itself, then two styles that labelled fonts seldom have: capitals only, and oblique. */
export async function examplesOf({ kind, face }: LabelledFont): Promise<Example[]> {
  const alphabet = await readLetters(face);
  // The label "monospaced" does not say whether a font has serifs.
  if (kind === 'monospaced' || !alphabet.isComplete) return [];
  const example = async (letters: Alphabet, weight: number) => ({
    kind,
    weight,
    evidence: await gatherEvidence(letters, face.declared, face.pause),
  });
  const capitals = new Map([...alphabet.letters].filter(([character]) => character <= 'Z'));
  return Promise.all([
    example(alphabet, 1),
    example(new Alphabet(capitals, alphabet.slant), DERIVED_WEIGHT),
    example(new Alphabet(alphabet.letters, alphabet.slant + OBLIQUE_SLANT), DERIVED_WEIGHT),
  ]);
}

export function fitGenreModel(examples: readonly Example[]): GenreModel {
  const scriptOrType = examples.map(({ kind, weight, evidence }) => ({
    clues: evidence.script,
    isPositive: kind === 'script',
    weight: kind === 'script' ? weight * SCRIPT_WEIGHT : weight,
  }));
  const serifOrSans = examples
    .filter(({ kind }) => kind !== 'script')
    .map(({ kind, weight, evidence }) => ({ clues: evidence.serif, isPositive: kind === 'serif', weight }));
  return { script: fitScale(scriptOrType, PENALTY.script), serif: fitScale(serifOrSans, PENALTY.serif) };
}
