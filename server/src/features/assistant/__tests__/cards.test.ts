import { createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { getAnswer, readLatestAnswer } from '@paraph/dev/assistant-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { createAssignment, createTask, createWorkTeam, startLeave } from '@paraph/dev/work-actors';
import { beforeEach, describe, expect, it } from 'vitest';

import { startMailTestServer } from '#features/mail/__tests__/mail-test-server';

const { server, createMailOwner } = await startMailTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T09:00:00Z'));

/** Two concurrent taps, and then a retry. */
async function executeRepeatedly({ api }: MemberActor, input: Parameters<typeof api.executeAssistantCard>[0]) {
  await Promise.allSettled([api.executeAssistantCard(input), api.executeAssistantCard(input)]);
  await api.executeAssistantCard(input);
}

async function listMessages({ api }: MemberActor, conversationId: string, parentId?: string) {
  return (await api.listMessages({ conversationId, parentId })).messages;
}

describe('send_reply', () => {
  it('sends the edited text once, as the member', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    const { address } = await getAnswer(employee, 'Tell Tomas the truck is late');

    await executeRepeatedly(employee, { ...address, text: 'The truck comes at noon.' });

    const chat = await colleague.api.openDirectConversation({ memberId: employee.id });
    expect(await listMessages(colleague, chat.id)).toMatchObject([
      { authorId: employee.id, text: 'The truck comes at noon.' },
    ]);
  });

  it('replies in the thread of a listed message', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    const root = await sendMessage(colleague, chat, 'Who books the truck?');
    await getAnswer(employee, 'Catch me up on my chats');
    const { address } = await getAnswer(employee, 'Reply to the first one that I will do it');

    await employee.api.executeAssistantCard(address);

    expect(await listMessages(colleague, chat.id, root.id)).toMatchObject([{ text: 'I will do it.' }]);
  });

  it('sends one e-mail', async () => {
    const { owner } = await createMailOwner({ subject: 'Delivery date' });
    const { address } = await getAnswer(owner, 'E-mail Jonas that Monday suits us');

    await executeRepeatedly(owner, address);

    expect(server.mailbox.getEmails('jonas@brandt.example')).toMatchObject([
      { text: expect.stringContaining('Hi Jonas,\n\nMonday suits us.\n\nBest regards,\nAda Admin') },
    ]);
  });

  it('returns 404 after the member has left the group', async () => {
    const { colleague, chat } = await createWorkTeam(server);
    const { address } = await getAnswer(colleague, 'Tell Operations the truck is late');
    await colleague.api.removeGroupMember({ conversationId: chat.id, memberId: colleague.id });

    await expect(colleague.api.executeAssistantCard(address)).rejects.toMatchObject({ status: 404 });
  });
});

describe('create_task', () => {
  it('creates one task', async () => {
    const owner = await createWorkspace(server);
    const { address } = await getAnswer(owner, 'Remind me to call the landlord tomorrow');

    await executeRepeatedly(owner, address);

    expect((await owner.api.listTasks({})).items).toMatchObject([
      { title: 'Call the landlord', dueDate: '2027-01-14' },
    ]);
  });

  it('creates an assignment for a colleague and a due date', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    const { address } = await getAnswer(employee, 'Create a task for Tomas to book the truck by Friday');

    await employee.api.executeAssistantCard(address);

    expect((await colleague.api.listTasks({})).items).toMatchObject([{ kind: 'assignment', creatorId: employee.id }]);
  });

  it('returns 404 for another member’s card', async () => {
    const { employee, admin } = await createWorkTeam(server);
    const { address } = await getAnswer(employee, 'Remind me to call the landlord');

    await expect(admin.api.executeAssistantCard(address)).rejects.toMatchObject({ status: 404 });
  });
});

describe('complete_task', () => {
  it('accepts two concurrent taps', async () => {
    const owner = await createWorkspace(server);
    const task = await createTask(owner);
    const { address } = await getAnswer(owner, 'Mark the insurance task as done');

    await Promise.all([owner.api.executeAssistantCard(address), owner.api.executeAssistantCard(address)]);

    expect((await owner.api.getTask({ taskId: task.id })).status).toBe('done');
  });

  it('does not complete a reopened task on a retry', async () => {
    const owner = await createWorkspace(server);
    const task = await createTask(owner);
    const { address } = await getAnswer(owner, 'Mark the insurance task as done');
    await owner.api.executeAssistantCard(address);
    await owner.api.reopenTask({ taskId: task.id });

    await owner.api.executeAssistantCard(address);

    expect((await owner.api.getTask({ taskId: task.id })).status).toBe('open');
  });

  it('returns 404 after the task was given to someone else', async () => {
    const { manager, employee, colleague } = await createWorkTeam(server);
    const task = await createAssignment(manager, employee);
    const { address } = await getAnswer(employee, 'Mark the insurance task as done');
    await manager.api.reassignTask({ taskId: task.id, assigneeId: colleague.id });

    await expect(employee.api.executeAssistantCard(address)).rejects.toMatchObject({ status: 404 });
  });
});

describe('request_leave', () => {
  it('replaces the card with the document once the form is submitted', async () => {
    const { employee } = await createWorkTeam(server);
    await getAnswer(employee, 'I’m off from 1 to 5 February');

    const { documentId } = await startLeave(employee);

    expect(await readLatestAnswer(employee)).toMatchObject({ card: null, items: [{ record: { id: documentId } }] });
  });
});
