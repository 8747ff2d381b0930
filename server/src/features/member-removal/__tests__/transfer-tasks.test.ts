import { startTestServer } from '@paraph/dev/testing/test-server';
import { createAssignment, createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

describe('tasks of a removed member', () => {
  it('requires a successor for a member who has an open task', async () => {
    const { admin, employee } = await createWorkTeam(server);
    await createTask(employee);

    await expect(admin.api.removeMember({ memberId: employee.id })).rejects.toMatchObject({
      fieldErrors: { successorId: 'Choose who takes over from Mira Kovač.' },
    });
  });

  it('moves only the open tasks to the successor', async () => {
    const { admin, employee, colleague } = await createWorkTeam(server);
    await createTask(employee, { title: 'Open' });
    await employee.api.completeTask({ taskId: (await createTask(employee)).id });

    await admin.api.removeMember({ memberId: employee.id, successorId: colleague.id });

    expect((await colleague.api.listTasks({ status: 'open' })).items).toMatchObject([{ title: 'Open' }]);
    expect((await colleague.api.listTasks({ status: 'done' })).items).toEqual([]);
  });

  it('turns an assignment into a task when its creator is the successor', async () => {
    const { admin, manager, employee } = await createWorkTeam(server);
    const { id: taskId } = await createAssignment(manager, employee);

    await admin.api.removeMember({ memberId: employee.id, successorId: manager.id });

    expect(await manager.api.getTask({ taskId })).toMatchObject({ kind: 'task', assigneeId: manager.id });
  });

  it('rejects reopening a task whose assignee was removed', async () => {
    const { admin, manager, employee } = await createWorkTeam(server);
    const { id: taskId } = await createAssignment(manager, employee);
    await employee.api.completeTask({ taskId });

    await admin.api.removeMember({ memberId: employee.id });

    await expect(manager.api.reopenTask({ taskId })).rejects.toThrow('Mira Kovač is no longer in the workspace.');
  });

  it('lets the assignee cancel an assignment whose creator was removed', async () => {
    const { admin, employee, colleague } = await createWorkTeam(server);
    const { id: taskId } = await createAssignment(employee, colleague);

    await admin.api.removeMember({ memberId: employee.id });

    expect((await colleague.api.cancelTask({ taskId })).status).toBe('cancelled');
  });
});
