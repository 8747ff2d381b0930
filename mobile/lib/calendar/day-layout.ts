import type { CalendarEvent } from '@paraph/api-schema';

import { getCalendarDate } from '@/lib/format/calendar-dates';

export const MINUTES_PER_DAY = 24 * 60;
/** A shorter event is drawn at this length, so that it can be read and tapped. */
export const MIN_BLOCK_MINUTES = 30;

export interface EventBlock {
  event: CalendarEvent;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

/** By the wall clock, so that it matches the hour lines also on a day with a daylight saving change. */
export function getMinuteOfDay(instant: string | number): number {
  const time = new Date(instant);
  return time.getHours() * 60 + time.getMinutes();
}

/** Events that overlap, directly or through others, share the width. Each takes the first free column. */
export function layOutDay(events: CalendarEvent[], day: string): EventBlock[] {
  const spans = events
    .map((event) => getSpan(event, day))
    .sort((left, right) => left.startMinute - right.startMinute || right.endMinute - left.endMinute);

  const clusters: Omit<EventBlock, 'columnCount'>[][] = [];
  for (const span of spans) {
    const overlappingBlocks = clusters.at(-1)?.filter(({ endMinute }) => endMinute > span.startMinute) ?? [];
    const usedColumnIndexes = new Set(overlappingBlocks.map((block) => block.columnIndex));
    let columnIndex = 0;
    while (usedColumnIndexes.has(columnIndex)) columnIndex += 1;

    if (overlappingBlocks.length === 0) clusters.push([]);
    clusters.at(-1)?.push({ ...span, columnIndex });
  }

  return clusters.flatMap((blocks) => {
    const columnCount = Math.max(...blocks.map(({ columnIndex }) => columnIndex)) + 1;
    return blocks.map((block) => ({ ...block, columnCount }));
  });
}

function getSpan(event: CalendarEvent, day: string): Pick<EventBlock, 'event' | 'startMinute' | 'endMinute'> {
  const start = event.firstDay === day ? getMinuteOfDay(event.start) : 0;
  const end = getCalendarDate(new Date(event.end)) === day ? getMinuteOfDay(event.end) : MINUTES_PER_DAY;
  const startMinute = Math.min(start, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { event, startMinute, endMinute: Math.max(end, startMinute + MIN_BLOCK_MINUTES) };
}
