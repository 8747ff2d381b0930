import { createWorkspace } from '@paraph/dev/api-actors';
import { createApprovalTeam, createDocumentInApproval, returnPendingStep } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

describe('GET /inbox', () => {
  it('counts nothing in a new workspace', async () => {
    const admin = await createWorkspace(server);

    expect(await admin.api.getInbox({})).toMatchObject({
      pendingApprovals: { count: 0 },
      returnedDocuments: { count: 0 },
      unreadChatCount: 0,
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

    expect((await owner.api.getInbox({})).returnedDocuments).toMatchObject({ count: 1, items: [{ id }] });
  });

  it('counts a chat with an unread message', async () => {
    const { owner, admin } = await createApprovalTeam(server);
    const { id: conversationId } = await owner.api.openDirectConversation({ memberId: admin.id });

    await owner.api.sendMessage({ conversationId, idempotencyKey: 'greeting', text: 'Hello' });

    expect((await admin.api.getInbox({})).unreadChatCount).toBe(1);
  });
});
