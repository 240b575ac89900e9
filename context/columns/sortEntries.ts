import type { Library } from '@/context/catalog/library';
import type { LetterMeasurements } from '@/modules/font-catalog/types';
import type { ColumnQuery } from './columnsStore';
import type { Entry } from './selectEntries';

function squaredDistance(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let axis = 0; axis < a.length; axis++) sum += (a[axis] - b[axis]) ** 2;
  return sum;
}

/** Fonts without Latin letters have no measurements and come last. Ties stay in name order. */
function sortByMeasure(
  entries: readonly Entry[],
  rankOf: (measurements: LetterMeasurements, entry: Entry) => number,
) {
  const ranked: { entry: Entry; rank: number }[] = [];
  const unmeasured: Entry[] = [];
  for (const entry of entries) {
    if (entry.font.measurements) ranked.push({ entry, rank: rankOf(entry.font.measurements, entry) });
    else unmeasured.push(entry);
  }
  return ranked
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry)
    .concat(unmeasured);
}

export function sortEntries(
  byName: readonly Entry[],
  { sort, reversed, similarTo }: ColumnQuery,
  library: Library,
): readonly Entry[] {
  const model = similarTo === null ? undefined : library.fontByName.get(similarTo);
  const modelShape = model?.measurements?.shape;
  if (modelShape) {
    return sortByMeasure(byName, ({ shape }, { font, family }) =>
      font === model || family?.name === model.family ? -1 : squaredDistance(shape, modelShape),
    );
  }
  if (sort === 'name') return reversed ? [...byName].reverse() : byName;
  return sortByMeasure(byName, (measurements) => (reversed ? -measurements[sort] : measurements[sort]));
}
