import type { DateTime } from 'luxon';

import type { DateLocale } from './date-locale';
import type { DateReference } from './resolve-day';

/** A week starts after the weekend: on Monday in most countries, and on Sunday where the weekend starts on Friday. */
function getWeekStart(day: DateTime, { weekendDays }: DateLocale): DateTime {
  return day.minus({ days: (day.weekday - Math.max(...weekendDays) + 6) % 7 });
}

export function getWeek(day: DateTime, reference: DateReference): [firstDay: DateTime, lastDay: DateTime] {
  const firstDay = getWeekStart(day, reference);
  const nextWeekStart = firstDay.plus({ weeks: 1 });
  return [
    firstDay,
    reference.isWorkWeek ? getPreviousWorkday(nextWeekStart, reference) : nextWeekStart.minus({ days: 1 }),
  ];
}

/** Skips the weekend, but no public holiday. */
export function getPreviousWorkday(day: DateTime, locale: DateLocale): DateTime {
  const previousDay = day.minus({ days: 1 });
  return locale.weekendDays.includes(previousDay.weekday) ? getPreviousWorkday(previousDay, locale) : previousDay;
}
