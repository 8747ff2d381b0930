import type { Member, MemberWorkload } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

import { applyCommand } from './apply-command';
import { lockDocument } from './lock-document';

export function countDocumentWorkload(
  database: Queryable,
  memberId: string,
): Promise<Pick<MemberWorkload, 'documentCount' | 'approvalStepCount'>> {
  return database.queryRow(sql`
    SELECT (SELECT count(*) FROM documents WHERE owner_id = ${memberId}) AS document_count,
      (SELECT count(*) FROM (${selectOpenSteps(memberId)}) steps)
        + (SELECT count(*) FROM approval_template_steps WHERE approver_id = ${memberId}) AS approval_step_count`);
}

/** Call it after `deactivateMember`, so that routing no longer counts `member` as an admin or as staff. */
export async function transferDocumentWorkload(
  context: MemberContext,
  transaction: Transaction,
  { id: memberId, workspaceId }: Member,
  successorId: string | undefined,
): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM delegations WHERE workspace_id = ${workspaceId} AND ${memberId} IN (member_id, delegate_id)`);
  await transaction.executeStatement(sql`
    UPDATE approval_template_steps SET approver_id = ${successorId}
    WHERE workspace_id = ${workspaceId} AND approver_id = ${memberId}`);

  const documentIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM documents WHERE owner_id = ${memberId}
    UNION ${selectOpenSteps(memberId)}
    UNION SELECT document_id FROM signature_requests WHERE signer_member_id = ${memberId} AND status = 'requested'`);
  const actor = { kind: 'admin', memberId: context.member.id } as const;
  for (const documentId of documentIds) {
    const document = await lockDocument(transaction, documentId);
    await applyCommand(context, transaction, document, actor, { type: 'replace_member', memberId, successorId });
  }
}

function selectOpenSteps(approverId: string): Sql {
  return sql`SELECT document_id FROM approval_steps WHERE approver_id = ${approverId} AND status IN ('pending', 'queued')`;
}
