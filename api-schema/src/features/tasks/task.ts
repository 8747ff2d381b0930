import { z } from 'zod';

import { calendarDateSchema, createTextSchema, idSchema, timestampSchema } from '../../core/fields';
import { attachmentSchema } from '../attachments';

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_DESCRIPTION_LENGTH = 4000;
export const MAX_TASK_EXCERPT_LENGTH = 500;

export const taskKindSchema = z.enum(['task', 'assignment'], 'Choose task or assignment.');
export type TaskKind = z.infer<typeof taskKindSchema>;

export const taskStatusSchema = z.enum(['open', 'done', 'cancelled']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskPrioritySchema = z.enum(['low', 'normal', 'high', 'urgent'], 'Choose a priority.');
export type TaskPriority = z.infer<typeof taskPrioritySchema>;

export const taskActionSchema = z.enum(['edit', 'reassign', 'complete', 'cancel', 'reopen']);
export type TaskAction = z.infer<typeof taskActionSchema>;

export const taskTitleSchema = createTextSchema(MAX_TASK_TITLE_LENGTH)
  .overwrite((title) => title.replace(/\s+/g, ' '))
  .min(1, 'Say what needs to be done.');

export const taskDescriptionSchema = createTextSchema(MAX_TASK_DESCRIPTION_LENGTH);

export const assigneeIdSchema = z.uuid('Choose who does this.').toLowerCase();

export const taskSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  kind: taskKindSchema,
  title: z.string(),
  description: z.string(),
  assigneeId: idSchema,
  creatorId: idSchema,
  dueDate: calendarDateSchema.nullable(),
  status: taskStatusSchema,
  /** Set for the assignment of a support request, as are `attachments`. */
  priority: taskPrioritySchema.nullable(),
  attachments: z.array(attachmentSchema),
  sourceMessageId: idSchema.nullable(),
  /** Copied from the source message when the task was created. */
  sourceExcerpt: z.string().nullable(),
  /** Null unless the caller can see the source message. `title` is null for a direct chat. */
  sourceChat: z
    .object({ conversationId: idSchema, title: z.string().nullable(), authorId: idSchema.nullable() })
    .nullable(),
  createdAt: timestampSchema,
  statusChangedAt: timestampSchema,
  allowedActions: z.array(taskActionSchema),
});
export type Task = z.infer<typeof taskSchema>;
