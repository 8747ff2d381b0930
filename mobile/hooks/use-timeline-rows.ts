import type { Message } from '@paraph/api-schema';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getAddressKey, isSameAddress } from '@/lib/chat/chat-address';
import { buildTimelineRows, type TimelineRow } from '@/lib/chat/timeline-rows';

import { useChatEngine, useChatState } from './use-chat';
import { useFirstDefined } from './use-first-defined';
import type { TimelineState } from './use-timeline';
import { useCurrentMember } from './use-workspace';

const EMPTY_TIMELINE = { messages: [], hasOlder: false, hasNewer: false };

/** From `Conversation` or `Thread`. Events may have advanced both positions since. */
export interface FetchedReadPositions {
  lastReadSequenceNumber?: number;
  othersReadSequenceNumber?: number;
}

export function useTimelineRows(
  { address, timeline, initialRevision }: TimelineState,
  readPositions: FetchedReadPositions,
  threadRoot: Message | undefined,
): TimelineRow[] {
  const { store } = useChatEngine();
  const member = useCurrentMember();
  const addressKey = getAddressKey(address);
  const outboxEntries = useChatState(
    useShallow(({ outbox }) => outbox.filter((entry) => isSameAddress(entry, address))),
  );
  const othersReadPosition = useChatState(({ othersReadPositions }) => othersReadPositions[addressKey] ?? 0);
  // Both are fixed on opening, so that the new-messages marker stays while the messages are marked read.
  const [localReadPosition] = useState(() => store.getState().ownReadPositions[addressKey] ?? 0);
  const fetchedReadPosition = useFirstDefined(readPositions.lastReadSequenceNumber) ?? Infinity;

  return buildTimelineRows({
    memberId: member.id,
    timeline: timeline ?? EMPTY_TIMELINE,
    threadRoot,
    outboxEntries,
    unreadRange: { after: Math.max(localReadPosition, fetchedReadPosition), through: initialRevision ?? Infinity },
    othersReadPosition: Math.max(othersReadPosition, readPositions.othersReadSequenceNumber ?? 0),
  });
}
