import { startApprovalCycle } from './approval-cycle';
import { approveStep, reassignStep, rejectStep, returnStep } from './decisions';
import { replaceMember } from './member-replacement';
import { assertCommandAllowed } from './permissions';
import { addVersion, editFields } from './revisions';
import { cancelSigning, declineRequest, expireRequest, recordResend, requestSignatures, signRequest } from './signing';
import { prependEvents, skipOpenSteps } from './steps';
import type { Actor, Command, DocumentSnapshot, Environment, Transition } from './types';

export { getAllowedActions } from './permissions';
export { resolveApprovalRoute } from './routing';
export { getActiveRequests } from './signing';
export { findPendingStep } from './steps';
export type * from './types';

/** The document state machine. It performs no I/O, and throws `ApiError` when `command` is rejected. */
export function computeTransition(
  document: DocumentSnapshot,
  actor: Actor,
  command: Command,
  environment: Environment,
): Transition {
  assertCommandAllowed(document, actor, command);

  switch (command.type) {
    case 'edit':
      return editFields(document, command.fields);
    case 'submit':
      return prependEvents([{ action: 'submitted' }], startApprovalCycle(document, command.approverIds, environment));
    case 'approve':
      return approveStep(document, command, environment);
    case 'return':
      return returnStep(document, command, environment);
    case 'reject':
      return rejectStep(document, command, environment);
    case 'reassign':
      return reassignStep(document, command, environment);
    case 'withdraw':
      return { document: { ...skipOpenSteps(document), state: 'draft' }, events: [{ action: 'withdrawn' }] };
    case 'add_version':
      return addVersion(document, command, environment);
    case 'request_signatures':
      return requestSignatures(document, command, environment);
    case 'resend_signature':
      return recordResend(document, command.requestId);
    case 'sign':
      return signRequest(document, command.requestId, environment);
    case 'decline_signature':
      return declineRequest(document, command, environment);
    case 'expire_signature':
      return expireRequest(document, command, environment);
    case 'cancel_signing':
      return cancelSigning(document, environment);
    case 'mark_sent':
      return {
        document: { ...document, state: 'sent' },
        events: [{ action: 'sent', detail: command.recipientNames.join(', ') }],
      };
    case 'archive':
      return {
        document: { ...document, state: 'archived', restoreState: document.state },
        events: [{ action: 'archived' }],
      };
    case 'restore':
      return {
        document: { ...document, state: document.restoreState ?? 'draft', restoreState: null },
        events: [{ action: 'restored' }],
      };
    case 'replace_member':
      return replaceMember(document, command, environment);
  }
}
