import type { Task } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMemberDirectory } from '@/hooks/use-members';
import { useTaskActions } from '@/hooks/use-task';
import { useCurrentMember } from '@/hooks/use-workspace';
import { formatRelativeCalendarDate, getCalendarDate } from '@/lib/format/calendar-dates';
import { getFirstName } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';
import { describeTaskOrigin, getTaskTypeLabel, isPastDueDate } from '@/lib/tasks/task-labels';

/** Aligns a group's separators with the titles of its task rows. */
export const TASK_ROW_INSET = 52;

/** A due date that equals `sectionTitle`, such as "Today", is not repeated in the row. */
export function TaskRow({ task, sectionTitle }: { task: Task; sectionTitle?: string }): ReactNode {
  const directory = useMemberDirectory();
  const today = getCalendarDate(useCurrentTime());
  const isOverdue = isPastDueDate(task, today);
  const origin = describeTaskOrigin(task, useCurrentMember().id, (memberId) =>
    getFirstName(formatMemberName(directory.get(memberId))),
  );
  const dueText = task.dueDate ? formatRelativeCalendarDate(task.dueDate, today) : 'No due date';

  return (
    <View className="flex-row items-stretch">
      <TaskCheckbox task={task} />
      <Pressable
        role="button"
        onPress={() => router.push(`/tasks/${task.id}`)}
        className="flex-1 flex-row items-center gap-3 py-3 pr-4 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="label" color={task.status === 'open' ? 'foreground' : 'muted'} numberOfLines={3}>
            {task.title}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {dueText === sectionTitle ? (
              (origin ?? getTaskTypeLabel(task))
            ) : (
              <>
                <Text
                  variant="secondary"
                  color={isOverdue ? 'danger' : 'muted'}
                  weight={isOverdue ? 'semibold' : 'regular'}
                >
                  {dueText}
                </Text>
                {origin ? ` · ${origin}` : null}
              </>
            )}
          </Text>
        </View>
        {task.sourceMessageId ? <Icon name="chat-bubble-outline" size={18} /> : null}
      </Pressable>
    </View>
  );
}

function TaskCheckbox({ task }: { task: Task }): ReactNode {
  const { completeTask, reopenTask } = useTaskActions(task.id);
  const isOpen = task.status === 'open';
  const { runAction, isPending } = useAsyncAction(isOpen ? completeTask : reopenTask);
  // Shows the requested state while the request is pending.
  const isChecked = isPending ? isOpen : !isOpen;

  if (task.status === 'cancelled') {
    return (
      <View className="w-[52px] items-center justify-center">
        <Icon name="block" size={24} />
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isChecked}
      onPress={runAction}
      className="w-[52px] items-center justify-center active:opacity-60"
    >
      <Icon
        name={isChecked ? 'check-circle' : 'radio-button-unchecked'}
        size={24}
        color={isChecked ? 'success' : 'muted'}
      />
    </Pressable>
  );
}
