import {
  ApiError,
  type CalendarEvent,
  type CalendarEventDetails,
  type Input,
  MAX_LISTED_EVENTS,
  type Output,
} from '@paraph/api-schema';
import { DateTime } from 'luxon';
import sql, { type Sql } from 'sql-template-tag';

import { getCalendarDate } from '#infrastructure/clock';
import type { ReadContext } from '#infrastructure/context';

type EventRow<TEvent> = Omit<TEvent, 'firstDay' | 'lastDay'>;

const EVENT_COLUMNS = sql`
  occurrence.id, title, starts_at AS start, ends_at AS "end", is_all_day, location, join_url, recurrence`;

function selectOwnEvents(memberId: string, columns: Sql): Sql {
  return sql`
    SELECT ${columns}
    FROM calendar_occurrences occurrence
    JOIN calendar_connections connection ON connection.id = connection_id,
    -- OFFSET 0 keeps the subquery lateral. As a join, it could read the occurrences again for every content row.
    LATERAL (
      SELECT * FROM calendar_event_contents
      WHERE connection_id = occurrence.connection_id AND content_index = occurrence.content_index
      OFFSET 0
    ) content
    WHERE connection.member_id = ${memberId}`;
}

/** Reads only the cache. A member without a calendar, such as a partner, has no events. */
export async function listCalendarEvents(
  { database, member }: ReadContext,
  input: Input<'listCalendarEvents'>,
): Promise<Output<'listCalendarEvents'>> {
  const rows = await database.queryRows<EventRow<CalendarEvent>>(sql`
    ${selectOwnEvents(member.id, EVENT_COLUMNS)}
      AND ((is_all_day AND ${buildOverlapCondition({ ...input, timeZone: 'UTC' })})
        OR (NOT is_all_day AND ${buildOverlapCondition(input)}))
    ORDER BY starts_at, ends_at, title, occurrence.id
    LIMIT ${MAX_LISTED_EVENTS + 1}`);
  const events = rows
    .slice(0, MAX_LISTED_EVENTS)
    .map((row) => ({ ...row, ...localizeTimes(row, input.timeZone) }))
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
  return { events, isTruncated: rows.length > MAX_LISTED_EVENTS };
}

export async function getCalendarEvent(
  context: ReadContext,
  { eventId, timeZone }: Input<'getCalendarEvent'>,
): Promise<CalendarEventDetails> {
  const [event] = await listEventDetails(context, [eventId], timeZone);
  if (!event) throw new ApiError('not_found', 'This event was cancelled or is no longer in your calendar.');
  return event;
}

/** Returns the member's own events among `eventIds`, in that order. */
export async function listEventDetails(
  { database, member }: ReadContext,
  eventIds: string[],
  timeZone: string,
): Promise<CalendarEventDetails[]> {
  const columns = sql`${EVENT_COLUMNS}, description, attendees, attendee_count, connection.name AS calendar_name`;
  const rows = await database.queryRows<EventRow<CalendarEventDetails>>(sql`
    ${selectOwnEvents(member.id, columns)} AND occurrence.id = ANY(${eventIds})
    ORDER BY array_position(${eventIds}::uuid[], occurrence.id)`);
  return rows.map((row) => ({ ...row, ...localizeTimes(row, timeZone) }));
}

/** An event without duration belongs to the day on which it starts. */
function buildOverlapCondition({ firstDay, lastDay, timeZone: zone }: Input<'listCalendarEvents'>): Sql {
  const start = DateTime.fromISO(firstDay, { zone }).toJSDate();
  const end = DateTime.fromISO(lastDay, { zone }).endOf('day').toJSDate();
  return sql`starts_at <= ${end} AND (ends_at > ${start} OR starts_at = ${start})`;
}

function localizeTimes(
  row: EventRow<CalendarEvent>,
  timeZone: string,
): Pick<CalendarEvent, 'start' | 'end' | 'firstDay' | 'lastDay'> {
  const parseTime = (timestamp: string): number =>
    row.isAllDay
      ? DateTime.fromISO(timestamp, { zone: 'UTC' }).setZone(timeZone, { keepLocalTime: true }).toMillis()
      : Date.parse(timestamp);
  const startMs = parseTime(row.start);
  const endMs = parseTime(row.end);
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
    firstDay: getCalendarDate(new Date(startMs), timeZone),
    lastDay: getCalendarDate(new Date(Math.max(endMs - 1, startMs)), timeZone),
  };
}
