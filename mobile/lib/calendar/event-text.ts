import type { CalendarEvent } from '@paraph/api-schema';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatLongDate, formatTime } from '@/lib/format/dates';

const COUNTDOWN_MINUTES = 60;

/** "All day", "10:00–10:45", or "10:00" for an event without duration. */
export function formatEventTime({ isAllDay, start, end }: CalendarEvent): string {
  if (isAllDay) return 'All day';
  return start === end ? formatTime(start) : `${formatTime(start)}–${formatTime(end)}`;
}

/** "Friday, 8 January" or "Wed 13 Jan – Fri 15 Jan". */
export function formatEventDays({ firstDay, lastDay, start }: CalendarEvent): string {
  return firstDay === lastDay
    ? formatLongDate(start)
    : `${formatCalendarDate(firstDay)} – ${formatCalendarDate(lastDay)}`;
}

/** "in 19 min" during the hour before a timed event, and "now" while it lasts. */
export function formatCountdown({ isAllDay, start, end }: CalendarEvent, now: number): string | undefined {
  const minuteCount = differenceInMinutes(start, now, { roundingMethod: 'ceil' });
  if (isAllDay || minuteCount > COUNTDOWN_MINUTES || Date.parse(end) <= now) return undefined;
  return minuteCount > 0 ? `in ${minuteCount} min` : 'now';
}

export function getEventCaption({ joinUrl, location, recurrence }: CalendarEvent): string | null {
  return location ?? (joinUrl ? 'Video call' : recurrence);
}

/** What a screen reader announces. */
export function formatEventLabel(event: CalendarEvent): string {
  return [event.title, formatEventTime(event), getEventCaption(event)].filter(Boolean).join(', ');
}
