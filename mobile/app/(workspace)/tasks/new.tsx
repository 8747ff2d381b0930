import type { Message } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccessGuard } from '@/components/navigation/access-guard';
import { NewTaskForm } from '@/components/tasks/new-task-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';
import { useColleagueOptions } from '@/hooks/use-colleague-options';
import { useConversation } from '@/hooks/use-conversation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getCalendarDate } from '@/lib/format/calendar-dates';
import {
  type NewTaskParams,
  newTaskParamsSchema,
  suggestAssigneeId,
  suggestDueDate,
  suggestTaskTitle,
} from '@/lib/tasks/task-defaults';

export default function NewTaskScreen(): ReactNode {
  const params = newTaskParamsSchema.parse(useLocalSearchParams());
  const { kind, messageId = '' } = params;
  const messageQuery = useApiQuery('getMessage', { messageId }, { isEnabled: messageId !== '' });
  return (
    <AccessGuard accessLevel="staff">
      {messageId ? (
        <QueryScreen title={`Make ${kind}`} query={messageQuery}>
          {(message) => <MessageTaskForm params={params} message={message} />}
        </QueryScreen>
      ) : (
        <NewTaskForm params={params} />
      )}
    </AccessGuard>
  );
}

/** Fills what `params` leaves open from the message, so that the form needs only its confirm button. */
function MessageTaskForm({ params, message }: { params: NewTaskParams; message: Message }): ReactNode {
  const peerMemberId = useConversation(message.conversationId).data?.peerMemberId ?? null;
  const colleagueIds = useColleagueOptions().map(({ value }) => value);
  const today = getCalendarDate(useCurrentTime());
  const title = params.title ?? suggestTaskTitle(message);
  const assigneeId = params.assigneeId ?? suggestAssigneeId(params.kind, message, peerMemberId, colleagueIds);
  const dueDate = params.dueDate ?? suggestDueDate(message, today);
  return <NewTaskForm params={{ ...params, title, assigneeId, dueDate }} message={message} />;
}
