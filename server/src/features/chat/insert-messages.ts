import type { Message } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { createNotifications } from '#features/notifications/create-notifications';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';

import { enqueueAgentMentions } from './agent-mentions';
import { lockConversations } from './conversation-lock';
import type { MessageDraft } from './message-draft';
import { buildNotificationDrafts } from './message-notifications';
import { createConversationNotFoundError, getRecipientIds } from './participants';
import { type PreparedMessage, prepareMessage } from './prepare-message';
import { followThread, getReplyFollowerIds } from './thread-followers';
import { updateMessage } from './update-message';

export async function insertMessage(
  context: ServiceContext,
  transaction: Transaction,
  draft: MessageDraft,
): Promise<Message> {
  const [message] = await insertMessages(context, transaction, [draft]);
  if (!message) throw new Error(`insertMessages returned no message for conversationId ${draft.conversationId}`);
  return message;
}

/** Inserts every draft in order, or throws the first error. Any number of plain group messages take two round trips. */
export async function insertMessages(
  context: ServiceContext,
  transaction: Transaction,
  drafts: MessageDraft[],
): Promise<Message[]> {
  const conversationIds = new Set(drafts.map((draft) => draft.conversationId));
  const conversations = await lockConversations(transaction, [...conversationIds]);
  const createdAt = context.clock.getCurrentTime().toISOString();

  const preparedMessages: PreparedMessage[] = [];
  for (const draft of drafts) {
    const conversation = conversations.get(draft.conversationId);
    if (!conversation) throw createConversationNotFoundError();
    preparedMessages.push(await prepareMessage(transaction, conversation, draft, createdAt));
  }

  insertMessageRows(transaction, preparedMessages);
  await insertAttachmentRows(transaction, preparedMessages);
  // Registered before the roots are updated, so that events leave in revision order.
  transaction.onCommit(() => {
    for (const { message, viewers } of preparedMessages) {
      context.realtime.emitEvent(getRecipientIds(viewers), 'message:new', message);
    }
  });
  for (const reply of preparedMessages) {
    if (reply.root) await addReplyToThread(context, transaction, reply, reply.root);
  }
  await createNotifications(context, transaction, preparedMessages.flatMap(buildNotificationDrafts));
  await enqueueAgentMentions(transaction, preparedMessages);
  return preparedMessages.map(({ message }) => message);
}

function insertMessageRows(transaction: Transaction, preparedMessages: PreparedMessage[]): void {
  const rows = preparedMessages.map(({ message, conversation, root }) => ({
    id: message.id,
    workspace_id: conversation.workspaceId,
    conversation_id: conversation.id,
    parent_id: message.parentId,
    sequence_number: message.sequenceNumber,
    root_sequence_number: (root ?? message).sequenceNumber,
    revision: message.revision,
    author_id: message.authorId,
    author_kind: message.authorKind,
    idempotency_key: message.idempotencyKey,
    text: message.text,
    search_vector: buildSearchVector(message.text),
    mentions: message.mentions,
    attachment_ids: message.attachmentIds,
    voice_duration_sec: message.voiceDurationSec,
    voice_waveform: message.voiceWaveform,
    created_at: message.createdAt,
  }));
  const columns = sql`
    id, workspace_id, conversation_id, parent_id, sequence_number, root_sequence_number, revision, author_id,
    author_kind, idempotency_key, text, search_vector, mentions, attachment_ids, voice_duration_sec, voice_waveform,
    created_at`;
  transaction.sendStatement(
    prepareStatement(sql`
    WITH inserted AS (
      INSERT INTO messages (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::messages, ${JSON.stringify(rows)})
      RETURNING conversation_id, revision
    )
    UPDATE conversations SET revision = latest.revision
    FROM (SELECT conversation_id, max(revision) AS revision FROM inserted GROUP BY conversation_id) latest
    WHERE conversations.id = latest.conversation_id`),
  );
}

async function insertAttachmentRows(transaction: Transaction, preparedMessages: PreparedMessage[]): Promise<void> {
  const rows = preparedMessages.flatMap(({ message, conversation }) =>
    message.attachments.map((attachment, position) => ({
      workspace_id: conversation.workspaceId,
      message_id: message.id,
      position,
      attachment_id: attachment.id,
      conversation_id: conversation.id,
      sequence_number: message.sequenceNumber,
      search_vector: message.voiceDurationSec ? '' : buildSearchVector(attachment.fileName),
      created_at: message.createdAt,
    })),
  );
  if (rows.length === 0) return;
  await transaction.executeStatement(sql`
    INSERT INTO message_attachments
    SELECT * FROM json_populate_recordset(NULL::message_attachments, ${JSON.stringify(rows)})`);
}

async function addReplyToThread(
  context: ServiceContext,
  transaction: Transaction,
  reply: PreparedMessage,
  root: Message,
): Promise<void> {
  await updateMessage(context, transaction, reply.conversation, root.id, sql`reply_count = reply_count + 1`);
  await followThread(transaction, root, getReplyFollowerIds(reply, root), reply.message.sequenceNumber - 1);
}
