import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

const TILE_COUNT = 3;

export function InboxSkeleton(): ReactNode {
  return (
    <>
      <RowsSkeleton rowCount={3} />
      <Skeleton className="flex-row gap-2 px-4 pt-3">
        {Array.from({ length: TILE_COUNT }, (_value, index) => (
          <Card key={index} className="flex-1 gap-3 p-3.5">
            <SkeletonBlock className="h-9 w-9 rounded-field" />
            <SkeletonBlock className="h-6 w-6 rounded-badge" />
            <SkeletonBlock className="h-3 rounded-full" />
          </Card>
        ))}
      </Skeleton>
    </>
  );
}
