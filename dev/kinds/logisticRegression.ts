import type { Clues } from '@/modules/font-catalog/src/shapes/evidence';
import type { Scale } from '@/modules/font-catalog/src/shapes/genre';
import { dot, mean, sum } from '@/modules/font-catalog/src/shapes/statistics';

export interface Observation {
  clues: Clues;
  isPositive: boolean;
  weight: number;
}

const STEPS = 500;
const STEP_SIZE = 0.3;
const MOMENTUM = 0.9;

/**
 * Gradient descent on standardized clues, with a ridge penalty. No weight may fall below zero: a clue can
 * only speak for its trait, which keeps a small sample from teaching accidents.
 */
export function fitScale(observations: readonly Observation[], penalty: number): Scale {
  const columns = Object.keys(observations[0].clues).map((name) => {
    const values = observations.map(({ clues }) => clues[name]);
    const centre = mean(values);
    return { name, centre, spread: Math.sqrt(mean(values.map((value) => (value - centre) ** 2))) || 1 };
  });
  const rows = observations.map(({ clues }) =>
    columns.map(({ name, centre, spread }) => (clues[name] - centre) / spread),
  );
  const rate = STEP_SIZE / sum(observations.map(({ weight }) => weight));
  const valuesByColumn = columns.map((_, column) => rows.map((row) => row[column]));

  const weights = columns.map(() => 0);
  const velocities = columns.map(() => 0);
  let bias = 0;
  let biasVelocity = 0;
  for (let step = 0; step < STEPS; step++) {
    const errors = observations.map(
      ({ isPositive, weight }, row) =>
        weight * (1 / (1 + Math.exp(-bias - dot(weights, rows[row]))) - Number(isPositive)),
    );
    biasVelocity = MOMENTUM * biasVelocity - rate * sum(errors);
    bias += biasVelocity;
    valuesByColumn.forEach((values, column) => {
      velocities[column] =
        MOMENTUM * velocities[column] - rate * (dot(errors, values) + penalty * weights[column]);
      weights[column] = Math.max(0, weights[column] + velocities[column]);
    });
  }

  const rawWeights = columns.map(({ spread }, column) => weights[column] / spread);
  return {
    bias: bias - sum(columns.map(({ centre }, column) => centre * rawWeights[column])),
    weights: Object.fromEntries(columns.map(({ name }, column) => [name, rawWeights[column]])),
  };
}
