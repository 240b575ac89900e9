import { measureFace } from '@/modules/font-catalog/src/shapes/measureFace';
import type { FontTraits } from '@/modules/font-catalog/types';

import { type LabelledFont, readLabelledFonts } from './labelledFonts';
import { examplesOf, fitGenreModel } from './training';

const FOLDS = 10;
const TARGET = { overall: 0.95, eachKind: 0.9 };

interface Verdict {
  family: string;
  kind: string;
  found: string;
}

/** Each family has one label, so a font with several traits is judged by the first. */
function labelOf({ monospace, symbolic, script, serif }: FontTraits): string {
  if (monospace) return 'monospaced';
  if (symbolic) return 'symbol';
  if (script) return 'script';
  return serif ? 'serif' : 'sansSerif';
}

async function crossValidate(fonts: readonly LabelledFont[]): Promise<Verdict[]> {
  // Folds are runs of neighbours, so that sister families, which are listed together, are held out together.
  const foldOf = (index: number) => Math.floor((index * FOLDS) / fonts.length);
  const examples = await Promise.all(fonts.map(examplesOf));
  const verdicts: Verdict[] = [];
  for (let fold = 0; fold < FOLDS; fold++) {
    const model = fitGenreModel(examples.filter((_, index) => foldOf(index) !== fold).flat());
    for (const { kind, face } of fonts.filter((_, index) => foldOf(index) === fold)) {
      const { traits } = await measureFace(face, model);
      verdicts.push({ family: face.declared.family, kind, found: labelOf(traits) });
    }
  }
  return verdicts;
}

function printShare(title: string, verdicts: readonly Verdict[], target: number): boolean {
  const right = verdicts.filter(({ kind, found }) => kind === found).length;
  const isMet = right >= target * verdicts.length;
  const percent = ((100 * right) / verdicts.length).toFixed(1);
  const shortfall = isMet ? '' : `, under the target of ${100 * target}%`;
  console.log(`  ${title.padEnd(12)}${percent.padStart(5)}%  ${right} of ${verdicts.length}${shortfall}`);
  return isMet;
}

/** Judges each font by a model fitted without it. False when a figure is under its target. */
export async function printKindAccuracy(folder: string): Promise<boolean> {
  const verdicts = await crossValidate(await readLabelledFonts(folder));
  console.log(`Kinds, cross-validated in ${FOLDS} folds:`);
  const kinds = [...new Set(verdicts.map(({ kind }) => kind))].sort();
  const targetsMet = [
    printShare('all', verdicts, TARGET.overall),
    ...kinds.map((kind) =>
      printShare(
        kind,
        verdicts.filter((verdict) => verdict.kind === kind),
        TARGET.eachKind,
      ),
    ),
  ];
  for (const { family, kind, found } of verdicts) {
    if (kind !== found) console.log(`  ${family}: labelled ${kind}, found ${found}`);
  }
  return targetsMet.every(Boolean);
}
