import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { idSchema, timestampSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema, pageSizeSchema } from '../../core/pagination';
import { attachmentSchema } from '../attachments';
import { messageSchema } from './message';

const revisionParameterSchema = z.coerce.number<number>().int().min(0);

const messagePageSchema = z.object({
  /** In ascending `sequenceNumber` order. */
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
  /** `messages` reflect every change up to this revision, so it can start a revision cursor. */
  revision: z.int(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const conversationChangesSchema = z.object({
  /** Root messages and replies, in ascending `revision` order. */
  messages: z.array(messageSchema),
  throughRevision: z.int(),
  hasMore: z.boolean(),
});
export type ConversationChanges = z.infer<typeof conversationChangesSchema>;

const sharedFileSchema = z.object({
  attachment: attachmentSchema,
  messageId: idSchema,
  parentId: idSchema.nullable(),
  sequenceNumber: z.int(),
  /** The index of `attachment` in its message. */
  position: z.int(),
  createdAt: timestampSchema,
});
export type SharedFile = z.infer<typeof sharedFileSchema>;

export const timelineEndpoints = {
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    summary: 'List root messages, or the replies to parentId: the latest, or those before, after or around a position',
    access: 'member',
    input: z.object({
      conversationId: idSchema,
      parentId: idSchema.optional(),
      beforeSequenceNumber: revisionParameterSchema.optional(),
      afterSequenceNumber: revisionParameterSchema.optional(),
      /** Without `parentId`, the id of a reply centres the page on its root. */
      aroundMessageId: idSchema.optional(),
      limit: pageSizeSchema,
    }),
    output: messagePageSchema,
    recordTypes: ['message'],
  }),
  listChanges: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/changes',
    summary: 'List the messages created or changed after a revision, from one snapshot',
    access: 'member',
    input: z.object({ conversationId: idSchema, afterRevision: revisionParameterSchema, limit: pageSizeSchema }),
    output: conversationChangesSchema,
    recordTypes: ['message'],
  }),
  listPinnedMessages: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/pins',
    summary: 'List pinned messages, newest first',
    access: 'member',
    input: pageInputSchema.extend({ conversationId: idSchema }),
    output: createPageSchema(messageSchema),
    recordTypes: ['message'],
  }),
  listSharedFiles: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/files',
    summary: 'List the files of a conversation, newest first, without voice clips',
    access: 'member',
    input: pageInputSchema.extend({ conversationId: idSchema }),
    output: createPageSchema(sharedFileSchema),
    recordTypes: ['message'],
  }),
};
