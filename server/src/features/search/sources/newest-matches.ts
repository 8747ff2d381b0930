import sql, { type Sql } from 'sql-template-tag';

import { selectListedConversationIds, selectRecentConversationIds } from '#features/chat/conversation-queries';
import { DAY_MS } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';

import type { SearchRequest } from '../search-source';
import { findRarestTerm, selectTermMatches } from './rarest-term';

/** Reading this many messages through the GIN index costs about as much as finding a page in the viewer's chats. */
export const MAX_RARE_TERM_MESSAGE_COUNT = 2000;

/** The assumed traffic of the viewer's chats, until the first period has shown the real rate of matches. */
const ASSUMED_MESSAGES_PER_DAY = 100;
const MIN_PERIOD_DAYS = 7;
/** Each period costs one index lookup for each chat in use at the time. The last one has no start. */
const MAX_PERIOD_COUNT = 4;
/** A later period is longer than the rate of matches suggests, so that it normally fills the page. */
const PERIOD_MARGIN_FACTOR = 1.5;

/**
 * Returns the newest `limit + 1` matches in the viewer's chats. `endTime` is that of the previous page's last one.
 * `queryMatches` returns the newest `rowCount` visible rows of `matches`, which selects created_at and id.
 *
 * The GIN index collects every message of the server that has a term, so it serves only a rare one. Frequent terms are
 * tested against the viewer's own messages, in ever older periods, until the page is full.
 */
export async function findNewestMatches<TRow>(
  { database, member, clock }: MemberContext,
  { query, conversationId, limit }: SearchRequest,
  endTime: string | undefined,
  queryMatches: (matches: Sql, rowCount: number) => Promise<TRow[]>,
): Promise<TRow[]> {
  const selectOnlyId = conversationId ? sql`SELECT ${conversationId}::uuid` : undefined;
  // IS TRUE keeps a condition out of an index scan.
  const textCondition = sql`(search_vector @@ ${query.tsquery}) IS TRUE`;
  const rowCount = limit + 1;

  const { term, messageCount, frequency } = await findRarestTerm(database, query.terms);
  if (messageCount <= MAX_RARE_TERM_MESSAGE_COUNT) {
    const selectIds = selectOnlyId ?? selectListedConversationIds(member.id);
    const matches = sql`${selectTermMatches(term)} AND (conversation_id IN (${selectIds})) IS TRUE AND ${textCondition}`;
    return queryMatches(matches, rowCount);
  }

  const endTimeMs = endTime ? Date.parse(endTime) : clock.getCurrentTime().getTime();
  const rows: TRow[] = [];
  let periodEnd = 'infinity';
  let ageDays = Math.max(rowCount / (frequency * ASSUMED_MESSAGES_PER_DAY), MIN_PERIOD_DAYS);
  for (let periodNumber = 1; ; periodNumber++) {
    const startTimeMs = endTimeMs - ageDays * DAY_MS;
    const isLastPeriod = periodNumber === MAX_PERIOD_COUNT || startTimeMs < 0;
    const periodStart = isLastPeriod ? '-infinity' : new Date(startTimeMs).toISOString();
    const selectIds = selectOnlyId ?? selectRecentConversationIds(member.id, periodStart);
    const matches = selectPeriodMatches(sql`
      conversation_id = ANY(ARRAY(${selectIds})) AND created_at >= ${periodStart} AND created_at < ${periodEnd}
      AND ${textCondition}`);
    rows.push(...(await queryMatches(matches, rowCount - rows.length)));
    if (rows.length === rowCount || isLastPeriod) return rows;

    periodEnd = periodStart;
    ageDays *= (PERIOD_MARGIN_FACTOR * rowCount) / Math.max(rows.length, 1);
  }
}

/** The branches select messages_short_vectors_idx and messages_long_vectors_idx. */
function selectPeriodMatches(condition: Sql): Sql {
  return sql`
    SELECT created_at, id FROM messages WHERE is_short_vector(search_vector) AND ${condition}
    UNION ALL
    SELECT created_at, id FROM messages WHERE NOT is_short_vector(search_vector) AND ${condition}`;
}
