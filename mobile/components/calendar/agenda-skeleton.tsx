import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

export function AgendaSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4 pt-2">
      <SkeletonBlock className="h-3 w-32 rounded-full" />
      {Array.from({ length: 5 }, (_value, index) => (
        <View key={index} className="flex-row gap-4">
          <SkeletonBlock className="mt-4 h-3 w-10 rounded-full" />
          <Card className="flex-1 gap-2.5 p-4">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}
