import type { CalendarEvent } from '@paraph/api-schema';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, getCalendarDate } from '@/lib/format/calendar-dates';
import { joinDetails } from '@/lib/format/text';

import { type DayRange, includesDay, listDays } from './days';

export type AgendaRow = { key: string; day: string } & (
  { type: 'heading' | 'no-events' | 'current-time' } | { type: 'event'; event: CalendarEvent }
);

/** `events` are in order of start. Days without events are omitted, except the first, which the user chose. */
export function buildAgendaRows(events: CalendarEvent[], range: DayRange, now: number): AgendaRow[] {
  return listDays(range).flatMap((day) => {
    const createRow = (type: 'heading' | 'no-events' | 'current-time'): AgendaRow => ({
      key: `${day}/${type}`,
      day,
      type,
    });
    const dayEvents = events.filter((event) => includesDay(event, day));
    if (dayEvents.length === 0) return day === range.firstDay ? [createRow('heading'), createRow('no-events')] : [];

    const rows = dayEvents.map((event): AgendaRow => ({ key: `${day}/${event.id}`, day, type: 'event', event }));
    if (day === getCalendarDate(now)) {
      const startedCount = dayEvents.filter(({ start }) => Date.parse(start) <= now).length;
      rows.splice(startedCount, 0, createRow('current-time'));
    }
    return [createRow('heading'), ...rows];
  });
}

/** "Today · Friday 8" or "Monday 11", with the month when it is not that of `selectedDay`. */
export function formatAgendaHeading(day: string, selectedDay: string, today: string): string {
  const pattern = isSameMonth(parseISO(day), parseISO(selectedDay)) ? 'EEEE d' : 'EEEE d MMMM';
  return joinDetails(['Today', 'Tomorrow'][countDaysBetween(today, day)], format(parseISO(day), pattern));
}
