import { createFieldError, type EmptyOutput, type Input, type MemberWorkload } from '@paraph/api-schema';

import { countDocumentWorkload, transferDocumentWorkload } from '#features/documents/member-workload';
import { countOpenTasksInScope } from '#features/tasks/list-tasks';
import { transferOpenTasks } from '#features/tasks/transfer-tasks';
import { assertActiveStaff } from '#features/workspaces/active-staff';
import { deactivateMember } from '#features/workspaces/deactivate-member';
import { lockWorkspaceMembers, requireMember } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

export async function getMemberWorkload(
  { database, member }: MemberContext,
  { memberId }: Input<'getMemberWorkload'>,
): Promise<MemberWorkload> {
  await requireMember(database, member.workspaceId, memberId);
  return countWorkload(database, memberId);
}

export function removeMember(
  context: MemberContext,
  { memberId, successorId }: Input<'removeMember'>,
): Promise<EmptyOutput> {
  const { workspaceId } = context.member;
  return context.database.runTransaction(async (transaction) => {
    await lockWorkspaceMembers(transaction, workspaceId);
    const member = await requireMember(transaction, workspaceId, memberId);
    if (successorId === memberId) throw createFieldError('successorId', 'Choose someone who stays in the workspace.');
    if (successorId) await assertActiveStaff(transaction, workspaceId, 'successorId', [successorId]);

    const workload = await countWorkload(transaction, memberId);
    if (!successorId && Object.values(workload).some((count) => count > 0)) {
      throw createFieldError('successorId', `Choose who takes over from ${member.displayName}.`);
    }

    await deactivateMember(context, transaction, member);
    await transferDocumentWorkload(context, transaction, member, successorId);
    if (successorId) await transferOpenTasks(context, transaction, memberId, successorId);
    return {};
  });
}

async function countWorkload(database: Queryable, memberId: string): Promise<MemberWorkload> {
  const documentWorkload = await countDocumentWorkload(database, memberId);
  return { ...documentWorkload, openTaskCount: await countOpenTasksInScope(database, memberId, 'assigned_to_me') };
}
