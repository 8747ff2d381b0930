import { type ApprovalRisk, idSchema, type Input, type Output } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import { assertDocumentVisible } from '#features/documents/document-access';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

export async function listDocumentReviews(
  { database, member }: MemberContext,
  { documentId }: Input<'listDocumentReviews'>,
): Promise<Output<'listDocumentReviews'>> {
  await assertDocumentVisible(database, member.id, documentId);
  return {
    items: await database.queryRows(sql`
      SELECT review.*, version.number AS version_number, ${selectAttachmentJson(sql`version.attachment_id`)} AS attachment
      FROM document_versions version, LATERAL (${selectVersionReviews(member.id)}) review
      WHERE version.document_id = ${documentId}
      ORDER BY version.number DESC, review.created_at DESC`),
  };
}

export async function listApprovalRisks(
  { database, member }: MemberContext,
  { cursor, limit }: Input<'listApprovalRisks'>,
): Promise<Output<'listApprovalRisks'>> {
  const afterDocumentId = decodeCursor(idSchema, cursor);
  const risks = await database.queryRows<ApprovalRisk>(sql`
    SELECT step.document_id, jsonb_agg(finding -> 'severity') AS severities
    FROM approval_steps step
    JOIN document_versions version ON version.document_id = step.document_id AND version.number = step.version_number,
      LATERAL (${selectVersionReviews(member.id)}) review,
      jsonb_array_elements(review.findings) finding
    WHERE step.approver_id = ${member.id} AND step.status = 'pending'
      ${afterDocumentId ? sql`AND step.document_id > ${afterDocumentId}` : empty}
    GROUP BY step.document_id
    ORDER BY step.document_id
    LIMIT ${limit + 1}`);
  return createPage(risks, limit, ({ documentId }) => documentId);
}

/** Each agent's latest run on the file of the outer query's `version`, among the runs that `viewerId` may read. */
function selectVersionReviews(viewerId: string): Sql {
  return sql`
    SELECT DISTINCT ON (agent) id, agent, text, findings, model_status, created_at FROM agent_runs
    WHERE attachment_id = version.attachment_id AND agent IN ('legal', 'finance') AND status = 'done'
      -- A finance run counts as a review only when it has findings.
      AND (agent = 'legal' OR findings <> '[]')
      AND EXISTS (SELECT FROM visible_agent_runs WHERE viewer_id = ${viewerId} AND agent_run_id = agent_runs.id OFFSET 0)
    ORDER BY agent, created_at DESC`;
}
