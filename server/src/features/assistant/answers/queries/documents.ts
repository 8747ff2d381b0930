import type { DocumentKind, DocumentState, DocumentSummary } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';

import { getMatchingDocumentSet, getVisibleDocumentSet, matchDocumentSets } from '#features/documents/document-access';
import { selectDocumentSummaries } from '#features/documents/document-queries';

import type { DateRange } from '../../language/request';
import { type AnswerContext, QUERY_LIMIT } from '../answer';
import { matchDateRange } from '../dates';
import { matchTerms } from '../search-terms';

export interface DocumentSearch {
  kind?: DocumentKind | null;
  state?: DocumentState | null;
  /** The owner or the creator. */
  authorId?: string;
  searchText?: string | null;
  /** Applies to the last change when there is a `state`, and otherwise to the creation. */
  dateRange?: DateRange | null;
  /** A further condition on `documents`, its `pending_step` and its search `entry`. */
  condition?: Sql;
  /** By default, those whose title matches come first. */
  order?: Sql;
}

/** A document that has moved on is still approved, or still signed. */
const LATER_STATES: Partial<Record<DocumentState, DocumentState[]>> = {
  approved: ['signing', 'signed', 'sent'],
  signed: ['sent'],
};

/** Returns the visible documents that match, by `order` and then by latest change. */
export async function searchDocuments(context: AnswerContext, search: DocumentSearch): Promise<DocumentSummary[]> {
  if (!search.searchText) return queryDocuments(context, search);
  const textCondition = matchTerms(sql`search_vector`, search.searchText);
  if (search.order) return queryDocuments(context, search, textCondition);

  const titleCondition = matchTerms(sql`title_vector`, search.searchText);
  const titleMatches = await queryDocuments(context, search, titleCondition);
  if (titleMatches.length === QUERY_LIMIT) return titleMatches;
  const contentMatches = await queryDocuments(context, search, sql`${textCondition} AND NOT (${titleCondition})`);
  return [...titleMatches, ...contentMatches].slice(0, QUERY_LIMIT);
}

async function queryDocuments(
  { database, member, timeZone }: AnswerContext,
  { kind, state, authorId, dateRange = null, condition, order }: DocumentSearch,
  textCondition?: Sql,
): Promise<DocumentSummary[]> {
  const textSets = textCondition ? [getMatchingDocumentSet(textCondition)] : [];
  const visibleSet = getVisibleDocumentSet(member.id);
  const idSets = [visibleSet, ...textSets, { ...visibleSet, kind: 'fallback' as const }];
  return database.queryRows(sql`
    ${selectDocumentSummaries(member.id)}
    LEFT JOIN document_search_entries entry ON entry.document_id = documents.id
    WHERE ${await matchDocumentSets({ database, member }, idSets)}
      AND ${matchDateRange(state ? sql`documents.updated_at` : sql`documents.created_at`, dateRange, timeZone)}
      ${kind ? sql`AND documents.kind = ${kind}` : empty}
      ${state ? sql`AND documents.state = ANY(${[state, ...(LATER_STATES[state] ?? [])]}::text[])` : empty}
      ${authorId ? sql`AND ${authorId} IN (documents.owner_id, documents.created_by)` : empty}
      ${condition ? sql`AND ${condition}` : empty}
    ORDER BY ${order ? sql`${order},` : empty} documents.updated_at DESC, documents.id DESC
    LIMIT ${QUERY_LIMIT}`);
}
