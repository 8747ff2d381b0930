import { createHash } from 'node:crypto';

import { type CalendarProtocol, MAX_CALENDAR_OCCURRENCES } from '@paraph/api-schema';

import { extractXmlText, type XmlTextRules } from '#infrastructure/file-processing/formats/xml-text';

import { deriveId } from './derive-id';
import { readEventContent } from './icalendar/event-content';
import type { TimeRange } from './icalendar/event-time';
import { expandCalendar } from './icalendar/expand-calendar';
import type { Occurrence } from './icalendar/expand-series';

export interface SnapshotInput {
  connectionId: string;
  protocol: CalendarProtocol;
  /** One ICS file, or one CalDAV REPORT response for each calendar. */
  responseBodies: Uint8Array[];
  range: TimeRange;
  timeZone: string;
}

/** The rows are JSON text, so that the server process passes them to PostgreSQL without iterating over them. */
export interface CalendarSnapshot {
  name: string | null;
  contentsJson: string;
  occurrencesJson: string;
  contentHash: string;
  skippedEventCount: number;
}

const CALENDAR_DATA_RULES: XmlTextRules = {
  textElements: ['calendar-data'],
  ignoredElements: [],
  separators: new Map([['calendar-data', '\n']]),
};
/** PostgreSQL reads neither the year 0 nor a year with a sign. */
const MIN_START_TIME = Date.UTC(1900, 0);
const MAX_END_TIME = Date.UTC(9999, 0);

/** Returns null when the calendar exceeds MAX_CALENDAR_OCCURRENCES. */
export async function buildSnapshot(input: SnapshotInput): Promise<CalendarSnapshot | null> {
  const isIcs = input.protocol === 'ics';
  const content = Buffer.concat(isIcs ? input.responseBodies : input.responseBodies.map(extractCalendarData));
  const { name, occurrences, skippedEventCount } = expandCalendar(content, input.range, input.timeZone);
  if (occurrences.length > MAX_CALENDAR_OCCURRENCES) return null;

  const rows = serializeRows(input.connectionId, occurrences);
  const contentHash = createHash('sha256').update(rows.contentsJson).update(rows.occurrencesJson).digest('hex');
  return { ...rows, name: isIcs && name ? name : null, contentHash, skippedEventCount };
}

function extractCalendarData(responseBody: Uint8Array): Buffer {
  return Buffer.from(extractXmlText(Buffer.from(responseBody).toString(), CALENDAR_DATA_RULES));
}

function serializeRows(
  connectionId: string,
  occurrences: Occurrence[],
): Pick<CalendarSnapshot, 'contentsJson' | 'occurrencesJson'> {
  const recurrences = new Map(occurrences.map(({ event, recurrence }) => [event, recurrence]));
  const contentIndexes = new Map([...recurrences.keys()].map((event, index) => [event, index]));
  const contentRows = [...recurrences].map(([event, recurrence], contentIndex) => ({
    ...readEventContent(event.component),
    contentIndex,
    recurrence,
  }));
  const occurrenceRows = occurrences.map(({ key, event, start, end }) => ({
    id: deriveId(connectionId, key),
    contentIndex: contentIndexes.get(event),
    isAllDay: event.start.isDate,
    startsAt: new Date(Math.max(start, MIN_START_TIME)),
    endsAt: new Date(Math.min(end, MAX_END_TIME)),
  }));
  return { contentsJson: JSON.stringify(contentRows), occurrencesJson: JSON.stringify(occurrenceRows) };
}
