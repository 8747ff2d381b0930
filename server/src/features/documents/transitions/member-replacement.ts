import { type ApprovalStep, createFieldError } from '@paraph/api-schema';

import { resolveApprover } from './routing';
import { cancelSigning, getOpenRequests } from './signing';
import { activateStep, isStepOpen, prependEvents, updateStep } from './steps';
import type { CommandOf, DocumentSnapshot, Environment, Transition } from './types';

/** Moves a removed member's ownership and open steps to the successor, and cancels an envelope that waits for them. */
export function replaceMember(
  document: DocumentSnapshot,
  { memberId, successorId }: CommandOf<'replace_member'>,
  environment: Environment,
): Transition {
  const isSigner = getOpenRequests(document).some((request) => request.memberId === memberId);
  let transition: Transition = isSigner ? cancelSigning(document, environment) : { document, events: [] };

  const ownerId = document.ownerId === memberId ? requireSuccessorId(successorId) : document.ownerId;
  if (ownerId !== document.ownerId) {
    transition = prependEvents(transition.events, {
      document: { ...transition.document, ownerId },
      events: [{ action: 'owner_changed', targetMemberId: ownerId }],
    });
  }

  for (const step of document.steps.filter(isStepOpen)) {
    if (step.approverId !== memberId && step.approverId !== ownerId) continue;
    const transfer = transferStep(transition.document, step, requireSuccessorId(successorId), environment);
    transition = prependEvents(transition.events, transfer);
  }
  return transition;
}

function requireSuccessorId(successorId: string | undefined): string {
  if (!successorId) throw createFieldError('successorId', 'Choose who takes over their work.');
  return successorId;
}

function transferStep(
  document: DocumentSnapshot,
  step: ApprovalStep,
  successorId: string,
  environment: Environment,
): Transition {
  const approverId = resolveApprover(successorId, document.ownerId, environment);
  if (!approverId) {
    throw createFieldError(
      'successorId',
      `This person would both own and approve “${document.title}”. Choose someone else.`,
    );
  }
  const assignment =
    step.status === 'pending'
      ? activateStep(document, { ...step, approverId }, environment)
      : { document: updateStep(document, step.id, { approverId }), events: [] };
  return prependEvents([{ action: 'reassigned', targetMemberId: approverId }], assignment);
}
