import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ChatAddress } from '@/lib/chat/chat-address';
import { findTimeline, type Timeline, type TimelineAddress } from '@/lib/chat/timeline';
import { showErrorToast } from '@/stores/toast-store';

import { useChatEngine, useChatState } from './use-chat';
import { useFirstDefined } from './use-first-defined';
import { useQueryState } from './use-query-state';

export interface TimelineState {
  address: TimelineAddress;
  timeline: Timeline | undefined;
  /** The cursor after the screen's first catch-up. */
  initialRevision: number | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Leaves the linked message for the latest messages. */
  clearAnchor: () => void;
}

export function useTimeline({ conversationId, parentId }: ChatAddress, linkedMessageId?: string): TimelineState {
  const { store, timelines } = useChatEngine();
  const [clearedAnchorId, setClearedAnchorId] = useState<string | null>(null);
  const anchorId = linkedMessageId && linkedMessageId !== clearedAnchorId ? linkedMessageId : null;
  const address = { conversationId, parentId, anchorId };
  const timeline = useChatState(({ conversations }) => findTimeline(conversations[conversationId], address));

  useEffect(
    () => timelines.retainTimeline({ conversationId, parentId, anchorId }),
    [anchorId, conversationId, parentId, timelines],
  );

  function clearAnchor(): void {
    setClearedAnchorId(anchorId);
  }

  /** When only the linked message is unavailable, the latest messages are shown in its place. */
  function handleLoadError(loadError: unknown): void {
    if (!anchorId || findTimeline(store.getState().conversations[conversationId], address)) throw loadError;
    showErrorToast(loadError);
    clearAnchor();
  }

  const queryKey = ['timeline', address];
  const result = useQuery({
    queryKey,
    async queryFn() {
      await timelines.loadTimeline(address).catch(handleLoadError);
      return store.getState().conversations[conversationId]?.revision ?? 0;
    },
    gcTime: 0,
    staleTime: 0,
    meta: { isPersisted: false },
  });
  const { data, error, refetch } = useQueryState(queryKey, result);

  return { address, timeline, initialRevision: useFirstDefined(data), error, refetch, clearAnchor };
}
