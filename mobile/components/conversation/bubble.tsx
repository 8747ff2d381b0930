import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { useCurrentMember } from '@/hooks/use-workspace';
import type { GroupPosition } from '@/lib/chat/timeline-rows';

import { AuthorAvatar, AuthorLabel } from './message-author';
import { useTimelineOptions } from './timeline-context';

interface BubbleProps {
  row: GroupPosition & { authorId: string | null };
  onLongPress?: () => void;
  children: ReactNode;
}

/** The frame of a delivered or queued message. A group has the name on its first bubble and the avatar on its last. */
export function Bubble({ row, onLongPress, children }: BubbleProps): ReactNode {
  const { authorId, isFirstInGroup, isLastInGroup } = row;
  const isOwn = useCurrentMember().id === authorId;
  const isAuthorShown = useTimelineOptions().hasAuthorLabels && !isOwn;

  return (
    <View
      testID="message-row"
      className={clsx(
        'flex-row items-end gap-1.5 px-3',
        isOwn && 'justify-end',
        isFirstInGroup ? 'pt-1' : 'pt-px',
        isLastInGroup ? 'pb-1' : 'pb-px',
      )}
    >
      {isAuthorShown && <View className="w-8">{isLastInGroup && <AuthorAvatar authorId={authorId} />}</View>}
      <Pressable
        // An accessible container would hide the links and buttons inside it from VoiceOver.
        accessible={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onLongPress}
        className={clsx(
          'max-w-[82%] gap-1 rounded-group px-3 py-2 active:opacity-80',
          isOwn ? 'rounded-br-md bg-primary-tint' : 'rounded-bl-md bg-card',
          !isFirstInGroup && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
        )}
      >
        {isAuthorShown && isFirstInGroup && <AuthorLabel authorId={authorId} />}
        {children}
      </Pressable>
    </View>
  );
}

/** Puts `status` beside `children` when it fits, and otherwise under them. */
export function BubbleLine({ status, children }: { status: ReactNode; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-end gap-x-1 gap-y-0.5">
      {children}
      {status && <View className="ml-auto pl-1.5">{status}</View>}
    </View>
  );
}
