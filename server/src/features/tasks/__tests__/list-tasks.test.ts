import type { RequestInput } from '@paraph/api-schema';
import { createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createAssignment, createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

/** Reads one task a page, so that every row passes through a cursor. */
async function listTitles(viewer: MemberActor, input: RequestInput<'listTasks'> = {}): Promise<string[]> {
  const { items, nextCursor } = await viewer.api.listTasks({ ...input, limit: 1 });
  const laterTitles = nextCursor ? await listTitles(viewer, { ...input, cursor: nextCursor }) : [];
  return [...items.map(({ title }) => title), ...laterTitles];
}

describe('GET /tasks', () => {
  it('sorts open tasks by due date, with undated ones last', async () => {
    const admin = await createWorkspace(server);
    await createTask(admin, { title: 'Undated 1' });
    await createTask(admin, { title: 'April', dueDate: '2030-04-01' });
    await createTask(admin, { title: 'Undated 2' });
    await createTask(admin, { title: 'March', dueDate: '2030-03-12' });

    expect(await listTitles(admin)).toEqual(['March', 'April', 'Undated 1', 'Undated 2']);
  });

  it('sorts done tasks by latest completion', async () => {
    const admin = await createWorkspace(server);
    const first = await createTask(admin, { title: 'First' });
    const second = await createTask(admin, { title: 'Second' });
    await createTask(admin, { title: 'Open' });
    await admin.api.completeTask({ taskId: second.id });
    await admin.api.completeTask({ taskId: first.id });

    expect(await listTitles(admin, { status: 'done' })).toEqual(['First', 'Second']);
  });

  it('leaves the caller’s own tasks out of assigned_by_me', async () => {
    const { manager, employee } = await createWorkTeam(server);
    await createTask(manager, { title: 'Own' });
    await createAssignment(manager, employee, { title: 'Delegated' });

    expect(await listTitles(manager, { scope: 'assigned_by_me' })).toEqual(['Delegated']);
  });

  it('searches the edited description by prefix', async () => {
    const admin = await createWorkspace(server);
    const { id: taskId } = await createTask(admin, { title: 'Call the broker' });
    await createTask(admin, { title: 'Book the audit' });
    await admin.api.updateTask({ taskId, description: 'About the Zürich shipment' });

    expect(await listTitles(admin, { query: 'zur' })).toEqual(['Call the broker']);
  });
});

describe('GET /open-task-counts', () => {
  it('counts the open tasks of each scope', async () => {
    const { manager, employee } = await createWorkTeam(server);
    await createAssignment(manager, employee);
    await manager.api.cancelTask({ taskId: (await createTask(manager)).id });

    expect(await manager.api.countOpenTasks({})).toEqual({ assigned_to_me: 0, assigned_by_me: 1 });
  });
});
