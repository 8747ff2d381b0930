import { DateTime } from 'luxon';
import sql, { type Sql } from 'sql-template-tag';

import type { DateRange } from '../language/request';

const DATE_FORMAT = 'yyyy-MM-dd';

function parseDate(date: string, zone = 'UTC'): DateTime {
  return DateTime.fromISO(date, { zone, locale: 'en-US' });
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}

/** Whether the instant in `column` is on one of the days of `range`. Without a range, every instant is. */
export function matchDateRange(column: Sql, range: DateRange | null, timeZone: string): Sql {
  if (!range) return sql`true`;
  const start = parseDate(range.startDate, timeZone).toJSDate();
  const end = parseDate(range.endDate, timeZone).endOf('day').toJSDate();
  return sql`${column} BETWEEN ${start} AND ${end}`;
}

export function formatDate(date: string, format: string): string {
  return parseDate(date).toFormat(format);
}

/** "9:05" */
export function formatTime(timestamp: string, timeZone: string): string {
  return parseDate(timestamp, timeZone).toFormat('H:mm');
}

/** "tomorrow" or "on Tue 12 Jan". */
export function describeDay(date: string, today: string): string {
  const offsetDays = parseDate(date).diff(parseDate(today), 'days').days;
  return (
    ['yesterday', 'today', 'tomorrow'][offsetDays + 1] ?? `on ${formatDate(date, 'ccc')} ${formatDay(date, today)}`
  );
}

/** "tomorrow", "in December 2026" or "between 4 Jan and 10 Jan". */
export function describeDateRange({ startDate, endDate }: DateRange, today: string): string {
  if (startDate === endDate) return describeDay(startDate, today);
  const start = parseDate(startDate);
  const isWholeMonth = start.day === 1 && start.endOf('month').toFormat(DATE_FORMAT) === endDate;
  if (isWholeMonth) return `in ${start.toFormat('MMMM yyyy')}`;
  return `between ${formatDay(startDate, today)} and ${formatDay(endDate, today)}`;
}

function formatDay(date: string, today: string): string {
  return formatDate(date, parseDate(date).hasSame(parseDate(today), 'year') ? 'd MMM' : 'd MMM yyyy');
}
