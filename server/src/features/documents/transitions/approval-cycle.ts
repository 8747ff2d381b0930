import { type ApprovalRoute, type ApprovalStep, createFieldError, MAX_APPROVAL_STEPS } from '@paraph/api-schema';

import { resolveApprovalRoute } from './routing';
import { activateStep } from './steps';
import type { DocumentSnapshot, Environment, Transition } from './types';

/** Starts approval at step 1: the template's approvers for the current amount, then `approverIds`. */
export function startApprovalCycle(
  document: DocumentSnapshot,
  approverIds: string[],
  environment: Environment,
): Transition {
  const route = resolveApprovalRoute(document.ownerId, document.amount, environment);
  const steps = combineApprovers(document.ownerId, route, approverIds).map((approverId, index): ApprovalStep => ({
    id: environment.generateId(),
    versionNumber: document.currentVersion,
    order: index + 1,
    approverId,
    delegatorId: null,
    isFromTemplate: route.templateApproverIds.includes(approverId),
    status: 'queued',
    comment: null,
    pendingSince: null,
    decidedAt: null,
  }));
  return advanceApproval({ ...document, cycleNumber: document.cycleNumber + 1, steps }, environment);
}

/** Activates the next queued step, or approves the document when none is left. */
export function advanceApproval(document: DocumentSnapshot, environment: Environment): Transition {
  const nextStep = document.steps.find((step) => step.status === 'queued');
  if (!nextStep) return { document: { ...document, state: 'approved' }, events: [] };
  return activateStep({ ...document, state: 'in_approval' }, nextStep, environment);
}

/** Returns at least one approver, so that a cycle never approves a document by itself. */
function combineApprovers(ownerId: string, route: ApprovalRoute, addedApproverIds: string[]): string[] {
  if (!route.isSelfApproval && addedApproverIds.includes(ownerId)) {
    throw createFieldError('approverIds', 'You can’t approve your own document. Choose a colleague.');
  }
  if (route.needsAddedApprover && addedApproverIds.length === 0) {
    throw createFieldError('approverIds', 'Add a colleague to approve this document.');
  }
  const approverIds = [...new Set([...route.templateApproverIds, ...addedApproverIds])];
  if (approverIds.length > MAX_APPROVAL_STEPS) {
    throw createFieldError('approverIds', `A document can have up to ${MAX_APPROVAL_STEPS} approval steps.`);
  }
  return approverIds;
}
