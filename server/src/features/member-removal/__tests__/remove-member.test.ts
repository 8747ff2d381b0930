import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import {
  addVersion,
  approvePendingStep,
  createApprovalTeam,
  createDocumentInApproval,
  createDraft,
  getHistory,
} from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { lockConversation } from '#features/chat/conversation-lock';

const server = await startTestServer();

describe('POST /members/:memberId/remove', () => {
  it('ends HTTP and socket access at once', async () => {
    const { admin, owner } = await createApprovalTeam(server);
    const { socket } = await connectSocket(owner);

    await admin.api.removeMember({ memberId: owner.id });

    await expect(owner.api.getInbox({})).rejects.toMatchObject({ code: 'membership_inactive' });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('returns 409 for the last admin', async () => {
    const admin = await createWorkspace(server);

    await expect(admin.api.removeMember({ memberId: admin.id })).rejects.toMatchObject({ status: 409 });
  });

  it('counts the work of a member', async () => {
    const { admin, owner } = await createApprovalTeam(server);
    await createDraft(owner);

    expect(await admin.api.getMemberWorkload({ memberId: owner.id })).toMatchObject({
      documentCount: 1,
      approvalStepCount: 0,
    });
  });

  it('requires a successor for a member who has work', async () => {
    const { admin, owner } = await createApprovalTeam(server);
    await createDraft(owner);

    await expect(admin.api.removeMember({ memberId: owner.id })).rejects.toMatchObject({
      fieldErrors: { successorId: 'Choose who takes over from Mira Kovač.' },
    });
  });

  it('moves pending and queued steps to the successor', async () => {
    const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
    const pendingDocument = await createDocumentInApproval(owner, [firstApprover]);
    const queuedDocument = await createDocumentInApproval(owner, [secondApprover, firstApprover]);

    await admin.api.removeMember({ memberId: firstApprover.id, successorId: admin.id });

    expect((await approvePendingStep(admin, pendingDocument)).state).toBe('approved');
    expect((await approvePendingStep(secondApprover, queuedDocument)).pendingStep?.approverId).toBe(admin.id);
  });

  it('locks no discussion', async () => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    const { discussion } = await createDocumentInApproval(owner, [firstApprover]);

    const response = await server.services.database.runTransaction(async (transaction) => {
      await lockConversation(transaction, discussion?.conversationId ?? '');
      return admin.api.removeMember({ memberId: firstApprover.id, successorId: admin.id });
    });

    expect(response).toEqual({});
  });

  it('adds the successor to the discussion in a job', async () => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    const { discussion } = await createDocumentInApproval(owner, [firstApprover]);
    const conversationId = discussion?.conversationId ?? '';

    await admin.api.removeMember({ memberId: firstApprover.id, successorId: admin.id });
    await server.runJobs();

    expect(await admin.api.getConversation({ conversationId })).toMatchObject({ id: conversationId });
  });

  it('gives an admin the step of a successor who becomes the owner', async () => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    const document = await createDocumentInApproval(owner, [firstApprover]);

    await admin.api.removeMember({ memberId: owner.id, successorId: firstApprover.id });

    expect((await getHistory(firstApprover, document)).slice(2)).toMatchObject([
      { action: 'owner_changed', actorId: admin.id, targetMemberId: firstApprover.id },
      { action: 'reassigned', actorId: admin.id, targetMemberId: admin.id },
    ]);
  });

  it('rejects the only admin as successor for a step on their own document', async () => {
    const { admin, firstApprover } = await createApprovalTeam(server);
    await createDocumentInApproval(admin, [firstApprover]);

    await expect(admin.api.removeMember({ memberId: firstApprover.id, successorId: admin.id })).rejects.toMatchObject({
      fieldErrors: { successorId: 'This person would both own and approve “Supply agreement”. Choose someone else.' },
    });
  });

  it('gives the step to its owner when no other staff member remains', async () => {
    const admin = await createWorkspace(server);
    const colleague = await addMember(server, admin);
    await createDocumentInApproval(admin, [colleague]);

    await admin.api.removeMember({ memberId: colleague.id, successorId: admin.id });

    expect((await admin.api.getInbox({})).pendingApprovals.count).toBe(1);
  });

  it('leaves a removed approver out of the next version’s steps', async () => {
    const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
    const document = await createDocumentInApproval(owner, [firstApprover, secondApprover]);
    await approvePendingStep(firstApprover, document);

    await admin.api.removeMember({ memberId: firstApprover.id });

    expect((await addVersion(owner, document)).steps).toMatchObject([{ approverId: secondApprover.id }]);
  });

  it('replaces the member in approval templates', async () => {
    const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
    await admin.api.saveApprovalTemplate({
      kind: 'contract',
      steps: [{ approverId: firstApprover.id, aboveAmount: null }],
    });

    await admin.api.removeMember({ memberId: firstApprover.id, successorId: secondApprover.id });

    expect((await owner.api.previewApprovalRoute({ kind: 'contract' })).templateApproverIds).toEqual([
      secondApprover.id,
    ]);
  });

  it('ends delegations to the member', async () => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    await owner.api.saveDelegation({ delegateId: firstApprover.id, firstDay: '2020-01-01', lastDay: '2099-01-01' });

    await admin.api.removeMember({ memberId: firstApprover.id });

    expect(await owner.api.getDelegation({})).toEqual({ delegation: null });
  });

  it('leaves no step with a member who is removed during submits', async () => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    const drafts = await Promise.all(Array.from({ length: 6 }, () => createDraft(owner)));

    const submitResults = Promise.allSettled(
      drafts.map(({ id }) => owner.api.submitDocument({ documentId: id, approverIds: [firstApprover.id] })),
    );
    await admin.api.removeMember({ memberId: firstApprover.id, successorId: admin.id });
    await submitResults;

    const { items } = await owner.api.listDocuments({});
    expect(items.map((document) => document.pendingStep?.approverId)).not.toContain(firstApprover.id);
  });
});
