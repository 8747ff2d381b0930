import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { createAssignment, createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, manager, employee, colleague } = await createWorkTeam(server);

describe('task status', () => {
  it('lets the assignee undo a completion', async () => {
    const { id: taskId } = await createAssignment(manager, employee);
    await employee.api.completeTask({ taskId });

    expect((await employee.api.reopenTask({ taskId })).status).toBe('open');
  });

  it('accepts one of a concurrent completion and cancellation', async () => {
    const { id: taskId } = await createAssignment(manager, employee);

    const results = await Promise.allSettled([
      employee.api.completeTask({ taskId }),
      manager.api.cancelTask({ taskId }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('returns 403 when the assignee cancels an assignment', async () => {
    const { id: taskId } = await createAssignment(manager, employee);

    await expect(employee.api.cancelTask({ taskId })).rejects.toMatchObject({ status: 403 });
  });

  it('returns 403 when the assignee reopens a cancelled assignment', async () => {
    const { id: taskId } = await createAssignment(manager, employee);
    await manager.api.cancelTask({ taskId });

    await expect(employee.api.reopenTask({ taskId })).rejects.toMatchObject({ status: 403 });
  });

  it('returns 404 to a member who cannot see the task', async () => {
    const { id: taskId } = await createTask(employee);

    await expect(colleague.api.completeTask({ taskId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('PATCH /tasks/:taskId', () => {
  it('changes only the given fields', async () => {
    const { id: taskId } = await createTask(employee, { dueDate: '2030-03-12' });

    const task = await employee.api.updateTask({ taskId, title: 'Book the audit' });

    expect(task).toMatchObject({ title: 'Book the audit', dueDate: '2030-03-12' });
  });

  it('rejects clearing the due date of an assignment', async () => {
    const { id: taskId } = await createAssignment(manager, employee);

    await expect(manager.api.updateTask({ taskId, dueDate: null })).rejects.toMatchObject({
      fieldErrors: { dueDate: 'An assignment needs a due date.' },
    });
  });

  it('returns 409 for a task that is done', async () => {
    const { id: taskId } = await createTask(employee);
    await employee.api.completeTask({ taskId });

    await expect(employee.api.updateTask({ taskId, title: 'Later' })).rejects.toMatchObject({ status: 409 });
  });
});

describe('POST /tasks/:taskId/reassign', () => {
  it('ends the previous assignee’s access', async () => {
    const { id: taskId } = await createAssignment(admin, employee);

    await employee.api.reassignTask({ taskId, assigneeId: colleague.id });

    await expect(employee.api.getTask({ taskId })).rejects.toMatchObject({ status: 404 });
  });

  it('emits record:changed to the previous assignee', async () => {
    const { id: taskId } = await createAssignment(admin, employee);
    const { getEvents } = await connectSocket(employee);

    await admin.api.reassignTask({ taskId, assigneeId: colleague.id });

    await expect.poll(() => getEvents('record:changed')).toContainEqual({ recordType: 'task', recordId: taskId });
  });

  it('rejects returning an assignment to its creator', async () => {
    const { id: taskId } = await createAssignment(admin, employee);

    await expect(employee.api.reassignTask({ taskId, assigneeId: admin.id })).rejects.toMatchObject({ status: 400 });
  });
});
