import { ApiError, type EmptyOutput } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext, Session, UserContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { generateToken, hashToken } from '#infrastructure/secrets';

interface NewSession {
  userId: string;
  deviceName: string | undefined;
  createdAt: Date;
  signOnWorkspaceId?: string;
}

/** Returns the session's token, of which only the hash is stored. */
export async function createSession(transaction: Transaction, session: NewSession): Promise<string> {
  const token = generateToken();
  await transaction.executeStatement(sql`
    INSERT INTO sessions (user_id, token_hash, device_name, created_at, sign_on_workspace_id)
    VALUES (${session.userId}, ${hashToken(token)}, ${session.deviceName}, ${session.createdAt},
      ${session.signOnWorkspaceId})`);
  return token;
}

export async function requireSession({ database }: ServiceContext, token: string | undefined): Promise<Session> {
  if (!token) throw new ApiError('unauthenticated', 'Sign in to continue.');
  const session = await database.queryOptionalRow<Session>(sql`
    SELECT sessions.id, sessions.user_id, users.email, sessions.sign_on_workspace_id
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)}`);
  if (!session) throw new ApiError('unauthenticated', 'Your session has ended. Sign in again.');
  return session;
}

export async function signOut({ database, realtime, session }: UserContext): Promise<EmptyOutput> {
  await database.executeStatement(sql`DELETE FROM sessions WHERE id = ${session.id}`);
  realtime.disconnectSession(session.id);
  return {};
}
