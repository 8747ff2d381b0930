import { formatAgentStatus } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { MessageStatus } from '@/components/conversation/message-status';
import { ReactionChip } from '@/components/conversation/reaction-chip';
import { useTimelineOptions } from '@/components/conversation/timeline-context';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { useAgentRunQuery } from '@/hooks/use-agent-run-query';
import type { MessageRow } from '@/lib/chat/timeline-rows';
import { getErrorMessage } from '@/lib/errors';

import { AgentCard } from './agent-card';
import { AgentRunCard, ProgressLines } from './agent-run-card';
import { RunResult } from './run-result';

/** An agent's row in a thread. */
export function AgentMessage({ row }: { row: MessageRow }): ReactNode {
  const { message } = row;
  const { openMenu } = useTimelineOptions();
  return (
    <Pressable
      testID="message-row"
      accessible={false}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => openMenu(message)}
      className="gap-1 px-3 py-1"
    >
      <AgentReply row={row} status={<MessageStatus row={row} onPress={() => openMenu(message)} />} />
      {message.reactions.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {message.reactions.map((reaction) => (
            <ReactionChip key={reaction.emoji} message={message} reaction={reaction} />
          ))}
        </View>
      )}
    </Pressable>
  );
}

function AgentReply({ row: { message }, status }: { row: MessageRow; status: ReactNode }): ReactNode {
  const { data, error, refetch } = useAgentRunQuery('getAgentReply', { messageId: message.id });
  if (!data) {
    return (
      <Card className="gap-2 p-3">
        <Text color="muted">{message.text}</Text>
        {error ? (
          <Notice tone="warning" message={getErrorMessage(error)} action={{ label: 'Retry', onPress: refetch }} />
        ) : (
          <ProgressLines />
        )}
      </Card>
    );
  }

  const { agent, run } = data;
  if (!run) {
    const hasReplied = message.text === formatAgentStatus(agent, 'done');
    return <AgentCard agent={agent} subtitle={hasReplied ? 'Replied privately' : message.text} trailing={status} />;
  }
  return (
    <AgentRunCard run={run} trailing={status}>
      <RunResult run={run} />
    </AgentRunCard>
  );
}
