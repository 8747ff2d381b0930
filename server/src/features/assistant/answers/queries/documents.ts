import type { DocumentKind, DocumentState, DocumentSummary } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';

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
export function searchDocuments(
  { database, member, timeZone }: AnswerContext,
  { kind, state, authorId, searchText = null, dateRange = null, condition, order }: DocumentSearch,
): Promise<DocumentSummary[]> {
  const titleMatchesFirst = sql`(${matchTerms(sql`entry.title_vector`, searchText)}) IS NOT TRUE`;
  return database.queryRows(sql`
    ${selectDocumentSummaries(member.id)}
    JOIN document_search_entries entry ON entry.document_id = documents.id
    WHERE documents.id IN (SELECT document_id FROM visible_documents WHERE viewer_id = ${member.id})
      AND ${matchTerms(sql`entry.search_vector`, searchText)}
      AND ${matchDateRange(state ? sql`documents.updated_at` : sql`documents.created_at`, dateRange, timeZone)}
      ${kind ? sql`AND documents.kind = ${kind}` : empty}
      ${state ? sql`AND documents.state = ANY(${[state, ...(LATER_STATES[state] ?? [])]}::text[])` : empty}
      ${authorId ? sql`AND ${authorId} IN (documents.owner_id, documents.created_by)` : empty}
      ${condition ? sql`AND ${condition}` : empty}
    ORDER BY ${order ?? titleMatchesFirst}, documents.updated_at DESC, documents.id
    LIMIT ${QUERY_LIMIT}`);
}
