import { sendMessage } from '@paraph/dev/chat-actors';
import { approvePendingStep } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { createWorkTeam, getProcessDocument, startLeave } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { manager, employee, colleague, chat } = await createWorkTeam(server);
const conversationId = chat.id;
const process = await startLeave(employee, { conversationId, leaveType: 'sick', note: 'Knee surgery' });
await server.runJobs();

describe('leave started in a group chat', () => {
  it('shows its card to the manager', async () => {
    const { items } = await manager.api.listMessageLinks({ conversationId });

    expect(items).toMatchObject([{ process: { title: 'Sick leave, 1–5 February 2027', state: 'waiting' } }]);
  });

  it('shows no card or chip to another member', async () => {
    expect((await colleague.api.listMessageLinks({ conversationId })).items).toEqual([]);
  });

  it('posts a message that does not name the type', async () => {
    const page = await colleague.api.listMessages({ conversationId });

    expect(page.messages).toMatchObject([{ text: 'Started a process', attachments: [] }]);
  });

  it('keeps its details out of the chat list and the notifications', async () => {
    const responses = [await colleague.api.listConversations({}), await colleague.api.listNotifications({})];

    expect(JSON.stringify(responses)).not.toMatch(/leave|sick|surgery|2027-02/i);
  });

  it.each(['sick', 'surgery'])('is found by "%s" for the manager only', async (query) => {
    expect((await manager.api.search({ query, type: 'document' })).items).toHaveLength(1);
    expect((await colleague.api.search({ query })).items).toEqual([]);
  });

  it('returns 404 for its form to another member', async () => {
    const { id: documentId } = await getProcessDocument(employee, process);

    await expect(colleague.api.getDocumentProcess({ documentId })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 for its file to another member', async () => {
    const { versions } = await getProcessDocument(employee, process);
    const attachmentId = String(versions[0]?.attachment.id);

    await expect(colleague.api.getAttachment({ attachmentId })).rejects.toMatchObject({ status: 404 });
  });

  it('emits only the neutral message to another member', async () => {
    const team = await createWorkTeam(server);
    const { socket } = await connectSocket(team.colleague);
    const events: [string, string | undefined][] = [];
    socket.onAny((name: string, payload: { text?: string }) => events.push([name, payload.text]));

    const leave = await startLeave(team.employee, { conversationId: team.chat.id });
    await approvePendingStep(team.manager, await getProcessDocument(team.manager, leave));
    await sendMessage(team.manager, team.chat, 'Last event');

    await expect
      .poll(() => events)
      .toEqual([
        ['message:new', 'Started a process'],
        ['message:new', 'Last event'],
      ]);
  });
});
