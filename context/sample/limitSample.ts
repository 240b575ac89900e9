import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { SAMPLE_MAX_CHARACTERS } from '@/constants/limits';

/** Cuts a text at the last cluster that fits. An accented letter counts once, decomposed or not. */
export function limitSample(text: string): string {
  if (text.length <= SAMPLE_MAX_CHARACTERS) return text;
  let count = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    // Normalizing an endless run of marks takes quadratic time, and it could never fit.
    if (segment.length > SAMPLE_MAX_CHARACTERS) return text.slice(0, index);
    count += Math.min([...segment].length, [...segment.normalize('NFC')].length);
    if (count > SAMPLE_MAX_CHARACTERS) return text.slice(0, index);
  }
  return text;
}
