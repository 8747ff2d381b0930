import { ignoreError } from '@/lib/errors';
import type { KeyValueStore } from '@/lib/storage/key-value-store';

import type { SyncedConversation, Timeline } from './timeline';

const FORMAT_VERSION = 1;
const MAX_CACHED_MESSAGES = 200;
const MAX_CACHED_THREADS = 10;
const MAX_CACHED_CHARACTERS = 160_000;

type StoredConversation = SyncedConversation & { version: number };

function getCacheKey(conversationId: string): string {
  return `timeline/${conversationId}`;
}

/** Keeps the latest `messageLimit` messages of the conversation and of each of its most recently loaded threads. */
export function trimConversation(
  conversation: SyncedConversation,
  messageLimit = MAX_CACHED_MESSAGES,
): SyncedConversation {
  const latestTimelines = conversation.timelines.filter(({ anchorId }) => anchorId === null);
  const timelines = [
    ...latestTimelines.filter(({ parentId }) => parentId === null),
    ...latestTimelines.filter(({ parentId }) => parentId !== null).slice(-MAX_CACHED_THREADS),
  ];
  return { ...conversation, timelines: timelines.map((timeline) => trimTimeline(timeline, messageLimit)) };
}

function trimTimeline(timeline: Timeline, messageLimit: number): Timeline {
  if (timeline.messages.length <= messageLimit) return timeline;
  return { ...timeline, messages: timeline.messages.slice(-messageLimit), hasOlder: true };
}

function trimToRowSize(conversation: SyncedConversation, messageLimit = MAX_CACHED_MESSAGES): SyncedConversation {
  const trimmedConversation = trimConversation(conversation, messageLimit);
  const isWithinLimit = JSON.stringify(trimmedConversation).length <= MAX_CACHED_CHARACTERS;
  if (isWithinLimit || messageLimit === 1) return trimmedConversation;
  return trimToRowSize(trimmedConversation, Math.ceil(messageLimit / 2));
}

export async function readCachedConversation(
  cache: KeyValueStore,
  conversationId: string,
): Promise<SyncedConversation | undefined> {
  const stored = await cache.readValue<StoredConversation>(getCacheKey(conversationId)).catch(ignoreError);
  return stored?.version === FORMAT_VERSION ? { revision: stored.revision, timelines: stored.timelines } : undefined;
}

/** Deletes the row when `conversation` is undefined. */
export function writeCachedConversation(
  cache: KeyValueStore,
  conversationId: string,
  conversation: SyncedConversation | undefined,
): Promise<void> {
  if (!conversation) return cache.deleteValue(getCacheKey(conversationId));
  const stored: StoredConversation = { version: FORMAT_VERSION, ...trimToRowSize(conversation) };
  return cache.writeValue(getCacheKey(conversationId), stored);
}
