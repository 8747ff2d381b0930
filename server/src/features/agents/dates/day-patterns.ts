import { DateTime } from 'luxon';

import {
  ANY_MONTH,
  ANY_WEEKDAY,
  COUNT,
  findNameNumber,
  MONTH_NAMES,
  parseCount,
  RELATION_OFFSETS,
  TODAY,
  UNIT,
  WEEKDAY_NAMES,
} from './date-vocabulary';
import { compileDatePatterns, type DateParts, type DaySpan } from './match-dates';
import { type DateReference, resolveDate, resolveDayOfMonth, resolveWeekday } from './resolve-day';
import { getWeek } from './weeks';

const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
const TIME_UNIT = '(?:working |business |calendar )?days?|hours?|weeks?|months?|am|pm';
const MEASURE = 'kg|kilos?|g|grams?|lbs?|pounds?|oz|ml|l|lit(?:re|er)s?|cups?|mm|cm|m|km|miles?|inch(?:es)?|percent';
const NOT_A_QUANTITY = String.raw`(?!:\d|[ -]?(?:${TIME_UNIT}|${MEASURE}|time|half|one|floor|quarter)\b)`;
const DAY_PREFIX = `(?:${ANY_WEEKDAY},? )?(?:the )?`;
const ANY_DAY = String.raw`${DAY_PREFIX}\d{1,2}${ORDINAL_SUFFIX}?`;
const SEPARATOR = String.raw`\.?(?: ?- ?|, | (?:to|until|till|through|thru|and|&) )`;

const DAY = String.raw`(?<day>\d{1,2})${ORDINAL_SUFFIX}?`;
const MONTH = `(?<month>${ANY_MONTH})`;
const YEAR = String.raw`(?:,? (?<year>20\d\d))?`;
const WEEKDAY = `(?<weekday>${ANY_WEEKDAY})`;
const WEEK = '(?<week>this|next|last)';

/** The phrases that name exact days. */
export const DAY_PATTERNS = compileDatePatterns([
  // 2027-02-03, 3/2/2027, 3.2.27, 3/2, 3.2.
  [String.raw`(?<year>20\d\d)-(?<month>\d\d)-(?<day>\d\d)`, resolveCalendarDate],
  [String.raw`${DAY_PREFIX}(?<day>\d{1,2})[./-](?<month>\d{1,2})[./-](?<year>20\d\d)`, resolveNumericDate],
  [String.raw`${DAY_PREFIX}(?<day>\d{1,2})[./](?<month>\d{1,2})[./](?<year>\d\d)`, resolveNumericDate],
  [String.raw`${DAY_PREFIX}(?<day>\d{1,2})(?:/|\.(?=\d+\.))(?<month>\d{1,2})${NOT_A_QUANTITY}`, resolveNumericDate],
  // 3 Feb, the 3rd of February, Feb 3
  [String.raw`${DAY_PREFIX}${DAY}\.? ?(?:of )?${MONTH}${YEAR}`, resolveCalendarDate],
  [String.raw`${DAY_PREFIX}${MONTH}\.? ?(?:the )?${DAY}${NOT_A_QUANTITY}${YEAR}`, resolveCalendarDate],
  // The 3 of "3 to 14 Feb", the 14 of "Feb 3-14", and "the 14th"
  [String.raw`${DAY_PREFIX}${DAY}(?=(?:${SEPARATOR}${ANY_DAY}){1,9}\.? ?(?:of )?${ANY_MONTH}\b)`, resolveBareDay],
  [`(?<=${ANY_MONTH} (?:${ANY_DAY}${SEPARATOR}){1,9})${DAY_PREFIX}${DAY}${NOT_A_QUANTITY}${YEAR}`, resolveBareDay],
  [
    `(?:${ANY_WEEKDAY},? (?:the )?|the |(?<=(?:on|from|to|until) |-))${DAY}(?<=${ORDINAL_SUFFIX})${NOT_A_QUANTITY}`,
    resolveBareDay,
  ],

  [`(?:the )?(?:(?<count>[1-4])${ORDINAL_SUFFIX}|last) week (?:of|in) ${MONTH}${YEAR}`, resolveWeekOfMonth],
  [
    `(?:all(?: of)?|the (?:whole|month) of) ${MONTH}${YEAR}`,
    (parts, reference) => {
      const lastDay = resolveEndOfMonth(parts, reference);
      return [lastDay.startOf('month'), lastDay];
    },
  ],
  [
    `(?:the )?end of (?:${MONTH}${YEAR}|(?:the|this) month)`,
    (parts, reference) => [resolveEndOfMonth(parts, reference)],
  ],

  [`${WEEKDAY},? (?:of )?${WEEK} week`, resolveWeekdayOfWeek],
  [`${WEEK} week,? (?:on |from )?${WEEKDAY}`, resolveWeekdayOfWeek],
  [`next ${WEEKDAY}`, (parts, reference) => resolveWeekdayOfWeek({ ...parts, week: 'next' }, reference)],
  [
    `last ${WEEKDAY}`,
    (parts, reference) =>
      resolveBareWeekday(parts, {
        ...reference,
        earliestDay: undefined,
        latestDay: reference.today.minus({ days: 1 }),
      }),
  ],
  [`(?:this )?(?:coming )?${WEEKDAY}`, resolveBareWeekday],

  [
    `(?:the )?end of (?:the|${WEEK}) week`,
    (parts, reference) => [resolveRelativeWeek(parts, { ...reference, isWorkWeek: true })[1]],
  ],
  ['(?:the )?week after next', (_parts, reference) => getWeek(reference.today.plus({ weeks: 2 }), reference)],
  ['(?:the )?rest of (?:the|this) week', resolveRestOfWeek],
  [
    '(?:this|all) week',
    (parts, reference) => (reference.isWorkWeek ? resolveRestOfWeek : resolveRelativeWeek)(parts, reference),
  ],
  // "The last week" is the seven days up to today.
  [`(?<!the (?=last))${WEEK} week`, resolveRelativeWeek],
  [String.raw`(?<!\d )week (?<count>[1-4]?\d|5[0-3])`, resolveWeekNumber],

  ['(?:the )?day after tomorrow', (_parts, { today }) => [today.plus({ days: 2 })]],
  ['(?:the )?day before yesterday', (_parts, { today }) => [today.minus({ days: 2 })]],
  [`${TODAY}|eod`, (_parts, { today }) => [today]],
  ['tomm?orr?ow|tmrw', (_parts, { today }) => [today.plus({ days: 1 })]],
  ['yesterday|last night', (_parts, { today }) => [today.minus({ days: 1 })]],
  [`in ${COUNT} ${UNIT}s?`, ({ count, unit = 'day' }, { today }) => [today.plus({ [unit]: parseCount(count) })]],
]);

function resolveCalendarDate({ year, month = '', day }: DateParts, reference: DateReference): DaySpan {
  const monthNumber = /^\d/.test(month) ? Number(month) : findNameNumber(MONTH_NAMES, month);
  const fullYear = year ? Number(year.padStart(4, '20')) : undefined;
  return [resolveDate({ year: fullYear, month: monthNumber, day: Number(day) }, reference)];
}

function resolveNumericDate({ year, month, day }: DateParts, reference: DateReference): DaySpan {
  const isSwapped = Number(month) > 12 || (reference.isMonthFirst && Number(day) <= 12);
  return resolveCalendarDate(isSwapped ? { year, month: day, day: month } : { year, month, day }, reference);
}

function resolveBareDay({ day }: DateParts, reference: DateReference): DaySpan {
  return [resolveDayOfMonth(Number(day), reference)];
}

function resolveBareWeekday({ weekday = '' }: DateParts, reference: DateReference): DaySpan {
  return [resolveWeekday(findNameNumber(WEEKDAY_NAMES, weekday), reference)];
}

function resolveRelativeWeek({ week = '' }: DateParts, reference: DateReference): [DateTime, DateTime] {
  return getWeek(reference.today.plus({ weeks: RELATION_OFFSETS[week] ?? 0 }), reference);
}

function resolveRestOfWeek(_parts: DateParts, reference: DateReference): DaySpan {
  const { today } = reference;
  return [today, DateTime.max(today, getWeek(today, reference)[1])];
}

function resolveWeekdayOfWeek(parts: DateParts, reference: DateReference): DaySpan {
  const [earliestDay] = resolveRelativeWeek(parts, reference);
  return resolveBareWeekday(parts, { ...reference, earliestDay });
}

/** The current month counts as both past and future. */
export function resolveEndOfMonth({ month, year }: DateParts, reference: DateReference): DateTime {
  const today = reference.direction ? reference.today.startOf('month') : reference.today;
  const day = reference.direction ? '1' : '28';
  const [dayInMonth] = month ? resolveCalendarDate({ month, year, day }, { ...reference, today }) : [today];
  return dayInMonth.endOf('month').startOf('day');
}

/** A week belongs to the month of its Wednesday. Without `count`, it is the last one. */
function resolveWeekOfMonth(parts: DateParts, reference: DateReference): DaySpan {
  const lastDay = resolveEndOfMonth(parts, reference);
  const latestDay = parts.count ? lastDay.set({ day: Number(parts.count) * 7 }) : lastDay;
  const [wednesday] = resolveBareWeekday({ weekday: 'wednesday' }, { ...reference, earliestDay: undefined, latestDay });
  return getWeek(wednesday, reference);
}

function resolveWeekNumber({ count }: DateParts, reference: DateReference): DaySpan {
  const { weekYear, weekNumber: currentNumber } = reference.today;
  const weekNumber = Number(count);
  const yearOffset =
    reference.direction === 'past' ? -Number(weekNumber > currentNumber) : Number(weekNumber < currentNumber);
  return getWeek(reference.today.set({ weekYear: weekYear + yearOffset, weekNumber, weekday: 1 }), reference);
}
