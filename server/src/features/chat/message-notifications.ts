import { getMessagePath, isAgentKind, type Message, type ReadEvent } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { NotificationDraft } from '#features/notifications/create-notifications';
import { markNotificationsRead } from '#features/notifications/read-notifications';
import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { matchTimeline } from './message-queries';
import { getRecipientIds } from './participants';
import type { PreparedMessage } from './prepare-message';
import { LAST_READ_REPLY_SEQUENCE_NUMBER, LAST_READ_SEQUENCE_NUMBER, matchMention } from './unread-counts';

// A member has at most one notification of each type for a timeline. Its path is that of the latest source message.

const MAX_PREVIEW_LENGTH = 200;

type Timeline = Pick<Message, 'conversationId' | 'parentId'>;

/** A muted conversation notifies only for mentions. A group message without a mention has no recipient. */
export function buildNotificationDrafts({ message, conversation, viewers }: PreparedMessage): NotificationDraft[] {
  const isDirect = conversation.type === 'direct';
  if (message.authorKind !== 'member' || (!isDirect && message.mentions.length === 0)) return [];

  const directRecipientIds = isDirect ? getRecipientIds(viewers.filter(({ isMuted }) => !isMuted)) : [];
  const mentionedIds = message.mentions.map(({ targetId }) => targetId).filter((id) => !isAgentKind(id));
  const fields = {
    actorId: message.authorId,
    recordId: getRecordId(message),
    subject: conversation.title,
    preview: createPreview(message),
    path: getMessagePath(message),
  };
  return [
    { ...fields, type: 'direct_message', recipientIds: directRecipientIds },
    { ...fields, type: 'mention', recipientIds: mentionedIds.filter((id) => !directRecipientIds.includes(id)) },
  ];
}

/** Marks the reader's notifications as read, except those with a source message above `sequenceNumber`. */
export async function markTimelineNotificationsRead(context: MemberContext, event: ReadEvent): Promise<void> {
  const notificationIds = await context.database.queryColumn<string>(sql`
    SELECT id FROM notifications
    WHERE record_id = ${getRecordId(event)} AND recipient_id = ${event.memberId} AND NOT is_read
      AND NOT EXISTS (${selectSourceMessages(event)} AND sequence_number > ${event.sequenceNumber})`);
  for (const notificationId of notificationIds) await markNotificationsRead(context, { notificationId });
}

/** Moves each notification of `deletedMessage` to an earlier unread message, or deletes it when there is none. */
export async function retractMessageNotifications(
  { realtime }: ServiceContext,
  transaction: Transaction,
  deletedMessage: Message,
): Promise<void> {
  const recordId = getRecordId(deletedMessage);
  const affectedCondition = sql`record_id = ${recordId} AND path = ${getMessagePath(deletedMessage)}`;
  const unreadMessages = sql`
    ${selectSourceMessages(deletedMessage)} AND sequence_number > (${selectReadPosition(deletedMessage)})`;
  const movedRecipientIds = await transaction.queryColumn<string>(sql`
    UPDATE notifications SET (actor_id, created_at, path) = (
      SELECT author_id, unread.created_at, replace(path, ${deletedMessage.id}, unread.id::text)
      FROM (${unreadMessages} ORDER BY sequence_number DESC LIMIT 1) unread)
    WHERE ${affectedCondition} AND EXISTS (${unreadMessages})
    RETURNING recipient_id`);
  const otherRecipientIds = await transaction.queryColumn<string>(
    sql`DELETE FROM notifications WHERE ${affectedCondition} RETURNING recipient_id`,
  );
  const recipientIds = [...movedRecipientIds, ...otherRecipientIds];
  realtime.publishRecordChange(transaction, recipientIds, { recordType: 'notification', recordId });
}

/** For a member who has left: covers the conversation and all its threads. */
export async function deleteConversationNotifications(
  { realtime }: ServiceContext,
  transaction: Transaction,
  conversationId: string,
  memberId: string,
): Promise<void> {
  const recipientIds = await transaction.queryColumn<string>(sql`
    DELETE FROM notifications
    WHERE recipient_id = ${memberId}
      AND ${conversationId} IN (record_id, (SELECT conversation_id FROM messages WHERE id = record_id))
    RETURNING recipient_id`);
  realtime.publishRecordChange(transaction, recipientIds, { recordType: 'notification', recordId: conversationId });
}

function getRecordId({ conversationId, parentId }: Timeline): string {
  return parentId ?? conversationId;
}

/** The source messages of the enclosing query's row of `notifications`. */
function selectSourceMessages({ conversationId, parentId }: Timeline): Sql {
  return sql`
    SELECT id, author_id, created_at FROM messages
    WHERE ${matchTimeline(conversationId, parentId)} AND NOT deleted AND author_id <> recipient_id
      AND (type = 'direct_message' OR ${matchMention(sql`recipient_id`)})`;
}

/** The read position of the recipient of the enclosing query's row of `notifications`. */
function selectReadPosition({ conversationId, parentId }: Timeline): Sql {
  const positions = parentId
    ? sql`SELECT ${LAST_READ_REPLY_SEQUENCE_NUMBER} FROM thread_members thread WHERE root_id = ${parentId}`
    : sql`SELECT ${LAST_READ_SEQUENCE_NUMBER} FROM conversation_members viewer WHERE conversation_id = ${conversationId}`;
  return sql`${positions} AND member_id = recipient_id`;
}

function createPreview({ text, voiceDurationSec, attachments }: Message): string | undefined {
  // Spreading splits by code point: PostgreSQL rejects JSON with half of a surrogate pair.
  if (text) return [...text].slice(0, MAX_PREVIEW_LENGTH).join('');
  return voiceDurationSec ? 'Voice message' : attachments[0]?.fileName;
}
