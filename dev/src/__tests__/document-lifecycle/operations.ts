import { randomUUID } from 'node:crypto';

import type { DocumentDetails, HistoryAction, Signature } from '@paraph/api-schema';

import type { MemberActor } from '../../api-actors';
import { addVersion } from '../../document-actors';
import { createDocx } from '../../fixtures/office';
import { requestSignatures } from '../../signing-actors';

export interface OperationInput {
  actor: MemberActor;
  /** Possibly out of date, as on a stale screen. */
  document: DocumentDetails;
  signature: Signature | undefined;
  /** The approvers or signers, for an operation that names some. */
  targets: MemberActor[];
}

export interface Operation {
  /** The history event that an accepted call writes. */
  action: HistoryAction;
  role: 'owner' | 'approver' | 'signer';
  /** The operations that lead towards `sent` are more likely, so that a short run reaches the later states. */
  weight: number;
  sendRequest(input: OperationInput): Promise<unknown>;
}

function getStepInput({ id, pendingStep }: DocumentDetails) {
  return { documentId: id, stepId: pendingStep?.id ?? randomUUID(), comment: 'Checked.' };
}

function defineOperation(
  action: HistoryAction,
  role: Operation['role'],
  weight: number,
  sendRequest: Operation['sendRequest'],
): Operation {
  return { action, role, weight, sendRequest };
}

export const OPERATIONS = [
  defineOperation('submitted', 'owner', 6, ({ actor, document, targets }) =>
    actor.api.submitDocument({ documentId: document.id, approverIds: targets.map(({ id }) => id) }),
  ),
  defineOperation('approved', 'approver', 16, ({ actor, document }) =>
    actor.api.approveDocument(getStepInput(document)),
  ),
  defineOperation('returned', 'approver', 4, ({ actor, document }) => actor.api.returnDocument(getStepInput(document))),
  defineOperation('rejected', 'approver', 3, ({ actor, document }) => actor.api.rejectDocument(getStepInput(document))),
  defineOperation('reassigned', 'approver', 8, ({ actor, document, targets: [target = actor] }) =>
    actor.api.reassignApprovalStep({ ...getStepInput(document), approverId: target.id }),
  ),
  defineOperation('withdrawn', 'owner', 2, ({ actor, document }) =>
    actor.api.withdrawDocument({ documentId: document.id }),
  ),
  defineOperation('version_added', 'owner', 1, ({ actor, document }) =>
    addVersion(actor, document, { fileName: 'Agreement.docx', content: createDocx([randomUUID()]) }),
  ),
  defineOperation('signature_requested', 'owner', 6, ({ actor, document, targets }) =>
    requestSignatures(actor, document, targets, { isOrdered: document.currentVersion % 2 === 0 }),
  ),
  defineOperation('signed', 'signer', 12, ({ actor, signature }) =>
    actor.api.signDocument({
      signatureId: signature?.id ?? randomUUID(),
      mark: { type: 'typed', text: actor.displayName },
      hasConsented: true,
    }),
  ),
  defineOperation('signature_declined', 'signer', 5, ({ actor, signature }) =>
    actor.api.declineSignature({ signatureId: signature?.id ?? randomUUID() }),
  ),
  defineOperation('signing_cancelled', 'owner', 3, ({ actor, document }) =>
    actor.api.cancelSigning({ documentId: document.id }),
  ),
  defineOperation('archived', 'owner', 1, ({ actor, document }) =>
    actor.api.archiveDocument({ documentId: document.id }),
  ),
  defineOperation('restored', 'owner', 1, ({ actor, document }) =>
    actor.api.restoreDocument({ documentId: document.id }),
  ),
];
