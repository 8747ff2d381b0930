import { ApiError, type ApprovalStep } from '@paraph/api-schema';

import { resolveDelegate } from './routing';
import type { DocumentSnapshot, Environment, EventDraft, Transition } from './types';

export function findPendingStep(document: DocumentSnapshot): ApprovalStep | undefined {
  return document.steps.find((step) => step.status === 'pending');
}

export function requirePendingStep(document: DocumentSnapshot, stepId: string): ApprovalStep {
  const step = findPendingStep(document);
  if (step?.id !== stepId) throw new ApiError('conflict', 'This step is no longer waiting for a decision.');
  return step;
}

export function isStepOpen(step: ApprovalStep): boolean {
  return step.status === 'pending' || step.status === 'queued';
}

export function updateStep(
  document: DocumentSnapshot,
  stepId: string,
  changes: Partial<ApprovalStep>,
): DocumentSnapshot {
  return { ...document, steps: document.steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step)) };
}

export function skipOpenSteps(document: DocumentSnapshot): DocumentSnapshot {
  return {
    ...document,
    steps: document.steps.map((step) => (isStepOpen(step) ? { ...step, status: 'skipped' } : step)),
  };
}

/** Makes `step` pending for its `approverId`, or for that member's delegate during a delegation period. */
export function activateStep(document: DocumentSnapshot, step: ApprovalStep, environment: Environment): Transition {
  const approverId = resolveDelegate(step.approverId, document.ownerId, environment);
  const delegatorId = approverId === step.approverId ? null : step.approverId;
  const pendingSince = environment.currentTime;
  return {
    document: updateStep(document, step.id, { status: 'pending', pendingSince, approverId, delegatorId }),
    events: delegatorId
      ? [{ action: 'delegated', actor: { kind: 'member', memberId: delegatorId }, targetMemberId: approverId }]
      : [],
  };
}

export function prependEvents(events: EventDraft[], transition: Transition): Transition {
  return { document: transition.document, events: [...events, ...transition.events] };
}
