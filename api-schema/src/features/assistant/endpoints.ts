import { z } from 'zod';

import { assistantAnswerSchema } from './answer';
import { defineEndpoint } from '../../core/endpoint';
import {
  createTextSchema,
  emptySchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
  timeZoneSchema,
} from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';
import { modelStatusSchema } from '../agents';
import { messageTextSchema } from '../chat';

export const MAX_ASSISTANT_MESSAGE_LENGTH = 2000;
export const MAX_ASSISTANT_MESSAGES_PER_MINUTE = 30;
const MAX_ASSISTANT_PAGE_SIZE = 20;

/** What the caller typed, with one answer for each request in it. */
const assistantMessageSchema = z.object({
  id: idSchema,
  idempotencyKey: z.string(),
  text: z.string(),
  answers: z.array(assistantAnswerSchema),
  modelStatus: modelStatusSchema,
  createdAt: timestampSchema,
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

const answerAddressSchema = z.object({ assistantMessageId: idSchema, answerIndex: z.int().min(0) });
export type AnswerAddress = z.infer<typeof answerAddressSchema>;

const choiceSelectionSchema = answerAddressSchema.extend({ choiceId: idSchema });
export type ChoiceSelection = z.infer<typeof choiceSelectionSchema>;

export const assistantEndpoints = {
  listAssistantMessages: defineEndpoint({
    method: 'GET',
    path: '/assistant/messages',
    summary: 'List the caller’s chat with the assistant, newest first',
    access: 'staff',
    input: pageInputSchema.extend({
      limit: z.coerce.number<number>().int().min(1).max(MAX_ASSISTANT_PAGE_SIZE).default(MAX_ASSISTANT_PAGE_SIZE),
      timeZone: timeZoneSchema.default('UTC'),
    }),
    output: createPageSchema(assistantMessageSchema),
    recordTypes: ['assistant_message', 'document', 'task', 'calendar', 'mail', 'conversation', 'message'],
  }),
  askAssistant: defineEndpoint({
    method: 'POST',
    path: '/assistant/messages',
    summary: 'Send a message to the assistant and get its answers; selection answers an earlier question',
    access: 'staff',
    input: z.object({
      idempotencyKey: idempotencyKeySchema,
      text: createTextSchema(MAX_ASSISTANT_MESSAGE_LENGTH).min(1, 'Type what you need.'),
      timeZone: timeZoneSchema.default('UTC'),
      selection: choiceSelectionSchema.optional(),
    }),
    output: assistantMessageSchema,
    recordTypes: ['assistant_message'],
  }),
  executeAssistantCard: defineEndpoint({
    method: 'POST',
    path: '/assistant/messages/:assistantMessageId/execute',
    summary: 'Run the card of an answer as the caller, once; text replaces the text of a drafted reply',
    access: 'staff',
    input: answerAddressSchema.extend({ text: messageTextSchema.min(1, 'Write your reply.').optional() }),
    output: emptySchema,
    recordTypes: ['assistant_message', 'task', 'mail', 'conversation'],
  }),
  clearAssistantMessages: defineEndpoint({
    method: 'DELETE',
    path: '/assistant/messages',
    summary: 'Delete the caller’s chat with the assistant',
    access: 'staff',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['assistant_message'],
  }),
};
