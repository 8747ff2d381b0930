import { DateTime } from 'luxon';

import type { DateLocale } from './date-locale';

/** A date without a year that passed within this time is a late report, and not one of next year. */
const LATE_REPORT_DAYS = 14;

/** Decides which day an incomplete date names. Every DateTime is the start of a calendar day, in UTC. */
export interface DateReference extends DateLocale {
  today: DateTime;
  /**
   * The side of today on which the date lies, including today. Without it, a weekday lies after today, and a day with
   * a month can be a late report.
   */
  direction?: 'past' | 'future';
  /** Bounds from a neighbouring date. They take precedence over `direction`. */
  earliestDay?: DateTime;
  latestDay?: DateTime;
  /** Whether a week ends before its weekend. */
  isWorkWeek?: boolean;
}

function getLatestDay({ today, direction, earliestDay, latestDay }: DateReference): DateTime | undefined {
  return latestDay ?? (direction === 'past' && !earliestDay ? today : undefined);
}

/** `weekday` is 1 for Monday. */
export function resolveWeekday(weekday: number, reference: DateReference): DateTime {
  const { today, direction, earliestDay } = reference;
  const startDay =
    earliestDay ?? getLatestDay(reference)?.minus({ days: 6 }) ?? today.plus({ days: direction ? 0 : 1 });
  return startDay.plus({ days: (weekday - startDay.weekday + 7) % 7 });
}

/** "The 31st" skips a month that lacks the day, unless a neighbouring date names the month. It is then invalid. */
export function resolveDayOfMonth(day: number, reference: DateReference): DateTime {
  const { today, earliestDay = today } = reference;
  const latestDay = getLatestDay(reference);
  const dayInMonth = latestDay
    ? latestDay.minus({ months: day > latestDay.day ? 1 : 0 })
    : earliestDay.plus({ months: day < earliestDay.day ? 1 : 0 });
  const skipsMonth = day > dayInMonth.endOf('month').day && !reference.earliestDay && !reference.latestDay;
  const { year, month } = skipsMonth ? dayInMonth.plus({ months: latestDay ? -1 : 1 }) : dayInMonth;
  return DateTime.utc(year, month, day);
}

/** The result is invalid for a day that the month lacks. */
export function resolveDate(
  { year, month, day }: { year?: number; month: number; day: number },
  reference: DateReference,
): DateTime {
  if (year) return DateTime.utc(year, month, day);
  const { today, direction, earliestDay } = reference;
  const latestDay = getLatestDay(reference);
  const compareWith = (bound: DateTime): number => month - bound.month || day - bound.day;
  if (latestDay) return DateTime.utc(latestDay.year - (compareWith(latestDay) > 0 ? 1 : 0), month, day);

  // From the start of the month, "14 Feb to 3 Feb" is a reversed period and not one of almost a year.
  const startDay = earliestDay?.startOf('month') ?? today.minus({ days: direction ? 0 : LATE_REPORT_DAYS });
  return DateTime.utc(startDay.year + (compareWith(startDay) < 0 ? 1 : 0), month, day);
}
