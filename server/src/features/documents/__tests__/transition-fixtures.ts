import { randomUUID } from 'node:crypto';

import {
  type Actor,
  type Command,
  computeTransition,
  type DocumentSnapshot,
  type Environment,
  type Transition,
} from '../transitions';

export function createSnapshot(overrides: Partial<DocumentSnapshot> = {}): DocumentSnapshot {
  return {
    id: 'document',
    workspaceId: 'workspace',
    title: 'Supply agreement',
    kind: 'contract',
    amount: null,
    ownerId: 'owner',
    state: 'draft',
    restoreState: null,
    currentVersion: 1,
    cycleNumber: 0,
    steps: [],
    signatureRequests: [],
    ...overrides,
  };
}

/** `actor` is an `Actor` or the id of a member. */
export function runTransition(
  document: DocumentSnapshot,
  actor: Actor | string,
  command: Command,
  environment: Partial<Environment> = {},
): Transition {
  return computeTransition(document, typeof actor === 'string' ? { kind: 'member', memberId: actor } : actor, command, {
    templateSteps: [],
    ownerManagerId: null,
    adminIds: [],
    hasSingleStaffMember: false,
    delegateIdByMemberId: {},
    removedApproverIds: [],
    currentTime: '2027-01-08T09:00:00.000Z',
    generateId: randomUUID,
    ...environment,
  });
}

export function submitSnapshot(
  approverIds: string[],
  environment: Partial<Environment> = {},
  overrides: Partial<DocumentSnapshot> = {},
): DocumentSnapshot {
  return runTransition(createSnapshot(overrides), 'owner', { type: 'submit', approverIds }, environment).document;
}

export function getApproverIds(document: DocumentSnapshot): string[] {
  return document.steps.map((step) => step.approverId);
}
