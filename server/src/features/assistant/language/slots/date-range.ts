import { DATE_PHRASES, type DateReference, type DayInterval } from './date-phrases';
import type { DateRange } from '../request';
import { compilePattern } from '../text/pattern';
import { type Extraction, hasMatch, joinWords, matchTokens, removeMatch, type Token } from '../text/tokens';

interface DateMatch {
  interval: DayInterval;
  before: Token[];
  after: Token[];
}

const DATE_FORMAT = 'yyyy-MM-dd';
const MATCHERS = DATE_PHRASES.map(({ source, resolve }) => ({ pattern: compilePattern(source), resolve }));
const LEADING_PREPOSITION = compilePattern(
  '(due )?(due|on|in|for|from|by|of|since|during|over|within|between|before|until)$',
);
const TIME_OF_DAY = compilePattern('^(morning|afternoon|evening|night)');
const RANGE_CONNECTOR = compilePattern('^(to|until|till|through|and|or)');
const SINCE = compilePattern('since$');
const DEADLINE = compilePattern('(by|before|until)$');

function findFirstDate(tokens: Token[], reference: DateReference): DateMatch | undefined {
  const text = joinWords(tokens);
  const matches = MATCHERS.flatMap(({ pattern, resolve }) => {
    const match = matchTokens(tokens, pattern);
    const interval = match && resolve(pattern.exec(text)?.groups ?? {}, reference);
    return interval ? [{ interval, before: match.before, after: removeMatch(match.after, TIME_OF_DAY) }] : [];
  });
  return matches.sort((first, second) => first.before.length - second.before.length)[0];
}

/** Joins the two dates of "Monday to Wednesday". */
function extendToRangeEnd(start: DateMatch, reference: DateReference): DateMatch {
  const endTokens = matchTokens(start.after, RANGE_CONNECTOR)?.after ?? [];
  const [firstDay] = start.interval;
  const end = [reference, { today: firstDay, direction: 'future' as const }]
    .map((endReference) => findFirstDate(endTokens, endReference))
    .find((match) => match?.before.length === 0 && match.interval[1] >= firstDay);
  return end ? { interval: [firstDay, end.interval[1]], before: start.before, after: end.after } : start;
}

/** Extracts the first date or period of `tokens`, with its preposition. */
export function extractDateRange(tokens: Token[], reference: DateReference): Extraction<DateRange> {
  const firstDate = findFirstDate(tokens, reference);
  if (!firstDate) return { value: null, remainder: tokens };

  const { interval, before, after } = extendToRangeEnd(firstDate, reference);
  const isDeadline = hasMatch(before, DEADLINE) && interval[0] > reference.today;
  const isOpenEnded = hasMatch(before, SINCE) && interval[1] < reference.today;
  return {
    value: {
      startDate: (isDeadline ? reference.today : interval[0]).toFormat(DATE_FORMAT),
      endDate: (isOpenEnded ? reference.today : interval[1]).toFormat(DATE_FORMAT),
    },
    remainder: [...removeMatch(before, LEADING_PREPOSITION), ...after],
  };
}
