import { idSchema, type Input, type Output, type Process } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';

import { assertDocumentVisible } from '#features/documents/document-access';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

/** A new version or an edit can change the amount of an invoice without its form. */
const CURRENT_FORM_DATA = sql`
  CASE type
    WHEN 'finance_invoice' THEN form_data || (
      SELECT jsonb_strip_nulls(jsonb_build_object('amount', amount)) FROM documents WHERE id = processes.document_id)
    ELSE form_data
  END`;

/** Selects `Process` rows from `processes`; append a WHERE clause that checks access. */
export function selectProcesses(viewerId: string): Sql {
  // The successor of a removed member may correct their invoice, but not their leave.
  return sql`
    SELECT id, workspace_id, type, state, title, ${CURRENT_FORM_DATA} AS form_data,
      document_id, task_id, conversation_id, source_message_id, started_by,
      holder_id, created_at,
      state = 'open' AND holder_id = ${viewerId}
        AND (type = 'finance_invoice' OR (type = 'hr_leave' AND started_by = ${viewerId})) AS can_correct
    FROM process_details processes`;
}

/** Checks no access. */
export function findDocumentProcess(
  database: Queryable,
  viewerId: string,
  documentId: string,
): Promise<Process | undefined> {
  return database.queryOptionalRow(sql`${selectProcesses(viewerId)} WHERE document_id = ${documentId}`);
}

/** Checks no access. */
export function loadProcess(database: Queryable, viewerId: string, processId: string): Promise<Process> {
  return database.queryRow(sql`${selectProcesses(viewerId)} WHERE id = ${processId}`);
}

export async function getDocumentProcess(
  { database, member }: MemberContext,
  { documentId }: Input<'getDocumentProcess'>,
): Promise<Output<'getDocumentProcess'>> {
  await assertDocumentVisible(database, member.id, documentId);
  return { process: (await findDocumentProcess(database, member.id, documentId)) ?? null };
}

export async function listApprovalProcesses(
  { database, member }: MemberContext,
  { cursor, limit }: Input<'listApprovalProcesses'>,
): Promise<Output<'listApprovalProcesses'>> {
  const afterDocumentId = decodeCursor(idSchema, cursor);
  const processes = await database.queryRows<Process>(sql`
    ${selectProcesses(member.id)}
    WHERE type IN ('hr_leave', 'finance_invoice') AND document_id = ANY (ARRAY(
      SELECT document_id FROM approval_steps
      WHERE approver_id = ${member.id} AND status = 'pending'
        ${afterDocumentId ? sql`AND document_id > ${afterDocumentId}` : empty}))
    ORDER BY document_id
    LIMIT ${limit + 1}`);
  return createPage(processes, limit, ({ documentId }) => documentId);
}
