import { z } from 'zod';

import { processSchema } from './process';
import { defineEndpoint } from '../../core/endpoint';
import { idSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';
import { documentSummarySchema } from '../documents';
import { taskSchema } from '../tasks';

/** A task or document that was made from a message. `process` is set when a process created it. */
const messageLinkSchema = z.object({
  id: z.int(),
  messageId: idSchema,
  messageSequenceNumber: z.int(),
  task: taskSchema.pick({ id: true, kind: true, title: true, status: true, assigneeId: true }).nullable(),
  document: documentSummarySchema.pick({ id: true, kind: true, title: true, state: true }).nullable(),
  process: processSchema.nullable(),
});
export type MessageLink = z.infer<typeof messageLinkSchema>;

export const messageLinkEndpoints = {
  listMessageLinks: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/message-links',
    summary:
      'List the visible tasks, documents and processes made from a conversation’s messages, latest message first',
    access: 'staff',
    input: pageInputSchema.extend({ conversationId: idSchema }),
    output: createPageSchema(messageLinkSchema),
    recordTypes: ['process', 'document', 'task'],
  }),
};
