import { createFieldError, type EmptyOutput, type Input, type MemberWorkload } from '@paraph/api-schema';

import { assertActiveStaff } from '#features/workspaces/active-staff';
import { appendAuditEvent } from '#features/workspaces/audit-log';
import { lockWorkspaceMembers, requireMember } from '#features/workspaces/member-queries';
import { assertNotLastAdmin } from '#features/workspaces/member-rules';
import type { MemberContext } from '#infrastructure/context';

import { countWorkload, endMembership, needsSuccessor, transferWorkload } from './end-membership';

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
    await assertNotLastAdmin(transaction, member);
    if (successorId === memberId) throw createFieldError('successorId', 'Choose someone who stays in the workspace.');
    if (successorId) await assertActiveStaff(transaction, workspaceId, 'successorId', [successorId]);
    if (!successorId && needsSuccessor(await countWorkload(transaction, memberId))) {
      throw createFieldError('successorId', `Choose who takes over from ${member.displayName}.`);
    }

    await endMembership(context, transaction, member);
    await transferWorkload(context, transaction, member, successorId);
    await appendAuditEvent(context, transaction, { action: 'member.removed', memberId, successorId });
    return {};
  });
}
