import type { Input, Message, Page } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { assertNotDeleted, selectVisibleMessages } from './message-queries';
import { requireConversationAccess } from './participants';
import { lockVisibleMessage, updateMessage } from './update-message';

export function setMessagePinned(
  context: MemberContext,
  { messageId, isPinned }: Input<'setMessagePinned'>,
): Promise<Message> {
  return context.database.runTransaction(async (transaction) => {
    const { message, conversation } = await lockVisibleMessage(transaction, context.member.id, messageId);
    assertNotDeleted(message);
    if ((message.pinnedAt !== null) === isPinned) return message;

    const pinnedAt = isPinned ? context.clock.getCurrentTime() : null;
    return updateMessage(context, transaction, conversation, messageId, sql`pinned_at = ${pinnedAt}`);
  });
}

export async function listPinnedMessages(
  { database, member }: MemberContext,
  { conversationId, cursor, limit }: Input<'listPinnedMessages'>,
): Promise<Page<Message>> {
  await requireConversationAccess(database, member.id, conversationId);
  const lastSequenceNumber = decodeCursor(z.int(), cursor);
  const rows = await database.queryRows<Message>(sql`
    ${selectVisibleMessages(member.id)} AND conversation_id = ${conversationId} AND pinned_at IS NOT NULL
      ${lastSequenceNumber ? sql`AND sequence_number < ${lastSequenceNumber}` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (row) => row.sequenceNumber);
}
