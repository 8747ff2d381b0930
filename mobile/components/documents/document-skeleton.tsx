import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

export function DocumentSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-7 w-3/4 rounded-badge" />
      <SkeletonBlock className="h-5 w-1/2 rounded-badge" />
      <SkeletonBlock className="h-44 rounded-card" />
      <SkeletonBlock className="h-11 rounded-field" />
      <SkeletonBlock className="h-48 rounded-group" />
    </Skeleton>
  );
}
