import type { Message, MessageLink } from '@paraph/api-schema';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DocumentStateBadge } from '@/components/documents/document-state-badge';
import { TaskStatusBadge } from '@/components/tasks/task-status-badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { useAuthorName } from '@/hooks/use-author-name';
import { useMessageLinks } from '@/hooks/use-message-links';
import { useCurrentMember } from '@/hooks/use-workspace';
import { joinDetails } from '@/lib/format/text';
import { TASK_KIND_LABELS } from '@/lib/tasks/task-labels';

import { ProcessCard } from './process-card';

/** A chip for each task and document made from `message`, and a card for each process. */
export function MessageLinks({ message, onLongPress }: { message: Message; onLongPress?: () => void }): ReactNode {
  const links = useMessageLinks(message);
  const isOwnMessage = useCurrentMember().id === message.authorId;
  return links?.map((link) => (
    <Pressable
      key={link.id}
      role="button"
      onPress={() => openLink(link)}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      className={clsx('-mx-1 rounded-field active:opacity-60', isOwnMessage ? 'bg-card' : 'bg-nested')}
    >
      <LinkContent link={link} />
    </Pressable>
  ));
}

function openLink({ task, document }: MessageLink): void {
  if (task) router.push(`/tasks/${task.id}`);
  if (document) router.push(`/documents/${document.id}`);
}

function LinkContent({ link: { process, task, document } }: { link: MessageLink }): ReactNode {
  if (process) return <ProcessCard process={process} />;
  if (task) return <TaskChip task={task} />;
  return (
    document && (
      <LinkChip icon="description" label={document.title} badge={<DocumentStateBadge state={document.state} />} />
    )
  );
}

function TaskChip({ task }: { task: NonNullable<MessageLink['task']> }): ReactNode {
  const label = joinDetails(TASK_KIND_LABELS[task.kind], useAuthorName(task.assigneeId));
  const icon = task.kind === 'task' ? 'task-alt' : 'assignment-ind';
  return <LinkChip icon={icon} label={label} badge={<TaskStatusBadge status={task.status} />} />;
}

function LinkChip({ icon, label, badge }: { icon: IconName; label: string; badge: ReactNode }): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-2.5 py-1.5">
      <Icon name={icon} size={18} />
      <Text variant="secondary" weight="medium" numberOfLines={2} className="shrink grow">
        {label}
      </Text>
      {badge}
    </View>
  );
}
