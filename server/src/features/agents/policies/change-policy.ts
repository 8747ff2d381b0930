import { ApiError, type EmptyOutput, type Input, type Policy } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { appendAuditEvent } from '#features/workspaces/audit-log';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { getPolicy } from './policy-queries';
import { publishToStaff } from '../staff-events';

/** Runs `applyChange` under the policy's row lock, and notifies the staff. */
export function changePolicy<TResult>(
  context: MemberContext,
  policyId: string,
  applyChange: (transaction: Transaction, policy: Policy) => Promise<TResult>,
): Promise<TResult> {
  const { member } = context;
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      sql`SELECT FROM policies WHERE id = ${policyId} AND workspace_id = ${member.workspaceId} FOR UPDATE`,
    );
    const result = await applyChange(transaction, await getPolicy({ database: transaction, member }, { policyId }));
    await publishToStaff(context, transaction, member.workspaceId, { recordType: 'policy', recordId: policyId });
    return result;
  });
}

export function setPolicyActive(
  context: MemberContext,
  { policyId, active }: Input<'setPolicyActive'>,
): Promise<EmptyOutput> {
  return changePolicy(context, policyId, async (transaction, { title, status, active: wasActive }) => {
    if (active === wasActive) return {};
    if (active && status === 'unreadable') {
      throw new ApiError('conflict', 'This policy’s file can’t be read. Upload a readable PDF instead.');
    }
    await transaction.executeStatement(sql`UPDATE policies SET active = ${active} WHERE id = ${policyId}`);
    await appendAuditEvent(context, transaction, { action: active ? 'policy.activated' : 'policy.deactivated', title });
    return {};
  });
}

export function deletePolicy(context: MemberContext, { policyId }: Input<'deletePolicy'>): Promise<EmptyOutput> {
  return changePolicy(context, policyId, async (transaction, { title, attachment }) => {
    await transaction.executeStatement(sql`DELETE FROM policies WHERE id = ${policyId}`);
    await appendAuditEvent(context, transaction, { action: 'policy.deleted', title });
    // deleteUnusedAttachments keeps an expired file that another record still uses.
    await transaction.executeStatement(
      sql`UPDATE attachments SET expires_at = ${context.clock.getCurrentTime()} WHERE id = ${attachment.id}`,
    );
    return {};
  });
}
