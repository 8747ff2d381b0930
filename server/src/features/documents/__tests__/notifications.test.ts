import type { MemberActor } from '@paraph/dev/api-actors';
import {
  addVersion,
  approvePendingStep,
  createApprovalTeam,
  createApprovedDocument,
  createDocumentInApproval,
  getPendingStepInput,
  returnPendingStep,
} from '@paraph/dev/document-actors';
import { requestSignatures, signInApp } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);

async function getUnreadNotifications(recipient: MemberActor, document: { id: string }) {
  const { items } = await recipient.api.listNotifications({});
  return items.filter(({ path, isRead }) => path === `/documents/${document.id}` && !isRead);
}

async function getUnreadTypes(recipient: MemberActor, document: { id: string }) {
  return (await getUnreadNotifications(recipient, document)).map(({ type }) => type);
}

describe('an approval request', () => {
  it('goes only to the approver whose step is pending', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover, secondApprover]);

    expect(await getUnreadNotifications(firstApprover, document)).toMatchObject([
      { title: 'Mira Kovač needs your approval', subject: 'Supply agreement' },
    ]);
    expect(await getUnreadTypes(secondApprover, document)).toEqual([]);
  });

  it('moves to the next approver after an approval', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover, secondApprover]);

    await approvePendingStep(firstApprover, document);

    expect(await getUnreadTypes(firstApprover, document)).toEqual([]);
    expect(await getUnreadTypes(secondApprover, document)).toEqual(['approval_requested']);
  });

  it('moves with a reassigned step', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover]);

    await firstApprover.api.reassignApprovalStep({ ...getPendingStepInput(document), approverId: secondApprover.id });

    expect(await getUnreadTypes(firstApprover, document)).toEqual([]);
    expect(await getUnreadTypes(secondApprover, document)).toEqual(['approval_requested']);
  });

  it('goes to the delegate of an absent approver', async () => {
    await admin.api.saveDelegation({ delegateId: secondApprover.id, firstDay: '2020-01-01', lastDay: '2999-01-01' });

    const document = await createDocumentInApproval(owner, [admin]);

    expect(await getUnreadTypes(admin, document)).toEqual([]);
    expect(await getUnreadTypes(secondApprover, document)).toEqual(['approval_requested']);
  });

  it('is repeated for a new version', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover]);
    await firstApprover.api.markNotificationsRead({ recordId: document.id });

    await addVersion(owner, document);

    expect(await getUnreadTypes(firstApprover, document)).toEqual(['approval_requested']);
  });

  it('becomes read when the owner withdraws the document', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover]);

    await owner.api.withdrawDocument({ documentId: document.id });

    expect(await getUnreadTypes(firstApprover, document)).toEqual([]);
  });
});

describe('the owner', () => {
  it('is notified of the last approval only', async () => {
    const submittedDocument = await createDocumentInApproval(owner, [firstApprover, secondApprover]);
    const document = await approvePendingStep(firstApprover, submittedDocument);
    expect(await getUnreadTypes(owner, document)).toEqual([]);

    await approvePendingStep(secondApprover, document);

    expect(await getUnreadTypes(owner, document)).toEqual(['document_approved']);
  });

  it.each([
    ['returnDocument', 'Tomas Reyes returned your document'],
    ['rejectDocument', 'Tomas Reyes rejected your document'],
  ] as const)('is notified of %s with the comment', async (endpointName, title) => {
    const document = await createDocumentInApproval(owner, [firstApprover]);

    await firstApprover.api[endpointName]({ ...getPendingStepInput(document), comment: 'Too expensive.' });

    expect(await getUnreadNotifications(owner, document)).toMatchObject([{ title, detail: 'Too expensive.' }]);
  });

  it('has no unread return after uploading a new version', async () => {
    const document = await returnPendingStep(firstApprover, await createDocumentInApproval(owner, [firstApprover]));

    await addVersion(owner, document);

    expect(await getUnreadTypes(owner, document)).toEqual([]);
  });
});

describe('an ordered signature request', () => {
  async function createDocumentInSigning() {
    const document = await createApprovedDocument(owner, firstApprover);
    await owner.api.markNotificationsRead({ recordId: document.id });
    const requests = await requestSignatures(owner, document, [firstApprover, secondApprover], { isOrdered: true });
    return { document, requests };
  }

  it('notifies a signer when their turn comes', async () => {
    const { document, requests } = await createDocumentInSigning();
    expect(await getUnreadTypes(secondApprover, document)).toEqual([]);

    await signInApp(firstApprover, requests[0]);

    expect(await getUnreadTypes(secondApprover, document)).toEqual(['signature_requested']);
  });

  it('notifies the owner after the last signature only', async () => {
    const { document, requests } = await createDocumentInSigning();
    await signInApp(firstApprover, requests[0]);
    expect(await getUnreadTypes(owner, document)).toEqual([]);

    await signInApp(secondApprover, requests[1]);

    expect(await getUnreadTypes(owner, document)).toEqual(['signature_completed']);
  });

  it('notifies the owner when a signer declines', async () => {
    const { document, requests } = await createDocumentInSigning();

    await firstApprover.api.declineSignature({ signatureId: requests[0].id, comment: 'Wrong company name.' });

    expect(await getUnreadNotifications(owner, document)).toMatchObject([
      { title: 'Tomas Reyes declined to sign', detail: 'Wrong company name.' },
    ]);
  });

  it('becomes read when the owner cancels signing', async () => {
    const { document } = await createDocumentInSigning();

    await owner.api.cancelSigning({ documentId: document.id });

    expect(await getUnreadTypes(firstApprover, document)).toEqual([]);
  });
});
