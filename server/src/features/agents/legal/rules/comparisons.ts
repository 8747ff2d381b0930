export interface Comparison {
  bound: 'minimum' | 'maximum';
  /** The value itself is outside the bound. */
  isStrict?: boolean;
  /** Applies to the next value. */
  before: RegExp;
  /** Matched against the text that follows a value. */
  after?: RegExp;
}

export const COMPARISONS: Comparison[] = [
  {
    bound: 'minimum',
    before:
      /\b(?:at least|minimum|min\.?|between|(?:no|not) (?:less|fewer|shorter|lower|earlier|sooner) than)(?![a-z])|≥|>=/i,
    after:
      /^'?(?: [a-z]+){0,2}? \(?(?:or (?:more|longer|higher|greater|above|later)|(?:as a |at )?minimum|at the (?:least|earliest))\b/i,
  },
  {
    bound: 'maximum',
    before:
      /\b(?:at most|maximum|max\.?|up to|within|capped at|limited to|not (?:exceeding|to exceed)|(?:no|not) (?:more|longer|greater|higher|later) than|(?<=between .{1,30})and)(?![a-z])|≤|<=/i,
    after:
      /^'?(?: [a-z]+){0,2}? \(?(?:or (?:less|fewer|shorter|lower|below|sooner)|max(?:imum)?|at (?:the )?(?:most|latest))\b/i,
  },
  {
    bound: 'minimum',
    isStrict: true,
    before:
      /\b(?:(?:more|longer|greater|higher|later) than|exceed(?:s|ing)?|in excess of|above|(?<!rolls? )over|beyond)\b|>/i,
  },
  {
    bound: 'maximum',
    isStrict: true,
    before:
      /\b(?:(?:less|fewer|shorter|lower|earlier|sooner|faster) than|below|under(?! (?:the|an?y?|each|this|no)\b))\b|</i,
  },
];
