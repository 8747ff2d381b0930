import { AGENT_MENTION_TARGETS, findMentions, getMentionedAgents } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useHasAccess } from '@/hooks/use-workspace';

/** Shown above the composer while `draftText` mentions the HR agent. */
export function HrVisibilityNotice({ draftText }: { draftText: string }): ReactNode {
  const isStaff = useHasAccess('staff');
  if (!isStaff || !getMentionedAgents(findMentions(draftText, AGENT_MENTION_TARGETS)).includes('hr')) return null;
  return (
    <View className="flex-row items-center gap-2 bg-agent-tint px-4 py-1.5">
      <Icon name="visibility" size={16} color="agent" />
      <Text
        role="alert"
        variant="caption"
        weight="medium"
        color="agent"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        Everyone in this chat sees what you type. Only HR’s answer is private.
      </Text>
    </View>
  );
}
