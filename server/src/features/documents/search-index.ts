import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';

export async function indexDocumentTitle(transaction: Transaction, documentId: string): Promise<void> {
  const { text } = await transaction.queryRow<{ text: string }>(sql`
    SELECT concat_ws(' ', title, registration_number) AS text FROM documents WHERE id = ${documentId}`);
  await transaction.executeStatement(sql`
    INSERT INTO document_search_entries (document_id, title_vector) VALUES (${documentId}, ${buildSearchVector(text)})
    ON CONFLICT (document_id) DO UPDATE SET title_vector = excluded.title_vector`);
}

/** Does nothing once a later version exists, because the jobs of two versions can finish in either order. */
export async function indexVersionContent(
  transaction: Transaction,
  documentId: string,
  versionNumber: number,
  contentVector: string,
): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE document_search_entries SET content_vector = ${contentVector}
    WHERE document_id = (SELECT id FROM documents WHERE id = ${documentId} AND current_version = ${versionNumber} FOR SHARE)`);
}
