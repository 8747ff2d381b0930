import { DAY_PATTERNS } from '#features/agents/dates/day-patterns';
import { type DateMatch, matchDates } from '#features/agents/dates/match-dates';
import { PERIOD_PATTERNS } from '#features/agents/dates/period-patterns';

import { compilePattern } from '../text/pattern';
import { countWords, hasMatch, joinWords, type Token } from '../text/tokens';

export interface FoundDate {
  match: DateMatch;
  /** The match that ends a range, such as "Wednesday" in "Monday to Wednesday". */
  endMatch: DateMatch | undefined;
  before: Token[];
  after: Token[];
}

const PATTERNS = [...DAY_PATTERNS, ...PERIOD_PATTERNS];
const RANGE_CONNECTOR = /^ (to|until|till|through|and|or) $/;
const PREPOSITION = 'on|by|due|from|since|until|before|between';
const DATE_PREPOSITION = compilePattern(`(${PREPOSITION})$`);
const ORDINAL_PREPOSITION = compilePattern(`(${PREPOSITION}|for|about)$`);
const FRACTION = /^(the )?\d\d?\/\d\d?$/;
const WORD_AFTER_DATE = compilePattern('^(to|at|with|that|about|for|from)');

/** Returns the dates and ranges of `tokens` in order. */
export function findDates(tokens: Token[]): FoundDate[] {
  const text = joinWords(tokens);
  const isWordBoundary = (offset: number): boolean => (text[offset] ?? ' ') === ' ';
  const matches = matchDates(text, PATTERNS).filter(
    ({ start, end }) => isWordBoundary(start - 1) && isWordBoundary(end),
  );

  const dates: FoundDate[] = [];
  for (const [index, match] of matches.entries()) {
    if (dates.at(-1)?.endMatch === match) continue;
    const nextMatch = matches[index + 1];
    const endMatch = nextMatch && RANGE_CONNECTOR.test(text.slice(match.end, nextMatch.start)) ? nextMatch : undefined;
    const before = tokens.slice(0, countWords(text.slice(0, match.start)));
    const after = tokens.slice(countWords(text.slice(0, (endMatch ?? match).end)));
    const date = { match, endMatch, before, after };
    if (endMatch || !isOtherNumber(date, text.slice(match.start, match.end))) dates.push(date);
  }
  return dates;
}

export function followsPreposition({ before }: FoundDate): boolean {
  return hasMatch(before, DATE_PREPOSITION);
}

/** Recognizes "the 3rd invoice" and "order 1/2 pallet". */
function isOtherNumber(date: FoundDate, matchedText: string): boolean {
  const { match, before, after } = date;
  if (FRACTION.test(matchedText))
    return !followsPreposition(date) && after.length > 0 && !hasMatch(after, WORD_AFTER_DATE);
  return (
    Boolean(match.parts.day && !match.parts.month) &&
    matchedText.startsWith('the ') &&
    !hasMatch(before, ORDINAL_PREPOSITION)
  );
}
