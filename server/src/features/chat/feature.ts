import { endpoints, readInputSchema, sendMessageInputSchema, typingInputSchema } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';
import { defineSocketHandler } from '#infrastructure/realtime/socket-handler';

import { getConversation, listConversations } from './conversation-queries';
import { deleteMessage, editMessage } from './edit-message';
import { addGroupMembers, createGroup, removeGroupMember, renameGroup } from './groups';
import { listChanges } from './list-changes';
import { getMessage, listMessages } from './list-messages';
import { listSharedFiles } from './list-shared-files';
import { markIdleMemberships, markIdleMembershipsJob } from './mark-idle-memberships';
import { setConversationMuted } from './mute-conversation';
import { openDirectConversation } from './open-direct-conversation';
import { listPinnedMessages, setMessagePinned } from './pins';
import { setReaction } from './reactions';
import { getMessageReaders, markRead } from './read-positions';
import { relayTyping } from './relay-typing';
import { sendMessage } from './send-message';
import { getThread, listThreads, setThreadFollowed } from './threads';
import { getUnreadCounts } from './unread-counts';

export const chatFeature: Feature = {
  routes: [
    defineRoute(endpoints.listConversations, listConversations),
    defineRoute(endpoints.getUnreadCounts, getUnreadCounts),
    defineRoute(endpoints.getConversation, getConversation),
    defineRoute(endpoints.openDirectConversation, openDirectConversation),
    defineRoute(endpoints.createGroup, createGroup),
    defineRoute(endpoints.renameGroup, renameGroup),
    defineRoute(endpoints.addGroupMembers, addGroupMembers),
    defineRoute(endpoints.removeGroupMember, removeGroupMember),
    defineRoute(endpoints.setConversationMuted, setConversationMuted),
    defineRoute(endpoints.listMessages, listMessages),
    defineRoute(endpoints.listChanges, listChanges),
    defineRoute(endpoints.listPinnedMessages, listPinnedMessages),
    defineRoute(endpoints.listSharedFiles, listSharedFiles),
    defineRoute(endpoints.sendMessage, sendMessage),
    defineRoute(endpoints.getMessage, getMessage),
    defineRoute(endpoints.editMessage, editMessage),
    defineRoute(endpoints.deleteMessage, deleteMessage),
    defineRoute(endpoints.setReaction, setReaction),
    defineRoute(endpoints.setMessagePinned, setMessagePinned),
    defineRoute(endpoints.getMessageReaders, getMessageReaders),
    defineRoute(endpoints.listThreads, listThreads),
    defineRoute(endpoints.getThread, getThread),
    defineRoute(endpoints.setThreadFollowed, setThreadFollowed),
    defineRoute(endpoints.markRead, markRead),
  ],
  socketHandlers: [
    defineSocketHandler('message:send', sendMessageInputSchema, sendMessage),
    defineSocketHandler('typing', typingInputSchema, relayTyping),
    defineSocketHandler('read', readInputSchema, markRead),
  ],
  jobHandlers: [defineJobHandler(markIdleMembershipsJob, markIdleMemberships)],
};
