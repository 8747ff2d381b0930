import type { ApprovalRoute, Money, TemplateStep } from '@paraph/api-schema';

import type { RoutingData } from './types';

/** Evaluates the approval template for a document of `ownerId`. */
export function resolveApprovalRoute(ownerId: string, amount: Money | null, routing: RoutingData): ApprovalRoute {
  if (routing.hasSingleStaffMember) {
    return { templateApproverIds: [ownerId], needsAddedApprover: false, isSelfApproval: true };
  }
  const approverIds = routing.templateSteps
    .filter((step) => isStepApplicable(step, amount))
    .map((step) => resolveApprover(step.approverId ?? routing.ownerManagerId, ownerId, routing));
  return {
    templateApproverIds: [...new Set(approverIds.filter((approverId) => approverId !== undefined))],
    needsAddedApprover: approverIds.length === 0 || approverIds.includes(undefined),
    isSelfApproval: false,
  };
}

/** A step that resolves to nobody or to the owner goes to another admin. Returns undefined when there is none. */
export function resolveApprover(memberId: string | null, ownerId: string, routing: RoutingData): string | undefined {
  if (memberId !== null && memberId !== ownerId) return memberId;
  return routing.hasSingleStaffMember ? ownerId : routing.adminIds.find((adminId) => adminId !== ownerId);
}

/** Follows delegations from `approverId` to a member who is present. A cycle leaves the step with `approverId`. */
export function resolveDelegate(approverId: string, ownerId: string, routing: RoutingData): string {
  const visitedIds = new Set<string>();
  let memberId: string | undefined = approverId;
  while (memberId !== undefined && !visitedIds.has(memberId)) {
    const delegateId: string | undefined = routing.delegateIdByMemberId[memberId];
    if (delegateId === undefined) return memberId;
    visitedIds.add(memberId);
    memberId = resolveApprover(delegateId, ownerId, routing);
  }
  return approverId;
}

function isStepApplicable({ aboveAmount }: TemplateStep, amount: Money | null): boolean {
  if (!aboveAmount) return true;
  if (!amount) return false;
  // The server has no exchange rates, and choosing another currency must not avoid an approver.
  return amount.currency !== aboveAmount.currency || Math.abs(amount.minorUnits) > aboveAmount.minorUnits;
}
