import { ApiError, type Input, type Workspace } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { UserContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';

import { deriveDisplayName } from './display-name';

export function createWorkspace(context: UserContext, input: Input<'createWorkspace'>): Promise<Workspace> {
  const { clock, database, session } = context;
  return database.runTransaction(async (transaction) => {
    // Without this lock, two requests could each create the server's first workspace.
    await transaction.executeStatement(sql`LOCK TABLE workspaces IN SHARE ROW EXCLUSIVE MODE`);
    const existingWorkspace = await transaction.queryOptionalRow<Workspace>(sql`
      SELECT id, name, country, created_at FROM workspaces
      WHERE created_by = ${session.userId} AND idempotency_key = ${input.idempotencyKey}`);
    if (existingWorkspace) return existingWorkspace;

    if (!(await canCreateWorkspace(context, transaction))) {
      throw new ApiError('forbidden', 'You can’t create a workspace on this server. Ask an admin to invite you.');
    }

    const workspace = await transaction.queryRow<Workspace>(sql`
      INSERT INTO workspaces (name, country, created_by, idempotency_key, created_at)
      VALUES (${input.name}, ${input.country}, ${session.userId}, ${input.idempotencyKey}, ${clock.getCurrentTime()})
      RETURNING id, name, country, created_at`);
    const displayName = input.displayName ?? deriveDisplayName(session.email);
    await transaction.executeStatement(sql`
      INSERT INTO members (workspace_id, user_id, display_name, search_vector, role, status, created_at)
      VALUES (${workspace.id}, ${session.userId}, ${displayName}, ${buildSearchVector(displayName)}, 'admin', 'active',
        ${workspace.createdAt})`);
    return workspace;
  });
}

export async function canCreateWorkspace(
  { configuration, session }: UserContext,
  database: Queryable,
): Promise<boolean> {
  const allowedPatterns = configuration.WORKSPACE_CREATOR_EMAILS;
  if (allowedPatterns.length === 0) {
    const firstWorkspace = await database.queryOptionalRow(sql`SELECT id FROM workspaces LIMIT 1`);
    return firstWorkspace === undefined;
  }
  const domain = session.email.replace(/.*@/, '');
  return ['*', session.email, domain, `@${domain}`].some((pattern) => allowedPatterns.includes(pattern));
}
