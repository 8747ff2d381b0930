import { casual } from 'chrono-node/en';
import type { DateTime } from 'luxon';

import { DAY_NUMBER, MONTH, NAMED_DAY, ORDINAL_DAY, TODAY, YEAR } from '../fragments/dates';
import { buildAlternation } from '../text/pattern';

export interface DateReference {
  /** The start of the current day in the time zone of the user. */
  today: DateTime;
  /** Whether "Monday" and "March" mean the previous or the coming one. */
  direction: 'past' | 'future';
}

/** The first and the last day. */
export type DayInterval = [DateTime, DateTime];

type MatchGroups = Partial<Record<string, string>>;

interface DatePhrase {
  source: string;
  resolve: (groups: MatchGroups, reference: DateReference) => DayInterval | null;
}

type CalendarUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

const UNIT = '(?<unit>day|week|month|quarter|year)';
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const VAGUE_COUNTS: Record<string, number> = { a: 1, 'couple of': 2, few: 3 };
const COUNT = `(a )?(?<count>${buildAlternation('\\d{1,3}', ...NUMBER_WORDS, ...Object.keys(VAGUE_COUNTS))})`;
const OFFSETS: Record<string, number> = { last: -1, previous: -1, next: 1, coming: 1 };
/** Without a preposition, a month or year is part of a title, as in "the March invoice". */
const AFTER_PREPOSITION = '(?<=\\b(in|from|since|during|by) )';

function parseCount(text = 'a'): number {
  return VAGUE_COUNTS[text] ?? (NUMBER_WORDS.includes(text) ? NUMBER_WORDS.indexOf(text) : Number(text));
}

function getPeriod(day: DateTime, unit = 'day', offset = 0): DayInterval {
  const start = day.plus({ [unit]: offset }).startOf(unit as CalendarUnit);
  return [start, start.endOf(unit as CalendarUnit)];
}

/** Moves `day` by one `cycle` if the `unit` that contains it lies on the wrong side of today. */
function getDirectedPeriod(
  day: DateTime,
  unit: CalendarUnit,
  cycle: CalendarUnit,
  reference: DateReference,
): DayInterval {
  const [start, end] = getPeriod(day, unit);
  if (reference.direction === 'future' && end < reference.today) return getPeriod(day.plus({ [cycle]: 1 }), unit);
  if (reference.direction === 'past' && start > reference.today) return getPeriod(day.minus({ [cycle]: 1 }), unit);
  return [start, end];
}

function resolveNamedDate(text: string, unit: 'day' | 'month', reference: DateReference): DayInterval | null {
  const { today } = reference;
  // chrono-node calculates in the zone of the process, so it gets a local Date with the calendar date of `today`.
  const localToday = new Date(today.year, today.month - 1, today.day, 12);
  const date = casual.parse(text.replaceAll('the ', ''), localToday)[0]?.start;
  if (!date || (unit === 'day' && !date.isCertain('day') && !date.isCertain('weekday'))) return null;
  const localDate = date.date();
  const day = today.set({ year: localDate.getFullYear(), month: localDate.getMonth() + 1, day: localDate.getDate() });
  if (date.isCertain('year') || /^(next|last) /.test(text)) return getPeriod(day, unit);
  return getDirectedPeriod(day, unit, date.isCertain('month') ? 'year' : 'week', reference);
}

function resolveDaySpan({ firstDay = '', lastDay = '' }: MatchGroups, reference: DateReference): DayInterval | null {
  const interval = resolveNamedDate(lastDay, 'day', reference);
  if (!interval) return null;
  const [end] = interval;
  const day = parseInt(firstDay, 10);
  return [end.minus({ months: day > end.day ? 1 : 0 }).set({ day }), end];
}

function resolveNamedDay({ text = '', relation }: MatchGroups, reference: DateReference): DayInterval | null {
  if (!relation) return resolveNamedDate(text, 'day', reference);
  const [monday] = getPeriod(reference.today, 'week', OFFSETS[relation]);
  return resolveNamedDate(text, 'day', { today: monday, direction: 'future' });
}

/** Skips a month that lacks the day, so "the 31st" in February is not an early day of March. */
function resolveDayOfMonth({ day = '' }: MatchGroups, { today, direction }: DateReference): DayInterval | null {
  const dayNumber = parseInt(day, 10);
  const date = (direction === 'future' ? [0, 1, 2] : [0, -1, -2])
    .map((months) => today.plus({ months }).set({ day: dayNumber }))
    .filter((candidate) => candidate.day === dayNumber)
    .find((candidate) => (direction === 'future' ? candidate >= today : candidate <= today));
  return date ? getPeriod(date) : null;
}

function resolveWeekend({ relation = '' }: MatchGroups, { today }: DateReference): DayInterval {
  const [, sunday] = getPeriod(today, 'week', OFFSETS[relation]);
  return [sunday.minus({ days: 1 }), sunday];
}

/** A phrase that contains another one is listed before it. */
export const DATE_PHRASES: DatePhrase[] = [
  { source: '(the )?day after tomorrow', resolve: (_groups, { today }) => getPeriod(today, 'day', 2) },
  { source: '(the )?day before yesterday', resolve: (_groups, { today }) => getPeriod(today, 'day', -2) },
  { source: `${TODAY}|eod`, resolve: (_groups, { today }) => getPeriod(today) },
  { source: 'tomorrow', resolve: (_groups, { today }) => getPeriod(today, 'day', 1) },
  { source: 'yesterday|last night', resolve: (_groups, { today }) => getPeriod(today, 'day', -1) },
  {
    source: `(?<firstDay>${DAY_NUMBER}) (to|until|and) (?<lastDay>${DAY_NUMBER} (of )?${MONTH})`,
    resolve: resolveDaySpan,
  },
  {
    source: `(?<text>${NAMED_DAY})( (of )?(?<relation>next|last) week)?`,
    resolve: resolveNamedDay,
  },
  {
    source: `(?<=\\b(on|by|for|since|until|about) )the (?<day>${ORDINAL_DAY})(?! (one|floor|time|quarter))`,
    resolve: resolveDayOfMonth,
  },
  {
    source: `((the )?past|the last|last(?= [^ ]+ (of )?(day|week|month|year)s)) (${COUNT} )?${UNIT}s?`,
    resolve: ({ count, unit = 'day' }, { today }) => [today.minus({ [unit]: parseCount(count) }), today],
  },
  {
    source: `(the )?(next|coming) ${COUNT} ${UNIT}s?`,
    resolve: ({ count, unit = 'day' }, { today }) => [today, today.plus({ [unit]: parseCount(count) })],
  },
  {
    source: `${COUNT} ${UNIT}s? ago`,
    resolve: ({ count, unit }, { today }) => getPeriod(today, unit, -parseCount(count)),
  },
  {
    source: `in ${COUNT} ${UNIT}s?`,
    resolve: ({ count, unit = 'day' }, { today }) => getPeriod(today.plus({ [unit]: parseCount(count) })),
  },
  {
    source: '(?<relation>this|the|next|last) weekend',
    resolve: resolveWeekend,
  },
  {
    source: `((the )?end of )?(?<relation>this|last|previous|next|coming|(the )?end of( the)?|(my|the)(?= week)) ${UNIT}`,
    resolve: ({ relation = '', unit }, { today }) => getPeriod(today, unit, OFFSETS[relation]),
  },
  {
    source: `${AFTER_PREPOSITION}(?<month>${MONTH}( ${YEAR})?)`,
    resolve: ({ month }, reference) => resolveNamedDate(`1 ${month}`, 'month', reference),
  },
  {
    source: `${AFTER_PREPOSITION}(?<year>${YEAR})`,
    resolve: ({ year }, { today }) => getPeriod(today.set({ year: Number(year) }), 'year'),
  },
];
