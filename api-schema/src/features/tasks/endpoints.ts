import { z } from 'zod';

import {
  assigneeIdSchema,
  taskDescriptionSchema,
  taskKindSchema,
  taskSchema,
  taskStatusSchema,
  taskTitleSchema,
} from './task';
import { defineEndpoint, type Endpoint } from '../../core/endpoint';
import { calendarDateSchema, createTextSchema, emptySchema, idempotencyKeySchema, idSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';

export const MAX_TASK_QUERY_LENGTH = 200;

/** `assigned_by_me` leaves out the tasks that the caller gave to themselves. */
const taskScopeSchema = z.enum(['assigned_to_me', 'assigned_by_me']);
export type TaskScope = z.infer<typeof taskScopeSchema>;

export const taskFieldsSchema = z
  .object({
    kind: taskKindSchema.default('task'),
    title: taskTitleSchema,
    description: taskDescriptionSchema.default(''),
    assigneeId: assigneeIdSchema,
    dueDate: calendarDateSchema.nullable().default(null),
  })
  .refine(({ kind, dueDate }) => kind === 'task' || dueDate !== null, {
    path: ['dueDate'],
    error: 'An assignment needs a due date.',
  });
export type TaskFields = z.infer<typeof taskFieldsSchema>;

const taskIdSchema = z.object({ taskId: idSchema });

function defineTaskEndpoint<TInput extends z.ZodObject>(
  method: Endpoint['method'],
  path: string,
  summary: string,
  input: TInput,
): Endpoint<TInput, typeof taskSchema, 'staff'> {
  return defineEndpoint({ method, path, summary, access: 'staff', input, output: taskSchema, recordTypes: ['task'] });
}

export const taskEndpoints = {
  listTasks: defineEndpoint({
    method: 'GET',
    path: '/tasks',
    summary: 'List open tasks by due date, or closed ones by latest change; query searches their text',
    access: 'staff',
    input: pageInputSchema.extend({
      scope: taskScopeSchema.default('assigned_to_me'),
      status: taskStatusSchema.default('open'),
      query: createTextSchema(MAX_TASK_QUERY_LENGTH).optional(),
    }),
    output: createPageSchema(taskSchema),
    recordTypes: ['task'],
  }),
  countOpenTasks: defineEndpoint({
    method: 'GET',
    path: '/open-task-counts',
    summary: 'Count the caller’s open tasks in each scope',
    access: 'staff',
    input: emptySchema,
    output: z.record(taskScopeSchema, z.int()),
    recordTypes: ['task'],
  }),
  getTask: defineTaskEndpoint('GET', '/tasks/:taskId', 'Get a task', taskIdSchema),
  createTask: defineTaskEndpoint(
    'POST',
    '/tasks',
    'Create a task or an assignment; with messageId, link it to that message and copy an excerpt',
    taskFieldsSchema.safeExtend({ messageId: idSchema.optional(), idempotencyKey: idempotencyKeySchema.optional() }),
  ),
  updateTask: defineTaskEndpoint(
    'PATCH',
    '/tasks/:taskId',
    'Change the title, description or due date of an open task',
    taskIdSchema.extend({
      title: taskTitleSchema.optional(),
      description: taskDescriptionSchema.optional(),
      dueDate: calendarDateSchema.nullable().optional(),
    }),
  ),
  reassignTask: defineTaskEndpoint(
    'POST',
    '/tasks/:taskId/reassign',
    'Give an open task to a colleague',
    taskIdSchema.extend({ assigneeId: assigneeIdSchema }),
  ),
  completeTask: defineTaskEndpoint('POST', '/tasks/:taskId/complete', 'Mark an open task as done', taskIdSchema),
  cancelTask: defineTaskEndpoint('POST', '/tasks/:taskId/cancel', 'Cancel an open task', taskIdSchema),
  reopenTask: defineTaskEndpoint('POST', '/tasks/:taskId/reopen', 'Reopen a done or cancelled task', taskIdSchema),
};
