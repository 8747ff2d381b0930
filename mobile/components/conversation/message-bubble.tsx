import type { ReactNode } from 'react';

import { MessageLinks } from '@/components/message-links/message-links';
import { Separator } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useChatState } from '@/hooks/use-chat';
import type { MessageRow } from '@/lib/chat/timeline-rows';

import { Bubble, BubbleLine } from './bubble';
import { MessageMedia } from './message-media';
import { MessageStatus } from './message-status';
import { MessageText } from './message-text';
import { ReactionChip } from './reaction-chip';
import { ThreadLink } from './thread-link';
import { useTimelineOptions } from './timeline-context';

export function MessageBubble({ row }: { row: MessageRow }): ReactNode {
  const { message } = row;
  const { isThread, openMenu } = useTimelineOptions();
  const unsentCount = useChatState(({ outbox }) => outbox.filter(({ parentId }) => parentId === message.id).length);
  const hasThreadLink = !isThread && message.replyCount + unsentCount > 0;
  const hasReactions = message.reactions.length > 0;
  const openMessageMenu = message.deleted ? undefined : () => openMenu(message);
  // It ends the bubble's last line, whichever that is.
  const status = <MessageStatus row={row} onPress={openMessageMenu} />;

  return (
    <Bubble row={row} onLongPress={openMessageMenu}>
      <MessageMedia message={message} onLongPress={openMessageMenu} />
      <BubbleLine status={!hasReactions && !hasThreadLink && status}>
        <MessageText text={message.text} mentions={message.mentions} onLongPress={openMessageMenu} />
        {message.deleted && (
          <Text color="muted" className="italic">
            Message deleted
          </Text>
        )}
      </BubbleLine>
      <MessageLinks message={message} onLongPress={openMessageMenu} />
      {hasReactions && (
        <BubbleLine status={!hasThreadLink && status}>
          {message.reactions.map((reaction) => (
            <ReactionChip key={reaction.emoji} message={message} reaction={reaction} />
          ))}
        </BubbleLine>
      )}
      {hasThreadLink && (
        <>
          <Separator inset={0} />
          <BubbleLine status={status}>
            <ThreadLink message={message} unsentCount={unsentCount} />
          </BubbleLine>
        </>
      )}
    </Bubble>
  );
}
