import { DateTime } from 'luxon';

import { MONTH_NAMES, WEEKDAY_NAMES } from './leave-vocabulary';
import { type DateReference, resolveDate, resolveDayOfMonth, resolveWeekday } from './resolve-day';

export type DateParts = Partial<Record<'day' | 'month' | 'year' | 'weekday' | 'week' | 'count' | 'unit', string>>;

/** One day, or the first and the last day of a week or a month. */
type DaySpan = [firstDay: DateTime, lastDay?: DateTime];

export type SpanResolver = (parts: DateParts, reference: DateReference) => DaySpan;

const WEEK_OFFSETS: Record<string, number> = { last: -1, next: 1 };

const ANY_MONTH = `(?:${MONTH_NAMES.join('|')})`;
const ANY_WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
const NOT_A_QUANTITY = String.raw`(?!:\d|[ -]?(?:am|pm|(?:working |business |calendar )?days?|weeks?|months?|time|half)\b)`;
const DAY_PREFIX = `(?:${ANY_WEEKDAY},? )?(?:the )?`;
const ANY_DAY = String.raw`${DAY_PREFIX}\d{1,2}${ORDINAL_SUFFIX}?`;
const SEPARATOR = String.raw`\.?(?: ?- ?|, | (?:to|until|till|through|thru|and|&) )`;

const DAY = String.raw`(?<day>\d{1,2})${ORDINAL_SUFFIX}?`;
const MONTH = `(?<month>${ANY_MONTH})`;
const YEAR = String.raw`(?:,? (?<year>20\d\d))?`;
const WEEKDAY = `(?<weekday>${ANY_WEEKDAY})`;
const WEEK = '(?<week>this|next|last)';

/** An earlier pattern takes its text away from the later ones. */
const PATTERN_SOURCES: [source: string, resolveSpan: SpanResolver][] = [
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
    (parts, { today, isMonthFirst }) =>
      resolveBareWeekday(parts, { today, isMonthFirst, latestDay: today.minus({ days: 1 }) }),
  ],
  [`(?:this )?(?:coming )?${WEEKDAY}`, resolveBareWeekday],

  [
    `(?:the )?end of (?:the|${WEEK}) week`,
    (parts, reference) => resolveWeekdayOfWeek({ ...parts, weekday: 'friday' }, reference),
  ],
  ['(?:the )?week after next', (_parts, { today }) => getWorkWeek(today.plus({ weeks: 2 }))],
  [
    '(?:the )?rest of (?:the|this) week|(?:this|all) week',
    (_parts, { today }) => [today, DateTime.max(today, getWorkWeek(today)[1])],
  ],
  [`${WEEK} week`, ({ week = '' }, { today }) => getWorkWeek(today.plus({ weeks: WEEK_OFFSETS[week] ?? 0 }))],
  [String.raw`(?<!\d )week (?<count>[1-4]?\d|5[0-3])`, resolveWeekNumber],

  ['(?:the )?day after tomorrow', (_parts, { today }) => [today.plus({ days: 2 })]],
  ['(?:the )?day before yesterday', (_parts, { today }) => [today.minus({ days: 2 })]],
  ['today|this (?:morning|afternoon)', (_parts, { today }) => [today]],
  [String.raw`tomm?orr?ow|tmrw|the next(?= \d+ )`, (_parts, { today }) => [today.plus({ days: 1 })]],
  ['yesterday', (_parts, { today }) => [today.minus({ days: 1 })]],
  [
    String.raw`in (?<count>\d{1,2}) (?<unit>day|week)s?`,
    ({ count, unit = 'day' }, { today }) => [today.plus({ [unit]: Number(count) })],
  ],
];

export const DATE_PATTERNS = PATTERN_SOURCES.map(([source, resolveSpan]) => ({
  pattern: new RegExp(String.raw`\b(?:${source})\b`, 'g'),
  resolveSpan,
}));

/** Starts at 1. */
function findNameNumber(names: string[], name: string): number {
  return names.findIndex((source) => source.startsWith(name.slice(0, 3))) + 1;
}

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

function resolveWeekdayOfWeek({ week = '', weekday = '' }: DateParts, { today }: DateReference): DaySpan {
  return [
    today.startOf('week').plus({ weeks: WEEK_OFFSETS[week] ?? 0, days: findNameNumber(WEEKDAY_NAMES, weekday) - 1 }),
  ];
}

function resolveEndOfMonth(parts: DateParts, reference: DateReference): DateTime {
  const [dayInMonth] = parts.month ? resolveCalendarDate({ ...parts, day: '28' }, reference) : [reference.today];
  return dayInMonth.endOf('month').startOf('day');
}

/** A week belongs to the month of its Wednesday. Without `count`, it is the last one. */
function resolveWeekOfMonth(parts: DateParts, reference: DateReference): DaySpan {
  const lastDay = resolveEndOfMonth(parts, reference);
  const latestDay = parts.count ? lastDay.set({ day: Number(parts.count) * 7 }) : lastDay;
  const [wednesday] = resolveBareWeekday({ weekday: 'wednesday' }, { ...reference, earliestDay: undefined, latestDay });
  return getWorkWeek(wednesday);
}

function resolveWeekNumber({ count }: DateParts, { today }: DateReference): DaySpan {
  const weekNumber = Number(count);
  return getWorkWeek(today.set({ weekYear: today.weekYear + (weekNumber < today.weekNumber ? 1 : 0), weekNumber }));
}

function getWorkWeek(dayInWeek: DateTime): [monday: DateTime, friday: DateTime] {
  const monday = dayInWeek.startOf('week');
  return [monday, monday.plus({ days: 4 })];
}
