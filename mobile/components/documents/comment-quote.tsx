import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function CommentQuote({ comment }: { comment: string | null }): ReactNode {
  if (!comment) return null;
  return (
    <View className="rounded-field bg-nested px-3 py-2">
      <Text selectable>{comment}</Text>
    </View>
  );
}
