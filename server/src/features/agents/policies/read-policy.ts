import { idSchema, type PolicyContent } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { getAttachmentText } from '#features/attachments/attachment-text';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { defineJob } from '#infrastructure/jobs/job';

import { parsePolicyText } from '../legal/parse-policy-text';
import { publishToStaff } from '../staff-events';

export const readPolicyJob = defineJob({
  name: 'read-policy',
  workerGroup: 'extraction',
  payloadSchema: z.object({ policyId: idSchema }),
});

/** Extracts the text of a new policy, and stores its passages and the rules derived from them. */
export async function readPolicy(context: ServiceContext, { policyId }: { policyId: string }): Promise<void> {
  const unreadCondition = sql`id = ${policyId} AND status = 'reading'`;
  const policy = await context.database.queryOptionalRow<{ workspaceId: string; attachmentId: string }>(
    sql`SELECT workspace_id, attachment_id FROM policies WHERE ${unreadCondition}`,
  );
  if (!policy) return;
  const result = await parsePolicyText(context.fileProcessor, await getAttachmentText(context, policy.attachmentId));
  const assignments =
    result.status === 'unreadable'
      ? sql`status = 'unreadable', unreadable_cause = ${result.cause}, active = false`
      : sql`status = 'ready', is_truncated = ${result.isTruncated}`;

  await context.database.runTransaction(async (transaction) => {
    const rowCount = await transaction.executeStatement(
      sql`UPDATE policies SET ${assignments} WHERE ${unreadCondition}`,
    );
    if (rowCount === 0) return;
    if (result.status === 'ready') await insertContent(transaction, policyId, result);
    await publishToStaff(context, transaction, policy.workspaceId, { recordType: 'policy', recordId: policyId });
  });
}

async function insertContent(
  transaction: Transaction,
  policyId: string,
  { passages, rules }: PolicyContent,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO policy_passages (policy_id, number, section_title, text, page_number, is_partly_derived)
    SELECT ${policyId}, * FROM jsonb_to_recordset(${JSON.stringify(passages)})
      AS (number integer, "sectionTitle" text, text text, "pageNumber" integer, "isPartlyDerived" boolean)`);
  await transaction.executeStatement(sql`
    INSERT INTO policy_rules (policy_id, passage_number, category, condition, severity)
    SELECT ${policyId}, * FROM jsonb_to_recordset(${JSON.stringify(rules)})
      AS ("passageNumber" integer, category text, condition jsonb, severity text)`);
}
