import type { TrackerItem } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { matchVisibleDocument } from '#features/documents/document-access';
import { matchVisibleTask } from '#features/tasks/task-queries';

export type TrackerRow = Omit<TrackerItem, 'ageDays' | 'isStale'>;

/** The current row of `items`, which has the columns of `tracker_items`, as a `TrackerRow`. */
export const TRACKER_COLUMNS = sql`
  items.id, items.type, items.title, items.state, items.owner_id, items.changed_at,
  (SELECT coalesce(json_agg(json_build_object('memberId', member_id, 'name', name) ORDER BY name), '[]')
    FROM (
      SELECT member_id, coalesce((SELECT display_name FROM members WHERE id = member_id), signer_name) AS name
      FROM tracker_holders WHERE item_id = items.id
    ) named_holders) AS holders,
  CASE items.state
    WHEN 'in_approval' THEN (
      SELECT json_build_object('completedCount', count(*) FILTER (WHERE status = 'approved'), 'totalCount', count(*))
      FROM approval_steps WHERE document_id = items.id
      GROUP BY cycle_number ORDER BY cycle_number DESC LIMIT 1)
    WHEN 'signing' THEN (
      SELECT json_build_object('completedCount', count(*) FILTER (WHERE status = 'signed'), 'totalCount', count(*))
      FROM signature_requests WHERE document_id = items.id
      GROUP BY envelope_number ORDER BY envelope_number DESC LIMIT 1)
  END AS progress`;

/** A condition on the current row of `items`. */
export function matchVisibleItem(viewerId: string): Sql {
  return sql`CASE items.type
    WHEN 'support' THEN ${matchVisibleTask(viewerId, sql`items.id`)}
    ELSE ${matchVisibleDocument(viewerId, sql`items.id`)}
  END`;
}
