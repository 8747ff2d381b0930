import { DateTime } from 'luxon';

/** A date without a year that passed within this time is a late report, and not one of next year. */
const LATE_REPORT_DAYS = 14;

/** Decides which day an incomplete date names. Without a bound, it is the next one after `today`. */
export interface DateReference {
  today: DateTime;
  /** The order of "3/2". */
  isMonthFirst: boolean;
  earliestDay?: DateTime;
  latestDay?: DateTime;
}

/** `weekday` is 1 for Monday. */
export function resolveWeekday(weekday: number, { today, earliestDay, latestDay }: DateReference): DateTime {
  const startDay = earliestDay ?? latestDay?.minus({ days: 6 }) ?? today.plus({ days: 1 });
  return startDay.plus({ days: (weekday - startDay.weekday + 7) % 7 });
}

export function resolveDayOfMonth(day: number, { today, earliestDay = today, latestDay }: DateReference): DateTime {
  const { year, month } = latestDay
    ? latestDay.minus({ months: day > latestDay.day ? 1 : 0 })
    : earliestDay.plus({ months: day < earliestDay.day ? 1 : 0 });
  return DateTime.utc(year, month, day);
}

/** The result is invalid for a day that the month lacks. */
export function resolveDate(
  { year, month, day }: { year?: number; month: number; day: number },
  { today, earliestDay, latestDay }: DateReference,
): DateTime {
  if (year) return DateTime.utc(year, month, day);
  const compareWith = (bound: DateTime): number => month - bound.month || day - bound.day;
  if (latestDay) return DateTime.utc(latestDay.year - (compareWith(latestDay) > 0 ? 1 : 0), month, day);

  // From the start of the month, "14 Feb to 3 Feb" is a reversed period and not one of almost a year.
  const startDay = earliestDay?.startOf('month') ?? today.minus({ days: LATE_REPORT_DAYS });
  return DateTime.utc(startDay.year + (compareWith(startDay) < 0 ? 1 : 0), month, day);
}
