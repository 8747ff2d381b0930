import { ApiError, type Message } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { ATTACHMENT_JSON } from '#features/attachments/attachment-queries';
import type { Queryable } from '#infrastructure/database/database';

/** The current row of `messages` as a `Message`. */
export const MESSAGE_COLUMNS = sql`
  messages.id, messages.conversation_id, messages.parent_id, messages.sequence_number, messages.revision,
  messages.author_id, messages.author_kind, messages.idempotency_key, messages.text, messages.mentions,
  messages.voice_duration_sec, messages.voice_waveform, messages.reactions, messages.reply_count, messages.pinned_at,
  messages.created_at, messages.edited_at, messages.deleted, messages.attachment_ids,
  CASE WHEN messages.attachment_ids = '{}' THEN '[]' ELSE (
    SELECT json_agg(${ATTACHMENT_JSON} ORDER BY array_position(messages.attachment_ids, attachments.id))
    FROM attachments WHERE attachments.id = ANY(messages.attachment_ids)
  ) END AS attachments`;

/** Selects the `Message` rows that `viewerId` sees; append `AND` conditions, an order and a limit. */
export function selectVisibleMessages(viewerId: string): Sql {
  return sql`SELECT ${MESSAGE_COLUMNS} FROM visible_messages messages WHERE viewer_id = ${viewerId}`;
}

/** Matches the root messages of a conversation, or with `parentId` the replies of one thread. */
export function matchTimeline(conversationId: string, parentId: string | null | undefined): Sql {
  return sql`messages.conversation_id = ${conversationId}
    AND ${parentId ? sql`messages.parent_id = ${parentId}` : sql`messages.parent_id IS NULL`}`;
}

export function createMessageNotFoundError(): ApiError {
  return new ApiError('not_found', 'This message doesn’t exist, or you don’t have access to it.');
}

/** The result can be a deleted message. */
export async function requireVisibleMessage(
  database: Queryable,
  viewerId: string,
  messageId: string,
): Promise<Message> {
  const message = await database.queryOptionalRow<Message>(
    sql`${selectVisibleMessages(viewerId)} AND id = ${messageId}`,
  );
  if (!message) throw createMessageNotFoundError();
  return message;
}

/** Checks no access; `messageIds` come from a query on `visible_messages`. */
export async function getMessagesById(database: Queryable, messageIds: string[]): Promise<Map<string, Message>> {
  const messages = await database.queryRows<Message>(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ANY(${messageIds})`);
  return new Map(messages.map((message) => [message.id, message]));
}

export function assertNotDeleted(message: Message): void {
  if (message.deleted) throw new ApiError('conflict', 'This message was deleted.');
}

/** Threads are one level deep, so a reply is never a root. */
export function assertThreadRoot(message: Message, conversationId = message.conversationId): void {
  if (message.parentId || message.conversationId !== conversationId) throw createMessageNotFoundError();
}
