import { unescape } from 'node:querystring';

import {
  ApiError,
  type CalendarConnection,
  createFieldError,
  type EmptyOutput,
  type Input,
  MAX_CALENDAR_CONNECTIONS,
  type Output,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext, ReadContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { enqueueJob } from '#infrastructure/jobs/job';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { deriveKey } from '#infrastructure/secrets';

import { publishCalendarChange } from './calendar-changes';
import { deriveId } from './derive-id';
import { CALENDAR_CLIENTS, convertToSourceError } from './sources/clients';
import type { CalendarSource } from './sources/source';
import { encryptSource } from './sources/source-encryption';
import { syncCalendarJob } from './sync-calendar';

const CONNECTION_TESTS: RateLimit = { name: 'calendar-connection-tests', maxAttempts: 30, windowMinutes: 15 };

const CONNECTION_COLUMNS = sql`
  id, protocol, name, host, address, username, status, failure_message, synced_at, skipped_event_count`;

export async function listCalendarConnections({
  database,
  member,
}: ReadContext): Promise<Output<'listCalendarConnections'>> {
  const connections = await database.queryRows<CalendarConnection>(sql`
    SELECT ${CONNECTION_COLUMNS} FROM calendar_connections WHERE member_id = ${member.id} ORDER BY created_at, id`);
  return { connections };
}

export async function connectCalendar(
  context: MemberContext,
  input: Input<'connectCalendar'>,
): Promise<CalendarConnection> {
  const { clock, configuration, database, member } = context;
  const source = buildSource(input);
  await testConnection(context, source);

  const { protocol, address, username } = source;
  const host = new URL(address).hostname;
  const idKey = deriveKey(configuration.SECRET_KEY, 'calendar-connection-id');
  const connectionId = deriveId(idKey, JSON.stringify([member.id, protocol, address, username]));

  return database.runTransaction(async (transaction) => {
    // Serializes the member's requests, so that two of them cannot together exceed MAX_CALENDAR_CONNECTIONS.
    await transaction.executeStatement(sql`SELECT FROM members WHERE id = ${member.id} FOR NO KEY UPDATE`);
    await transaction.executeStatement(sql`
      DELETE FROM calendar_connections
      WHERE member_id = ${member.id} AND id = ${input.replacedConnectionId} AND id <> ${connectionId}`);
    const connection = await transaction.queryRow<CalendarConnection>(sql`
      INSERT INTO calendar_connections (id, workspace_id, member_id, protocol, name, host, address, username,
        encrypted_source, time_zone, status, created_at)
      VALUES (${connectionId}, ${member.workspaceId}, ${member.id}, ${protocol}, ${username || host}, ${host},
        ${protocol === 'caldav' ? address : null}, ${username},
        ${encryptSource(configuration.SECRET_KEY, connectionId, source)}, ${input.timeZone}, 'syncing',
        ${clock.getCurrentTime()})
      ON CONFLICT (id) DO UPDATE
      SET encrypted_source = excluded.encrypted_source, time_zone = excluded.time_zone, status = 'syncing',
        failure_message = NULL, is_login_rejected = false
      RETURNING ${CONNECTION_COLUMNS}`);
    await assertConnectionLimit(transaction, member.id);
    await enqueueJob(transaction, syncCalendarJob, { connectionId });
    publishCalendarChange(context, transaction, member.id);
    return connection;
  });
}

export function disconnectCalendar(
  context: MemberContext,
  { connectionId }: Input<'disconnectCalendar'>,
): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    const rowCount = await transaction.executeStatement(sql`
      DELETE FROM calendar_connections WHERE id = ${connectionId} AND member_id = ${context.member.id}`);
    if (rowCount === 0) throw new ApiError('not_found', 'This calendar is not connected.');
    publishCalendarChange(context, transaction, context.member.id);
    return {};
  });
}

/** Moves a login that is written into the address, which `fetch` rejects, to its own fields. */
function buildSource({ protocol, address, username, password }: Input<'connectCalendar'>): CalendarSource {
  const url = new URL(address);
  return {
    protocol,
    address: url.origin + url.pathname + url.search,
    username: username || unescape(url.username),
    password: password || unescape(url.password),
  };
}

async function testConnection(context: MemberContext, source: CalendarSource): Promise<void> {
  await context.rateLimiter.consumeAttempt(CONNECTION_TESTS, context.member.id);
  try {
    await CALENDAR_CLIENTS[source.protocol].testConnection(context.outbound, source);
  } catch (error) {
    const { fieldName, message } = convertToSourceError(error);
    throw createFieldError(fieldName, message);
  }
}

async function assertConnectionLimit(transaction: Transaction, memberId: string): Promise<void> {
  const { count } = await transaction.queryRow<{ count: number }>(sql`
    SELECT count(*) FROM calendar_connections WHERE member_id = ${memberId}`);
  if (count > MAX_CALENDAR_CONNECTIONS) {
    throw new ApiError(
      'conflict',
      `You can connect up to ${MAX_CALENDAR_CONNECTIONS} calendars. Disconnect one first.`,
    );
  }
}
