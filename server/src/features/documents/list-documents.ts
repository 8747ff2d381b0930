import type { DocumentScope, DocumentSummary, Input, Page } from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';

import type { ReadContext } from '#infrastructure/context';
import type { IdSet } from '#infrastructure/database/id-sets';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';
import { matchIndexedVector, parseSearchQuery } from '#infrastructure/full-text/search-query';

import { getMatchingDocumentSet, getVisibleDocumentSet, matchDocumentSets } from './document-access';
import { selectDocumentSummaries } from './document-queries';

export type DocumentFilter = Omit<Input<'listDocuments'>, 'cursor' | 'limit'>;

const LONGEST_WAIT_FIRST = {
  column: sql`pending_step.pending_since`,
  direction: sql`ASC`,
  cursorOperator: sql`>`,
  getSortKey: (document: DocumentSummary) => [document.pendingStep?.pendingSince, document.id],
};

const LATEST_CHANGE_FIRST = {
  column: sql`documents.updated_at`,
  direction: sql`DESC`,
  cursorOperator: sql`<`,
  getSortKey: (document: DocumentSummary) => [document.updatedAt, document.id],
};

export async function listDocuments(
  context: ReadContext,
  { cursor, limit, ...filter }: Input<'listDocuments'>,
): Promise<Page<DocumentSummary>> {
  const order = filter.scope === 'waiting' ? LONGEST_WAIT_FIRST : LATEST_CHANGE_FIRST;
  const sortKey = decodeCursor(timeAndIdSchema, cursor);
  const rows = await context.database.queryRows<DocumentSummary>(sql`
    ${selectDocumentSummaries(context.member.id)}
    WHERE ${await buildFilterCondition(context, filter)}
      ${sortKey ? sql`AND (${order.column}, documents.id) ${order.cursorOperator} (${join(sortKey)})` : empty}
    ORDER BY ${order.column} ${order.direction}, documents.id ${order.direction}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, order.getSortKey);
}

export async function countDocuments(context: ReadContext, filter: DocumentFilter): Promise<number> {
  const { count } = await context.database.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM documents WHERE ${await buildFilterCondition(context, filter)}`,
  );
  return count;
}

async function buildFilterCondition(context: ReadContext, filter: DocumentFilter): Promise<Sql> {
  const { scope, kind, state, ownerId, query } = filter;
  const conditions = [await buildScopeCondition(context, scope, query ? [getSearchSet(query)] : [])];
  if (kind) conditions.push(sql`documents.kind = ${kind}`);
  if (state) conditions.push(sql`documents.state = ${state}`);
  if (ownerId) conditions.push(sql`documents.owner_id = ${ownerId}`);
  return join(conditions, ' AND ');
}

/** Each scope but `all` selects documents that the viewer owns or approves, which `visible_documents` includes. */
async function buildScopeCondition(context: ReadContext, scope: DocumentScope, searchSets: IdSet[]): Promise<Sql> {
  const viewerId = context.member.id;
  const viewerSteps = sql`SELECT document_id FROM approval_steps WHERE approver_id = ${viewerId}`;
  const matchSets = (...accessSets: IdSet[]) => matchDocumentSets(context, [...accessSets, ...searchSets]);
  switch (scope) {
    case 'all':
      return matchSets(getVisibleDocumentSet(viewerId));
    case 'decided':
      return matchSets({ kind: 'filter', query: sql`${viewerSteps} AND decided_at IS NOT NULL` });
    case 'waiting':
      return sql`documents.id IN (${viewerSteps} AND status = 'pending') AND ${await matchSets()}`;
    case 'sent':
      return sql`documents.owner_id = ${viewerId} AND documents.cycle_number > 0 AND ${await matchSets()}`;
  }
}

function getSearchSet(text: string): IdSet {
  const query = parseSearchQuery(text);
  return getMatchingDocumentSet(query ? matchIndexedVector(sql`search_vector`, query) : sql`false`);
}
