import { getRelativeDate } from '../relative-date';

/** Each event is its content lines, such as `['DTSTART:20270108T090000Z', 'SUMMARY:Review']`. */
export function buildCalendar(events: string[][], headerLines: string[] = []): string {
  const eventLines = events.flatMap((lines, index) => [
    'BEGIN:VEVENT',
    ...(lines.some((line) => line.startsWith('UID:')) ? [] : [`UID:event-${index}`]),
    'DTSTAMP:20270101T000000Z',
    ...lines,
    'END:VEVENT',
  ]);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Paraph//Development//EN', ...headerLines, ...eventLines];
  return [...lines, 'END:VCALENDAR', ''].join('\r\n');
}

/** The local date `dayOffset` days from today, such as 20270108. */
function formatRelativeDate(dayOffset: number): string {
  return getRelativeDate(dayOffset).replaceAll('-', '');
}

/** `start` and `end` are `HH:MM` without a time zone, so they apply in the zone of whoever connects the calendar. */
export function buildTimedEvent(title: string, dayOffset: number, start: string, end: string): string[] {
  const formatTime = (time: string): string => `${formatRelativeDate(dayOffset)}T${time.replace(':', '')}00`;
  return [`SUMMARY:${title}`, `DTSTART:${formatTime(start)}`, `DTEND:${formatTime(end)}`];
}

export function buildAllDayEvent(title: string, dayOffset: number, dayCount = 1): string[] {
  return [`SUMMARY:${title}`, `DTSTART;VALUE=DATE:${formatRelativeDate(dayOffset)}`, `DURATION:P${dayCount}D`];
}
