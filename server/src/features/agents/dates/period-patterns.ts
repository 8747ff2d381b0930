import type { DateTime, DateTimeUnit } from 'luxon';

import { ANY_MONTH, COUNT, parseCount, RELATION_OFFSETS, UNIT } from './date-vocabulary';
import { resolveEndOfMonth } from './day-patterns';
import { compileDatePatterns, type DateParts, type DaySpan } from './match-dates';
import type { DateReference } from './resolve-day';
import { getWeek } from './weeks';

/** Without a preposition, a month or year is part of a title, as in "the March invoice". */
const AFTER_PREPOSITION = String.raw`(?<=\b(?:in|from|since|during|by) )`;
const YEAR = String.raw`(?<year>20\d\d)`;

/** The phrases that bound a search, but are too vague for the days of a leave. Match them after DAY_PATTERNS. */
export const PERIOD_PATTERNS = compileDatePatterns([
  [
    `(?:(?:the )?past|the last|last(?= [^ ]+ (?:of )?(?:day|week|month|year)s)) (?:${COUNT} )?${UNIT}s?`,
    ({ count, unit = 'day' }, { today }) => [today.minus({ [unit]: parseCount(count) }), today],
  ],
  [
    `(?:the )?(?:next|coming) ${COUNT} ${UNIT}s?`,
    ({ count, unit = 'day' }, { today }) => [today, today.plus({ [unit]: parseCount(count) })],
  ],
  [`${COUNT} ${UNIT}s? ago`, ({ count, unit }, reference) => getRelativePeriod(unit, -parseCount(count), reference)],
  ['(?<relation>this|the|next|last) weekend', resolveWeekend],
  [
    `(?:(?:the )?end of )?(?<relation>this|last|previous|next|coming|(?:the )?end of(?: the)?|(?:my|the)(?= week)) ${UNIT}`,
    ({ relation = '', unit }, reference) => getRelativePeriod(unit, RELATION_OFFSETS[relation] ?? 0, reference),
  ],
  [
    `${AFTER_PREPOSITION}(?<month>${ANY_MONTH})(?: ${YEAR})?`,
    (parts, reference) => getPeriod(resolveEndOfMonth(parts, reference), 'month'),
  ],
  [`${AFTER_PREPOSITION}${YEAR}`, ({ year }, { today }) => getPeriod(today.set({ year: Number(year) }), 'year')],
]);

function getPeriod(day: DateTime, unit: DateTimeUnit): DaySpan {
  return [day.startOf(unit), day.endOf(unit).startOf('day')];
}

function getRelativePeriod(unit: DateParts['unit'], offset: number, reference: DateReference): DaySpan {
  const day = reference.today.plus({ [unit ?? 'day']: offset });
  return unit === 'week' ? getWeek(day, reference) : getPeriod(day, unit as DateTimeUnit);
}

/** In the past, "the weekend" is the last one that has begun. */
function resolveWeekend({ relation = '' }: DateParts, reference: DateReference): DaySpan {
  const { today, direction, weekendDays } = reference;
  const defaultOffset = direction === 'past' && !weekendDays.includes(today.weekday) ? -1 : 0;
  const [, lastDay] = getWeek(today.plus({ weeks: RELATION_OFFSETS[relation] ?? defaultOffset }), reference);
  return [lastDay.minus({ days: weekendDays.length - 1 }), lastDay];
}
