import type { ConversationChanges, Message, MessagePage } from '@paraph/api-schema';

import type { ChatAddress } from './chat-address';

export interface TimelineKey {
  parentId: string | null;
  /** The linked message that the timeline was opened around; null for the timeline of the latest messages. */
  anchorId: string | null;
}

export type TimelineAddress = ChatAddress & TimelineKey;

/** A contiguous range of root messages, or of one thread's replies, in ascending `sequenceNumber` order. */
export type Timeline = TimelineKey & Omit<MessagePage, 'revision'>;

export interface SyncedConversation {
  /** The cursor: every timeline reflects all changes up to this revision, and possibly some later ones. */
  revision: number;
  timelines: Timeline[];
}

/** Empty for the first page of a timeline. */
export interface PageBoundary {
  beforeSequenceNumber?: number;
  afterSequenceNumber?: number;
}

function hasTimelineKey(first: TimelineKey, second: TimelineKey): boolean {
  return first.parentId === second.parentId && first.anchorId === second.anchorId;
}

export function findTimeline(conversation: SyncedConversation | undefined, key: TimelineKey): Timeline | undefined {
  return conversation?.timelines.find((timeline) => hasTimelineKey(timeline, key));
}

export function findMessage(conversation: SyncedConversation | undefined, messageId: string): Message | undefined {
  for (const { messages } of conversation?.timelines ?? []) {
    const message = messages.findLast(({ id }) => id === messageId);
    if (message) return message;
  }
  return undefined;
}

/** Shows `message` at once, but advances the cursor only when no revision is missing before it. */
export function applyEvent(conversation: SyncedConversation, message: Message): SyncedConversation {
  return applyChanges(conversation, message.revision - 1, { messages: [message], throughRevision: message.revision });
}

export function applyChanges(
  conversation: SyncedConversation,
  afterRevision: number,
  { messages, throughRevision }: Omit<ConversationChanges, 'hasMore'>,
): SyncedConversation {
  const hasGap = afterRevision > conversation.revision;
  return {
    revision: hasGap ? conversation.revision : Math.max(conversation.revision, throughRevision),
    timelines: conversation.timelines.map((timeline) => applyMessages(timeline, messages)),
  };
}

/**
 * A page that is older than the cursor lacks changes that were skipped while its messages were not loaded, so the
 * cursor moves back to `page.revision` and the next catch-up repeats them.
 */
export function applyPage(
  conversation: SyncedConversation | undefined,
  { parentId, anchorId }: TimelineKey,
  boundary: PageBoundary,
  page: MessagePage,
): SyncedConversation {
  const { revision, ...range } = page;
  const timelines = conversation?.timelines ?? [];
  const loadedTimeline = findTimeline(conversation, { parentId, anchorId });
  return {
    revision: Math.min(conversation?.revision ?? revision, revision),
    timelines: loadedTimeline
      ? timelines.map((timeline) => (timeline === loadedTimeline ? extendTimeline(timeline, boundary, page) : timeline))
      : [...timelines, { parentId, anchorId, ...range }],
  };
}

/** Ignores a page that is no longer adjacent to `timeline`, which would leave a hole. */
function extendTimeline(timeline: Timeline, boundary: PageBoundary, page: MessagePage): Timeline {
  const { beforeSequenceNumber, afterSequenceNumber } = boundary;
  if (beforeSequenceNumber && beforeSequenceNumber === timeline.messages[0]?.sequenceNumber) {
    return { ...timeline, messages: [...page.messages, ...timeline.messages], hasOlder: page.hasOlder };
  }
  if (afterSequenceNumber && afterSequenceNumber === timeline.messages.at(-1)?.sequenceNumber) {
    return { ...timeline, messages: [...timeline.messages, ...page.messages], hasNewer: page.hasNewer };
  }
  return timeline;
}

function applyMessages(timeline: Timeline, incomingMessages: Message[]): Timeline {
  const messages = incomingMessages
    .filter((message) => isInRange(timeline, message))
    .reduce(upsertMessage, timeline.messages);
  return messages === timeline.messages ? timeline : { ...timeline, messages };
}

function isInRange({ parentId, messages, hasOlder, hasNewer }: Timeline, message: Message): boolean {
  const lowerBound = hasOlder ? (messages[0]?.sequenceNumber ?? 0) : 0;
  const upperBound = hasNewer ? (messages.at(-1)?.sequenceNumber ?? 0) : Infinity;
  return message.parentId === parentId && message.sequenceNumber >= lowerBound && message.sequenceNumber <= upperBound;
}

function upsertMessage(messages: Message[], message: Message): Message[] {
  const index = messages.findLastIndex(({ sequenceNumber }) => sequenceNumber < message.sequenceNumber) + 1;
  const storedCopy = messages[index]?.id === message.id ? messages[index] : undefined;
  if (storedCopy && storedCopy.revision >= message.revision) return messages;
  return [...messages.slice(0, index), message, ...messages.slice(storedCopy ? index + 1 : index)];
}
