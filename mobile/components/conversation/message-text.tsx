import type { Mention } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { openLink } from '@/components/ui/open-link';
import { Text } from '@/components/ui/text';
import { splitMessageText, type MessageSegment } from '@/lib/chat/text-segments';

interface MessageTextProps {
  text: string;
  mentions?: Mention[];
  /** A link takes the touch from the bubble, so it repeats the bubble's handler. */
  onLongPress?: () => void;
}

export function MessageText({ text, mentions, onLongPress }: MessageTextProps): ReactNode {
  function renderSegment(segment: MessageSegment, index: number): ReactNode {
    switch (segment.type) {
      case 'text':
        return segment.text;
      case 'mention':
        return (
          <Text key={index} weight="semibold" color="primary">
            {segment.text}
          </Text>
        );
      case 'link':
        return (
          <Text
            key={index}
            role="link"
            color="primary"
            className="underline"
            onPress={() => openLink(segment.url)}
            onLongPress={onLongPress}
          >
            {segment.text}
          </Text>
        );
    }
  }

  if (text === '') return null;
  return <Text className="max-w-full">{splitMessageText(text, mentions ?? []).map(renderSegment)}</Text>;
}
