import { MAX_ASSISTANT_MESSAGES_PER_MINUTE } from '@paraph/api-schema';
import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { askAssistant, getAnswer, readLatestAnswer } from '@paraph/dev/assistant-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { createDraft } from '@paraph/dev/document-actors';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { createAssignment, createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

import { startMailTestServer } from '#features/mail/__tests__/mail-test-server';

const { server, createMailOwner } = await startMailTestServer();

const RESTRICTED_ANSWER = {
  text: 'This answer was about something that was deleted or that you can no longer see.',
  items: [],
  card: null,
};

describe('the stored chat', () => {
  it('returns 403 to a partner', async () => {
    const admin = await createWorkspace(server);
    const partner = await addMember(server, admin, { role: 'partner' });
    const { address } = await getAnswer(admin, 'Remind me to call the landlord');

    const results = await Promise.allSettled([
      askAssistant(partner, 'Summarize my day'),
      partner.api.listAssistantMessages({}),
      partner.api.executeAssistantCard(address),
      partner.api.clearAssistantMessages({}),
    ]);

    expect(results).toMatchObject(Array(4).fill({ reason: { status: 403 } }));
  });

  it('is hidden from an admin', async () => {
    const { admin, employee } = await createWorkTeam(server);
    await askAssistant(employee, 'Hello');

    expect((await admin.api.listAssistantMessages({})).items).toEqual([]);
  });

  it('is not a conversation', async () => {
    const owner = await createWorkspace(server);
    await askAssistant(owner, 'Hello');

    expect((await owner.api.listConversations({})).items).toEqual([]);
  });

  it('is never unread', async () => {
    const owner = await createWorkspace(server);

    await askAssistant(owner, 'Hello');

    expect((await owner.api.getUnreadCounts({})).unreadChatCount).toBe(0);
    expect((await owner.api.getInbox({})).unreadNotificationCount).toBe(0);
  });

  it('announces an answer to the member’s other devices', async () => {
    const owner = await createWorkspace(server);
    const { getEvents } = await connectSocket(owner);

    await askAssistant(owner, 'Hello');

    await expect.poll(() => getEvents('record:changed')).toMatchObject([{ recordType: 'assistant_message' }]);
  });

  it('stores one message for a repeated idempotencyKey', async () => {
    const owner = await createWorkspace(server);
    const input = { idempotencyKey: 'key-1' };

    await Promise.all([askAssistant(owner, 'Hello', input), askAssistant(owner, 'Hello', input)]);

    expect((await owner.api.listAssistantMessages({})).items).toHaveLength(1);
  });

  it('continues with older messages on the next page', async () => {
    const owner = await createWorkspace(server);
    for (const text of ['Hello', 'Help', 'Thanks']) await askAssistant(owner, text);
    const { nextCursor } = await owner.api.listAssistantMessages({ limit: 2 });

    const page = await owner.api.listAssistantMessages({ cursor: nextCursor ?? undefined });

    expect(page).toMatchObject({ items: [{ text: 'Hello' }], nextCursor: null });
  });

  it('is cleared for the caller only', async () => {
    const { admin, employee } = await createWorkTeam(server);
    await Promise.all([askAssistant(admin, 'Hello'), askAssistant(employee, 'Hello')]);

    await admin.api.clearAssistantMessages({});

    expect((await admin.api.listAssistantMessages({})).items).toHaveLength(0);
    expect((await employee.api.listAssistantMessages({})).items).toHaveLength(1);
  });

  it('returns 429 above MAX_ASSISTANT_MESSAGES_PER_MINUTE', async () => {
    const owner = await createWorkspace(server);
    // The first attempt sets the end of the window, and a test could outlast the real one of a minute.
    const limit = { name: 'assistant', maxAttempts: MAX_ASSISTANT_MESSAGES_PER_MINUTE, windowMinutes: 60 };
    await server.services.rateLimiter.consumeAttempt(limit, owner.id, MAX_ASSISTANT_MESSAGES_PER_MINUTE - 1);
    await askAssistant(owner, 'Hello');

    await expect(askAssistant(owner, 'Hello')).rejects.toMatchObject({ status: 429 });
  });
});

describe('a stored answer', () => {
  it('withholds the document of a former report', async () => {
    const { admin, manager, employee } = await createWorkTeam(server);
    await createDraft(employee, { title: 'Halden supply' });
    await getAnswer(manager, 'Find the Halden contract');

    await admin.api.updateMember({ memberId: employee.id, managerId: admin.id });

    expect(await readLatestAnswer(manager)).toMatchObject(RESTRICTED_ANSWER);
  });

  it('withholds a deleted message', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    const message = await sendMessage(colleague, chat);
    await getAnswer(employee, 'Summarize the Operations chat');

    await colleague.api.deleteMessage({ messageId: message.id });

    expect(await readLatestAnswer(employee)).toMatchObject(RESTRICTED_ANSWER);
  });

  it('withholds the messages of a group that the member has left', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    await sendMessage(employee, chat);
    await getAnswer(colleague, 'Summarize the Operations chat');

    await colleague.api.removeGroupMember({ conversationId: chat.id, memberId: colleague.id });

    expect(await readLatestAnswer(colleague)).toMatchObject(RESTRICTED_ANSWER);
  });

  it.each(['Show my tasks', 'Mark the insurance task as done'])('withholds a reassigned task: %s', async (text) => {
    const { manager, employee, colleague } = await createWorkTeam(server);
    const task = await createAssignment(manager, employee);
    await getAnswer(employee, text);

    await manager.api.reassignTask({ taskId: task.id, assigneeId: colleague.id });

    expect(await readLatestAnswer(employee)).toMatchObject(RESTRICTED_ANSWER);
  });

  it('withholds the mail of a disconnected mailbox', async () => {
    const { owner } = await createMailOwner({ subject: 'Delivery date' });
    await getAnswer(owner, 'Any new e-mail?');

    await owner.api.disconnectMailbox({});

    expect(await readLatestAnswer(owner)).toMatchObject(RESTRICTED_ANSWER);
  });
});
