import {
  idSchema,
  type Input,
  type Output,
  type Page,
  timestampSchema,
  TRACKER_AGE_LIMIT_DAYS,
  TRACKER_PREVIEW_SIZE,
  type TrackerFilter,
  type TrackerGroup,
  type TrackerItem,
  type TrackerState,
  trackerStateSchema,
} from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import type { CurrentMember, MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { getAgeDays, getAgeLimitTime } from './item-age';
import { TRACKER_COLUMNS, type TrackerRow } from './tracker-rows';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export async function getTracker(
  { clock, database, member }: MemberContext,
  filter: TrackerFilter,
): Promise<Output<'getTracker'>> {
  const currentTime = clock.getCurrentTime();
  const ageLimitTime = getAgeLimitTime(currentTime, filter.timeZone);
  const rows = await database.queryRows<TrackerRow & Pick<TrackerGroup, 'count' | 'staleCount'>>(sql`
    SELECT ${TRACKER_COLUMNS}, groups.count, groups.stale_count
    FROM (
      SELECT count(*), count(*) FILTER (WHERE changed_at < ${ageLimitTime}) AS stale_count,
        (array_agg(id ORDER BY changed_at, id))[:${TRACKER_PREVIEW_SIZE}] AS preview_ids
      FROM tracker_items
      WHERE ${matchFilter(member, filter, ageLimitTime)}
      GROUP BY state
    ) groups,
    -- OFFSET 0 keeps the subquery lateral. As a join, it would read every item.
    LATERAL (SELECT * FROM tracker_items WHERE id = ANY(groups.preview_ids) OFFSET 0) items
    ORDER BY array_position(${trackerStateSchema.options}::text[], items.state), items.changed_at, items.id`);

  const groups = new Map<TrackerState, TrackerGroup>();
  for (const { count, staleCount, ...row } of rows) {
    const group = groups.get(row.state) ?? { state: row.state, count, staleCount, items: [] };
    group.items.push(addAge(row, currentTime, filter.timeZone));
    groups.set(row.state, group);
  }
  return { groups: [...groups.values()] };
}

export async function listTrackerItems(
  { clock, database, member }: MemberContext,
  { selection, cursor, limit, ...filter }: Input<'listTrackerItems'>,
): Promise<Page<TrackerItem>> {
  const currentTime = clock.getCurrentTime();
  const ageLimitTime = getAgeLimitTime(currentTime, filter.timeZone);
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const matches = sql`
    SELECT id, changed_at FROM tracker_items
    WHERE ${matchFilter(member, filter, ageLimitTime)}
      AND ${selection === 'stale' ? sql`changed_at < ${ageLimitTime}` : sql`state = ${selection}`}
      ${sortKey ? sql`AND (changed_at, id) > (${join(sortKey)})` : empty}`;
  // Without OFFSET 0, the planner avoids the sort by reading all documents in order, although most are finished.
  const pageIds = sql`SELECT id FROM (${matches} OFFSET 0) matches ORDER BY changed_at, id LIMIT ${limit + 1}`;
  const rows = await database.queryRows<TrackerRow>(sql`
    SELECT ${TRACKER_COLUMNS} FROM tracker_items items WHERE id = ANY(ARRAY(${pageIds})) ORDER BY changed_at, id`);
  const items = rows.map((row) => addAge(row, currentTime, filter.timeZone));
  return createPage(items, limit, (item) => [item.changedAt, item.id]);
}

/** Lists the visible ids once, among the tracked items only. A check of each item takes several times as long. */
function matchFilter(viewer: CurrentMember, { memberId, type }: TrackerFilter, ageLimitTime: Date): Sql {
  const trackedCondition = sql`workspace_id = ${viewer.workspaceId} AND finished_at >= ${ageLimitTime}`;
  const viewerCondition = sql`viewer_id = ${viewer.id} AND ${trackedCondition}`;
  const conditions = [
    trackedCondition,
    sql`CASE type
      WHEN 'support' THEN id IN (SELECT task_id FROM visible_tasks WHERE ${viewerCondition} AND priority IS NOT NULL)
      ELSE id IN (SELECT document_id FROM visible_documents WHERE ${viewerCondition})
    END`,
  ];
  if (type) conditions.push(sql`type = ${type}`);
  if (memberId) {
    conditions.push(
      sql`(owner_id = ${memberId} OR id IN (SELECT item_id FROM tracker_holders WHERE member_id = ${memberId}))`,
    );
  }
  return join(conditions, ' AND ');
}

function addAge(row: TrackerRow, currentTime: Date, timeZone: string): TrackerItem {
  const ageDays = getAgeDays(row.changedAt, currentTime, timeZone);
  return { ...row, ageDays, isStale: ageDays > TRACKER_AGE_LIMIT_DAYS };
}
