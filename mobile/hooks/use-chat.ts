import type { Message } from '@paraph/api-schema';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { type ChatAddress, getAddressKey } from '@/lib/chat/chat-address';
import type { ChatState } from '@/lib/chat/chat-context';
import type { ChatEngine } from '@/lib/chat/chat-engine';
import { findMessage } from '@/lib/chat/timeline';
import { formatTypingStatus } from '@/lib/chat/typing';

import { useMemberDirectory } from './use-members';

export const ChatEngineContext = createContext<ChatEngine | null>(null);

export function useChatEngine(): ChatEngine {
  const engine = use(ChatEngineContext);
  if (!engine) throw new Error('useChatEngine was called outside ChatProvider');
  return engine;
}

export function useChatState<TValue>(selectValue: (state: ChatState) => TValue): TValue {
  return useStore(useChatEngine().store, selectValue);
}

/** Empty when there is no draft. */
export function useDraft(address: ChatAddress): string {
  return useChatState(({ drafts }) => drafts[getAddressKey(address)] ?? '');
}

export function useLoadedMessage(conversationId: string, messageId: string | undefined): Message | undefined {
  return useChatState(({ conversations }) =>
    messageId ? findMessage(conversations[conversationId], messageId) : undefined,
  );
}

export function useTypingStatus(address: ChatAddress): string | null {
  const directory = useMemberDirectory();
  const memberIds = useChatState(({ typingMemberIds }) => typingMemberIds[getAddressKey(address)]);
  return formatTypingStatus(memberIds?.map((memberId) => directory.get(memberId)?.displayName ?? 'Someone') ?? []);
}
