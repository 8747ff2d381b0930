import type { Input, Page, Thread, ThreadSummary } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';

import { publishConversationChange } from './conversation-members';
import { selectPeerMemberId } from './conversation-queries';
import { assertThreadRoot, getMessagesById, requireVisibleMessage } from './message-queries';
import { followThread } from './thread-followers';
import {
  UNREAD_REPLY_CONDITION,
  LAST_READ_REPLY_SEQUENCE_NUMBER,
  VIEWER_MENTION_CONDITION,
  selectCappedCount,
} from './unread-counts';
import { lockVisibleMessage } from './update-message';

type SummaryRow = Omit<ThreadSummary, 'root' | 'lastReply'> & { rootId: string; lastReplyId: string };

export async function listThreads(
  { database, member }: MemberContext,
  { cursor, limit }: Input<'listThreads'>,
): Promise<Page<ThreadSummary>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const unreadReplies = sql`SELECT FROM messages WHERE ${UNREAD_REPLY_CONDITION}`;
  const rows = await database.queryRows<SummaryRow>(sql`
    SELECT thread.root_id, thread.last_reply_at,
      (SELECT id FROM messages WHERE parent_id = thread.root_id AND sequence_number = thread.last_reply_sequence_number)
        AS last_reply_id,
      conversations.title AS conversation_title, ${selectPeerMemberId(member.id)} AS peer_member_id,
      ${selectCappedCount(unreadReplies)} AS unread_count,
      ${selectCappedCount(sql`${unreadReplies} AND ${VIEWER_MENTION_CONDITION}`)} AS mention_count
    FROM thread_members thread
    JOIN conversation_members viewer USING (conversation_id, member_id)
    JOIN conversations ON conversations.id = thread.conversation_id
    WHERE thread.member_id = ${member.id} AND thread.is_following AND thread.last_reply_at IS NOT NULL
      ${lastSortKey ? sql`AND (thread.last_reply_at, thread.root_id) < (${join(lastSortKey)})` : empty}
    ORDER BY thread.last_reply_at DESC, thread.root_id DESC
    LIMIT ${limit + 1}`);

  const messages = await getMessagesById(
    database,
    rows.flatMap((row) => [row.rootId, row.lastReplyId]),
  );
  const summaries = rows.flatMap(({ rootId, lastReplyId, ...row }) => {
    const root = messages.get(rootId);
    const lastReply = messages.get(lastReplyId);
    return root && lastReply ? [{ ...row, root, lastReply }] : [];
  });
  return createPage(summaries, limit, (summary) => [summary.lastReplyAt, summary.root.id]);
}

export async function getThread({ database, member }: MemberContext, { rootId }: Input<'getThread'>): Promise<Thread> {
  const root = await requireVisibleMessage(database, member.id, rootId);
  assertThreadRoot(root);
  const callerCondition = sql`member_id = ${member.id}`;
  const state = await database.queryRow<Omit<Thread, 'root'>>(sql`
    SELECT coalesce(bool_or(is_following) FILTER (WHERE ${callerCondition}), false) AS is_following,
      coalesce(max(${LAST_READ_REPLY_SEQUENCE_NUMBER}) FILTER (WHERE ${callerCondition}), 0) AS last_read_sequence_number,
      coalesce(max(last_read_sequence_number) FILTER (WHERE NOT ${callerCondition}), 0) AS others_read_sequence_number
    FROM thread_members thread
    WHERE root_id = ${rootId}`);
  return { root, ...state };
}

export async function setThreadFollowed(
  context: MemberContext,
  { rootId, isFollowing }: Input<'setThreadFollowed'>,
): Promise<Thread> {
  const memberId = context.member.id;
  await context.database.runTransaction(async (transaction) => {
    const { message: root, conversation } = await lockVisibleMessage(transaction, memberId, rootId);
    assertThreadRoot(root);
    if (isFollowing) {
      await followThread(transaction, root, [memberId], conversation.revision);
    } else {
      await transaction.executeStatement(sql`
        UPDATE thread_members SET is_following = false WHERE root_id = ${rootId} AND member_id = ${memberId}`);
    }
    publishConversationChange(context, transaction, conversation.id, [memberId]);
  });
  return getThread(context, { rootId });
}
