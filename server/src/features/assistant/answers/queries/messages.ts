import { type Message, PROCESS_MESSAGE_TEXT } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { selectVisibleMessages } from '#features/chat/message-queries';
import {
  UNREAD_REPLY_CONDITION,
  LAST_READ_SEQUENCE_NUMBER,
  VIEWER_MENTION_CONDITION,
} from '#features/chat/unread-counts';

import type { DateRange } from '../../language/request';
import { type AnswerContext, QUERY_LIMIT, type RecordReference } from '../answer';
import { matchDateRange } from '../dates';
import { matchTerms } from '../search-terms';

/** Returns the latest visible messages that people wrote and that meet `condition`, newest first. */
function queryMessages({ database, member }: AnswerContext, condition: Sql): Promise<Message[]> {
  return database.queryRows(sql`
    ${selectVisibleMessages(member.id)} AND author_kind = 'member' AND NOT deleted
      AND text <> ${PROCESS_MESSAGE_TEXT} AND ${condition}
    ORDER BY messages.created_at DESC, messages.sequence_number DESC
    LIMIT ${QUERY_LIMIT}`);
}

/** Runs `selectIds` once for each of the member's conversations, whose row of conversation_members is `viewer`. */
function queryEachConversation(context: AnswerContext, selectIds: Sql): Promise<Message[]> {
  const condition = sql`messages.id = ANY(ARRAY(
    SELECT latest.id FROM conversation_members viewer, LATERAL (${selectIds}) latest
    WHERE viewer.member_id = ${context.member.id} AND viewer.is_listed))`;
  return queryMessages(context, condition);
}

export async function findMessage(context: AnswerContext, messageId: string): Promise<Message | undefined> {
  const [message] = await queryMessages(context, sql`messages.id = ${messageId}`);
  return message;
}

/** `chat` is a conversation, or the other member of a direct chat. */
export function listChatMessages(
  context: AnswerContext,
  chat: RecordReference,
  range: DateRange | null,
): Promise<Message[]> {
  const memberIds = [context.member.id, chat.id].sort();
  const conversationId =
    chat.type === 'member' ? sql`(SELECT id FROM conversations WHERE direct_member_ids = ${memberIds})` : chat.id;
  const rangeCondition = matchDateRange(sql`created_at`, range, context.timeZone);
  return queryMessages(context, sql`conversation_id = ${conversationId} AND ${rangeCondition}`);
}

export function listMessagesInRange(context: AnswerContext, range: DateRange): Promise<Message[]> {
  const selectIds = sql`
    SELECT id FROM messages
    WHERE conversation_id = viewer.conversation_id AND NOT viewer.is_muted
      AND ${matchDateRange(sql`created_at`, range, context.timeZone)}
    ORDER BY created_at DESC
    LIMIT ${QUERY_LIMIT}`;
  return queryEachConversation(context, selectIds);
}

/** Of a muted chat, only the mentions are returned. */
export function listUnreadMessages(context: AnswerContext): Promise<Message[]> {
  const latestUnmuted = sql`
    AND (NOT viewer.is_muted OR ${VIEWER_MENTION_CONDITION}) ORDER BY messages.sequence_number DESC LIMIT ${QUERY_LIMIT}`;
  const selectIds = sql`
    (SELECT id FROM messages
      WHERE conversation_id = viewer.conversation_id AND parent_id IS NULL AND author_id <> viewer.member_id
        AND sequence_number > ${LAST_READ_SEQUENCE_NUMBER} ${latestUnmuted})
    UNION ALL
    (SELECT messages.id FROM thread_members thread JOIN messages ON ${UNREAD_REPLY_CONDITION}
      WHERE thread.member_id = viewer.member_id AND thread.conversation_id = viewer.conversation_id ${latestUnmuted})`;
  return queryEachConversation(context, selectIds);
}

/** Returns the messages with a file whose name matches. */
export function searchSharedFiles(context: AnswerContext, searchText: string): Promise<Message[]> {
  const nameCondition = matchTerms(sql`files.search_vector`, searchText);
  return queryMessages(context, sql`id IN (SELECT message_id FROM message_attachments files WHERE ${nameCondition})`);
}

/** Returns the member's conversations that have a message, latest activity first. */
export function listActiveChats({ database, member }: AnswerContext, limit: number): Promise<RecordReference[]> {
  return database.queryRows(sql`
    SELECT 'conversation' AS type, viewer.conversation_id AS id
    FROM conversation_members viewer,
      LATERAL (SELECT max(created_at) AS time FROM messages WHERE conversation_id = viewer.conversation_id) activity
    WHERE viewer.member_id = ${member.id} AND viewer.is_listed AND activity.time IS NOT NULL
    ORDER BY activity.time DESC
    LIMIT ${limit}`);
}
