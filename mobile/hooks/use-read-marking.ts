import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ChatAddress } from '@/lib/chat/chat-address';
import type { TimelineRow } from '@/lib/chat/timeline-rows';

import { useChatEngine } from './use-chat';

/** Returns a function that takes the visible rows. They are marked read once no other screen or app is in front. */
export function useReadMarking({ conversationId, parentId }: ChatAddress): (visibleRows: TimelineRow[]) => void {
  const { readPositions } = useChatEngine();
  const isFocused = useIsFocused();
  const [sequenceNumber, setSequenceNumber] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    function markRead(): void {
      if (AppState.currentState !== 'background') readPositions.markRead({ conversationId, parentId }, sequenceNumber);
    }
    markRead();
    const appStateSubscription = AppState.addEventListener('change', markRead);
    return () => appStateSubscription.remove();
  }, [conversationId, isFocused, parentId, readPositions, sequenceNumber]);

  return (visibleRows) => {
    const lastRow = visibleRows.findLast((row) => row.type === 'message');
    if (lastRow && lastRow.message.sequenceNumber > sequenceNumber) setSequenceNumber(lastRow.message.sequenceNumber);
  };
}
