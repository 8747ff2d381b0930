import { type Input, MAX_MESSAGE_ATTACHMENTS, type Page, type SharedFile } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';
import { z } from 'zod';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { requireConversationAccess } from './participants';

const sortKeySchema = z.tuple([z.int(), z.int().min(0).max(MAX_MESSAGE_ATTACHMENTS)]);

export async function listSharedFiles(
  { database, member }: MemberContext,
  { conversationId, cursor, limit }: Input<'listSharedFiles'>,
): Promise<Page<SharedFile>> {
  await requireConversationAccess(database, member.id, conversationId);
  const lastSortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await database.queryRows<SharedFile>(sql`
    SELECT ${selectAttachmentJson(sql`files.attachment_id`)} AS attachment, files.message_id, files.sequence_number,
      files.position, messages.parent_id, messages.created_at
    FROM message_attachments files,
      -- OFFSET 0 keeps the subquery lateral. Flattened into a join, it would read every file before sorting.
      LATERAL (SELECT * FROM visible_messages WHERE viewer_id = ${member.id} AND id = files.message_id OFFSET 0) messages
    WHERE files.conversation_id = ${conversationId} AND voice_duration_sec IS NULL
      ${lastSortKey ? sql`AND (files.sequence_number, files.position) < (${join(lastSortKey)})` : empty}
    ORDER BY files.sequence_number DESC, files.position DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (row) => [row.sequenceNumber, row.position]);
}
