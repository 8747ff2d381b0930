import {
  type DocumentScope,
  type DocumentSummary,
  idSchema,
  type Input,
  type Page,
  timestampSchema,
} from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { parseSearchQuery } from '#infrastructure/full-text/search-query';

import { selectDocumentSummaries } from './document-queries';

export type DocumentFilter = Omit<Input<'listDocuments'>, 'cursor' | 'limit'>;
type ReadContext = Pick<MemberContext, 'database' | 'member'>;

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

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
  { database, member }: ReadContext,
  { cursor, limit, ...filter }: Input<'listDocuments'>,
): Promise<Page<DocumentSummary>> {
  const order = filter.scope === 'waiting' ? LONGEST_WAIT_FIRST : LATEST_CHANGE_FIRST;
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await database.queryRows<DocumentSummary>(sql`
    ${selectDocumentSummaries(member.id)}
    WHERE ${buildFilterCondition(member.id, filter)}
      ${sortKey ? sql`AND (${order.column}, documents.id) ${order.cursorOperator} (${join(sortKey)})` : empty}
    ORDER BY ${order.column} ${order.direction}, documents.id ${order.direction}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, order.getSortKey);
}

export async function countDocuments({ database, member }: ReadContext, filter: DocumentFilter): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM documents WHERE ${buildFilterCondition(member.id, filter)}`,
  );
  return count;
}

function buildFilterCondition(viewerId: string, { scope, kind, state, ownerId, query }: DocumentFilter): Sql {
  const conditions = [buildScopeCondition(viewerId, scope)];
  if (kind) conditions.push(sql`documents.kind = ${kind}`);
  if (state) conditions.push(sql`documents.state = ${state}`);
  if (ownerId) conditions.push(sql`documents.owner_id = ${ownerId}`);
  if (query) conditions.push(buildSearchCondition(query));
  return join(conditions, ' AND ');
}

/** Each scope but `all` selects documents that the viewer owns or approves, which `visible_documents` includes. */
function buildScopeCondition(viewerId: string, scope: DocumentScope): Sql {
  const viewerSteps = sql`SELECT document_id FROM approval_steps WHERE approver_id = ${viewerId}`;
  switch (scope) {
    case 'all':
      return sql`documents.id IN (SELECT document_id FROM visible_documents WHERE viewer_id = ${viewerId})`;
    case 'waiting':
      return sql`documents.id IN (${viewerSteps} AND status = 'pending')`;
    case 'decided':
      return sql`documents.id IN (${viewerSteps} AND decided_at IS NOT NULL)`;
    case 'sent':
      return sql`documents.owner_id = ${viewerId} AND documents.cycle_number > 0`;
  }
}

function buildSearchCondition(query: string): Sql {
  const tsquery = parseSearchQuery(query)?.tsquery;
  if (!tsquery) return sql`false`;
  return sql`documents.id IN (SELECT document_id FROM document_search_entries WHERE search_vector @@ ${tsquery})`;
}
