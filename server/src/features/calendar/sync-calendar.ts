import { CALENDAR_FUTURE_MONTHS, CALENDAR_PAST_MONTHS, idSchema, MAX_CALENDAR_OCCURRENCES } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { DAY_MS } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { listCauses } from '#infrastructure/error-causes';
import { defineJob } from '#infrastructure/jobs/job';
import { serializeErrorWithoutMessage } from '#infrastructure/serialize-error';

import type { CalendarSnapshot } from './build-snapshot';
import { publishCalendarChange } from './calendar-changes';
import type { TimeRange } from './icalendar/event-time';
import { buildCalendarSnapshotOperation } from './operations';
import { CALENDAR_CLIENTS, convertToSourceError } from './sources/clients';
import { CalendarSourceError } from './sources/source';
import { decryptSource } from './sources/source-encryption';

export const syncCalendarJob = defineJob({
  name: 'sync-calendar',
  payloadSchema: z.object({ connectionId: idSchema }),
  workerGroup: 'sync',
});

interface StoredConnection {
  id: string;
  memberId: string;
  encryptedSource: Buffer;
  timeZone: string;
}

/** A failure is stored for the user to see and keeps the cached events. The next periodic sync is its retry. */
export async function syncCalendar(context: ServiceContext, { connectionId }: { connectionId: string }): Promise<void> {
  const { clock, database, logger } = context;
  const startedAt = clock.getCurrentTime();
  const connection = await database.queryOptionalRow<StoredConnection>(sql`
    SELECT id, member_id, encrypted_source, time_zone FROM calendar_connections WHERE id = ${connectionId}`);
  if (!connection) return;

  const result = await loadSnapshot(context, connection).catch(convertToSourceError);

  await database.runTransaction(async (transaction) => {
    // No row matches when the connection was saved again, or a later sync finished, during the download.
    const current = await transaction.queryOptionalRow<{ contentHash: string | null }>(sql`
      SELECT content_hash FROM calendar_connections
      WHERE id = ${connectionId} AND encrypted_source = ${connection.encryptedSource}
        AND (synced_at IS NULL OR synced_at NOT BETWEEN ${startedAt} AND ${clock.getCurrentTime()})
      FOR UPDATE`);
    if (!current) return;

    if (result instanceof CalendarSourceError) {
      // The message of a cause can quote a secret address or an event.
      const causes = listCauses(result.cause).map(serializeErrorWithoutMessage);
      logger.info({ connectionId, reason: result.message, causes }, 'calendar sync failed');
      await transaction.executeStatement(sql`
        UPDATE calendar_connections
        SET status = 'failed', failure_message = ${result.message}, is_login_rejected = ${result.fieldName === 'password'}
        WHERE id = ${connectionId}`);
    } else {
      if (result.contentHash !== current.contentHash) await replaceEvents(transaction, connectionId, result);
      await transaction.executeStatement(sql`
        UPDATE calendar_connections
        SET status = 'synced', failure_message = NULL, is_login_rejected = false, name = coalesce(${result.name}, name),
          content_hash = ${result.contentHash}, skipped_event_count = ${result.skippedEventCount},
          synced_at = ${startedAt}
        WHERE id = ${connectionId}`);
    }
    publishCalendarChange(context, transaction, connection.memberId);
  });
}

async function loadSnapshot(context: ServiceContext, connection: StoredConnection): Promise<CalendarSnapshot> {
  const { id: connectionId, encryptedSource, timeZone } = connection;
  const source = decryptSource(context.configuration.SECRET_KEY, connectionId, encryptedSource);
  const range = getSyncRange(context.clock.getCurrentTime());
  const responseBodies = await CALENDAR_CLIENTS[source.protocol].downloadEvents(context.outbound, source, range);

  const input = { connectionId, protocol: source.protocol, responseBodies, range, timeZone };
  const snapshot = await context.fileProcessor.runOperation(buildCalendarSnapshotOperation, input);
  if (snapshot) return snapshot;
  const limit = MAX_CALENDAR_OCCURRENCES.toLocaleString('en-US');
  throw new CalendarSourceError('address', `This calendar has over ${limit} events, which is more than Paraph shows.`);
}

/** Whole months, so that an unchanged calendar keeps its content hash, plus a day each side for the UTC offset. */
function getSyncRange(now: Date): TimeRange {
  const [year, month] = [now.getUTCFullYear(), now.getUTCMonth()];
  return {
    start: Date.UTC(year, month - CALENDAR_PAST_MONTHS) - DAY_MS,
    end: Date.UTC(year, month + CALENDAR_FUTURE_MONTHS + 1) + DAY_MS,
  };
}

async function replaceEvents(
  transaction: Transaction,
  connectionId: string,
  snapshot: CalendarSnapshot,
): Promise<void> {
  await transaction.executeStatement(sql`DELETE FROM calendar_occurrences WHERE connection_id = ${connectionId}`);
  await transaction.executeStatement(sql`DELETE FROM calendar_event_contents WHERE connection_id = ${connectionId}`);
  await transaction.executeStatement(sql`
    INSERT INTO calendar_event_contents (connection_id, content_index, title, location, description, join_url,
      recurrence, attendees, attendee_count)
    SELECT ${connectionId}, * FROM json_to_recordset(${snapshot.contentsJson}) AS content (
      "contentIndex" integer, title text, location text, description text, "joinUrl" text,
      recurrence text, attendees jsonb, "attendeeCount" integer)`);
  await transaction.executeStatement(sql`
    INSERT INTO calendar_occurrences (connection_id, id, content_index, is_all_day, starts_at, ends_at)
    SELECT ${connectionId}, * FROM json_to_recordset(${snapshot.occurrencesJson}) AS occurrence (
      id uuid, "contentIndex" integer, "isAllDay" boolean, "startsAt" timestamptz, "endsAt" timestamptz)`);
}
