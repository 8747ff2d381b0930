import type { Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import { timeAndIdSchema } from '#features/chat/conversation-queries';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { highlightText } from '#infrastructure/full-text/highlights';

import type { SearchRequest } from '../search-source';

type DocumentResult = SearchResult<'document'>;

export async function searchDocuments(
  { database, member }: MemberContext,
  { query, cursor, limit }: SearchRequest,
): Promise<Page<DocumentResult>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const rows = await database.queryRows<Omit<DocumentResult, 'type' | 'excerpt'> & { title: string }>(sql`
    SELECT id, title, kind, state, updated_at, NOT title_vector @@ ${query.tsquery} AS is_content_match
    FROM documents JOIN document_search_entries ON document_id = id
    WHERE search_vector @@ ${query.tsquery}
      AND id IN (SELECT document_id FROM visible_documents WHERE viewer_id = ${member.id})
      ${lastSortKey ? sql`AND (updated_at, id) < (${join(lastSortKey)})` : empty}
    ORDER BY updated_at DESC, id DESC
    LIMIT ${limit + 1}`);
  const results = rows.map(({ title, ...row }): DocumentResult => ({
    ...row,
    type: 'document',
    excerpt: highlightText(title, query),
  }));
  return createPage(results, limit, (result) => [result.updatedAt, result.id]);
}
