import type { FontDetails, FontRecord } from '@/modules/font-catalog/types';

/** What the real reader found in one of the sample files. */
export interface SampleFont {
  record: FontRecord;
  details: FontDetails;
  /** Code points that are covered though they draw nothing, such as spaces and joiners. */
  invisibles: readonly number[];
  /** In em. */
  ascent: number;
  descent: number;
  /** The font file, as the bundler serves it. */
  asset: number | string;
}

export const draws = ({ characterRanges }: FontDetails, codePoint: number) =>
  characterRanges.some((range) => range[0] <= codePoint && codePoint <= range[1]);
