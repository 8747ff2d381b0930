import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

export function MailSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4 px-4 pt-1">
      <SkeletonBlock className="h-6 w-3/4 rounded-full" />
      <Card className="gap-3.5 p-4">
        <View className="flex-row items-center gap-3 pb-2">
          <SkeletonBlock className="h-10 w-10 rounded-full" />
          <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
        </View>
        <SkeletonBlock className="h-3 rounded-full" />
        <SkeletonBlock className="h-3 rounded-full" />
        <SkeletonBlock className="h-3 w-2/3 rounded-full" />
      </Card>
    </Skeleton>
  );
}
