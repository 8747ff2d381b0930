import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useCurrentWorkspace, useHasAccess } from '@/hooks/use-workspace';

export function PartnerNotice(): ReactNode {
  const isStaff = useHasAccess('staff');
  const workspace = useCurrentWorkspace();
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-warning-tint px-4 py-1.5">
      <Icon name="public" size={14} color="warning" />
      <Text
        variant="caption"
        weight="medium"
        color="warning"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {isStaff ? 'An outside partner can read this chat' : `You’re a guest of ${workspace.name}`}
      </Text>
    </View>
  );
}
