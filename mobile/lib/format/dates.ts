import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { getClockFormat } from './clock-format';
import { formatCount } from './text';

/** An instant: a `Date`, epoch milliseconds or an ISO timestamp. Never a `YYYY-MM-DD` calendar date. */
type Instant = Date | number | string;

const DAYS_PER_WEEK = 7;

/** "16:05", or "4:05 PM" with a no-break space. */
export function formatTime(instant: Instant): string {
  return format(instant, getClockFormat() === '12-hour' ? 'h:mm\u00a0a' : 'H:mm');
}

/** "16:00" or "4 PM", for `hour` 16. */
export function formatHour(hour: number): string {
  return format(new Date(2000, 0, 1, hour), getClockFormat() === '12-hour' ? 'h a' : 'H:mm');
}

/** "8 Jan", or "8 Jan 2026" in another year. */
export function formatDate(instant: Instant, now: Instant = Date.now()): string {
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Friday, 8 January", with the year when it is another one. */
export function formatLongDate(instant: Instant, now: Instant = Date.now()): string {
  return format(instant, isSameYear(instant, now) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy');
}

/** "Today", "Yesterday" or "Monday, 4 January". */
export function formatRelativeDay(instant: Instant, now: Instant = Date.now()): string {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, instant)] ?? formatLongDate(instant, now);
}

/** "today, 9:05", "yesterday, 16:40" or "4 Jan, 16:40". */
export function formatDateTime(instant: Instant, now: Instant = Date.now()): string {
  const day = ['today', 'yesterday'][differenceInCalendarDays(now, instant)] ?? formatDate(instant, now);
  return `${day}, ${formatTime(instant)}`;
}

/** For the end of a list row: "9:05" today, "Thu" within a week, and otherwise "8 Jan". */
export function formatListTime(instant: Instant, now: Instant = Date.now()): string {
  const ageDays = differenceInCalendarDays(now, instant);
  if (ageDays <= 0) return formatTime(instant);
  return ageDays < DAYS_PER_WEEK ? format(instant, 'EEE') : formatDate(instant, now);
}

/** "today", "1 day" or "6 days", in calendar days of the phone's time zone. */
export function formatAge(instant: Instant, now: Instant = Date.now()): string {
  const ageDays = differenceInCalendarDays(now, instant);
  return ageDays <= 0 ? 'today' : formatCount(ageDays, 'day');
}
