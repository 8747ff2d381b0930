import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { formatTime } from '@/lib/format/dates';

export function CurrentTimeLine({ now }: { now: number }): ReactNode {
  return (
    <View accessible aria-label={`Now, ${formatTime(now)}`} className="h-5 flex-row items-center">
      <Text
        variant="caption"
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="min-w-[52px] bg-background pr-1"
      >
        {formatTime(now)}
      </Text>
      <View className="h-2 w-2 rounded-full bg-primary-fill" />
      <View className="h-0.5 flex-1 bg-primary-fill" />
    </View>
  );
}
