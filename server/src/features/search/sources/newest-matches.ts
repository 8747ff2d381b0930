import sql, { type Sql } from 'sql-template-tag';

import { selectListedConversationIds } from '#features/chat/conversation-queries';
import { DAY_MS } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';
import { matchIndexedVector } from '#infrastructure/full-text/search-query';

import type { SearchRequest } from '../search-source';

const PERIOD_GROWTH_FACTOR = 4;
const PERIOD_START_DAYS = [7, 28, 112];

/**
 * Returns the newest `limit + 1` matches in the viewer's chats. `endTime` is that of the previous page's last one.
 *
 * A GIN index returns the matches of the whole server in no order, which is slow for a frequent word. Such a word
 * fills the page from the viewer's recent messages, so those are read first, and the index only when they have too few.
 */
export async function findNewestMatches<TRow>(
  { database, member, clock }: MemberContext,
  { query, conversationId, limit }: SearchRequest,
  endTime: string | undefined,
  queryMatches: (messageCondition: Sql, rowCount: number) => Promise<TRow[]>,
): Promise<TRow[]> {
  const selectIds = conversationId ? sql`SELECT ${conversationId}::uuid` : selectListedConversationIds(member.id);
  const endTimeMs = endTime ? Date.parse(endTime) : clock.getCurrentTime().getTime();
  const rows: TRow[] = [];
  let periodEnd: Date | 'infinity' = 'infinity';

  async function addMatches(condition: Sql): Promise<void> {
    rows.push(...(await queryMatches(sql`${condition} AND created_at < ${periodEnd}`, limit + 1 - rows.length)));
  }

  for (const dayCount of PERIOD_START_DAYS) {
    const periodStart = new Date(endTimeMs - dayCount * DAY_MS);
    // IS TRUE rules out the GIN index.
    await addMatches(sql`
      conversation_id = ANY(ARRAY(${selectIds})) AND created_at >= ${periodStart}
      AND (search_vector @@ ${query.tsquery}) IS TRUE`);
    periodEnd = periodStart;
    if (rows.length > limit) return rows;
    if (rows.length * PERIOD_GROWTH_FACTOR <= limit) break;
  }

  // With the ids as a constant, the planner knows how many messages those conversations have. With a subquery, it
  // would scan the GIN index again for each conversation.
  const conversationIds = await database.queryColumn<string>(selectIds);
  await addMatches(sql`conversation_id = ANY(${conversationIds}) AND ${matchIndexedVector(sql`search_vector`, query)}`);
  return rows;
}
