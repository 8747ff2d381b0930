import { createWorkspace } from '@paraph/dev/api-actors';
import {
  createApprovalTeam,
  createApprovedDocument,
  createDocumentInApproval,
  returnPendingStep,
} from '@paraph/dev/document-actors';
import { requestSignatures } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

describe('GET /inbox', () => {
  it('counts nothing in a new workspace', async () => {
    const admin = await createWorkspace(server);

    expect(await admin.api.getInbox({})).toMatchObject({
      pendingApprovals: { count: 0 },
      openTasks: { count: 0 },
      todayEvents: [],
    });
  });

  it('counts every pending approval and lists the three oldest', async () => {
    const { owner, firstApprover } = await createApprovalTeam(server);
    for (const title of ['A', 'B', 'C', 'D']) await createDocumentInApproval(owner, [firstApprover], { title });

    const { pendingApprovals } = await firstApprover.api.getInbox({});

    expect(pendingApprovals).toMatchObject({ count: 4, items: [{ title: 'A' }, { title: 'B' }, { title: 'C' }] });
  });

  it('shows a returned document to its owner', async () => {
    const { owner, firstApprover } = await createApprovalTeam(server);
    const { id } = await returnPendingStep(firstApprover, await createDocumentInApproval(owner, [firstApprover]));

    expect((await owner.api.getInbox({})).returnedDocuments).toMatchObject([{ id }]);
  });

  it('shows a signature request to its signer', async () => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    const document = await createApprovedDocument(owner, firstApprover);

    await requestSignatures(owner, document, [admin]);

    expect((await admin.api.getInbox({})).waitingSignatures).toMatchObject([{ documentId: document.id }]);
  });

  it('counts an open task for its assignee', async () => {
    const { admin, owner } = await createApprovalTeam(server);

    await admin.api.createTask({ title: 'File the report', assigneeId: owner.id });

    expect((await owner.api.getInbox({})).openTasks).toMatchObject({ count: 1, items: [{ title: 'File the report' }] });
  });
});
