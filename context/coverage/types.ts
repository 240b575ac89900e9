/** A stretch of the sample that is either all the font's own, or all marked as lacking. */
export interface SampleRun {
  text: string;
  lacking: boolean;
}

/** What one font shows for a text: what a row draws and what a copy holds. */
export interface Sample {
  /** In logical order. They hold line breaks (`\n`) only when wrap is on. */
  runs: readonly SampleRun[];
  rightToLeft: boolean;
  /** True when the font draws none of the text, so the runs are its own characters instead. */
  isOwnSample: boolean;
}
