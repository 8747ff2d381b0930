import type { Conversation, ConversationSummary, Message } from '@paraph/api-schema';

import type { QueryState } from '@/components/ui/query-view';
import { findListedItem } from '@/lib/queries/find-listed-item';

import { useApiQuery } from './use-api';
import { useLoadedMessage } from './use-chat';
import { useWorkspaceRuntime } from './use-workspace';

export type OpenConversation = ConversationSummary & Partial<Conversation>;

/** Falls back to the row in the Chats list, so that a chat opens at once, and offline, also on its first visit. */
export function useConversation(conversationId: string): QueryState<OpenConversation> {
  const { queryClient } = useWorkspaceRuntime();
  const { data, error, refetch } = useApiQuery('getConversation', { conversationId });
  const listFilters = { queryKey: ['listConversations', {}, 'pages'] };
  const summary = findListedItem<ConversationSummary>(queryClient, listFilters, conversationId);
  return { data: data ?? summary, error, refetch };
}

/** The message that a link names. It is requested only when no loaded timeline has it. */
export function useLinkedMessage(conversationId: string, messageId = ''): Message | undefined {
  const loadedMessage = useLoadedMessage(conversationId, messageId);
  const { data } = useApiQuery('getMessage', { messageId }, { isEnabled: messageId !== '' && !loadedMessage });
  return loadedMessage ?? data;
}
