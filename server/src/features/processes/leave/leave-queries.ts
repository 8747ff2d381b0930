import type { ApprovalRoute, LeavePeriod, Output, Process } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { loadRoutingData } from '#features/documents/routing-data';
import { resolveApprovalRoute } from '#features/documents/transitions/routing';
import type { MemberContext } from '#infrastructure/context';

import { selectProcesses } from '../process-queries';
import { getWorkspaceCountry, listWorkingDays } from '../working-days';

type ReadContext = Pick<MemberContext, 'clock' | 'database' | 'member'>;

const MANAGER_STEP = { approverId: null, aboveAmount: null };

export async function previewLeavePeriod(
  context: ReadContext,
  period: LeavePeriod,
): Promise<Output<'previewLeavePeriod'>> {
  const country = await getWorkspaceCountry(context.database, context.member.workspaceId);
  const { workingDays, holidays } = await listWorkingDays(country, period);
  return {
    workingDayCount: workingDays.length,
    holidays,
    overlappingLeave: await listOverlappingLeave(context, period),
  };
}

/** Evaluates the leave template with the manager as its last step, so a member without a manager gets another admin. */
export async function previewLeaveRoute({ clock, database, member }: ReadContext): Promise<ApprovalRoute> {
  const document = { workspaceId: member.workspaceId, ownerId: member.id, kind: 'leave' } as const;
  const routing = await loadRoutingData(database, document, clock.getCurrentTime());
  return resolveApprovalRoute(member.id, null, { ...routing, templateSteps: [...routing.templateSteps, MANAGER_STEP] });
}

/** The member's own requests that share a day with `period` and were not rejected, earliest first. */
function listOverlappingLeave({ database, member }: ReadContext, period: LeavePeriod): Promise<Process<'hr_leave'>[]> {
  return database.queryRows(sql`
    ${selectProcesses(member.id)}
    WHERE type = 'hr_leave' AND started_by = ${member.id} AND state <> 'rejected'
      AND form_data ->> 'lastDay' >= ${period.firstDay} AND form_data ->> 'firstDay' <= ${period.lastDay}
    ORDER BY form_data ->> 'firstDay'`);
}
