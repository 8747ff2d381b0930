import {
  ApiError,
  type DocumentAction,
  documentActionSchema,
  type DocumentState,
  documentStateSchema,
} from '@paraph/api-schema';

import { getActiveRequests, requireActiveRequest } from './signing';
import { findPendingStep, requirePendingStep } from './steps';
import type { Actor, Command, DocumentSnapshot } from './types';

interface Permission {
  role: 'owner' | 'approver' | 'signer' | 'admin' | 'system';
  states: DocumentState[];
}

/** Who may take each action, and in which states. */
const PERMISSIONS: Record<Command['type'] | DocumentAction, Permission> = {
  edit: { role: 'owner', states: ['draft', 'registered', 'returned'] },
  submit: { role: 'owner', states: ['draft', 'registered'] },
  approve: { role: 'approver', states: ['in_approval'] },
  return: { role: 'approver', states: ['in_approval'] },
  reject: { role: 'approver', states: ['in_approval'] },
  reassign: { role: 'approver', states: ['in_approval'] },
  withdraw: { role: 'owner', states: ['in_approval'] },
  add_version: { role: 'owner', states: ['draft', 'registered', 'in_approval', 'returned', 'approved', 'signing'] },
  request_signatures: { role: 'owner', states: ['approved', 'signing', 'signed'] },
  resend_signature: { role: 'owner', states: ['signing'] },
  sign: { role: 'signer', states: ['signing'] },
  decline_signature: { role: 'signer', states: ['signing'] },
  expire_signature: { role: 'system', states: ['signing'] },
  cancel_signing: { role: 'owner', states: ['signing'] },
  send_sealed_copy: { role: 'owner', states: ['signed'] },
  mark_sent: { role: 'system', states: ['signed'] },
  archive: { role: 'owner', states: ['draft', 'registered', 'returned', 'approved', 'signed', 'sent'] },
  restore: { role: 'owner', states: ['archived'] },
  replace_member: { role: 'admin', states: documentStateSchema.options },
};

const FORBIDDEN_MESSAGES: Record<Permission['role'], string> = {
  owner: 'Only the document’s owner can do this.',
  approver: 'This step is assigned to someone else.',
  signer: 'This signature was requested from someone else.',
  admin: 'Only an admin can do this.',
  system: 'Paraph does this by itself.',
};

export function getAllowedActions(document: DocumentSnapshot, memberId: string): DocumentAction[] {
  return documentActionSchema.options.filter((action) => {
    const { role, states } = PERMISSIONS[action];
    return states.includes(document.state) && hasRole(document, { kind: 'member', memberId }, role);
  });
}

/** A stale `stepId` or `requestId` gives 409 before the role is checked, because the role ended with the decision. */
export function assertCommandAllowed(document: DocumentSnapshot, actor: Actor, command: Command): void {
  const { role, states } = PERMISSIONS[command.type];
  if ('stepId' in command) requirePendingStep(document, command.stepId);
  const requests = 'requestId' in command ? [requireActiveRequest(document, command.requestId)] : undefined;

  if (!hasRole(document, actor, role, requests)) throw new ApiError('forbidden', FORBIDDEN_MESSAGES[role]);
  if (!states.includes(document.state)) {
    const stateText = document.state === 'signing' ? 'being signed' : document.state.replace('_', ' ');
    throw new ApiError('conflict', `This isn’t possible while the document’s status is “${stateText}”.`);
  }
}

function hasRole(
  document: DocumentSnapshot,
  actor: Actor,
  role: Permission['role'],
  requests = getActiveRequests(document),
): boolean {
  if (actor.kind === 'link_signer') return role === 'signer';
  if (actor.kind !== 'member') return role === actor.kind;
  if (role === 'owner') return document.ownerId === actor.memberId;
  if (role === 'approver') return findPendingStep(document)?.approverId === actor.memberId;
  return role === 'signer' && requests.some((request) => request.memberId === actor.memberId);
}
