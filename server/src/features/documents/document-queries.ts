import type { DocumentDetails, DocumentSummary, DocumentVersion } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import type { Queryable } from '#infrastructure/database/database';

import { loadSnapshot } from './lock-document';
import { getAllowedActions } from './transitions';

/** Selects `DocumentSummary` rows from `documents` and its `pending_step`; append a WHERE clause that checks access. */
export function selectDocumentSummaries(viewerId: string): Sql {
  return sql`
    SELECT documents.id, documents.kind, documents.title, documents.state, documents.owner_id,
      documents.current_version, documents.amount, documents.registration_number, documents.source_message_id,
      documents.created_at, documents.updated_at,
      CASE WHEN pending_step.id IS NOT NULL THEN json_build_object(
        'id', pending_step.id, 'approverId', pending_step.approver_id, 'order', pending_step.step_order,
        'pendingSince', ${formatJsonTimestamp(sql`pending_step.pending_since`)},
        'stepCount', (
          SELECT count(*) FROM approval_steps WHERE document_id = documents.id AND cycle_number = documents.cycle_number)
      ) END AS pending_step,
      (SELECT json_build_object('status', status, 'decidedAt', ${formatJsonTimestamp(sql`decided_at`)})
        FROM approval_steps
        WHERE document_id = documents.id AND approver_id = ${viewerId} AND decided_at IS NOT NULL
        ORDER BY cycle_number DESC, step_order DESC LIMIT 1) AS viewer_decision
    FROM documents
    LEFT JOIN approval_steps pending_step ON pending_step.document_id = documents.id AND pending_step.status = 'pending'`;
}

/** JSON would otherwise hold `column` with microseconds and the session's UTC offset. */
function formatJsonTimestamp(column: Sql): Sql {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Checks no access. */
export async function loadDocumentDetails(
  database: Queryable,
  viewerId: string,
  documentId: string,
): Promise<DocumentDetails> {
  const summary = await database.queryRow<DocumentSummary>(
    sql`${selectDocumentSummaries(viewerId)} WHERE documents.id = ${documentId}`,
  );
  const snapshot = await loadSnapshot(database, documentId);
  const versions = await database.queryRows<DocumentVersion>(sql`
    SELECT id, document_id, number, attachment_id, sha256, comment, created_by, created_at,
      ${selectAttachmentJson(sql`document_versions.attachment_id`)} AS attachment
    FROM document_versions WHERE document_id = ${documentId}
    ORDER BY number DESC`);
  const discussion = await loadDiscussion(database, viewerId, documentId);
  return {
    ...summary,
    workspaceId: snapshot.workspaceId,
    conversationId: discussion?.conversationId ?? null,
    steps: snapshot.steps.map((step) => ({ ...step, documentId })),
    versions,
    discussion,
    allowedActions: getAllowedActions(snapshot, viewerId),
  };
}

async function loadDiscussion(
  database: Queryable,
  viewerId: string,
  documentId: string,
): Promise<DocumentDetails['discussion']> {
  const discussion = await database.queryOptionalRow<DocumentDetails['discussion']>(sql`
    SELECT documents.conversation_id, documents.discussion_root_id AS root_message_id,
      coalesce(
        (SELECT reply_count FROM messages WHERE id = documents.discussion_root_id),
        (SELECT count(*) FROM messages WHERE conversation_id = documents.conversation_id AND NOT deleted)
      ) AS message_count
    FROM documents JOIN conversation_members ON conversation_members.conversation_id = documents.conversation_id
    WHERE documents.id = ${documentId} AND conversation_members.member_id = ${viewerId}`);
  return discussion ?? null;
}
