import {
  ApiError,
  type DeviceSession,
  type EmptyOutput,
  idSchema,
  type Input,
  type Page,
  timestampSchema,
} from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import type { UserContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

const sortKeySchema = z.tuple([z.boolean(), timestampSchema, idSchema]);

export async function listSessions(
  { clock, database, session }: UserContext,
  { cursor, limit }: Input<'listSessions'>,
): Promise<Page<DeviceSession>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await database.queryRows<DeviceSession>(sql`
    SELECT id, device_name, id = ${session.id} AS is_current, sign_on_workspace_id IS NOT NULL AS is_sign_on,
      created_at, last_used_at
    FROM sessions
    WHERE user_id = ${session.userId} AND expires_at > ${clock.getCurrentTime()}
      ${sortKey ? sql`AND (id = ${session.id}, created_at, id) < (${join(sortKey)})` : empty}
    ORDER BY is_current DESC, created_at DESC, id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, ({ isCurrent, createdAt, id }) => [isCurrent, createdAt, id]);
}

export function signOut(context: UserContext): Promise<EmptyOutput> {
  return revokeSession(context, { sessionId: context.session.id });
}

export function revokeSession(context: UserContext, { sessionId }: Input<'revokeSession'>): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    const deletedCount = await deleteOwnSessions(context, transaction, sql`id = ${sessionId}`);
    if (deletedCount === 0) throw new ApiError('not_found', 'This device is already signed out.');
    return {};
  });
}

export function revokeOtherSessions(context: UserContext): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    await deleteOwnSessions(context, transaction, sql`id <> ${context.session.id}`);
    return {};
  });
}

/** Deletes the caller's sessions that match `condition`, closes their sockets on commit and returns their number. */
export async function deleteOwnSessions(
  { realtime, session }: UserContext,
  transaction: Transaction,
  condition: Sql = sql`true`,
): Promise<number> {
  const sessionIds = await transaction.queryColumn<string>(sql`
    DELETE FROM sessions WHERE user_id = ${session.userId} AND ${condition} RETURNING id`);
  for (const sessionId of sessionIds) transaction.onCommit(() => realtime.disconnectSession(sessionId));
  return sessionIds.length;
}
