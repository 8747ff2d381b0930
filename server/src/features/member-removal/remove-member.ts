import { createFieldError, type EmptyOutput, type Input, type MemberWorkload } from '@paraph/api-schema';

import { assertActiveStaff } from '#features/documents/document-access';
import { countDocumentWorkload, transferDocumentWorkload } from '#features/documents/member-workload';
import { deactivateMember } from '#features/workspaces/deactivate-member';
import { lockWorkspaceMembers, requireMember } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';

export async function getMemberWorkload(
  { database, member }: MemberContext,
  { memberId }: Input<'getMemberWorkload'>,
): Promise<MemberWorkload> {
  await requireMember(database, member.workspaceId, memberId);
  return countDocumentWorkload(database, memberId);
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

    const workload = await countDocumentWorkload(transaction, memberId);
    if (!successorId && Object.values(workload).some((count) => count > 0)) {
      throw createFieldError('successorId', `Choose who takes over from ${member.displayName}.`);
    }

    await deactivateMember(context, transaction, member);
    await transferDocumentWorkload(context, transaction, member, successorId);
    return {};
  });
}
