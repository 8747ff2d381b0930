import type { LeavePeriod, Output, Process } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ReadContext } from '#infrastructure/context';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

import { selectProcesses } from '../process-queries';
import { getWorkspaceCountry, listWorkingDays } from '../working-days';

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

/** The member's own requests that share a day with `period` and were not rejected, earliest first. */
export function listOverlappingLeave(
  { database, member }: ReadContext,
  period: LeavePeriod,
): Promise<Process<'hr_leave'>[]> {
  return database.queryRows(
    prepareStatement(sql`
    ${selectProcesses(member.id)}
    WHERE type = 'hr_leave' AND started_by = ${member.id} AND state <> 'rejected'
      AND form_data ->> 'lastDay' >= ${period.firstDay} AND form_data ->> 'firstDay' <= ${period.lastDay}
    ORDER BY form_data ->> 'firstDay'`),
  );
}
