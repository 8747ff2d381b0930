import { ApiError, type DeparturePlan, type EmptyOutput, type Member } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { appendAuditEvent } from '#features/workspaces/audit-log';
import { lockWorkspaceMembers, requireMember } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

import { countWorkload, endMembership, needsSuccessor, transferWorkload } from './end-membership';

export async function getDeparturePlan({ database, member }: MemberContext): Promise<DeparturePlan> {
  return planDeparture(database, await requireMember(database, member.workspaceId, member.id));
}

export async function leaveWorkspace(context: MemberContext): Promise<EmptyOutput> {
  await context.database.runTransaction((transaction) => endOwnMembership(context, transaction, 'member.left'));
  return {};
}

export async function endOwnMembership(
  context: MemberContext,
  transaction: Transaction,
  action: 'member.left' | 'member.account_deleted',
): Promise<void> {
  const { id: memberId, workspaceId } = context.member;
  await lockWorkspaceMembers(transaction, workspaceId);
  const member = await requireMember(transaction, workspaceId, memberId);
  const { name } = await transaction.queryRow<{ name: string }>(sql`
    SELECT name FROM workspaces WHERE id = ${workspaceId}`);
  const { position, successorId } = await planDeparture(transaction, member);
  if (position === 'last_admin') {
    throw new ApiError('conflict', `You are the only admin of ${name}. Make someone else an admin first.`);
  }

  await endMembership(context, transaction, member);
  await appendAuditEvent(context, transaction, { action, memberId, successorId });
  if (position === 'last_member') return;
  try {
    await transferWorkload(context, transaction, member, successorId);
  } catch (error) {
    // The successor would both own and approve a document, and the caller cannot choose another one.
    if (!(error instanceof ApiError && error.fieldErrors?.successorId)) throw error;
    throw new ApiError(
      'conflict',
      `An open approval in ${name} can’t be handed over. Finish or withdraw it, or ask an admin to remove you.`,
    );
  }
}

/** The member does not choose the successor, who also replaces them in approval templates that only admins may edit. */
async function planDeparture(database: Queryable, { id, workspaceId, managerId }: Member): Promise<DeparturePlan> {
  const workload = await countWorkload(database, id);
  const others = await database.queryRow<{ hasMembers: boolean; adminId: string | null; managerId: string | null }>(sql`
    WITH others AS NOT MATERIALIZED (
      SELECT * FROM members WHERE workspace_id = ${workspaceId} AND status <> 'removed' AND id <> ${id})
    SELECT EXISTS (SELECT FROM others) AS has_members,
      (SELECT id FROM others WHERE status = 'active' AND role = 'admin' ORDER BY created_at LIMIT 1) AS admin_id,
      (SELECT id FROM others WHERE status = 'active' AND id = ${managerId}) AS manager_id`);

  if (!others.hasMembers) return { position: 'last_member', workload };
  if (!others.adminId) return { position: 'last_admin', workload };
  const successorId = needsSuccessor(workload) ? (others.managerId ?? others.adminId) : undefined;
  return { position: 'regular', workload, successorId };
}
