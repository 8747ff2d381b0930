import { ApiError } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';

export function createDocumentNotFoundError(): ApiError {
  return new ApiError('not_found', 'This document doesn’t exist, or you don’t have access to it.');
}

/** A condition that checks one document at a time. OFFSET 0 stops the planner from listing all that `viewerId` sees. */
export function isDocumentVisible(viewerId: string, documentId: Sql | string): Sql {
  return sql`EXISTS (
    SELECT FROM visible_documents WHERE viewer_id = ${viewerId} AND document_id = ${documentId} OFFSET 0)`;
}

export async function assertDocumentVisible(database: Queryable, viewerId: string, documentId: string): Promise<void> {
  const [isVisible] = await database.queryColumn<boolean>(sql`SELECT ${isDocumentVisible(viewerId, documentId)}`);
  if (!isVisible) throw createDocumentNotFoundError();
}
