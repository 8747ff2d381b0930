import type { DateTime } from 'luxon';

import { resolveFirstMatch } from '#features/agents/dates/match-dates';
import type { DateReference } from '#features/agents/dates/resolve-day';

import { findDates, followsPreposition, type FoundDate } from './find-dates';
import type { DateRange } from '../request';
import { compilePattern } from '../text/pattern';
import { type Extraction, hasMatch, removeMatch, type Token } from '../text/tokens';

const DATE_FORMAT = 'yyyy-MM-dd';
const MAX_DAY_OF_MONTH = 31;
const LEADING_PREPOSITION = compilePattern(
  '(due )?(due|on|in|for|from|by|of|since|during|over|within|between|before|until)$',
);
const TIME_OF_DAY = compilePattern('^(morning|afternoon|evening|night)');
const SINCE = compilePattern('since$');
const DEADLINE = compilePattern('(by|before|until)$');

function resolveInterval({ match, endMatch }: FoundDate, reference: DateReference): [DateTime, DateTime] {
  const [firstDay, lastDay = firstDay] = resolveFirstMatch(match, endMatch ? [endMatch] : [], reference);
  if (!endMatch || !firstDay.isValid) return [firstDay, lastDay];
  const [endDay, lastEndDay = endDay] = endMatch.resolveSpan(endMatch.parts, { ...reference, earliestDay: firstDay });
  return [firstDay, lastEndDay < firstDay ? lastDay : lastEndDay];
}

function isValidDate(date: FoundDate, reference: DateReference): boolean {
  return resolveInterval(date, reference).every((day) => day.isValid);
}

/** Whether `tokens` name a day that the calendar lacks. Without a preposition, "2027-13-40" can be an invoice number. */
export function hasInvalidDate(tokens: Token[], reference: DateReference): boolean {
  return findDates(tokens).some((date) => {
    const { month = '', day } = date.match.parts;
    const isNamedDay = /^[a-z]/.test(month) && Number(day) <= MAX_DAY_OF_MONTH;
    return (isNamedDay || followsPreposition(date)) && !isValidDate(date, { ...reference, direction: 'future' });
  });
}

/** Extracts the first date or period of `tokens`, with its preposition. */
export function extractDateRange(tokens: Token[], reference: DateReference): Extraction<DateRange> {
  const date = findDates(tokens).find((candidate) => isValidDate(candidate, reference));
  if (!date) return { value: null, remainder: tokens };

  const { today } = reference;
  const [firstDay, lastDay] = resolveInterval(date, reference);
  const isDeadline = hasMatch(date.before, DEADLINE) && firstDay > today;
  const isOpenEnded = hasMatch(date.before, SINCE) && lastDay < today;
  return {
    value: {
      startDate: (isDeadline ? today : firstDay).toFormat(DATE_FORMAT),
      endDate: (isOpenEnded ? today : lastDay).toFormat(DATE_FORMAT),
    },
    remainder: [...removeMatch(date.before, LEADING_PREPOSITION), ...removeMatch(date.after, TIME_OF_DAY)],
  };
}
