import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string. `parseISO` reads it as local midnight, so it names the same day in every
// time zone; `new Date` would read it as UTC and shift the day.

/** The calendar date of an instant in the phone's time zone. `getCalendarDate(Date.now())` is today. */
export function getCalendarDate(instant: Date | number): string {
  return format(instant, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** The phone's offset from UTC at the start of `date`: 60 for UTC+1. */
export function getUtcOffsetMinutes(date: string): number {
  return -parseISO(date).getTimezoneOffset();
}

/** "Tue 12 Jan", with the year when it is not the year of `today`. */
export function formatCalendarDate(date: string, today = getCalendarDate(Date.now())): string {
  return format(parseISO(date), getYear(date) === getYear(today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Yesterday", "Today", "Tomorrow" or "Tue 12 Jan". */
export function formatRelativeCalendarDate(date: string, today = getCalendarDate(Date.now())): string {
  return ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1] ?? formatCalendarDate(date, today);
}

function getYear(date: string): string {
  return date.slice(0, 4);
}
