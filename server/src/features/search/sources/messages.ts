import type { Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';
import { createExcerpt } from '#infrastructure/full-text/highlights';

import type { SearchRequest } from '../search-source';
import { joinVisibleMessages, selectMessageContext } from './message-context';
import { findNewestMatches } from './newest-matches';

type MessageResult = SearchResult<'message'>;
type MessageRow = Omit<MessageResult, 'type' | 'excerpt'> & { text: string };

export async function searchMessages(context: MemberContext, request: SearchRequest): Promise<Page<MessageResult>> {
  const { database, member } = context;
  const { query, cursor, limit } = request;
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const rows = await findNewestMatches(context, request, lastSortKey?.[0], (matches, rowCount) => {
    const sortedMatches = sql`
      SELECT created_at, id AS message_id FROM (${matches}) unsorted
      ${lastSortKey ? sql`WHERE (created_at, id) < (${join(lastSortKey)})` : empty}
      ORDER BY created_at DESC, id DESC`;
    return database.queryRows<MessageRow>(sql`
      SELECT messages.id, messages.text, ${selectMessageContext(member.id)}
      FROM ${joinVisibleMessages(member.id, sortedMatches)}
      ORDER BY matches.created_at DESC, matches.message_id DESC
      LIMIT ${rowCount}`);
  });
  const results = rows.map(({ text, ...row }): MessageResult => ({
    ...row,
    type: 'message',
    excerpt: createExcerpt(text, query),
  }));
  return createPage(results, limit, (result) => [result.createdAt, result.id]);
}
