import type { MemberActor } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createAssignment, createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { manager, employee, colleague } = await createWorkTeam(server);

async function listUnreadTitles(recipient: MemberActor, taskId: string): Promise<string[]> {
  const { items } = await recipient.api.listNotifications({});
  return items.filter(({ path, isRead }) => path === `/tasks/${taskId}` && !isRead).map(({ title }) => title);
}

describe('task notifications', () => {
  it('notifies the assignee', async () => {
    const { id: taskId } = await createAssignment(manager, employee);

    expect(await listUnreadTitles(employee, taskId)).toEqual(['Priya Nair gave you a task']);
  });

  it('moves the notification to the new assignee', async () => {
    const { id: taskId } = await createAssignment(manager, employee);

    await manager.api.reassignTask({ taskId, assigneeId: colleague.id });

    expect(await listUnreadTitles(employee, taskId)).toEqual([]);
    expect(await listUnreadTitles(colleague, taskId)).toEqual(['Priya Nair gave you a task']);
  });

  it('notifies the creator of a completed assignment', async () => {
    const { id: taskId } = await createAssignment(manager, employee);

    await employee.api.completeTask({ taskId });

    expect(await listUnreadTitles(manager, taskId)).toEqual(['Mira Kovač completed your assignment']);
  });

  it('does not notify the creator of a completed task', async () => {
    const { id: taskId } = await createTask(manager, { assigneeId: employee.id });

    await employee.api.completeTask({ taskId });

    expect(await listUnreadTitles(manager, taskId)).toEqual([]);
  });

  it('resolves the completion notification after an undo', async () => {
    const { id: taskId } = await createAssignment(manager, employee);
    await employee.api.completeTask({ taskId });

    await employee.api.reopenTask({ taskId });

    expect(await listUnreadTitles(manager, taskId)).toEqual([]);
  });
});
