import type { Process, ProcessState, RequestInput } from '@paraph/api-schema';
import { addMember } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { approvePendingStep, createDraft, getPendingStepInput, uploadDocumentFile } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import {
  createTask,
  createWorkTeam,
  getProcessDocument,
  getProcessTaskId,
  startSupport,
} from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, manager, employee, colleague, chat } = await createWorkTeam(server);
const conversationId = chat.id;
const attachmentId = await uploadDocumentFile(employee);

function startApproval(input: Partial<RequestInput<'startApprovalProcess'>> = {}): Promise<Process> {
  const form = { title: 'Trade fair budget', attachmentId, approverIds: [manager.id] };
  return employee.api.startApprovalProcess({ ...form, kind: 'request', conversationId, ...input });
}

async function getCardState({ id }: Process): Promise<ProcessState | undefined> {
  const { items } = await employee.api.listMessageLinks({ conversationId });
  return items.find(({ process }) => process?.id === id)?.process?.state;
}

describe('starting a process', () => {
  it('links to the given message without posting another', async () => {
    const group = await createGroup(employee, [manager]);
    const message = await sendMessage(manager, group);

    const process = await startApproval({ messageId: message.id });

    expect(process).toMatchObject({ conversationId: group.id, sourceMessageId: message.id, state: 'waiting' });
    expect((await employee.api.listMessages({ conversationId: group.id })).messages).toHaveLength(1);
  });

  it('posts no message when the form is rejected', async () => {
    const group = await createGroup(employee, [manager]);

    await expect(startApproval({ conversationId: group.id, approverIds: [] })).rejects.toMatchObject({ status: 400 });

    expect((await employee.api.listMessages({ conversationId: group.id })).messages).toEqual([]);
  });

  it('starts one process for concurrent requests with one idempotencyKey', async () => {
    const input = { idempotencyKey: 'retry' };

    const [first, second] = await Promise.all([startApproval(input), startApproval(input)]);

    expect(second.id).toBe(first.id);
  });

  it('requires a file or a text for an approval', async () => {
    await expect(startApproval({ attachmentId: undefined })).rejects.toMatchObject({
      fieldErrors: { text: 'Write what needs approval, or attach a file.' },
    });
  });

  it('returns 404 for a conversation that the starter is not in', async () => {
    await expect(startSupport(admin, employee, { conversationId })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 403 to a partner', async () => {
    const partner = await addMember(server, admin, { role: 'partner' });

    await expect(startSupport(partner, employee)).rejects.toMatchObject({ status: 403 });
  });
});

describe('POST /processes/support', () => {
  it.each([
    ['urgent', 'America/Los_Angeles', '2027-01-07'],
    ['urgent', 'Pacific/Auckland', '2027-01-08'],
    ['high', 'Pacific/Auckland', '2027-01-11'],
  ] as const)('makes a request with priority %s in %s due on %s', async (priority, timeZone, dueDate) => {
    server.clock.setTime('2027-01-08T02:00:00Z');

    const taskId = getProcessTaskId(await startSupport(employee, colleague, { priority, timeZone }));

    expect(await colleague.api.getTask({ taskId })).toMatchObject({ kind: 'assignment', dueDate });
  });

  it('shares its files with those who see the assignment only', async () => {
    const fileId = await uploadDocumentFile(employee);

    await startSupport(employee, colleague, { conversationId, attachmentIds: [fileId] });

    await expect(colleague.api.getAttachment({ attachmentId: fileId })).resolves.toMatchObject({ id: fileId });
    await expect(manager.api.getAttachment({ attachmentId: fileId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('process state', () => {
  it.each([
    ['approveDocument', 'done'],
    ['returnDocument', 'open'],
    ['rejectDocument', 'rejected'],
  ] as const)('follows %s to %s', async (endpointName, expectedState) => {
    const process = await startApproval();
    const document = await getProcessDocument(manager, process);

    await manager.api[endpointName]({ ...getPendingStepInput(document), comment: 'Decided' });

    expect(await getCardState(process)).toBe(expectedState);
  });

  it('stays done when the approved document is archived', async () => {
    const process = await startApproval();
    const document = await approvePendingStep(manager, await getProcessDocument(manager, process));

    await employee.api.archiveDocument({ documentId: document.id });

    expect(await getCardState(process)).toBe('done');
  });

  it.each([
    ['completeTask', 'done'],
    ['cancelTask', 'rejected'],
  ] as const)('follows %s to %s', async (endpointName, expectedState) => {
    const process = await startSupport(employee, colleague, { conversationId });

    await employee.api[endpointName]({ taskId: getProcessTaskId(process) });

    expect(await getCardState(process)).toBe(expectedState);
  });
});

describe('GET /conversations/:conversationId/message-links', () => {
  it('pages from the latest message to the earliest', async () => {
    const group = await createGroup(employee, [colleague]);
    const earlierMessage = await sendMessage(colleague, group);
    await createTask(employee, { messageId: (await sendMessage(colleague, group)).id });
    await createDraft(employee, { messageId: earlierMessage.id });

    const firstPage = await employee.api.listMessageLinks({ conversationId: group.id, limit: 1 });
    const cursor = firstPage.nextCursor ?? undefined;
    const secondPage = await employee.api.listMessageLinks({ conversationId: group.id, cursor });

    expect(firstPage.items).toMatchObject([{ task: { status: 'open' } }]);
    expect(secondPage.items).toMatchObject([{ messageId: earlierMessage.id, document: { state: 'draft' } }]);
  });

  it('leaves out a task that the caller cannot see', async () => {
    const group = await createGroup(employee, [colleague]);
    await createTask(employee, { messageId: (await sendMessage(colleague, group)).id });

    expect((await colleague.api.listMessageLinks({ conversationId: group.id })).items).toEqual([]);
  });

  it('returns 404 to a member outside the conversation', async () => {
    await expect(admin.api.listMessageLinks({ conversationId })).rejects.toMatchObject({ status: 404 });
  });
});
