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

import { getVisibleDocumentSet } from '#features/documents/document-access';
import type { CurrentMember, MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { filterByIdSet } from '#infrastructure/database/id-sets';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { getAgeDays, getAgeLimitTime } from './item-age';
import { isItemVisible, TRACKER_COLUMNS, type TrackerRow } from './tracker-rows';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export async function getTracker(
  { clock, database, member }: MemberContext,
  filter: TrackerFilter,
): Promise<Output<'getTracker'>> {
  const currentTime = clock.getCurrentTime();
  const ageLimitTime = getAgeLimitTime(currentTime, filter.timeZone);
  const rows = await database.queryRows<TrackerRow & Pick<TrackerGroup, 'count' | 'staleCount'>>(sql`
    SELECT ${TRACKER_COLUMNS}, items.count, items.stale_count
    FROM (
      SELECT items.*,
        count(*) OVER state_group,
        count(*) FILTER (WHERE changed_at < ${ageLimitTime}) OVER state_group AS stale_count,
        row_number() OVER (state_group ORDER BY changed_at, id) AS position
      FROM tracker_items items
      WHERE ${await matchFilter(database, member, filter, ageLimitTime)}
      WINDOW state_group AS (PARTITION BY state)
    ) items
    WHERE position <= ${TRACKER_PREVIEW_SIZE}
    ORDER BY array_position(${trackerStateSchema.options}::text[], items.state), position`);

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
  const rows = await database.queryRows<TrackerRow>(sql`
    SELECT ${TRACKER_COLUMNS}
    FROM tracker_items items
    WHERE ${await matchFilter(database, member, filter, ageLimitTime)}
      AND ${selection === 'stale' ? sql`changed_at < ${ageLimitTime}` : sql`state = ${selection}`}
      ${sortKey ? sql`AND (changed_at, id) > (${join(sortKey)})` : empty}
    ORDER BY changed_at, id
    LIMIT ${limit + 1}`);
  const items = rows.map((row) => addAge(row, currentTime, filter.timeZone));
  return createPage(items, limit, (item) => [item.changedAt, item.id]);
}

async function matchFilter(
  database: Queryable,
  viewer: CurrentMember,
  { memberId, type }: TrackerFilter,
  ageLimitTime: Date,
): Promise<Sql> {
  const conditions = [
    sql`workspace_id = ${viewer.workspaceId}`,
    sql`(is_unfinished OR changed_at >= ${ageLimitTime})`,
    isItemVisible(viewer.id, await filterByIdSet(database, sql`items.id`, getVisibleDocumentSet(viewer.id))),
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
