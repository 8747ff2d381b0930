import type { ReactNode } from 'react';

import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

export function ConversationDetailsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="items-center gap-3 pb-6">
        <SkeletonBlock className="h-20 w-20 rounded-full" />
        <SkeletonBlock className="h-6 w-48 rounded-full" />
        <SkeletonBlock className="h-3.5 w-24 rounded-full" />
      </Skeleton>
      <RowsSkeleton rowCount={4} />
    </>
  );
}
