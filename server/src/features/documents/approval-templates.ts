import {
  type ApprovalRoute,
  type ApprovalTemplate,
  documentKindSchema,
  type Input,
  type Output,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { assertActiveStaff } from '#features/workspaces/active-staff';
import { appendAuditEvent } from '#features/workspaces/audit-log';
import { lockWorkspaceMembers } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';

import { loadRoutingData, selectTemplateSteps } from './routing-data';
import { resolveApprovalRoute } from './transitions';

export async function listApprovalTemplates({
  database,
  member,
}: MemberContext): Promise<Output<'listApprovalTemplates'>> {
  const items = await database.queryRows<ApprovalTemplate>(sql`
    SELECT kinds.name AS kind, ${selectTemplateSteps(member.workspaceId, sql`kinds.name`)} AS steps
    FROM unnest(${documentKindSchema.options}::text[]) AS kinds (name)`);
  return { items };
}

export function saveApprovalTemplate(
  context: MemberContext,
  { kind, steps }: Input<'saveApprovalTemplate'>,
): Promise<ApprovalTemplate> {
  const { workspaceId } = context.member;
  const approverIds = steps.map((step) => step.approverId).filter((approverId) => approverId !== null);
  return context.database.runTransaction(async (transaction) => {
    await lockWorkspaceMembers(transaction, workspaceId);
    await assertActiveStaff(transaction, workspaceId, 'steps', approverIds);

    await transaction.executeStatement(sql`
      DELETE FROM approval_template_steps WHERE workspace_id = ${workspaceId} AND kind = ${kind}`);
    for (const [index, { approverId, aboveAmount }] of steps.entries()) {
      await transaction.executeStatement(sql`
        INSERT INTO approval_template_steps (workspace_id, kind, step_order, approver_id, above_amount)
        VALUES (${workspaceId}, ${kind}, ${index + 1}, ${approverId}, ${aboveAmount})`);
    }
    await appendAuditEvent(context, transaction, { action: 'approval_template.saved', kind, steps });
    return { kind, steps };
  });
}

export async function previewApprovalRoute(
  { clock, database, member }: MemberContext,
  { kind, minorUnits, currency }: Input<'previewApprovalRoute'>,
): Promise<ApprovalRoute> {
  const document = { workspaceId: member.workspaceId, ownerId: member.id, kind };
  const routingData = await loadRoutingData(database, document, clock.getCurrentTime());
  const amount = minorUnits !== undefined && currency ? { minorUnits, currency } : null;
  return resolveApprovalRoute(member.id, amount, routingData);
}
