import { MAX_CALENDAR_OCCURRENCES } from '@paraph/api-schema';

import type { TimeRange } from './event-time';
import { expandSeries, type Occurrence } from './expand-series';
import { parseCalendar } from './parse-calendar';
import type { ParsedEvent } from './parse-event';

export interface ExpandedCalendar {
  name: string;
  /** By start. Expansion stops as soon as they exceed MAX_CALENDAR_OCCURRENCES. */
  occurrences: Occurrence[];
  skippedEventCount: number;
}

/** `content` holds one or more VCALENDAR objects. The result never depends on the time zone of this process. */
export function expandCalendar(content: Uint8Array, range: TimeRange, defaultZoneId: string): ExpandedCalendar {
  const [, ...calendarTexts] = unfoldLines(content).split(/^BEGIN:VCALENDAR/im);
  const calendars = calendarTexts.map((text) => parseCalendar(text, defaultZoneId));
  let skippedEventCount = calendars.reduce((sum, { malformedEventCount }) => sum + malformedEventCount, 0);
  const occurrences = new Map<string, Occurrence>();

  for (const events of groupByUid(calendars.flatMap((calendar) => calendar.events))) {
    if (occurrences.size > MAX_CALENDAR_OCCURRENCES) break;
    try {
      for (const occurrence of expandSeries(events, range)) occurrences.set(occurrence.key, occurrence);
    } catch {
      skippedEventCount += 1;
    }
  }

  return {
    name: calendars[0]?.name ?? '',
    occurrences: [...occurrences.values()].sort(
      (left, right) => left.start - right.start || left.key.localeCompare(right.key),
    ),
    skippedEventCount,
  };
}

/** Unfolds before decoding, because a line can be folded inside a UTF-8 sequence. */
function unfoldLines(content: Uint8Array): string {
  const unfoldedBytes = Buffer.from(content)
    .toString('latin1')
    .replace(/\r?\n[ \t]/g, '');
  return Buffer.from(unfoldedBytes, 'latin1').toString().trimStart();
}

function groupByUid(events: ParsedEvent[]): Iterable<ParsedEvent[]> {
  const groups = new Map<string, ParsedEvent[]>();
  for (const event of events) {
    const group = groups.get(event.uid) ?? [];
    group.push(event);
    groups.set(event.uid, group);
  }
  return groups.values();
}
