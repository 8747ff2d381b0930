import type { Message } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMessageActions } from '@/hooks/use-message-actions';
import { useCurrentMember } from '@/hooks/use-workspace';
import { hasReacted } from '@/lib/chat/reactions';
import { useIsOnline } from '@/stores/connection-store';
import { showErrorToast } from '@/stores/toast-store';

interface ReactionPickerProps {
  message: Message;
  emojis: string[];
  onPicked: () => void;
  onShowMore?: () => void;
}

export function ReactionPicker({ message, emojis, onPicked, onShowMore }: ReactionPickerProps): ReactNode {
  const member = useCurrentMember();
  const { toggleReaction } = useMessageActions(message);

  function pickEmoji(emoji: string): void {
    playSelectionHaptic();
    toggleReaction(emoji).catch(showErrorToast);
    onPicked();
  }

  return (
    <View className="-mx-1 flex-row flex-wrap justify-between gap-y-2">
      {emojis.map((emoji) => (
        <ReactionButton
          key={emoji}
          label={`React with ${emoji}`}
          isSelected={hasReacted(message, emoji, member.id)}
          onPress={() => pickEmoji(emoji)}
        >
          <Text variant="title" weight="regular" allowFontScaling={false}>
            {emoji}
          </Text>
        </ReactionButton>
      ))}
      {onShowMore && (
        <ReactionButton label="More reactions" onPress={onShowMore}>
          <Icon name="add-reaction" size={24} color="foreground" />
        </ReactionButton>
      )}
    </View>
  );
}

interface ReactionButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ReactionButton({ label, isSelected, onPress, children }: ReactionButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={!isOnline}
      onPress={onPress}
      className="w-[16.6%] items-center active:opacity-60"
    >
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full border',
          isSelected ? 'border-primary bg-primary-tint' : 'border-clear bg-nested',
          !isOnline && 'opacity-50',
        )}
      >
        {children}
      </View>
    </Pressable>
  );
}
