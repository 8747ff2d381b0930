import { AGENT_KINDS } from '@paraph/api-schema';
import { readAgentRun, runAgent } from '@paraph/dev/agent-actors';
import { sendFile, sendMessage } from '@paraph/dev/chat-actors';
import { createDraft } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPolicy } from '@paraph/dev/policy-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it, vi } from 'vitest';

import { createTestGroup } from '#features/chat/__tests__/test-group';

const server = await startTestServer();

const CONTRACT_FILE = {
  fileName: 'Supply agreement.docx',
  content: createDocx(['Supply agreement', 'This Agreement is governed by the laws of the State of Texas.']),
};
const ERASED_ANSWER = {
  text: 'This answer was removed because a message that it used was deleted.',
  findings: [],
  proposal: null,
  attachment: null,
};

async function createThread() {
  const { author, reader, group } = await createTestGroup(server);
  await createPolicy(author);
  await server.runJobs();
  const root = await sendFile(author, group, CONTRACT_FILE);
  async function deleteMessage(messageId: string | null): Promise<void> {
    await author.api.deleteMessage({ messageId: messageId ?? '' });
    await server.runJobs();
  }
  return { author, reader, group, root, deleteMessage };
}

it.each(AGENT_KINDS)('erases the answer of the %s agent when the request is deleted', async (agent) => {
  const { author, root, deleteMessage } = await createThread();
  const run = await runAgent(server, author, root, `@${agent} sick today`);

  await deleteMessage(run.triggerMessageId);

  expect(await readAgentRun(author, run)).toMatchObject(ERASED_ANSWER);
});

it.each(['legal', 'finance', 'records'])(
  'erases the answer of the %s agent when the file is deleted',
  async (agent) => {
    const { reader, root, deleteMessage } = await createThread();
    const run = await runAgent(server, reader, root, `@${agent}`);

    await deleteMessage(root.id);

    expect(await readAgentRun(reader, run)).toMatchObject(ERASED_ANSWER);
  },
);

it('erases the answer of the HR agent when an earlier message of the request is deleted', async () => {
  const { author, group, deleteMessage } = await createThread();
  const root = await sendMessage(author, group, 'I am sick today');
  const run = await runAgent(server, author, root, '@hr');

  await deleteMessage(root.id);

  expect(await readAgentRun(author, run)).toMatchObject(ERASED_ANSWER);
});

it('keeps the answer of the HR agent when a file in the thread is deleted', async () => {
  const { reader, root, deleteMessage } = await createThread();
  const run = await runAgent(server, reader, root, '@hr sick today');

  await deleteMessage(root.id);

  expect(await readAgentRun(reader, run)).toEqual(run);
});

it('erases an answer whose file was deleted during the run', async () => {
  const { author, reader, root } = await createThread();
  const { fileProcessor } = server.services;
  const { runOperation } = fileProcessor;
  vi.spyOn(fileProcessor, 'runOperation').mockImplementationOnce(async (operation, input) => {
    await author.api.deleteMessage({ messageId: root.id });
    // The job of the deletion finishes before the run does.
    await server.runJobs();
    return runOperation(operation, input);
  });

  expect(await runAgent(server, reader, root, '@legal')).toMatchObject(ERASED_ANSWER);
});

it('publishes the change to a reader of the answer', async () => {
  const { author, reader, root, deleteMessage } = await createThread();
  const run = await runAgent(server, author, root, '@legal');
  const { getEvents } = await connectSocket(reader);

  await deleteMessage(root.id);

  await expect.poll(() => getEvents('record:changed')).toContainEqual({ recordType: 'agent_run', recordId: run.id });
});

describe('a review of a deleted file that is also a version of a document', () => {
  async function deleteReviewedFile() {
    const { author, reader, root, deleteMessage } = await createThread();
    const run = await runAgent(server, reader, root, '@legal');
    const document = await createDraft(author, { attachmentId: root.attachmentIds[0] });
    await deleteMessage(root.id);
    return { author, reader, run, documentId: document.id };
  }

  it('stays on the document', async () => {
    const { author, run, documentId } = await deleteReviewedFile();

    expect((await author.api.listDocumentReviews({ documentId })).items).toMatchObject([{ text: run.text }]);
  });

  it('is hidden from a requester who cannot see the document', async () => {
    const { reader, run } = await deleteReviewedFile();

    expect(await readAgentRun(reader, run)).toBeNull();
  });
});
