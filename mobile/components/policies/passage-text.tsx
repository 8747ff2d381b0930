import type { PolicyPassage } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/format/text';

export function PassageText({ passage, badge }: { passage: PolicyPassage; badge?: ReactNode }): ReactNode {
  return (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" weight="semibold" color="muted" className="flex-1">
          {joinDetails(passage.sectionTitle ?? 'Policy', `page ${passage.pageNumber}`)}
        </Text>
        {badge}
      </View>
      <Text selectable>{passage.text}</Text>
    </View>
  );
}
