import type { AgentProposal, AgentRun } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, type TextColor } from '@/components/ui/text';

export interface ProposalProps<TType extends AgentProposal['type']> {
  run: AgentRun;
  proposal: Extract<AgentProposal, { type: TType }>;
  /** The run's findings. */
  children: ReactNode;
}

export function ProposalDetails({ footnote, children }: { footnote?: string; children: ReactNode }): ReactNode {
  return (
    <View className="rounded-field bg-nested px-3 py-1">
      {children}
      {footnote ? (
        <Text variant="caption" color="muted" className="pb-1.5">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  onPress?: () => void;
}

export function DetailRow({ label, value, valueColor, onPress }: DetailRowProps): ReactNode {
  const content = (
    <View accessible={!onPress} className="flex-row items-center gap-1 py-1.5">
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="muted">
          {label}
        </Text>
        <Text variant="secondary" weight="semibold" color={valueColor} numberOfLines={3} className="max-w-full">
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
