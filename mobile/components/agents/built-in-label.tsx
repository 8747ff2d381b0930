import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** For a result whose `modelStatus` is `failed`. */
export function BuiltInLabel(): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="info-outline" size={14} />
      <Text variant="caption" color="muted" className="shrink">
        Built-in result: your company’s AI model didn’t answer.
      </Text>
    </View>
  );
}
