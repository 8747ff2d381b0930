import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { AgentMessage } from '@/components/agents/agent-message';
import type { TimelineRow } from '@/lib/chat/timeline-rows';

import { MessageBubble } from './message-bubble';
import { PendingBubble } from './pending-bubble';
import { DaySeparator, RepliesSeparator, UnreadSeparator } from './timeline-separators';

function RowContent({ row }: { row: TimelineRow }): ReactNode {
  switch (row.type) {
    case 'message':
      return row.message.authorKind === 'agent' ? <AgentMessage key={row.id} row={row} /> : <MessageBubble row={row} />;
    case 'pending':
      return <PendingBubble key={row.id} row={row} />;
    case 'day':
      return <DaySeparator timestamp={row.timestamp} />;
    case 'unread':
      return <UnreadSeparator messageCount={row.messageCount} />;
    case 'replies':
      return <RepliesSeparator replyCount={row.replyCount} />;
  }
}

/** Every change of the timeline rebuilds all row objects, so rows are compared by their fields. */
export const TimelineRowView = memo(RowContent, (previous, next) => shallow(previous.row, next.row));
