import type { Input, Member } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { appendAuditEvent } from './audit-log';
import { publishMemberChange } from './member-events';
import { lockWorkspaceMembers, requireMember } from './member-queries';
import { assertManagerAssignable, assertRoleAssignable } from './member-rules';

export function updateMember(context: MemberContext, input: Input<'updateMember'>): Promise<Member> {
  const { workspaceId } = context.member;
  return context.database.runTransaction(async (transaction) => {
    await lockWorkspaceMembers(transaction, workspaceId);
    const member = await requireMember(transaction, workspaceId, input.memberId);
    const { memberId, role = member.role, managerId = member.managerId } = input;

    if (role !== member.role) {
      await assertRoleAssignable(transaction, member, role);
      await appendAuditEvent(context, transaction, {
        action: 'member.role_changed',
        memberId,
        previousRole: member.role,
        role,
      });
    }
    if (managerId !== member.managerId) {
      if (managerId) await assertManagerAssignable(transaction, member, managerId);
      await appendAuditEvent(context, transaction, { action: 'member.manager_changed', memberId, managerId });
    }

    await transaction.executeStatement(sql`
      UPDATE members SET role = ${role}, manager_id = ${managerId} WHERE id = ${member.id}`);
    await publishMemberChange(context, transaction, member.id);
    return { ...member, role, managerId };
  });
}
