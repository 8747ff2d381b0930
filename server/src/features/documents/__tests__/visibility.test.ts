import { attachmentEndpoints, type DocumentDetails } from '@paraph/api-schema';
import { addMember, fetchEndpoint, type MemberActor } from '@paraph/dev/api-actors';
import { createApprovalTeam, createDocumentInApproval, createDraft, getHistory } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);

async function getDownloadStatus(viewer: MemberActor, document: DocumentDetails): Promise<number> {
  const attachmentId = document.versions[0]?.attachment.id;
  return (await fetchEndpoint(viewer, attachmentEndpoints.downloadAttachment, { attachmentId })).status;
}

async function createReportingLine(): Promise<Record<'director' | 'manager' | 'employee', MemberActor>> {
  const director = await addMember(server, admin, { role: 'manager' });
  const manager = await addMember(server, admin, { role: 'manager' });
  const employee = await addMember(server, admin);
  await admin.api.updateMember({ memberId: employee.id, managerId: manager.id });
  await admin.api.updateMember({ memberId: manager.id, managerId: director.id });
  return { director, manager, employee };
}

describe('staff', () => {
  it('get 404 for a document in which they have no part, even as admin', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover]);

    await expect(admin.api.getDocument({ documentId: document.id })).rejects.toMatchObject({ status: 404 });
    await expect(getHistory(admin, document)).rejects.toMatchObject({ status: 404 });
    expect(await getDownloadStatus(admin, document)).toBe(404);
  });

  it('can download the file while their step is still queued', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover, secondApprover], { kind: 'leave' });

    expect(await getDownloadStatus(secondApprover, document)).toBe(200);
  });

  it('see the documents of indirect reports', async () => {
    const { director, employee } = await createReportingLine();
    const draft = await createDraft(employee);

    expect((await director.api.listDocuments({})).items).toMatchObject([{ id: draft.id }]);
  });

  it('stop seeing them when the team moves to another manager', async () => {
    const { director, manager, employee } = await createReportingLine();
    await createDraft(employee);

    await admin.api.updateMember({ memberId: manager.id, managerId: null });

    expect((await director.api.listDocuments({})).items).toEqual([]);
  });

  it('do not see a leave request by joining its discussion', async () => {
    const { id: documentId, discussion } = await createDocumentInApproval(owner, [firstApprover], { kind: 'leave' });

    await owner.api.addGroupMembers({
      conversationId: discussion?.conversationId ?? '',
      memberIds: [secondApprover.id],
    });

    await expect(secondApprover.api.getDocument({ documentId })).rejects.toMatchObject({ status: 404 });
  });

  it('receive approval:changed only for documents that they see', async () => {
    const socket = await connectSocket(secondApprover);

    await createDocumentInApproval(owner, [firstApprover]);
    const { id: documentId } = await createDocumentInApproval(owner, [secondApprover]);

    await expect.poll(() => socket.getEvents('approval:changed')).toEqual([{ documentId, state: 'in_approval' }]);
  });
});
