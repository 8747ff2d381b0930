import { attachmentEndpoints, type Message, type RequestInput } from '@paraph/api-schema';
import { addMember, createWorkspace, fetchEndpoint, type MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import {
  createApprovalTeam,
  createDocumentInApproval,
  createDraft,
  getPendingStepInput,
  uploadDocumentFile,
} from '@paraph/dev/document-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
const partner = await addMember(server, admin, { role: 'partner' });
const FIELDS = { title: 'Office chairs', kind: 'request' } as const;

async function sendGroupMessage(
  members: MemberActor[],
  content: Partial<RequestInput<'sendMessage'>> = {},
): Promise<Message> {
  return sendMessage(owner, await createGroup(owner, members), { text: 'We need six chairs.', ...content });
}

describe('POST /documents', () => {
  it('returns the stored document for a retry after the source message was deleted', async () => {
    const { id: messageId } = await sendGroupMessage([firstApprover]);
    const input = { ...FIELDS, messageId, attachmentId: await uploadDocumentFile(owner), idempotencyKey: 'deleted' };
    const { id } = await owner.api.createDocument(input);
    await owner.api.deleteMessage({ messageId });

    expect(await owner.api.createDocument(input)).toMatchObject({ id });
  });

  it('returns the stored document for a repeated idempotencyKey', async () => {
    const [first, second] = await Promise.all([
      createDraft(owner, { idempotencyKey: 'retry' }),
      createDraft(owner, { idempotencyKey: 'retry' }),
    ]);

    expect(second.id).toBe(first.id);
  });

  it('returns 404 for an attachment that the caller cannot read', async () => {
    const attachmentId = await uploadDocumentFile(admin);

    await expect(owner.api.createDocument({ ...FIELDS, attachmentId })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 for a message that the caller cannot see', async () => {
    const message = await sendGroupMessage([firstApprover]);

    await expect(admin.api.createDocument({ ...FIELDS, messageId: message.id })).rejects.toMatchObject({ status: 404 });
  });

  it('renders the text of a message as a PDF', async () => {
    const message = await sendGroupMessage([firstApprover]);

    const document = await owner.api.createDocument({ ...FIELDS, messageId: message.id });

    expect(document.versions[0]?.attachment).toMatchObject({
      fileName: 'Office chairs.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('uses the clip of a voice message', async () => {
    const clipId = await uploadDocumentFile(owner, { fileName: 'voice.wav', content: createWav(1) });
    const message = await sendGroupMessage([firstApprover], { text: '', attachmentIds: [clipId], voiceDurationSec: 1 });

    const document = await owner.api.createDocument({ ...FIELDS, messageId: message.id });

    expect(document.versions[0]?.attachment.id).toBe(clipId);
  });

  it('asks which file to use when the message has several', async () => {
    const attachmentIds = [await uploadDocumentFile(owner), await uploadDocumentFile(owner)];
    const message = await sendGroupMessage([firstApprover], { attachmentIds });

    await expect(owner.api.createDocument({ ...FIELDS, messageId: message.id })).rejects.toMatchObject({
      fieldErrors: { attachmentId: 'Choose a file.' },
    });
  });

  it('keeps the version readable after the source message is deleted', async () => {
    const attachmentId = await uploadDocumentFile(owner);
    const { id: messageId } = await sendGroupMessage([firstApprover], { attachmentIds: [attachmentId] });
    await firstApprover.api.createDocument({ ...FIELDS, messageId });

    await owner.api.deleteMessage({ messageId });

    expect((await fetchEndpoint(firstApprover, attachmentEndpoints.downloadAttachment, { attachmentId })).status).toBe(
      200,
    );
  });
});

describe('POST /incoming-documents', () => {
  it('numbers simultaneous registrations without gaps, per workspace and year', async () => {
    server.clock.setTime('2027-03-01T09:00:00Z');
    const registrar = await createWorkspace(server);
    const input = { ...FIELDS, ownerId: registrar.id, attachmentId: await uploadDocumentFile(registrar) };

    const documents = await Promise.all(
      ['a', 'a', 'b'].map((idempotencyKey) => registrar.api.registerDocument({ ...input, idempotencyKey })),
    );

    expect(new Set(documents.map((document) => document.registrationNumber))).toEqual(
      new Set(['IN-2027-0001', 'IN-2027-0002']),
    );
  });

  it('gives the actions to the named owner', async () => {
    const { id: documentId } = await admin.api.registerDocument({
      ...FIELDS,
      ownerId: owner.id,
      attachmentId: await uploadDocumentFile(admin),
    });

    expect(await owner.api.getDocument({ documentId })).toMatchObject({
      state: 'registered',
      allowedActions: ['edit', 'submit', 'add_version', 'archive'],
    });
  });
});

describe('discussion', () => {
  it('is the source thread when its conversation has every approver', async () => {
    const { id: messageId, conversationId } = await sendGroupMessage([firstApprover]);

    const document = await createDocumentInApproval(owner, [firstApprover], { messageId });

    expect(document.discussion).toEqual({ conversationId, rootMessageId: messageId, messageCount: 0 });
  });

  it.each([
    ['an approver is outside the conversation', [secondApprover], 'contract'],
    ['the conversation has a partner', [firstApprover, secondApprover, partner], 'contract'],
    ['the kind is leave', [firstApprover, secondApprover], 'leave'],
  ] as const)('is a new group, hidden from the source conversation, when %s', async (_title, members, kind) => {
    const { id: messageId } = await sendGroupMessage([...members]);

    const document = await createDocumentInApproval(owner, [firstApprover], { messageId, kind });

    expect(document.discussion).toMatchObject({ rootMessageId: null });
    await expect(secondApprover.api.getDocument({ documentId: document.id })).rejects.toMatchObject({ status: 404 });
  });

  it('shares the document with the staff of the source conversation', async () => {
    const { id: messageId } = await sendGroupMessage([firstApprover, secondApprover]);
    const document = await createDocumentInApproval(owner, [firstApprover], { messageId });

    const sharedDocument = await secondApprover.api.getDocument({ documentId: document.id });

    expect(sharedDocument.sourceMessageId).toBe(messageId);
  });

  it('is joined by a later approver', async () => {
    const document = await createDocumentInApproval(owner, [firstApprover]);

    await firstApprover.api.reassignApprovalStep({ ...getPendingStepInput(document), approverId: secondApprover.id });

    const { discussion } = await secondApprover.api.getDocument({ documentId: document.id });
    expect(discussion).toMatchObject({ conversationId: document.discussion?.conversationId });
  });
});
