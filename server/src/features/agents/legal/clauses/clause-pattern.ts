/** A sentence belongs to a category when the weights of its cues add up to this score. */
export const MIN_SCORE = 10;

/** Values of `maxGap`, in characters. */
export const MIN_GAP = 20;
export const SHORT_GAP = 35;
export const DEFAULT_GAP = 60;
export const LONG_GAP = 200;
export const MAX_GAP = 400;

/**
 * Phrases are matched as whole words against lower-case text with straight quotes. A phrase has no wildcard between
 * words; the distance between phrases is `maxGap`, which is checked without backtracking.
 */
export interface Cue {
  /** Negative for evidence against the category. */
  weight: number;
  /** All must occur, in this order. */
  phrases: RegExp[];
  /** The most characters between one phrase and the next. Defaults to `DEFAULT_GAP`. */
  maxGap?: number;
}

export interface ClausePattern {
  /** A sentence without this phrase is not scored. */
  topic: RegExp;
  /** Matched against the headings above the sentence. */
  headingCues: Cue[];
  cues: Cue[];
}

export function buildAlternation(...phrases: RegExp[]): RegExp {
  return new RegExp(phrases.map(({ source }) => source).join('|'));
}
