import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ChatAddress } from '@/lib/chat/chat-address';

import { useChatEngine } from './use-chat';

/** Marks messages up to `sequenceNumber` as read, but not while another screen or app is in front. */
export function useReadMarking({ conversationId, parentId }: ChatAddress, sequenceNumber: number): void {
  const { readPositions } = useChatEngine();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    function markRead(): void {
      if (AppState.currentState !== 'background') readPositions.markRead({ conversationId, parentId }, sequenceNumber);
    }
    markRead();
    const appStateSubscription = AppState.addEventListener('change', markRead);
    return () => appStateSubscription.remove();
  }, [conversationId, isFocused, parentId, readPositions, sequenceNumber]);
}
