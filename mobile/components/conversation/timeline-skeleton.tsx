import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

export function TimelineSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end">
      <Skeleton className="gap-2 p-3">
        <SkeletonBlock className="h-16 w-3/5 rounded-group" />
        <SkeletonBlock className="h-10 w-2/5 rounded-group" />
        <SkeletonBlock className="h-16 w-2/3 self-end rounded-group" />
        <SkeletonBlock className="h-24 w-3/4 rounded-group" />
        <SkeletonBlock className="h-10 w-1/2 self-end rounded-group" />
      </Skeleton>
    </View>
  );
}
