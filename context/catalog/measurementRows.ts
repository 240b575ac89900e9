import type { LetterMeasurements } from '@/modules/font-catalog/types';

const percent = (fraction: number) => `${Math.round(fraction * 100)}%`;

/** How measurements are named and written. Lengths are shares of the point size. */
export const MEASUREMENT_ROWS: readonly {
  label: string;
  format: (measured: LetterMeasurements) => string;
}[] = [
  { label: 'x-height', format: ({ xHeight }) => percent(xHeight) },
  { label: 'Cap height', format: ({ capHeight }) => percent(capHeight) },
  { label: 'Letter width', format: ({ width }) => percent(width) },
  { label: 'Stem weight', format: ({ weight }) => `${(weight * 100).toFixed(1)}%` },
  { label: 'Contrast', format: ({ contrast }) => percent(contrast) },
  { label: 'Slant', format: ({ slant }) => `${Math.round(slant)}°` },
];
