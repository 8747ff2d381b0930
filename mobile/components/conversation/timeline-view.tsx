import type { Message } from '@paraph/api-schema';
import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { StateMessage } from '@/components/ui/state-message';
import { useTimeline } from '@/hooks/use-timeline';
import { type FetchedReadPositions, useTimelineRows } from '@/hooks/use-timeline-rows';
import type { ChatAddress } from '@/lib/chat/chat-address';

import { MessageList, type MessageListHandle } from './message-list';
import { TimelineSkeleton } from './timeline-skeleton';

export interface TimelineSource {
  readPositions: FetchedReadPositions;
  threadRoot?: Message;
  linkedMessageId?: string;
}

interface TimelineViewProps extends TimelineSource {
  address: ChatAddress;
  listRef: Ref<MessageListHandle>;
}

export function TimelineView({
  address,
  readPositions,
  threadRoot,
  linkedMessageId,
  listRef,
}: TimelineViewProps): ReactNode {
  const timelineState = useTimeline(address, linkedMessageId);
  const rows = useTimelineRows(timelineState, readPositions, threadRoot);
  const { timeline, error, refetch } = timelineState;
  const { anchorId } = timelineState.address;

  // A thread's root and queued messages show before the timeline loads. The key then resets the scroll position.
  if (rows.length > 0) {
    return (
      <MessageList key={timeline ? anchorId : 'loading'} ref={listRef} timelineState={timelineState} rows={rows} />
    );
  }
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow">
      <QueryView query={{ data: timeline, error, refetch }} skeleton={<TimelineSkeleton />}>
        {() => (
          <StateMessage
            icon="waving-hand"
            title="No messages yet"
            description="Say hello, share a file or hold the microphone to record."
          />
        )}
      </QueryView>
    </ScrollView>
  );
}
