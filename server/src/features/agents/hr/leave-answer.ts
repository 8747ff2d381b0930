import type { Finding, LeavePeriod, LeaveProposal } from '@paraph/api-schema';

import { loadRoutingData } from '#features/documents/routing-data';
import { resolveApprovalRoute } from '#features/documents/transitions/routing';
import { previewLeavePeriod } from '#features/processes/leave/leave-queries';
import { formatLeaveTitle } from '#features/processes/leave/leave-text';

import { SUBSTITUTE_PATTERN } from './leave-vocabulary';
import type { ParsedLeave } from './parse-leave-request';
import type { AgentContext } from '../agent-context';
import { createFinding } from '../create-finding';
import { findByName, listColleagues } from '../named-colleagues';

export async function buildLeaveAnswer(
  context: AgentContext,
  { leaveType = 'annual', firstDay, lastDay, problem }: ParsedLeave & LeavePeriod,
  texts: string[],
  today: string,
): Promise<{ text: string; proposal: LeaveProposal; findings: Finding[] }> {
  const { overlappingLeave, workingDayCount, holidays } = await previewLeavePeriod(context, { firstDay, lastDay });
  const proposal: LeaveProposal = {
    type: 'leave',
    leaveType,
    firstDay,
    lastDay,
    workingDayCount,
    holidays,
    approverIds: await getApproverIds(context),
    substituteId: await findSubstituteId(context, texts),
  };

  const findings = overlappingLeave.map(({ title }) =>
    createFinding('medium', 'Overlapping leave', `You have already requested “${title}”.`),
  );
  if (workingDayCount === 0) {
    findings.push(createFinding('medium', 'No working days', 'This falls on a weekend or a public holiday.'));
  }
  if (problem === 'separate_periods') {
    findings.push(createFinding('low', 'More than one period', 'This covers the first one. Ask again for the others.'));
  }
  if (firstDay < today && leaveType !== 'sick') {
    findings.push(createFinding('low', 'Starts in the past', 'Check the dates before you send it.'));
  }
  return { text: formatLeaveTitle(proposal), proposal, findings };
}

async function getApproverIds({ clock, database, member }: AgentContext): Promise<string[]> {
  const document = { workspaceId: member.workspaceId, ownerId: member.id, kind: 'leave' } as const;
  const routingData = await loadRoutingData(database, document, clock.getCurrentTime());
  return resolveApprovalRoute(member.id, null, routingData).templateApproverIds;
}

async function findSubstituteId(context: AgentContext, texts: string[]): Promise<string | null> {
  const clause = texts.flatMap((text) => text.split(/[.,;\n]/)).findLast((text) => SUBSTITUTE_PATTERN.test(text));
  if (!clause) return null;
  return findByName(await listColleagues(context), clause)?.id ?? null;
}
