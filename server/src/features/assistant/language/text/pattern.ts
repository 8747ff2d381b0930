const WORD_GAP = ' ... ';

/** Joins `alternatives` into one group. Each of them can hold several alternatives, separated by "|". */
export function buildAlternation(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/**
 * `source` is a regular expression over normalized text: lower-case words separated by one space, with contractions
 * expanded and no punctuation. It matches whole words only, and " ... " stands for zero or more words.
 */
export function compilePattern(source: string): RegExp {
  return new RegExp(`(?<![^ ])(?:${source.replaceAll(WORD_GAP, ' (?:[^ ]+ )*?')})(?![^ ])`, 'd');
}
