import type { Message, Reaction } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useMessageActions } from '@/hooks/use-message-actions';
import { useCurrentMember } from '@/hooks/use-workspace';

export function ReactionChip({ message, reaction }: { message: Message; reaction: Reaction }): ReactNode {
  const { emoji, memberIds } = reaction;
  const isSelected = memberIds.includes(useCurrentMember().id);
  const { toggleReaction } = useMessageActions(message);
  const { runAction } = useAsyncAction(() => {
    playSelectionHaptic();
    return toggleReaction(emoji);
  });

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={runAction}
      className={clsx(
        'min-w-11 items-center rounded-full px-2 py-[3px] active:opacity-60',
        isSelected ? 'bg-primary-fill' : 'bg-control',
      )}
    >
      <Text variant="secondary" weight="semibold" color={isSelected ? 'on-fill' : 'muted'}>
        {`${emoji} ${memberIds.length}`}
      </Text>
    </Pressable>
  );
}
