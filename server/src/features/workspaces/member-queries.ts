import { ApiError, type Member } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { Session } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

/** Selects `Member` rows; append a JOIN or WHERE clause. */
export const SELECT_MEMBERS = sql`
  SELECT members.id, members.workspace_id, members.user_id, members.display_name, users.email, members.role,
    members.manager_id, members.status, members.invitation_expires_at
  FROM members JOIN users ON users.id = members.user_id`;

/** Matches the rows of `members` that `session` may act as. */
export function buildOwnMemberCondition({ userId, signOnWorkspaceId }: Session): Sql {
  return sql`members.user_id = ${userId} AND members.workspace_id = coalesce(${signOnWorkspaceId}, members.workspace_id)`;
}

/** Returns an invited or active member of the workspace. */
export async function requireMember(database: Queryable, workspaceId: string, memberId: string): Promise<Member> {
  const member = await database.queryOptionalRow<Member>(sql`
    ${SELECT_MEMBERS}
    WHERE members.workspace_id = ${workspaceId} AND members.id = ${memberId} AND members.status <> 'removed'`);
  if (!member) throw new ApiError('not_found', 'This person is not in the workspace.');
  return member;
}

/**
 * Serializes changes of role, manager and status within a workspace, so that two admins cannot together remove the
 * last admin or close a cycle of managers. NO KEY UPDATE lets rows that reference the workspace be written meanwhile.
 */
export async function lockWorkspaceMembers(transaction: Transaction, workspaceId: string): Promise<void> {
  await transaction.executeStatement(sql`SELECT FROM workspaces WHERE id = ${workspaceId} FOR NO KEY UPDATE`);
}
