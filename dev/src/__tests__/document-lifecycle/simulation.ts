import { ApiError, type DocumentDetails, type DocumentSignatures, type HistoryEvent } from '@paraph/api-schema';

import { OPERATIONS } from './operations';
import { isActionListed } from './transition-table';
import { addMember, type MemberActor } from '../../api-actors';
import { createApprovalTeam, createDraft, getHistory, uploadDocumentFile } from '../../document-actors';
import { selectRoundRobin } from '../../round-robin';
import type { TestServer } from '../../testing/test-server';

const REJECTION_STATUSES = [400, 403, 404, 409];

export interface Step {
  /** How the request departs from what the app would send. */
  deviation: 'none' | 'anyOperation' | 'anyActor' | 'staleSnapshot';
  operationIndex: number;
  /** Selects the actor, snapshot and signature request. */
  choiceIndex: number;
  targetIndexes: number[];
}

type Snapshot = DocumentSignatures & { document: DocumentDetails };
type AcceptedRequest = Pick<HistoryEvent, 'action' | 'actorId'> & { hasRole: boolean };
export type SimulationResult = Snapshot & { history: HistoryEvent[]; acceptedRequests: AcceptedRequest[] };

/** Sends the steps of each round at once, for one document of a new workspace. */
export async function runSimulation(
  server: TestServer,
  isIncoming: boolean,
  rounds: Step[][],
): Promise<SimulationResult> {
  const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
  const partner = await addMember(server, admin, { role: 'partner' });
  const members = [firstApprover, secondApprover, admin, partner, owner];
  await admin.api.saveDelegation({ delegateId: firstApprover.id, firstDay: '2020-01-01', lastDay: '2999-01-01' });
  const { id: documentId } = await (isIncoming ? registerDocument(owner) : createDraft(owner));

  async function loadSnapshot(): Promise<Snapshot> {
    const document = await owner.api.getDocument({ documentId });
    return { document, ...(await owner.api.getDocumentSignatures({ documentId })) };
  }

  /** Newest first. */
  const snapshots = [await loadSnapshot()];
  const acceptedRequests: AcceptedRequest[] = [];
  for (const steps of rounds) {
    const isSigned = snapshots[0]?.document.state === 'signed';
    const [results] = await Promise.all([
      Promise.all(steps.map((step) => runStep(step, members, snapshots))),
      isSigned && server.runJobs(),
    ]);
    acceptedRequests.push(...results.filter((result) => result !== undefined));
    snapshots.unshift(await loadSnapshot());
  }
  return { ...selectRoundRobin(snapshots, 0), acceptedRequests, history: await getHistory(owner, { id: documentId }) };
}

/** Resolves with undefined when the server rejects the request. */
async function runStep(
  step: Step,
  members: MemberActor[],
  snapshots: Snapshot[],
): Promise<AcceptedRequest | undefined> {
  const { deviation, operationIndex, choiceIndex, targetIndexes } = step;
  const { document, signatures } = selectRoundRobin(snapshots, deviation === 'staleSnapshot' ? choiceIndex : 0);
  const operations = OPERATIONS.filter(
    ({ action }) => deviation === 'anyOperation' || isActionListed(action, document.state),
  );
  const weightedOperations = operations.flatMap((operation) =>
    Array.from({ length: operation.weight }, () => operation),
  );
  const { action, role, sendRequest } = selectRoundRobin(weightedOperations, operationIndex);

  const openSignatures = signatures.filter(({ status }) => status === 'requested');
  const signature = openSignatures[choiceIndex % openSignatures.length];
  const roleMemberIds = {
    owner: document.ownerId,
    approver: document.pendingStep?.approverId,
    signer: signature?.signerMemberId,
  };
  const roleMember = members.find(({ id }) => id === roleMemberIds[role]);
  const actor = roleMember && deviation !== 'anyActor' ? roleMember : selectRoundRobin(members, choiceIndex);
  const targets = [...new Set(targetIndexes.map((index) => selectRoundRobin(members, index)))];

  try {
    await sendRequest({ actor, document, signature, targets });
    // A concurrent reassignment can make anyone the approver.
    return { action, actorId: actor.id, hasRole: role === 'approver' || actor === roleMember };
  } catch (error) {
    if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status)) return undefined;
    throw error;
  }
}

async function registerDocument(owner: MemberActor): Promise<DocumentDetails> {
  const attachmentId = await uploadDocumentFile(owner);
  return owner.api.registerDocument({ title: 'Offer', kind: 'letter', ownerId: owner.id, attachmentId });
}
