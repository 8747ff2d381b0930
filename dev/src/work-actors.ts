import type { Conversation, RequestInput, Task } from '@paraph/api-schema';

import { addMember, createWorkspace, type MemberActor, type ServerHandle } from './api-actors';
import { createGroup } from './chat-actors';

/** `employee` reports to `manager`; `colleague` has no manager. `chat` holds everyone but `admin`. */
export interface WorkTeam extends Record<'admin' | 'manager' | 'employee' | 'colleague', MemberActor> {
  chat: Conversation;
}

export async function createWorkTeam(server: ServerHandle): Promise<WorkTeam> {
  const admin = await createWorkspace(server);
  const [manager, employee, colleague] = await Promise.all([
    addMember(server, admin, { displayName: 'Priya Nair', role: 'manager' }),
    addMember(server, admin, { displayName: 'Mira Kovač' }),
    addMember(server, admin, { displayName: 'Tomas Reyes' }),
  ]);
  await admin.api.updateMember({ memberId: employee.id, managerId: manager.id });
  return { admin, manager, employee, colleague, chat: await createGroup(employee, [manager, colleague], 'Operations') };
}

export function createTask(creator: MemberActor, input: Partial<RequestInput<'createTask'>> = {}): Promise<Task> {
  return creator.api.createTask({ title: 'Renew cargo insurance', assigneeId: creator.id, ...input });
}

export function createAssignment(
  creator: MemberActor,
  assignee: { id: string },
  input: Partial<RequestInput<'createTask'>> = {},
): Promise<Task> {
  return createTask(creator, { kind: 'assignment', assigneeId: assignee.id, dueDate: '2030-03-12', ...input });
}
