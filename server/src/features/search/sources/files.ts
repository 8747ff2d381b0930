import { idSchema, type Page, type SearchResult, timestampSchema } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';
import { z } from 'zod';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import { selectListedConversationIds } from '#features/chat/conversation-queries';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { highlightText } from '#infrastructure/full-text/highlights';
import { isSelectiveTerm, matchIndexedVector } from '#infrastructure/full-text/search-query';

import type { SearchRequest } from '../search-source';
import { joinVisibleMessages, selectMessageContext } from './message-context';

type FileResult = SearchResult<'file'>;

const sortKeySchema = z.tuple([timestampSchema, idSchema, idSchema]);

export async function searchFiles(
  { database, member }: MemberContext,
  { query, conversationId, cursor, limit }: SearchRequest,
): Promise<Page<FileResult>> {
  const lastSortKey = decodeCursor(sortKeySchema, cursor);
  const selectIds = conversationId ? sql`SELECT ${conversationId}::uuid` : selectListedConversationIds(member.id);
  // Short terms match much of the server, so the files of each chat are read instead. IS TRUE rules out the GIN index.
  const condition = query.terms.some(isSelectiveTerm)
    ? sql`conversation_id IN (${selectIds}) AND ${matchIndexedVector(sql`search_vector`, query)}`
    : sql`conversation_id = ANY(ARRAY(${selectIds})) AND (search_vector @@ ${query.tsquery}) IS TRUE`;
  const sortedMatches = sql`
    SELECT created_at, message_id, attachment_id FROM message_attachments
    WHERE ${condition}
      ${lastSortKey ? sql`AND (created_at, message_id, attachment_id) < (${join(lastSortKey)})` : empty}
    ORDER BY created_at DESC, message_id DESC, attachment_id DESC`;
  const rows = await database.queryRows<Omit<FileResult, 'type' | 'id' | 'excerpt'>>(sql`
    SELECT ${selectMessageContext(member.id)}, ${selectAttachmentJson(sql`matches.attachment_id`)} AS attachment
    FROM ${joinVisibleMessages(member.id, sortedMatches)}
    ORDER BY matches.created_at DESC, matches.message_id DESC, matches.attachment_id DESC
    LIMIT ${limit + 1}`);
  const results = rows.map((row): FileResult => ({
    ...row,
    type: 'file',
    id: `${row.messageId}:${row.attachment.id}`,
    excerpt: highlightText(row.attachment.fileName, query),
  }));
  return createPage(results, limit, (result) => [result.createdAt, result.messageId, result.attachment.id]);
}
