import type { AssistantMessage } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BuiltInLabel } from '@/components/agents/built-in-label';
import { BubbleLine } from '@/components/conversation/bubble';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { formatTime } from '@/lib/format/dates';

import { AnswerView, type AnswerViewProps } from './answer-view';

interface AnsweredMessageProps extends Pick<AnswerViewProps, 'onChoose'> {
  message: AssistantMessage;
}

export function AnsweredMessage({ message, onChoose }: AnsweredMessageProps): ReactNode {
  return (
    <MessageLayout text={message.text} statusText={formatTime(message.createdAt)}>
      {message.answers.map((answer, answerIndex) => (
        <AnswerView
          key={answerIndex}
          answer={answer}
          address={{ assistantMessageId: message.id, answerIndex }}
          onChoose={onChoose}
        />
      ))}
      {message.modelStatus === 'failed' && <BuiltInLabel />}
    </MessageLayout>
  );
}

export function PendingMessage({ text }: { text: string }): ReactNode {
  return (
    <MessageLayout text={text} statusText="Sending…">
      <Skeleton className="gap-2.5 py-1">
        <SkeletonBlock className="h-3 w-11/12 rounded-full" />
        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
      </Skeleton>
    </MessageLayout>
  );
}

interface MessageLayoutProps {
  text: string;
  statusText: string;
  /** The content of the assistant's reply. */
  children: ReactNode;
}

function MessageLayout({ text, statusText, children }: MessageLayoutProps): ReactNode {
  const status = (
    <Text variant="caption" color="muted">
      {statusText}
    </Text>
  );
  return (
    <View testID="assistant-message" className="gap-2 px-3 py-2">
      <View className="max-w-[82%] self-end rounded-group rounded-br-md bg-primary-tint px-3 py-2">
        <BubbleLine status={status}>
          <Text selectable className="shrink">
            {text}
          </Text>
        </BubbleLine>
      </View>
      <Card className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <View className="h-7 w-7 items-center justify-center rounded-badge bg-agent-tint">
            <Icon name="auto-awesome" size={16} color="agent" />
          </View>
          <Text variant="secondary" weight="semibold">
            Assistant
          </Text>
        </View>
        {children}
      </Card>
    </View>
  );
}
