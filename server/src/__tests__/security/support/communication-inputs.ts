import type { Fixture } from './fixture';
import type { ValidInputs } from './operations';
import { PRIVATE_WORD } from './work-records';

export function buildChatInputs(fixture: Fixture) {
  const { chatFile, earlyMessage, members, sharedChat, sharedMessage } = fixture;
  const { id: messageId, conversationId, sequenceNumber } = fixture.privateMessage;
  const privateDraft = { conversationId, text: 'Hello', idempotencyKey: 'key' };
  const sharedDraft = { ...privateDraft, conversationId: sharedChat.id };
  return {
    'message:send': privateDraft,
    'message:send (shared chat)': sharedDraft,
    typing: { conversationId },
    read: { conversationId, sequenceNumber },
    listConversations: {},
    getUnreadCounts: {},
    getConversation: { conversationId },
    openDirectConversation: { memberId: members.colleague.id },
    createGroup: { title: 'Fair', memberIds: [members.colleague.id] },
    renameGroup: { conversationId, title: 'Fair' },
    addGroupMembers: { conversationId, memberIds: [members.employee.id] },
    removeGroupMember: { conversationId, memberId: members.colleague.id },
    'removeGroupMember (shared chat)': { conversationId: sharedChat.id, memberId: members.owner.id },
    setConversationMuted: { conversationId, isMuted: true },
    listMessages: { conversationId },
    'listMessages (private thread in shared chat)': { conversationId: sharedChat.id, parentId: messageId },
    listChanges: { conversationId, afterRevision: 0 },
    listPinnedMessages: { conversationId },
    listSharedFiles: { conversationId },
    sendMessage: privateDraft,
    'sendMessage (private file to shared chat)': { ...sharedDraft, attachmentIds: [chatFile.id] },
    'sendMessage (reply to early message)': { ...sharedDraft, parentId: earlyMessage.id },
    getMessage: { messageId },
    'getMessage (early message)': { messageId: earlyMessage.id },
    editMessage: { messageId, text: 'Edited' },
    'editMessage (shared chat)': { messageId: sharedMessage.id, text: 'Edited' },
    deleteMessage: { messageId },
    'deleteMessage (shared chat)': { messageId: sharedMessage.id },
    setReaction: { messageId, emoji: '👍', isSelected: true },
    setMessagePinned: { messageId, isPinned: false },
    getMessageReaders: { messageId },
    listThreads: {},
    getThread: { rootId: messageId },
    setThreadFollowed: { rootId: messageId, isFollowing: true },
    markRead: { conversationId, sequenceNumber },
    search: { query: PRIVATE_WORD },
    'search (messages)': { query: PRIVATE_WORD, type: 'message' },
    'search (files)': { query: PRIVATE_WORD, type: 'file' },
    'search (conversations)': { query: PRIVATE_WORD, type: 'conversation' },
    'search (tasks)': { query: PRIVATE_WORD, type: 'task' },
  } satisfies Partial<ValidInputs>;
}

export function buildFileInputs(fixture: Fixture) {
  const attachmentId = fixture.chatFile.id;
  return {
    uploadAttachment: {},
    getAttachment: { attachmentId },
    getOfficeText: { attachmentId },
    downloadThumbnail: { attachmentId: fixture.chatImage.id },
    downloadAttachment: { attachmentId },
    'downloadAttachment (unused upload)': { attachmentId: fixture.unusedFile.id },
    'downloadAttachment (mail)': { attachmentId: fixture.mailFile.id },
    'downloadAttachment (version to sign)': { attachmentId: fixture.fileToSign.id },
    'downloadAttachment (sealed copy)': { attachmentId: fixture.sealedFile.id },
    'downloadAttachment (policy)': { attachmentId: fixture.policy.attachment.id },
  } satisfies Partial<ValidInputs>;
}

export function buildPersonalInputs(fixture: Fixture) {
  const mailItemId = fixture.mailItem.id;
  const timeZone = 'UTC';
  return {
    getInbox: {},
    listNotifications: {},
    markNotificationsRead: {},
    getNotificationSettings: {},
    updateNotificationSetting: { category: 'mentions', channel: 'push', isEnabled: false },
    updateReminderTimeZone: { timeZone },
    getMailbox: {},
    connectMailbox: fixture.mailAccount,
    refreshMailbox: {},
    disconnectMailbox: {},
    listMailItems: {},
    getMailItem: { mailItemId },
    markMailItem: { mailItemId, isRead: true },
    sendMailReply: { mailItemId, text: 'Thanks', idempotencyKey: 'key' },
    listCalendarConnections: {},
    connectCalendar: { protocol: 'ics', address: fixture.calendarAddress, timeZone },
    disconnectCalendar: { connectionId: fixture.calendarConnection.id },
    refreshCalendars: {},
    listCalendarEvents: { firstDay: fixture.today, lastDay: fixture.today, timeZone },
    getCalendarEvent: { eventId: fixture.calendarEvent.id, timeZone },
  } satisfies Partial<ValidInputs>;
}

export function buildAgentInputs(fixture: Fixture) {
  const { assistantAnswer, documents, hrRun, mailItem, mailRun, members } = fixture;
  return {
    getAgentReply: { messageId: hrRun.replyMessageId ?? '' },
    retryAgentRun: { agentRunId: hrRun.id },
    startMailRun: { mailItemId: mailItem.id },
    getMailRun: { mailItemId: mailItem.id },
    registerProposal: { agentRunId: mailRun.id, kind: 'letter', title: 'Letter', ownerId: members.owner.id },
    listDocumentReviews: { documentId: documents.submitted.id },
    listApprovalRisks: {},
    listAssistantMessages: {},
    askAssistant: { text: 'Find the supply agreement', idempotencyKey: 'key' },
    executeAssistantCard: assistantAnswer.address,
    clearAssistantMessages: {},
  } satisfies Partial<ValidInputs>;
}
