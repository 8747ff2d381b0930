import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { useCurrentMember } from '@/hooks/use-workspace';
import type { MessageRow } from '@/lib/chat/timeline-rows';
import { formatTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

import { useTimelineOptions } from './timeline-context';

/** The time, marks and read receipt. */
export function MessageStatus({ row, onPress }: { row: MessageRow; onPress?: () => void }): ReactNode {
  const { message, isReadByOthers } = row;
  // A thread's read position says nothing about its root, which is read in the conversation.
  const isThreadRoot = useTimelineOptions().isThread && message.parentId === null;
  const hasReceipt = useCurrentMember().id === message.authorId && !message.deleted && !isThreadRoot;
  const isEdited = message.editedAt !== null && !message.deleted;
  const isPinned = message.pinnedAt !== null;
  const time = formatTime(message.createdAt);
  const receipt = isReadByOthers ? 'Read' : 'Sent';
  const description = joinDetails(time, isEdited && 'Edited', isPinned && 'Pinned', hasReceipt && receipt);

  return (
    <StatusButton description={description} onPress={onPress}>
      {isPinned && <Icon name="push-pin" size={12} />}
      {isEdited && (
        <Text variant="caption" color="muted">
          edited
        </Text>
      )}
      <Text variant="caption" color="muted">
        {time}
      </Text>
      {hasReceipt &&
        (isReadByOthers ? <Icon name="done-all" size={15} color="primary" /> : <Icon name="done" size={15} />)}
    </StatusButton>
  );
}

interface StatusButtonProps {
  description: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A bubble's status also opens its menu, for those who cannot long-press. */
export function StatusButton({ description, onPress, children }: StatusButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(description, 'Message actions')}
      disabled={!onPress}
      hitSlop={14}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={onPress}
      onLongPress={onPress}
      className="flex-row items-center gap-1 active:opacity-60"
    >
      {children}
    </Pressable>
  );
}
