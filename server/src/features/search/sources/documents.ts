import type { Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import { getMatchingDocumentSet, getVisibleDocumentSet, matchDocumentSets } from '#features/documents/document-access';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';
import { findExcerpt, highlightText } from '#infrastructure/full-text/highlights';
import { matchIndexedVector } from '#infrastructure/full-text/search-query';

import type { SearchRequest } from '../search-source';

type DocumentResult = SearchResult<'document'>;
type DocumentRow = Omit<DocumentResult, 'type' | 'excerpt' | 'contentExcerpt'> & { title: string };

/** Together these bound the text that one request scans for excerpts on the event loop. */
const MAX_EXCERPT_COUNT = 20;
const MAX_EXCERPT_SOURCE_LENGTH = 50_000;

export async function searchDocuments(
  { database, member }: MemberContext,
  { query, cursor, limit }: SearchRequest,
): Promise<Page<DocumentResult>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const visibleMatchCondition = await matchDocumentSets({ database, member }, [
    getVisibleDocumentSet(member.id),
    getMatchingDocumentSet(matchIndexedVector(sql`search_vector`, query)),
  ]);
  const rows = await database.queryRows<DocumentRow>(sql`
    SELECT id, title, kind, state, updated_at,
      (SELECT NOT title_vector @@ ${query.tsquery} FROM document_search_entries WHERE document_id = id) AS is_content_match
    FROM documents
    WHERE ${visibleMatchCondition}
      ${lastSortKey ? sql`AND (updated_at, id) < (${join(lastSortKey)})` : empty}
    ORDER BY updated_at DESC, id DESC
    LIMIT ${limit + 1}`);
  const contentMatchIds = rows.filter((row) => row.isContentMatch).map((row) => row.id);
  const textsById = await getTextsById(database, contentMatchIds.slice(0, MAX_EXCERPT_COUNT));
  const results = rows.map(({ title, ...row }): DocumentResult => ({
    ...row,
    type: 'document',
    excerpt: highlightText(title, query),
    contentExcerpt: findExcerpt(textsById.get(row.id) ?? '', query),
  }));
  return createPage(results, limit, (result) => [result.updatedAt, result.id]);
}

/** Returns the beginning of the extracted text of each document's current version. */
async function getTextsById(database: Queryable, documentIds: string[]): Promise<Map<string, string>> {
  if (documentIds.length === 0) return new Map();
  const rows = await database.queryRows<{ id: string; text: string }>(sql`
    SELECT documents.id, left(string_agg(page, chr(10) ORDER BY page_number), ${MAX_EXCERPT_SOURCE_LENGTH}) AS text
    FROM documents
    JOIN document_versions ON document_id = documents.id AND number = current_version
    JOIN attachment_texts USING (attachment_id),
      jsonb_array_elements_text(extracted_text -> 'pages') WITH ORDINALITY AS pages (page, page_number)
    WHERE documents.id = ANY(${documentIds})
    GROUP BY documents.id`);
  return new Map(rows.map(({ id, text }) => [id, text]));
}
