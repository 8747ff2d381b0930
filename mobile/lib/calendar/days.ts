import { CALENDAR_FUTURE_MONTHS, CALENDAR_PAST_MONTHS, type CalendarEvent } from '@paraph/api-schema';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, countDaysBetween, getCalendarDate } from '@/lib/format/calendar-dates';

/** Both days are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** `weekCount` weeks from the Monday of the week of `day`. */
export function getWeekRange(day: string, weekCount = 1): DayRange {
  const firstDay = getCalendarDate(startOfISOWeek(parseISO(day)));
  return { firstDay, lastDay: addCalendarDays(firstDay, weekCount * daysInWeek - 1) };
}

/** The days for which the server holds events. */
export function getSyncedRange(now: number): DayRange {
  const today = new Date(now);
  return {
    firstDay: getCalendarDate(new Date(today.getFullYear(), today.getMonth() - CALENDAR_PAST_MONTHS, 1)),
    lastDay: getCalendarDate(new Date(today.getFullYear(), today.getMonth() + CALENDAR_FUTURE_MONTHS + 1, 0)),
  };
}

export function listDays({ firstDay, lastDay }: DayRange): string[] {
  return Array.from({ length: countDaysBetween(firstDay, lastDay) + 1 }, (_day, index) =>
    addCalendarDays(firstDay, index),
  );
}

export function includesDay({ firstDay, lastDay }: DayRange, day: string): boolean {
  return firstDay <= day && day <= lastDay;
}

export function clampDay(day: string, { firstDay, lastDay }: DayRange): string {
  if (day < firstDay) return firstDay;
  return day > lastDay ? lastDay : day;
}

/** Also true for the middle days of a timed event. */
export function coversWholeDay(event: CalendarEvent, day: string): boolean {
  const nextDayStart = parseISO(addCalendarDays(day, 1));
  return event.isAllDay || (new Date(event.start) <= parseISO(day) && new Date(event.end) >= nextDayStart);
}
