import { idSchema, type Page, type SearchResult, timestampSchema } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';
import { z } from 'zod';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { highlightText } from '#infrastructure/full-text/highlights';

import type { SearchRequest } from '../search-source';
import { selectMessageContext } from './message-context';

type FileResult = SearchResult<'file'>;

const sortKeySchema = z.tuple([timestampSchema, idSchema, idSchema]);

export async function searchFiles(
  { database, member }: MemberContext,
  { query, conversationId, cursor, limit }: SearchRequest,
): Promise<Page<FileResult>> {
  const lastSortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await database.queryRows<Omit<FileResult, 'type' | 'id' | 'excerpt'>>(sql`
    SELECT ${selectMessageContext(member.id)}, ${selectAttachmentJson(sql`files.attachment_id`)} AS attachment
    FROM message_attachments files
    JOIN visible_messages messages ON messages.id = files.message_id AND messages.conversation_id = files.conversation_id
    JOIN conversations ON conversations.id = files.conversation_id
    WHERE viewer_id = ${member.id} AND files.search_vector @@ ${query.tsquery}
      ${conversationId ? sql`AND files.conversation_id = ${conversationId}` : empty}
      ${lastSortKey ? sql`AND (messages.created_at, messages.id, attachment_id) < (${join(lastSortKey)})` : empty}
    ORDER BY messages.created_at DESC, messages.id DESC, attachment_id DESC
    LIMIT ${limit + 1}`);
  const results = rows.map((row): FileResult => ({
    ...row,
    type: 'file',
    id: `${row.messageId}:${row.attachment.id}`,
    excerpt: highlightText(row.attachment.fileName, query),
  }));
  return createPage(results, limit, (result) => [result.createdAt, result.messageId, result.attachment.id]);
}
