import type { DocumentState } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

/** On commit, emits `record:changed` to everyone who sees a version, and `approval:changed` to the staff among them. */
export async function publishDocumentChange(
  { realtime }: ServiceContext,
  transaction: Transaction,
  documentId: string,
): Promise<void> {
  const { state, viewerIds, staffIds } = await transaction.queryRow<{
    state: DocumentState;
    viewerIds: string[];
    staffIds: string[];
  }>(sql`
    SELECT (SELECT state FROM documents WHERE id = ${documentId}),
      coalesce(array_agg(id), '{}') AS viewer_ids,
      coalesce(array_agg(id) FILTER (WHERE role <> 'partner'), '{}') AS staff_ids
    FROM members
    WHERE status = 'active' AND id IN (SELECT viewer_id FROM visible_document_versions WHERE document_id = ${documentId})`);

  realtime.publishRecordChange(transaction, viewerIds, { recordType: 'document', recordId: documentId });
  transaction.onCommit(() => realtime.emitEvent(staffIds, 'approval:changed', { documentId, state }));
}
