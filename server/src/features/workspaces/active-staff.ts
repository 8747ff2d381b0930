import { ApiError, createFieldError } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { Queryable, Transaction } from '#infrastructure/database/database';

/**
 * The shared counterpart of `lockWorkspaceMembers`: no member is removed until `transaction` ends, so no work is given
 * to a member whose removal has already moved their work. Take it before any document lock.
 */
export async function preventMemberRemoval(transaction: Transaction, workspaceId: Sql | string): Promise<void> {
  await transaction.executeStatement(sql`SELECT FROM workspaces WHERE id = ${workspaceId} FOR SHARE`);
}

export async function assertActiveStaff(
  database: Queryable,
  workspaceId: string,
  fieldName: string,
  memberIds: string[],
): Promise<void> {
  const members = await database.queryRows<{ displayName: string; role: string; status: string }>(sql`
    SELECT display_name, role, status FROM members WHERE workspace_id = ${workspaceId} AND id = ANY(${memberIds})`);
  if (members.length < new Set(memberIds).size) throw new ApiError('not_found', 'This person is not in the workspace.');

  for (const { displayName, role, status } of members) {
    if (role === 'partner') throw createFieldError(fieldName, `${displayName} is a partner. Choose a colleague.`);
    if (status === 'invited') throw createFieldError(fieldName, `${displayName} hasn’t joined the workspace yet.`);
    if (status === 'removed') throw createFieldError(fieldName, `${displayName} is no longer in the workspace.`);
  }
}
