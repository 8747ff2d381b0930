import type { Member } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { publishMemberChange } from './member-events';

/** Ends a membership and moves its direct reports up to its own manager. Needs the lock of `lockWorkspaceMembers`. */
export async function deactivateMember(
  context: ServiceContext,
  transaction: Transaction,
  member: Member,
): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE members SET status = 'removed', invitation_expires_at = NULL WHERE id = ${member.id}`);
  await transaction.executeStatement(sql`
    UPDATE members SET manager_id = ${member.managerId} WHERE manager_id = ${member.id}`);
  await publishMemberChange(context, transaction, member.id);
  transaction.onCommit(() => context.realtime.disconnectMember(member.id));
}
