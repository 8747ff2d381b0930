import type { Process, ProcessState } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProcessTypeTile } from '@/components/processes/process-type-tile';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useMember } from '@/hooks/use-members';
import { useCurrentMember } from '@/hooks/use-workspace';
import { PROCESS_STATE_LABELS, PROCESS_TYPE_LABELS, summarizeProcess } from '@/lib/processes/process-labels';

const STATE_TONES: Record<ProcessState, Tone> = {
  open: 'warning',
  waiting: 'info',
  done: 'success',
  rejected: 'danger',
};

export function ProcessCard({ process }: { process: Process }): ReactNode {
  const { type, state } = process;
  const holder = useMember(process.holderId);
  const holderName = useCurrentMember().id === process.holderId ? 'you' : holder?.displayName;

  return (
    <View className="gap-2 p-2.5">
      <View className="flex-row items-center gap-2.5">
        <ProcessTypeTile type={type} size="small" />
        <View className="shrink">
          <Text weight="semibold" numberOfLines={2}>
            {process.title}
          </Text>
          <Text variant="secondary" color="muted">
            {summarizeProcess(process)}
          </Text>
        </View>
      </View>
      <Separator inset={0} />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <Badge label={PROCESS_STATE_LABELS[state]} tone={STATE_TONES[state]} />
        <Text variant="secondary" color="muted" numberOfLines={2} className="max-w-full">
          {holderName ? `With ${holderName}` : PROCESS_TYPE_LABELS[type]}
        </Text>
      </View>
      {type === 'hr_leave' && (
        <View className="flex-row items-center gap-1">
          <Icon name="lock-outline" size={14} />
          <Text variant="caption" color="muted" className="shrink">
            Not shared with this chat
          </Text>
        </View>
      )}
    </View>
  );
}
