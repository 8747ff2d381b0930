import { ApiError, SESSION_IDLE_TIMEOUT_DAYS, SIGN_ON_SESSION_LIFETIME_DAYS } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';

import { DAY_MS, getOffsetTime, HOUR_MS } from '#infrastructure/clock';
import type { ServiceContext, Session } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';
import { generateToken, hashToken } from '#infrastructure/secrets';

/** `last_used_at` is written at most this often, so that a request normally only reads its session. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

interface NewSession {
  userId: string;
  deviceName: string | undefined;
  createdAt: Date;
  signOnWorkspaceId?: string;
}

/** Returns the session's token, of which only the hash is stored. */
export async function createSession(
  transaction: Transaction,
  { userId, deviceName, createdAt, signOnWorkspaceId }: NewSession,
): Promise<string> {
  const token = generateToken();
  const lifetimeDays = signOnWorkspaceId ? SIGN_ON_SESSION_LIFETIME_DAYS : SESSION_IDLE_TIMEOUT_DAYS;
  const expiresAt = new Date(createdAt.getTime() + lifetimeDays * DAY_MS);
  await transaction.executeStatement(sql`
    INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_used_at, expires_at, sign_on_workspace_id)
    VALUES (${userId}, ${hashToken(token)}, ${deviceName}, ${createdAt}, ${createdAt}, ${expiresAt},
      ${signOnWorkspaceId})`);
  return token;
}

/** `extraColumns` begins with a comma and can refer to `sessions`. It saves the caller a second statement. */
export async function requireSession<TExtraColumns = unknown>(
  context: ServiceContext,
  token: string | undefined,
  extraColumns: Sql = empty,
): Promise<Session & TExtraColumns> {
  const { clock, database } = context;
  if (!token) throw new ApiError('unauthenticated', 'Sign in to continue.');
  const row = await database.queryOptionalRow<Session & TExtraColumns & { needsRenewal: boolean }>(
    prepareStatement(sql`
    SELECT sessions.id, sessions.user_id, users.email, sessions.sign_on_workspace_id,
      sessions.last_used_at < ${getOffsetTime(clock, -RENEWAL_INTERVAL_MS)} AS needs_renewal ${extraColumns}
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)} AND sessions.expires_at > ${clock.getCurrentTime()}`),
  );
  if (!row) throw new ApiError('unauthenticated', 'Your session has ended. Sign in again.');

  if (row.needsRenewal) await renewSession(context, row);
  return row;
}

export function filterValidSessionIds({ clock, database }: ServiceContext, sessionIds: string[]): Promise<string[]> {
  return database.queryColumn(sql`
    SELECT id FROM sessions WHERE id = ANY (${sessionIds}) AND expires_at > ${clock.getCurrentTime()}`);
}

async function renewSession({ clock, database }: ServiceContext, { id, signOnWorkspaceId }: Session): Promise<void> {
  const expiresAt = signOnWorkspaceId ? sql`expires_at` : getOffsetTime(clock, SESSION_IDLE_TIMEOUT_DAYS * DAY_MS);
  await database.executeStatement(sql`
    UPDATE sessions SET last_used_at = ${clock.getCurrentTime()}, expires_at = ${expiresAt} WHERE id = ${id}`);
}
