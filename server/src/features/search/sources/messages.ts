import type { Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';

import { timeAndIdSchema } from '#features/chat/conversation-queries';
import { DAY_MS } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { createExcerpt } from '#infrastructure/full-text/highlights';

import type { SearchRequest } from '../search-source';
import { selectMessageContext } from './message-context';

type MessageResult = SearchResult<'message'>;
type MessageRow = Omit<MessageResult, 'type' | 'excerpt'> & { text: string };

/**
 * A GIN index returns matches in no order, so one query would read every message with a frequent word. Searching
 * periods of growing length, newest first, fills the page early for such a word; a rare word has few matches anyway.
 */
const PERIOD_START_DAYS = [7, 60];

export async function searchMessages(
  { database, member, clock }: MemberContext,
  { query, conversationId, cursor, limit }: SearchRequest,
): Promise<Page<MessageResult>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const conversationIds = conversationId
    ? [conversationId]
    : await database.queryColumn<string>(
        sql`SELECT conversation_id FROM conversation_members WHERE member_id = ${member.id}`,
      );

  const rows: MessageRow[] = [];
  for (const period of buildPeriodConditions(lastSortKey ? new Date(lastSortKey[0]) : clock.getCurrentTime())) {
    const periodRows = await database.queryRows<MessageRow>(sql`
      SELECT messages.id, messages.text, ${selectMessageContext(member.id)}
      FROM (
        SELECT * FROM visible_messages
        WHERE viewer_id = ${member.id} AND conversation_id = ANY(${conversationIds})
          AND search_vector @@ ${query.tsquery} AND ${period}
          ${lastSortKey ? sql`AND (created_at, id) < (${join(lastSortKey)})` : empty}
        ORDER BY created_at DESC, id DESC
        LIMIT ${limit + 1 - rows.length}
      ) messages
      JOIN conversations ON conversations.id = messages.conversation_id
      ORDER BY messages.created_at DESC, messages.id DESC`);
    rows.push(...periodRows);
    if (rows.length > limit) break;
  }

  const results = rows.map(({ text, ...row }): MessageResult => ({
    ...row,
    type: 'message',
    excerpt: createExcerpt(text, query),
  }));
  return createPage(results, limit, (result) => [result.createdAt, result.id]);
}

function buildPeriodConditions(endTime: Date): Sql[] {
  const startTimes = PERIOD_START_DAYS.map((dayCount) => new Date(endTime.getTime() - dayCount * DAY_MS));
  return [...startTimes, '-infinity'].map(
    (startTime, index) => sql`created_at >= ${startTime} AND created_at < ${startTimes[index - 1] ?? 'infinity'}`,
  );
}
