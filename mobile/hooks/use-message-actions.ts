import type { Message } from '@paraph/api-schema';
import { router } from 'expo-router';

import { hasReacted } from '@/lib/chat/reactions';

import { useChatEngine } from './use-chat';
import { useCurrentMember, useWorkspaceRuntime } from './use-workspace';

interface MessageActions {
  openThread(): void;
  toggleReaction(emoji: string): Promise<void>;
  togglePin(): Promise<void>;
  editText(text: string): Promise<void>;
  deleteMessage(): Promise<void>;
}

/** The timeline changes only after the server has accepted an action. */
export function useMessageActions(message: Message): MessageActions {
  const { api } = useWorkspaceRuntime();
  const engine = useChatEngine();
  const member = useCurrentMember();
  const { id: messageId, conversationId } = message;

  async function applyResponse(response: Promise<Message>): Promise<void> {
    engine.receiveMessage(await response);
  }

  return {
    openThread: () => router.push(`/chats/${conversationId}/threads/${messageId}`),
    toggleReaction: (emoji) =>
      applyResponse(api.setReaction({ messageId, emoji, isSelected: !hasReacted(message, emoji, member.id) })),
    togglePin: () => applyResponse(api.setMessagePinned({ messageId, isPinned: message.pinnedAt === null })),
    editText: (text) => applyResponse(api.editMessage({ messageId, text })),
    deleteMessage: () => applyResponse(api.deleteMessage({ messageId })),
  };
}
