import { ApiError, getAttachmentKind, type Input, MAX_POLICIES, type Policy } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireReadableAttachment } from '#features/attachments/attachment-queries';
import { appendAuditEvent } from '#features/workspaces/audit-log';
import { lockWorkspaceMembers } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { enqueueJob } from '#infrastructure/jobs/job';

import { getPolicy } from './policy-queries';
import { readPolicyJob } from './read-policy';
import { publishToStaff } from '../staff-events';

export function createPolicy(context: MemberContext, input: Input<'createPolicy'>): Promise<Policy> {
  const { member } = context;
  return context.database.runTransaction(async (transaction) => {
    // The workspace's row lock serializes both the idempotencyKey lookup and the MAX_POLICIES check.
    await lockWorkspaceMembers(transaction, member.workspaceId);
    const [storedPolicyId] = await transaction.queryColumn<string>(sql`
      SELECT id FROM policies WHERE created_by = ${member.id} AND idempotency_key = ${input.idempotencyKey}`);
    const policyId = storedPolicyId ?? (await insertPolicy(context, transaction, input));
    return getPolicy({ database: transaction, member }, { policyId });
  });
}

async function insertPolicy(
  context: MemberContext,
  transaction: Transaction,
  { title, attachmentId, idempotencyKey }: Input<'createPolicy'>,
): Promise<string> {
  const { id: memberId, workspaceId } = context.member;
  const { mimeType } = await requireReadableAttachment(transaction, memberId, attachmentId);
  if (getAttachmentKind(mimeType) !== 'pdf') throw new ApiError('unsupported_file_type', 'Upload the policy as a PDF.');

  const { count } = await transaction.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM policies WHERE workspace_id = ${workspaceId}`,
  );
  if (count >= MAX_POLICIES) {
    throw new ApiError('conflict', `A workspace can have up to ${MAX_POLICIES} policies. Remove one first.`);
  }

  const { id: policyId } = await transaction.queryRow<{ id: string }>(sql`
    INSERT INTO policies (workspace_id, title, attachment_id, created_by, idempotency_key, created_at)
    VALUES (${workspaceId}, ${title}, ${attachmentId}, ${memberId}, ${idempotencyKey}, ${context.clock.getCurrentTime()})
    RETURNING id`);
  await appendAuditEvent(context, transaction, { action: 'policy.created', title });
  await enqueueJob(transaction, readPolicyJob, { policyId });
  await publishToStaff(context, transaction, workspaceId, { recordType: 'policy', recordId: policyId });
  return policyId;
}
