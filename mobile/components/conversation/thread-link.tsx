import { getMentionedAgents, type Message } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMessageActions } from '@/hooks/use-message-actions';
import { formatCount, joinDetails } from '@/lib/format/text';

export function ThreadLink({ message, unsentCount }: { message: Message; unsentCount: number }): ReactNode {
  const { openThread } = useMessageActions(message);
  const { replyCount } = message;
  const hasAgentAnswer = replyCount > 0 && getMentionedAgents(message.mentions).length > 0;
  return (
    <Pressable
      role="button"
      hitSlop={{ top: 12, bottom: 12, left: 12 }}
      onPress={openThread}
      className="max-w-full grow flex-row items-center gap-1.5 active:opacity-60"
    >
      <Icon name="subdirectory-arrow-right" size={16} color="primary" />
      <Text variant="secondary" weight="semibold" color="primary" className="shrink pt-0.5">
        {joinDetails(
          hasAgentAnswer && 'See the agent’s answer',
          replyCount > 0 && formatCount(replyCount, 'reply', 'replies'),
          unsentCount > 0 && `${unsentCount} unsent`,
        )}
      </Text>
    </Pressable>
  );
}
