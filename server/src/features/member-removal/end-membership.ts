import type { Member, MemberWorkload } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { deleteRemovedMembersCalendars } from '#features/calendar/schedule-syncs';
import { countDocumentWorkload, transferDocumentWorkload } from '#features/documents/member-workload';
import { deleteRemovedMembersMailboxes } from '#features/mail/sync/sync-jobs';
import { countOpenTasksInScope } from '#features/tasks/list-tasks';
import { transferOpenTasks } from '#features/tasks/transfer-tasks';
import { deactivateMember } from '#features/workspaces/deactivate-member';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

export async function countWorkload(database: Queryable, memberId: string): Promise<MemberWorkload> {
  const documentWorkload = await countDocumentWorkload(database, memberId);
  return { ...documentWorkload, openTaskCount: await countOpenTasksInScope(database, memberId, 'assigned_to_me') };
}

export function needsSuccessor(workload: MemberWorkload): boolean {
  return Object.values(workload).some((count) => count > 0);
}

/** Ends the access of `member` and erases their stored credentials. Needs the lock of `lockWorkspaceMembers`. */
export async function endMembership(context: MemberContext, transaction: Transaction, member: Member): Promise<void> {
  await deactivateMember(context, transaction, member);
  await deleteRemovedMembersMailboxes(transaction);
  await deleteRemovedMembersCalendars(transaction);
  await transaction.executeStatement(sql`DELETE FROM sign_on_identities WHERE member_id = ${member.id}`);
}

/** Call it after `endMembership`. */
export async function transferWorkload(
  context: MemberContext,
  transaction: Transaction,
  member: Member,
  successorId: string | undefined,
): Promise<void> {
  await transferDocumentWorkload(context, transaction, member, successorId);
  if (successorId) await transferOpenTasks(context, transaction, member.id, successorId);
}
