import type { Message } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { lockConversation, type LockedConversation } from './conversation-lock';
import { createMessageNotFoundError, MESSAGE_COLUMNS, requireVisibleMessage } from './message-queries';
import { getRecipientIds, getViewers, type Participant } from './participants';

export interface LockedMessage {
  message: Message;
  conversation: LockedConversation;
  viewers: Participant[];
}

/** Locks the message's conversation, and reads the message afterwards so that it includes every earlier change. */
export async function lockVisibleMessage(
  transaction: Transaction,
  viewerId: string,
  messageId: string,
): Promise<LockedMessage> {
  const position = await transaction.queryOptionalRow<{ conversationId: string; rootSequenceNumber: number }>(sql`
    SELECT conversation_id, root_sequence_number FROM visible_messages
    WHERE viewer_id = ${viewerId} AND id = ${messageId}`);
  if (!position) throw createMessageNotFoundError();

  const conversation = await lockConversation(transaction, position.conversationId);
  const message = await requireVisibleMessage(transaction, viewerId, messageId);
  return { message, conversation, viewers: getViewers(conversation.participants, position.rootSequenceNumber) };
}

/** Applies the SET clause `assignments` under the conversation's next revision, and emits `message:updated`. */
export async function updateMessage(
  { realtime }: ServiceContext,
  transaction: Transaction,
  conversation: LockedConversation,
  messageId: string,
  assignments: Sql,
): Promise<Message> {
  const { rootSequenceNumber, ...message } = await transaction.queryRow<Message & { rootSequenceNumber: number }>(sql`
    WITH conversation AS (
      UPDATE conversations SET revision = revision + 1 WHERE id = ${conversation.id} RETURNING revision
    )
    UPDATE messages SET ${assignments}, revision = (SELECT revision FROM conversation)
    WHERE id = ${messageId}
    RETURNING ${MESSAGE_COLUMNS}, root_sequence_number`);
  const recipientIds = getRecipientIds(getViewers(conversation.participants, rootSequenceNumber));
  transaction.onCommit(() => realtime.emitEvent(recipientIds, 'message:updated', message));
  return message;
}
