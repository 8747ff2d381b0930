import { AGENT_NAMES, type AgentKind } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

import { AGENT_PRESENTATIONS } from './agent-presentations';

interface AgentCardProps {
  agent: AgentKind;
  subtitle?: string;
  /** Shown opposite the agent's name. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function AgentCard({ agent, subtitle, trailing, children }: AgentCardProps): ReactNode {
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={AGENT_PRESENTATIONS[agent].icon} tone="agent" size="small" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="label">{AGENT_NAMES[agent]}</Text>
            <Badge label="Agent" tone="agent" />
            <View className="ml-auto">{trailing}</View>
          </View>
          {subtitle ? (
            <Text aria-live="polite" variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
