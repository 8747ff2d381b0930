import type { Message, MessagePage } from '@paraph/api-schema';

export const MEMBER_ID = 'member-self';
export const COLLEAGUE_ID = 'member-colleague';
export const CONVERSATION_ID = 'conversation-1';
export const ADDRESS = { conversationId: CONVERSATION_ID, parentId: null };
export const LATEST_TIMELINE = { ...ADDRESS, anchorId: null };

export function createMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  return {
    ...ADDRESS,
    id: `message-${sequenceNumber}`,
    sequenceNumber,
    revision: sequenceNumber,
    authorId: COLLEAGUE_ID,
    authorKind: 'member',
    idempotencyKey: null,
    text: `Message ${sequenceNumber}`,
    mentions: [],
    attachmentIds: [],
    attachments: [],
    voiceDurationSec: null,
    voiceWaveform: null,
    reactions: [],
    replyCount: 0,
    pinnedAt: null,
    createdAt: '2027-01-08T09:00:00.000Z',
    editedAt: null,
    deleted: false,
    ...overrides,
  };
}

/** The messages with sequence numbers `first` to `last`, inclusive. */
export function createMessages(first: number, last: number, overrides: Partial<Message> = {}): Message[] {
  return Array.from({ length: last - first + 1 }, (_value, index) => createMessage(first + index, overrides));
}

export function createPage(messages: Message[], overrides: Partial<MessagePage> = {}): MessagePage {
  return { messages, hasOlder: false, hasNewer: false, revision: messages.at(-1)?.revision ?? 0, ...overrides };
}
