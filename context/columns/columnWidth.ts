import { COLUMN_MIN_WIDTH } from '@/constants/limits';

/** How much of the next column shows at the edge, when they do not all fit. */
const PEEK = 32;

export function columnWidth(available: number, count: number): number {
  if (available / count >= COLUMN_MIN_WIDTH) return available / count;
  const whole = Math.max(1, Math.floor((available - PEEK) / COLUMN_MIN_WIDTH));
  return Math.max(COLUMN_MIN_WIDTH, Math.floor((available - PEEK) / whole));
}
