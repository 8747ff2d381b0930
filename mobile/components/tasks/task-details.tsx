import type { Task } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentRow } from '@/components/attachments/attachment-row';
import { Badge } from '@/components/ui/badge';
import { ScreenTitle } from '@/components/ui/headers';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useAuthorName } from '@/hooks/use-author-name';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useTaskActions } from '@/hooks/use-task';
import { formatRelativeCalendarDate, getCalendarDate } from '@/lib/format/calendar-dates';
import { formatDateTime } from '@/lib/format/dates';
import { capitalizeText, joinDetails } from '@/lib/format/text';
import { getTaskTypeLabel, isPastDueDate, TASK_PRIORITY_LABELS, TASK_STATUS_LABELS } from '@/lib/tasks/task-labels';
import { useIsOnline } from '@/stores/connection-store';

import { AssigneeRow } from './assignee-row';
import { SourceExcerpt } from './source-excerpt';
import { TaskStatusBadge } from './task-status-badge';

export function TaskDetails({ task }: { task: Task }): ReactNode {
  const { status, dueDate, priority, description } = task;
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const today = getCalendarDate(currentTime);
  const creatorName = useAuthorName(task.creatorId);
  const typeLabel = getTaskTypeLabel(task);
  const { cancelTask } = useTaskActions(task.id);

  return (
    <>
      <View className="gap-2">
        <ScreenTitle title={task.title} />
        <View className="flex-row flex-wrap items-center gap-2">
          {isPastDueDate(task, today) ? <Badge label="Overdue" tone="danger" /> : <TaskStatusBadge status={status} />}
          <Text variant="secondary" color="muted">
            {joinDetails(typeLabel, `Created ${formatDateTime(task.createdAt, currentTime)}`)}
          </Text>
        </View>
      </View>
      <RowGroup>
        {description ? (
          <Text selectable className="px-4 py-3">
            {description}
          </Text>
        ) : null}
        {task.attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} className="px-4 py-2" />
        ))}
      </RowGroup>
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <AssigneeRow task={task} />
        <Row icon="event" title="Due" value={dueDate ? formatRelativeCalendarDate(dueDate, today) : 'No due date'} />
        {priority && <Row icon="outlined-flag" title="Priority" value={TASK_PRIORITY_LABELS[priority]} />}
        <Row icon="edit-note" title="Created by" value={creatorName} />
        {status !== 'open' && (
          <Row
            icon="history"
            title={TASK_STATUS_LABELS[status]}
            value={capitalizeText(formatDateTime(task.statusChangedAt, currentTime))}
          />
        )}
      </RowGroup>
      <TaskSource task={task} />
      {task.allowedActions.includes('cancel') && (
        <RowGroup>
          <Row
            icon="block"
            title={`Cancel ${typeLabel.toLowerCase()}`}
            color="danger"
            isDisabled={!isOnline}
            onPress={cancelTask}
          />
        </RowGroup>
      )}
    </>
  );
}

function TaskSource({ task: { sourceMessageId, sourceExcerpt, sourceChat } }: { task: Task }): ReactNode {
  if (sourceExcerpt === null) return null;
  return (
    <RowGroup
      title="Source message"
      footnote={sourceChat ? undefined : 'You aren’t in this chat, so you see only this excerpt.'}
    >
      <SourceExcerpt text={sourceExcerpt} authorId={sourceChat?.authorId} />
      {sourceChat && (
        <Row
          icon="chat-bubble-outline"
          title={`Open in ${sourceChat.title ?? 'chat'}`}
          onPress={() => router.push(`/chats/${sourceChat.conversationId}?messageId=${sourceMessageId}`)}
        />
      )}
    </RowGroup>
  );
}
