import type { DocumentKind } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';

import type { DocumentSnapshot, RoutingData } from './transitions';

/** A scalar subquery: the `TemplateStep` array of one document kind. */
export function selectTemplateSteps(workspaceId: string, kind: Sql | DocumentKind): Sql {
  return sql`(
    SELECT coalesce(
      json_agg(json_build_object('approverId', approver_id, 'aboveAmount', above_amount) ORDER BY step_order), '[]')
    FROM approval_template_steps WHERE workspace_id = ${workspaceId} AND kind = ${kind})`;
}

export async function loadRoutingData(
  database: Queryable,
  { workspaceId, ownerId, kind }: Pick<DocumentSnapshot, 'workspaceId' | 'ownerId' | 'kind'>,
  currentTime: Date,
): Promise<RoutingData> {
  const activeMembers = sql`members WHERE workspace_id = ${workspaceId} AND status = 'active'`;
  const routingData = await database.queryRow<RoutingData>(sql`
    SELECT ${selectTemplateSteps(workspaceId, kind)} AS template_steps,
      (SELECT id FROM ${activeMembers} AND id = (SELECT manager_id FROM members WHERE id = ${ownerId}))
        AS owner_manager_id,
      ARRAY(SELECT id FROM ${activeMembers} AND role = 'admin' ORDER BY created_at) AS admin_ids,
      NOT EXISTS (SELECT FROM ${activeMembers} AND role <> 'partner' OFFSET 1) AS has_single_staff_member,
      (SELECT coalesce(json_object_agg(member_id, delegate_id), '{}') FROM delegations
        WHERE workspace_id = ${workspaceId} AND starts_at <= ${currentTime} AND ends_at > ${currentTime})
        AS delegate_id_by_member_id`);
  if (kind !== 'leave') return routingData;
  // Leave always reaches the owner's manager, whatever its template says.
  return { ...routingData, templateSteps: [...routingData.templateSteps, { approverId: null, aboveAmount: null }] };
}
