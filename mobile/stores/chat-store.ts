import { createStore } from 'zustand/vanilla';

import type { ChatState, ChatStore } from '@/lib/chat/chat-context';

/** Each open workspace has its own store, which only its `ChatEngine` writes. */
export function createChatStore(): ChatStore {
  return createStore<ChatState>(() => ({
    conversations: {},
    outbox: [],
    uploadProgress: {},
    drafts: {},
    stagedFiles: {},
    typingMemberIds: {},
    ownReadPositions: {},
    othersReadPositions: {},
  }));
}
