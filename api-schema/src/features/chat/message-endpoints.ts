import { z } from 'zod';

import { emojiSchema, messageSchema, messageTextSchema, sendMessageInputSchema } from './message';
import { MAX_LISTED_READERS } from './read-position';
import { defineEndpoint } from '../../core/endpoint';
import { idSchema } from '../../core/fields';

const messageIdSchema = z.object({ messageId: idSchema });

export const messageEndpoints = {
  sendMessage: defineEndpoint({
    method: 'POST',
    path: '/conversations/:conversationId/messages',
    summary: 'Send a message, as the socket event message:send does',
    access: 'member',
    input: sendMessageInputSchema,
    output: messageSchema,
    recordTypes: ['message'],
  }),
  getMessage: defineEndpoint({
    method: 'GET',
    path: '/messages/:messageId',
    summary: 'Get one message',
    access: 'member',
    input: messageIdSchema,
    output: messageSchema,
    recordTypes: ['message'],
  }),
  editMessage: defineEndpoint({
    method: 'PATCH',
    path: '/messages/:messageId',
    summary: 'Change the text of the caller’s own message within 24 hours',
    access: 'member',
    input: messageIdSchema.extend({ text: messageTextSchema }),
    output: messageSchema,
    recordTypes: ['message'],
  }),
  deleteMessage: defineEndpoint({
    method: 'DELETE',
    path: '/messages/:messageId',
    summary: 'Erase the content of the caller’s own message within 24 hours',
    access: 'member',
    input: messageIdSchema,
    output: messageSchema,
    recordTypes: ['message'],
  }),
  setReaction: defineEndpoint({
    method: 'PUT',
    path: '/messages/:messageId/reaction',
    summary: 'Add or remove one of the caller’s reactions',
    access: 'member',
    input: messageIdSchema.extend({ emoji: emojiSchema, isSelected: z.boolean() }),
    output: messageSchema,
    recordTypes: ['message'],
  }),
  setMessagePinned: defineEndpoint({
    method: 'PUT',
    path: '/messages/:messageId/pin',
    summary: 'Pin or unpin a message for everyone in the conversation',
    access: 'member',
    input: messageIdSchema.extend({ isPinned: z.boolean() }),
    output: messageSchema,
    recordTypes: ['message'],
  }),
  getMessageReaders: defineEndpoint({
    method: 'GET',
    path: '/messages/:messageId/readers',
    summary: `Count the members, other than its author, who have read a message, and list up to ${MAX_LISTED_READERS}`,
    access: 'member',
    input: messageIdSchema,
    output: z.object({ readerCount: z.int(), memberIds: z.array(idSchema) }),
    recordTypes: ['message'],
  }),
};
