import type { Inbox } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventRow } from '@/components/calendar/event-row';
import { DocumentRow } from '@/components/documents/document-row';
import { SignatureTaskRow } from '@/components/signing/signature-task-row';
import { TASK_ROW_INSET, TaskRow } from '@/components/tasks/task-row';
import { ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useUnreadChatCount } from '@/hooks/use-inbox';
import { describeDocument } from '@/lib/documents/document-labels';

import { ApprovalsCard } from './approvals-card';
import { CountTile } from './count-tile';

const MAX_UPCOMING_EVENTS = 2;

export function InboxContent({ inbox }: { inbox: Inbox }): ReactNode {
  const { pendingApprovals, returnedDocuments, waitingSignatures, openTasks, todayEvents } = inbox;
  const unreadChatCount = useUnreadChatCount();
  const currentTime = useCurrentTime();
  const upcomingEvents = todayEvents.filter(({ end, isAllDay }) => !isAllDay && Date.parse(end) > currentTime);

  return (
    <>
      <ApprovalsCard {...pendingApprovals} />
      <View className="flex-row gap-2">
        <CountTile label="Unread chats" count={unreadChatCount} icon="forum" tone="info" href="/chats" />
        <CountTile label="Events today" count={todayEvents.length} icon="event" tone="agent" href="/calendar" />
        <CountTile label="Open tasks" count={openTasks.count} icon="task-alt" tone="success" href="/tasks" />
      </View>
      <RowGroup title="Up next" separatorInset={ROW_INSETS.tile}>
        {upcomingEvents.slice(0, MAX_UPCOMING_EVENTS).map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
      <RowGroup title="To sign" separatorInset={ROW_INSETS.tile}>
        {waitingSignatures.map((task) => (
          <SignatureTaskRow key={task.id} task={task} />
        ))}
      </RowGroup>
      <RowGroup title="Returned to you" separatorInset={ROW_INSETS.tile}>
        {returnedDocuments.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            subtitle={describeDocument(document, 'Needs your changes')}
          />
        ))}
      </RowGroup>
      <RowGroup title="Your tasks" separatorInset={TASK_ROW_INSET}>
        {openTasks.items.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </RowGroup>
    </>
  );
}
