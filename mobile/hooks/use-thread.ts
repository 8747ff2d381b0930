import type { Message } from '@paraph/api-schema';

import type { QueryState } from '@/components/ui/query-view';

import { useApiQuery } from './use-api';
import { useLoadedMessage } from './use-chat';
import { type OpenConversation, useConversation } from './use-conversation';
import type { FetchedReadPositions } from './use-timeline-rows';

export interface OpenThread {
  conversation: OpenConversation;
  root: Message;
  /** Undefined until the server has answered. */
  isFollowing: boolean | undefined;
  readPositions: FetchedReadPositions;
}

/** Takes the root from the conversation's timeline when it is there, so that a thread opens at once, and offline. */
export function useThread(conversationId: string, rootId: string): QueryState<OpenThread> {
  const conversationQuery = useConversation(conversationId);
  const { data: thread, error, refetch } = useApiQuery('getThread', { rootId });
  const loadedRoot = useLoadedMessage(conversationId, rootId);
  const conversation = conversationQuery.data;
  const root = loadedRoot && loadedRoot.revision >= (thread?.root.revision ?? 0) ? loadedRoot : thread?.root;
  const readPositions = {
    // Only a followed thread has unread replies.
    lastReadSequenceNumber: thread && (thread.isFollowing ? thread.lastReadSequenceNumber : Infinity),
    othersReadSequenceNumber: thread?.othersReadSequenceNumber,
  };

  return {
    data: conversation && root && { conversation, root, isFollowing: thread?.isFollowing, readPositions },
    error: conversationQuery.error ?? error,
    refetch: () => Promise.all([conversationQuery.refetch(), refetch()]),
  };
}
