import { z } from 'zod';

import { messageSchema } from './message';
import { defineEndpoint } from '../../core/endpoint';
import { idSchema, timestampSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';

const threadSchema = z.object({
  root: messageSchema,
  isFollowing: z.boolean(),
  /** Other people's replies above this are unread. */
  lastReadSequenceNumber: z.int(),
  /** Replies up to this one were read by someone other than the caller. */
  othersReadSequenceNumber: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

const threadSummarySchema = z.object({
  root: messageSchema,
  /** Null in a direct chat, which is named after `peerMemberId`. */
  conversationTitle: z.string().nullable(),
  peerMemberId: idSchema.nullable(),
  lastReply: messageSchema,
  lastReplyAt: timestampSchema,
  unreadCount: z.int(),
  mentionCount: z.int(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const threadEndpoints = {
  listThreads: defineEndpoint({
    method: 'GET',
    path: '/threads',
    summary: 'List the threads that the caller follows, by latest reply',
    access: 'member',
    input: pageInputSchema,
    output: createPageSchema(threadSummarySchema),
    recordTypes: ['conversation', 'message'],
  }),
  getThread: defineEndpoint({
    method: 'GET',
    path: '/threads/:rootId',
    summary: 'Get the root message of a thread and the caller’s read position in it',
    access: 'member',
    input: z.object({ rootId: idSchema }),
    output: threadSchema,
    recordTypes: ['conversation', 'message'],
  }),
  setThreadFollowed: defineEndpoint({
    method: 'PUT',
    path: '/threads/:rootId/follow',
    summary: 'Follow or unfollow a thread; replying or being mentioned follows it again',
    access: 'member',
    input: z.object({ rootId: idSchema, isFollowing: z.boolean() }),
    output: threadSchema,
    recordTypes: ['conversation'],
  }),
};
