import { createFieldError, type EmptyOutput, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { deleteOwnSessions } from '#features/auth/manage-sessions';
import type { CurrentMember, UserContext } from '#infrastructure/context';

import { endOwnMembership } from './leave-workspace';

export function deleteAccount(context: UserContext, input: Input<'deleteAccount'>): Promise<EmptyOutput> {
  const { email, userId } = context.session;
  if (input.email !== email) throw createFieldError('email', `Enter ${email} to confirm.`);

  return context.database.runTransaction(async (transaction) => {
    // Workspaces are locked in id order, so that two deletions cannot deadlock.
    const members = await transaction.queryRows<CurrentMember>(sql`
      SELECT id, workspace_id, role FROM members WHERE user_id = ${userId} AND status <> 'removed'
      ORDER BY workspace_id`);
    for (const member of members) await endOwnMembership({ ...context, member }, transaction, 'member.account_deleted');

    await deleteOwnSessions(context, transaction);
    await transaction.executeStatement(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
    // A former member's address stays, because it identifies the author of the company's records.
    await transaction.executeStatement(sql`
      DELETE FROM users WHERE id = ${userId} AND NOT EXISTS (SELECT FROM members WHERE user_id = ${userId})`);
    return {};
  });
}
