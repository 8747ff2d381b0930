import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createAssignment, createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, manager, employee, colleague, chat } = await createWorkTeam(server);
const partner = await addMember(server, admin, { role: 'partner', displayName: 'Jonas Brandt' });

describe('POST /tasks', () => {
  it('links the task to its message for an assignee in the chat', async () => {
    const message = await sendMessage(manager, chat, 'Ask for 30-day terms');
    const { id } = await createTask(employee, { messageId: message.id, assigneeId: colleague.id });

    expect(await colleague.api.getTask({ taskId: id })).toMatchObject({
      sourceMessageId: message.id,
      sourceChat: { conversationId: chat.id, title: 'Operations', authorId: manager.id },
    });
  });

  it('shows only the excerpt to an assignee outside the chat', async () => {
    const message = await sendMessage(manager, chat, 'Ask for 30-day terms');
    const { id } = await createTask(employee, { messageId: message.id, assigneeId: admin.id });

    expect(await admin.api.getTask({ taskId: id })).toMatchObject({
      sourceExcerpt: 'Ask for 30-day terms',
      sourceChat: null,
    });
  });

  it('truncates the excerpt without splitting a surrogate pair', async () => {
    const message = await sendMessage(manager, chat, '🚲'.repeat(300));

    const task = await createTask(employee, { messageId: message.id });

    expect(task.sourceExcerpt).toBe(`${'🚲'.repeat(249)}…`);
  });

  it('returns 404 for a message that the creator cannot see', async () => {
    const message = await sendMessage(manager, chat);

    await expect(createTask(admin, { messageId: message.id })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 409 for a deleted message', async () => {
    const { id: messageId } = await sendMessage(manager, chat);
    await manager.api.deleteMessage({ messageId });

    await expect(createTask(employee, { messageId })).rejects.toMatchObject({ status: 409 });
  });

  it('creates one task for concurrent requests with one idempotencyKey', async () => {
    const input = { idempotencyKey: 'retry' };

    const [first, second] = await Promise.all([createTask(employee, input), createTask(employee, input)]);

    expect(second.id).toBe(first.id);
  });

  it('requires a due date for an assignment', async () => {
    await expect(createAssignment(employee, colleague, { dueDate: null })).rejects.toMatchObject({
      fieldErrors: { dueDate: 'An assignment needs a due date.' },
    });
  });

  it('rejects an assignment to its creator', async () => {
    await expect(createAssignment(employee, employee)).rejects.toMatchObject({
      fieldErrors: { assigneeId: 'An assignment goes to someone other than its creator.' },
    });
  });

  it('rejects a due date that does not exist', async () => {
    await expect(createTask(employee, { dueDate: '2027-02-30' })).rejects.toMatchObject({ status: 400 });
  });

  it('rejects a partner as the assignee', async () => {
    await expect(createAssignment(employee, partner)).rejects.toMatchObject({
      fieldErrors: { assigneeId: 'Jonas Brandt is a partner. Choose a colleague.' },
    });
  });

  it('returns 404 for an assignee from another workspace', async () => {
    await expect(createAssignment(employee, await createWorkspace(server))).rejects.toMatchObject({ status: 404 });
  });

  it('returns 403 to a partner', async () => {
    await expect(createTask(partner)).rejects.toMatchObject({ status: 403 });
  });
});

describe('GET /tasks/:taskId', () => {
  it('lets the assignee’s manager see and reassign the task', async () => {
    const { id } = await createTask(employee);

    expect((await manager.api.getTask({ taskId: id })).allowedActions).toEqual(['reassign']);
  });

  it.each([
    ['an admin', admin],
    ['the creator’s manager', manager],
  ])('returns 404 to %s who does not manage the assignee', async (_label, viewer) => {
    const { id } = await createAssignment(employee, colleague);

    await expect(viewer.api.getTask({ taskId: id })).rejects.toMatchObject({ status: 404 });
  });
});
