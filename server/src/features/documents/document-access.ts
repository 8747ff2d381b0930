import { ApiError } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { ReadContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { type IdSet, lookUpId, matchIdSets } from '#infrastructure/database/id-sets';

export function createDocumentNotFoundError(): ApiError {
  return new ApiError('not_found', 'This document doesn’t exist, or you don’t have access to it.');
}

/** A condition that checks one document at a time. */
export function matchVisibleDocument(viewerId: string, documentId: Sql | string): Sql {
  return lookUpId(documentId, getVisibleDocumentSet(viewerId));
}

export async function assertDocumentVisible(database: Queryable, viewerId: string, documentId: string): Promise<void> {
  const [isVisible] = await database.queryColumn<boolean>(sql`SELECT ${matchVisibleDocument(viewerId, documentId)}`);
  if (!isVisible) throw createDocumentNotFoundError();
}

export function getVisibleDocumentSet(viewerId: string): IdSet {
  return { kind: 'visibility', query: sql`SELECT document_id FROM visible_documents WHERE viewer_id = ${viewerId}` };
}

/** `condition` is on the current row of `document_search_entries`. */
export function getMatchingDocumentSet(condition: Sql): IdSet {
  return { kind: 'filter', query: sql`SELECT document_id FROM document_search_entries WHERE ${condition}` };
}

/** A condition on `documents`. With workspace_id, an index gives the order by updated_at. */
export async function matchDocumentSets({ database, member }: ReadContext, idSets: IdSet[]): Promise<Sql> {
  return sql`documents.workspace_id = ${member.workspaceId} AND ${await matchIdSets(database, sql`documents.id`, idSets)}`;
}
