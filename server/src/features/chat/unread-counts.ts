import { MAX_UNREAD_COUNT, type Output } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

// Counts are derived from read positions on every request, so devices cannot disagree. In the fragments below,
// `viewer` is a row of conversation_members and `thread` a row of thread_members.

/** Messages from before the viewer joined, or followed the thread, count as read. */
export const LAST_READ_SEQUENCE_NUMBER = sql`greatest(viewer.last_read_sequence_number, viewer.joined_revision)`;
export const LAST_READ_REPLY_SEQUENCE_NUMBER = sql`greatest(thread.last_read_sequence_number, thread.followed_revision)`;

const INCOMING_CONDITION = sql`NOT messages.deleted AND messages.author_id IS DISTINCT FROM viewer.member_id`;

/** The first condition selects messages_mentions_idx. */
export function matchMention(memberId: Sql): Sql {
  return sql`
    messages.mentions <> '[]' AND messages.mentions @> jsonb_build_array(jsonb_build_object('targetId', ${memberId}))`;
}

export const VIEWER_MENTION_CONDITION = matchMention(sql`viewer.member_id`);

/** The first two conditions select thread_members_unread_idx. */
export const UNREAD_REPLY_CONDITION = sql`
  thread.is_following AND thread.last_reply_sequence_number > thread.last_read_sequence_number
  AND messages.parent_id = thread.root_id AND messages.sequence_number > ${LAST_READ_REPLY_SEQUENCE_NUMBER}
  AND ${INCOMING_CONDITION}`;

const UNREAD_ROOTS = sql`
  SELECT FROM messages
  WHERE messages.conversation_id = viewer.conversation_id AND messages.parent_id IS NULL
    AND messages.sequence_number > ${LAST_READ_SEQUENCE_NUMBER} AND ${INCOMING_CONDITION}`;

const UNREAD_REPLIES = sql`
  SELECT FROM thread_members thread JOIN messages ON ${UNREAD_REPLY_CONDITION}
  WHERE thread.member_id = viewer.member_id AND thread.conversation_id = viewer.conversation_id`;

export const ALL_READ_CONDITION = sql`NOT EXISTS (${UNREAD_ROOTS}) AND NOT EXISTS (${UNREAD_REPLIES})`;

const UNREAD_MENTIONS = sql`${UNREAD_ROOTS} AND ${VIEWER_MENTION_CONDITION} UNION ALL ${UNREAD_REPLIES} AND ${VIEWER_MENTION_CONDITION}`;

/**
 * Selects the conversation_id of each thread in which `memberId` has an unread reply that meets `condition`. Leaving a
 * conversation deletes its rows of thread_members, so `viewer` needs only a member_id.
 */
function selectUnreadThreads(memberId: string, condition = sql`true`): Sql {
  return sql`
    SELECT conversation_id FROM thread_members thread JOIN (SELECT ${memberId}::uuid AS member_id) viewer USING (member_id)
    WHERE EXISTS (SELECT FROM messages WHERE ${UNREAD_REPLY_CONDITION} AND ${condition})`;
}

/** An idle member has read everything. This condition narrows the scan of conversation_members_listed_idx. */
export const NOT_IDLE_CONDITION = sql`viewer.idle_since IS NULL`;

/** Whether `viewer` has an unread message that meets `condition`. Threads are read once for all rows of `memberId`. */
export function matchUnreadMessage(memberId: string, condition = sql`true`): Sql {
  return sql`(
    EXISTS (${UNREAD_ROOTS} AND ${condition}) OR viewer.conversation_id IN (${selectUnreadThreads(memberId, condition)}))`;
}

/** Counts at most MAX_UNREAD_COUNT rows of `query`, so that a long backlog costs no more than a short one. */
export function selectCappedCount(query: Sql): Sql {
  return sql`(SELECT count(*) FROM (${query} LIMIT ${MAX_UNREAD_COUNT}) capped)`;
}

export const UNREAD_COUNT_COLUMNS = sql`
  ${selectCappedCount(UNREAD_ROOTS)} AS unread_count,
  ${selectCappedCount(UNREAD_REPLIES)} AS unread_reply_count,
  ${selectCappedCount(UNREAD_MENTIONS)} AS mention_count`;

/** A muted chat counts only while it has an unread mention. */
export async function countUnreadChats(database: Queryable, memberId: string): Promise<number> {
  const query = sql`
    SELECT count(*) FROM conversation_members viewer
    WHERE viewer.member_id = ${memberId} AND viewer.is_listed AND ${NOT_IDLE_CONDITION}
      AND CASE WHEN viewer.is_muted THEN ${matchUnreadMessage(memberId, VIEWER_MENTION_CONDITION)}
        ELSE ${matchUnreadMessage(memberId)} END`;
  const { count } = await database.queryRow<{ count: number }>(prepareStatement(query));
  return count;
}

async function countUnreadThreads(database: Queryable, memberId: string): Promise<number> {
  const query = sql`SELECT count(*) FROM (${selectUnreadThreads(memberId)}) threads`;
  const { count } = await database.queryRow<{ count: number }>(prepareStatement(query));
  return count;
}

export async function getUnreadCounts({ database, member }: MemberContext): Promise<Output<'getUnreadCounts'>> {
  const [unreadChatCount, unreadThreadCount] = await Promise.all([
    countUnreadChats(database, member.id),
    countUnreadThreads(database, member.id),
  ]);
  return { unreadChatCount, unreadThreadCount };
}
