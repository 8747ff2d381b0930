import {
  type Conversation,
  type ConversationFilter,
  type ConversationSummary,
  idSchema,
  type Input,
  type Page,
  timestampSchema,
} from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { getMessagesById } from './message-queries';
import { createConversationNotFoundError } from './participants';
import { HAS_UNREAD_MESSAGES, LAST_READ_SEQUENCE_NUMBER, UNREAD_COUNT_COLUMNS } from './unread-counts';

type SummaryRow = Omit<ConversationSummary, 'lastMessage'> & { lastMessageId: string | null };

export const HAS_PARTNER = sql`EXISTS (
  SELECT FROM conversation_members partner JOIN members ON members.id = partner.member_id
  WHERE partner.conversation_id = conversations.id AND partner.is_partner AND members.status <> 'removed')`;

const LAST_MESSAGE_AT = sql`coalesce(last_message.created_at, viewer.joined_at)`;

const CONDITIONS_BY_FILTER: Record<ConversationFilter, Sql> = {
  all: sql`true`,
  unread: HAS_UNREAD_MESSAGES,
  partners: HAS_PARTNER,
};

export const IS_LISTED = sql`(conversations.revision > 0 OR NOT conversations.is_hidden_while_empty)`;

export const timeAndIdSchema = z.tuple([timestampSchema, idSchema]);

/** The other member when the current row of `conversations` is a direct chat, or else NULL. */
export function selectPeerMemberId(viewerId: string): Sql {
  return sql`(array_remove(conversations.direct_member_ids, ${viewerId}::uuid))[1]`;
}

export async function listConversations(
  context: MemberContext,
  { filter, cursor, limit }: Input<'listConversations'>,
): Promise<Page<ConversationSummary>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const condition = sql`
    ${IS_LISTED} AND ${CONDITIONS_BY_FILTER[filter]}
    ${lastSortKey ? sql`AND (${LAST_MESSAGE_AT}, conversations.id) < (${join(lastSortKey)})` : empty}`;
  const summaries = await querySummaries(context, condition, limit + 1);
  return createPage(summaries, limit, (summary) => [summary.lastMessageAt, summary.id]);
}

export async function getConversation(
  context: MemberContext,
  { conversationId }: Input<'getConversation'>,
): Promise<Conversation> {
  const [summary] = await querySummaries(context, sql`conversations.id = ${conversationId}`, 1);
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
  const rows = await database.queryRows<SummaryRow>(sql`
    SELECT conversations.id, conversations.workspace_id, conversations.type, conversations.title,
      conversations.revision, ${selectPeerMemberId(member.id)} AS peer_member_id, ${HAS_PARTNER} AS has_partner,
      viewer.is_muted, last_message.id AS last_message_id, ${LAST_MESSAGE_AT} AS last_message_at,
      ${LAST_READ_SEQUENCE_NUMBER} AS last_read_sequence_number, ${UNREAD_COUNT_COLUMNS}
    FROM conversation_members viewer
    JOIN conversations ON conversations.id = viewer.conversation_id
    LEFT JOIN LATERAL (
      SELECT id, created_at FROM visible_messages
      WHERE viewer_id = viewer.member_id AND conversation_id = viewer.conversation_id
      ORDER BY sequence_number DESC
      LIMIT 1
    ) last_message ON true
    WHERE viewer.member_id = ${member.id} AND ${condition}
    ORDER BY last_message_at DESC, conversations.id DESC
    LIMIT ${limit}`);
  const messages = await getMessagesById(
    database,
    rows.flatMap((row) => row.lastMessageId ?? []),
  );
  return rows.map(({ lastMessageId, ...row }) => ({
    ...row,
    lastMessage: lastMessageId ? (messages.get(lastMessageId) ?? null) : null,
  }));
}
