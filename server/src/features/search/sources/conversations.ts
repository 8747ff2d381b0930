import type { Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import { selectListedConversationIds } from '#features/chat/conversation-queries';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { highlightText } from '#infrastructure/full-text/highlights';

import { nameAndIdSchema, type SearchRequest } from '../search-source';

type ConversationResult = SearchResult<'conversation'>;

/** Finds groups by title. A direct chat is found through its member. */
export async function searchConversations(
  { database, member }: MemberContext,
  { query, cursor, limit }: SearchRequest,
): Promise<Page<ConversationResult>> {
  const lastSortKey = decodeCursor(nameAndIdSchema, cursor);
  const rows = await database.queryRows<{ id: string; title: string }>(sql`
    SELECT id, title FROM conversations
    WHERE id = ANY(ARRAY(${selectListedConversationIds(member.id)})) AND search_vector @@ ${query.tsquery}
      ${lastSortKey ? sql`AND (title, id) > (${join(lastSortKey)})` : empty}
    ORDER BY title, id
    LIMIT ${limit + 1}`);
  const results = rows.map(({ id, title }): ConversationResult => ({
    type: 'conversation',
    id,
    excerpt: highlightText(title, query),
  }));
  return createPage(results, limit, ({ excerpt, id }) => [excerpt.text, id]);
}
