import type { Conversation, ConversationFilter, ConversationSummary, Input, Page } from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

import { getMessagesById } from './message-queries';
import { createConversationNotFoundError } from './participants';
import {
  LAST_READ_SEQUENCE_NUMBER,
  matchUnreadMessage,
  NOT_IDLE_CONDITION,
  UNREAD_COUNT_COLUMNS,
} from './unread-counts';

type SummaryRow = Omit<ConversationSummary, 'lastMessage'> & { lastMessageId: string | null };

/** A condition on `viewer`, a row of conversation_members. OFFSET 0 stops the planner from reading every partner. */
export const PARTNER_CONDITION = sql`EXISTS (
  SELECT FROM conversation_members partner JOIN members ON members.id = partner.member_id
  WHERE partner.conversation_id = viewer.conversation_id AND partner.is_partner AND members.status <> 'removed'
  OFFSET 0)`;

const VIEWER_MESSAGES = sql`
  visible_messages WHERE viewer_id = viewer.member_id AND conversation_id = viewer.conversation_id`;

/** The sort key of all the viewer's chats. For staff, who see every message, it comes from an index alone. */
export const LAST_MESSAGE_AT = sql`coalesce(
  viewer.idle_since,
  CASE WHEN viewer.is_partner
    THEN (SELECT created_at FROM ${VIEWER_MESSAGES} ORDER BY sequence_number DESC LIMIT 1)
    ELSE (SELECT max(created_at) FROM messages WHERE conversation_id = viewer.conversation_id)
  END,
  viewer.joined_at)`;

function matchFilter(viewerId: string, filter: ConversationFilter): Sql {
  const unreadCondition = sql`${NOT_IDLE_CONDITION} AND ${matchUnreadMessage(viewerId)}`;
  return { all: sql`true`, unread: unreadCondition, partners: PARTNER_CONDITION }[filter];
}

/** The other member when the current row of `conversations` is a direct chat, or else NULL. */
export function selectPeerMemberId(viewerId: string): Sql {
  return sql`(array_remove(conversations.direct_member_ids, ${viewerId}::uuid))[1]`;
}

export function selectListedConversationIds(memberId: string): Sql {
  return sql`SELECT conversation_id FROM conversation_members WHERE member_id = ${memberId} AND is_listed`;
}

/** Leaves out the chats that are known to have no message at or after `startTime`. */
export function selectRecentConversationIds(memberId: string, startTime: string): Sql {
  return sql`${selectListedConversationIds(memberId)} AND (idle_since IS NULL OR idle_since >= ${startTime})`;
}

export async function listConversations(
  context: MemberContext,
  { filter, cursor, limit }: Input<'listConversations'>,
): Promise<Page<ConversationSummary>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const condition = sql`
    viewer.is_listed AND ${matchFilter(context.member.id, filter)}
    ${lastSortKey ? sql`AND (${LAST_MESSAGE_AT}, viewer.conversation_id) < (${join(lastSortKey)})` : empty}`;
  const summaries = await querySummaries(context, condition, limit + 1);
  return createPage(summaries, limit, (summary) => [summary.lastMessageAt, summary.id]);
}

export async function getConversation(
  context: MemberContext,
  { conversationId }: Input<'getConversation'>,
): Promise<Conversation> {
  const [summary] = await querySummaries(context, sql`viewer.conversation_id = ${conversationId}`, 1);
  if (!summary) throw createConversationNotFoundError();

  const details = await context.database.queryRow<Omit<Conversation, keyof ConversationSummary>>(sql`
    SELECT json_agg(member_id) FILTER (WHERE status <> 'removed') AS member_ids,
      coalesce(max(last_read_sequence_number) FILTER (WHERE member_id <> ${context.member.id}), 0)
        AS others_read_sequence_number
    FROM conversation_members JOIN members ON members.id = member_id
    WHERE conversation_id = ${conversationId}`);
  return { ...summary, ...details };
}

async function querySummaries(
  { database, member }: MemberContext,
  condition: Sql,
  limit: number,
): Promise<ConversationSummary[]> {
  const query = sql`
    SELECT conversations.id, conversations.workspace_id, conversations.type, conversations.title,
      conversations.revision, ${selectPeerMemberId(member.id)} AS peer_member_id, ${PARTNER_CONDITION} AS has_partner,
      viewer.is_muted, page.last_message_at,
      (SELECT id FROM ${VIEWER_MESSAGES} ORDER BY sequence_number DESC LIMIT 1) AS last_message_id,
      ${LAST_READ_SEQUENCE_NUMBER} AS last_read_sequence_number, ${UNREAD_COUNT_COLUMNS}
    FROM (
      SELECT viewer.conversation_id, ${LAST_MESSAGE_AT} AS last_message_at
      FROM conversation_members viewer
      WHERE viewer.member_id = ${member.id} AND ${condition}
      ORDER BY last_message_at DESC, viewer.conversation_id DESC
      LIMIT ${limit}
    ) page
    JOIN conversation_members viewer ON viewer.conversation_id = page.conversation_id AND viewer.member_id = ${member.id}
    JOIN conversations ON conversations.id = viewer.conversation_id
    ORDER BY last_message_at DESC, conversations.id DESC`;
  const rows = await database.queryRows<SummaryRow>(prepareStatement(query));
  const messages = await getMessagesById(
    database,
    rows.flatMap((row) => row.lastMessageId ?? []),
  );
  return rows.map(({ lastMessageId, ...row }) => ({
    ...row,
    lastMessage: lastMessageId ? (messages.get(lastMessageId) ?? null) : null,
  }));
}
