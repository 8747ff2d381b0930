import { type ApprovalStep, createFieldError } from '@paraph/api-schema';

import { advanceApproval } from './approval-cycle';
import { activateStep, prependEvents, requirePendingStep, skipOpenSteps, updateStep } from './steps';
import type { CommandOf, DocumentSnapshot, Environment, Transition } from './types';

const SELF_APPROVAL_DETAIL = 'Decided by the owner, who was the workspace’s only staff member.';

export function approveStep(
  document: DocumentSnapshot,
  command: CommandOf<'approve'>,
  environment: Environment,
): Transition {
  const decision = recordDecision(document, command, 'approved', environment);
  return prependEvents(decision.events, advanceApproval(decision.document, environment));
}

export function returnStep(
  document: DocumentSnapshot,
  command: CommandOf<'return'>,
  environment: Environment,
): Transition {
  const decision = recordDecision(document, command, 'returned', environment);
  return { ...decision, document: { ...skipOpenSteps(decision.document), state: 'returned' } };
}

export function rejectStep(
  document: DocumentSnapshot,
  command: CommandOf<'reject'>,
  environment: Environment,
): Transition {
  const decision = recordDecision(document, command, 'rejected', environment);
  return { ...decision, document: { ...skipOpenSteps(decision.document), state: 'archived', restoreState: 'draft' } };
}

export function reassignStep(
  document: DocumentSnapshot,
  { stepId, approverId, comment }: CommandOf<'reassign'>,
  environment: Environment,
): Transition {
  const step = requirePendingStep(document, stepId);
  if (approverId === document.ownerId) {
    throw createFieldError('approverId', 'The owner can’t approve their own document. Choose someone else.');
  }
  if (approverId === step.approverId) throw createFieldError('approverId', 'This step is already yours.');
  if (environment.delegateIdByMemberId[approverId] === step.approverId) {
    throw createFieldError('approverId', 'This colleague is away, and you are their delegate. Choose someone else.');
  }
  return prependEvents(
    [{ action: 'reassigned', targetMemberId: approverId, comment }],
    activateStep(document, { ...step, approverId }, environment),
  );
}

function recordDecision(
  document: DocumentSnapshot,
  { stepId, comment }: CommandOf<'approve' | 'return' | 'reject'>,
  status: Extract<ApprovalStep['status'], 'approved' | 'returned' | 'rejected'>,
  { currentTime }: Environment,
): Transition {
  const isSelfApproval = requirePendingStep(document, stepId).approverId === document.ownerId;
  return {
    document: updateStep(document, stepId, { status, comment: comment || null, decidedAt: currentTime }),
    events: [{ action: status, comment, detail: isSelfApproval ? SELF_APPROVAL_DETAIL : null }],
  };
}
