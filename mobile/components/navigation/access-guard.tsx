import type { MemberAccessLevel } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/headers';
import { NoAccessMessage } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useHasAccess } from '@/hooks/use-workspace';

/** For a screen whose reads would succeed without `accessLevel`, so that `QueryView` would not explain the rejection. */
export function AccessGuard({
  accessLevel,
  children,
}: {
  accessLevel: MemberAccessLevel;
  children: ReactNode;
}): ReactNode {
  if (useHasAccess(accessLevel)) return children;
  return (
    <Screen>
      <StackHeader />
      <NoAccessMessage description="Your role in this workspace doesn’t include this screen." />
    </Screen>
  );
}
