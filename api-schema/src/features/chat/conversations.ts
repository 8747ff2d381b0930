import { z } from 'zod';

import { messageSchema } from './message';
import { defineEndpoint } from '../../core/endpoint';
import { createTextSchema, emptySchema, idempotencyKeySchema, idSchema, timestampSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';

export const MAX_GROUP_MEMBERS = 2000;
export const MAX_GROUP_TITLE_LENGTH = 80;
export const GROUP_FULL_MESSAGE = 'A group can have up to 2,000 members.';
/** Unread and mention counts stop here; the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;

export const groupTitleSchema = createTextSchema(MAX_GROUP_TITLE_LENGTH).min(1, 'Enter a group name.');

/** A conversation as the caller sees it. */
const conversationSummarySchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  type: z.enum(['direct', 'group']),
  /** Null for a direct chat, which is named after `peerMemberId`. */
  title: z.string().nullable(),
  peerMemberId: idSchema.nullable(),
  hasPartner: z.boolean(),
  isMuted: z.boolean(),
  revision: z.int(),
  /** The latest visible root message or reply. */
  lastMessage: messageSchema.nullable(),
  /** The time of `lastMessage`, or else the time when the caller joined. */
  lastMessageAt: timestampSchema,
  /** Other people's root messages above this are unread. */
  lastReadSequenceNumber: z.int(),
  unreadCount: z.int(),
  /** Unread replies in the threads that the caller follows. */
  unreadReplyCount: z.int(),
  /** Unread root messages and replies that mention the caller. */
  mentionCount: z.int(),
});
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

const conversationSchema = conversationSummarySchema.extend({
  /** Invited and active members, including the caller. */
  memberIds: z.array(idSchema),
  /** Root messages up to this one were read by someone other than the caller. */
  othersReadSequenceNumber: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const conversationFilterSchema = z.enum(['all', 'unread', 'partners']);
export type ConversationFilter = z.infer<typeof conversationFilterSchema>;

const conversationIdSchema = z.object({ conversationId: idSchema });
const memberIdsSchema = z
  .array(idSchema)
  .min(1, 'Choose at least one person.')
  .max(MAX_GROUP_MEMBERS, GROUP_FULL_MESSAGE);

export const conversationEndpoints = {
  listConversations: defineEndpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'List the caller’s conversations by last activity',
    access: 'member',
    input: pageInputSchema.extend({ filter: conversationFilterSchema.default('all') }),
    output: createPageSchema(conversationSummarySchema),
    recordTypes: ['conversation', 'message', 'member'],
  }),
  getUnreadCounts: defineEndpoint({
    method: 'GET',
    path: '/unread-counts',
    summary: 'Count the chats and the followed threads that have something unread',
    access: 'member',
    input: emptySchema,
    output: z.object({ unreadChatCount: z.int(), unreadThreadCount: z.int() }),
    recordTypes: ['conversation', 'message'],
  }),
  getConversation: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId',
    summary: 'Get a conversation with its members',
    access: 'member',
    input: conversationIdSchema,
    output: conversationSchema,
    recordTypes: ['conversation', 'member'],
  }),
  openDirectConversation: defineEndpoint({
    method: 'POST',
    path: '/conversations/direct',
    summary: 'Get the direct chat with a member, creating it if there is none',
    access: 'staff',
    input: z.object({ memberId: idSchema }),
    output: conversationSchema,
    recordTypes: ['conversation'],
  }),
  createGroup: defineEndpoint({
    method: 'POST',
    path: '/conversations',
    summary: 'Create a group of the caller and memberIds',
    access: 'staff',
    input: z.object({
      title: groupTitleSchema,
      memberIds: memberIdsSchema,
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
    output: conversationSchema,
    recordTypes: ['conversation'],
  }),
  renameGroup: defineEndpoint({
    method: 'PATCH',
    path: '/conversations/:conversationId',
    summary: 'Rename a group',
    access: 'staff',
    input: conversationIdSchema.extend({ title: groupTitleSchema }),
    output: conversationSchema,
    recordTypes: ['conversation'],
  }),
  addGroupMembers: defineEndpoint({
    method: 'POST',
    path: '/conversations/:conversationId/members',
    summary: 'Add people to a group; a partner sees only the messages sent afterwards',
    access: 'staff',
    input: conversationIdSchema.extend({ memberIds: memberIdsSchema }),
    output: conversationSchema,
    recordTypes: ['conversation'],
  }),
  removeGroupMember: defineEndpoint({
    method: 'DELETE',
    path: '/conversations/:conversationId/members/:memberId',
    summary: 'Remove someone from a group (staff only), or leave it with the caller’s own memberId',
    access: 'member',
    input: conversationIdSchema.extend({ memberId: idSchema }),
    output: emptySchema,
    recordTypes: ['conversation'],
  }),
  setConversationMuted: defineEndpoint({
    method: 'PUT',
    path: '/conversations/:conversationId/mute',
    summary: 'Mute or unmute a conversation for the caller',
    access: 'member',
    input: conversationIdSchema.extend({ isMuted: z.boolean() }),
    output: conversationSchema,
    recordTypes: ['conversation'],
  }),
};
