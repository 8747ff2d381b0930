import { ApiError, type Input, type Output, type Policy, type PolicySummary } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import type { ReadContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

export const RULE_COLUMNS = sql`id, passage_number, category, condition, severity`;

export async function listPolicies({ database, member }: ReadContext): Promise<Output<'listPolicies'>> {
  return { items: await database.queryRows(sql`${selectPolicySummaries(member.id)} ORDER BY created_at DESC, id`) };
}

export async function getPolicy({ database, member }: ReadContext, { policyId }: Input<'getPolicy'>): Promise<Policy> {
  const summary = await database.queryOptionalRow<PolicySummary>(
    sql`${selectPolicySummaries(member.id)} AND id = ${policyId}`,
  );
  if (!summary) throw new ApiError('not_found', 'This policy doesn’t exist, or it was removed.');
  return addPolicyContent(database, summary);
}

export async function addPolicyContent(database: Queryable, summary: PolicySummary): Promise<Policy> {
  return {
    ...summary,
    passages: await database.queryRows(sql`
      SELECT number, section_title, text, page_number, is_partly_derived FROM policy_passages
      WHERE policy_id = ${summary.id} ORDER BY number`),
    rules: await database.queryRows(sql`
      SELECT ${RULE_COLUMNS} FROM policy_rules WHERE policy_id = ${summary.id} ORDER BY passage_number, sequence_number`),
  };
}

function selectPolicySummaries(viewerId: string): Sql {
  return sql`
    SELECT id, workspace_id, title, attachment_id, active, status, unreadable_cause, is_truncated, created_at,
      ${selectAttachmentJson(sql`visible_policies.attachment_id`)} AS attachment,
      (SELECT count(*) FROM policy_rules WHERE policy_id = visible_policies.id) AS rule_count
    FROM visible_policies WHERE viewer_id = ${viewerId}`;
}
