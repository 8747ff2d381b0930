import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PolicyContent } from '@/components/policies/policy-content';
import { PolicyRemoval } from '@/components/policies/policy-removal';
import { UnreadPolicy } from '@/components/policies/unread-policy';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { DetailsSkeleton } from '@/components/ui/skeleton';
import { useApiQuery } from '@/hooks/use-api';
import { useHasAccess } from '@/hooks/use-workspace';
import { classifyFailure } from '@/lib/errors';

export default function PolicyScreen(): ReactNode {
  const { policyId } = useLocalSearchParams<{ policyId: string }>();
  const query = useApiQuery('getPolicy', { policyId });
  const canRemove = useHasAccess('admin') && classifyFailure(query.error) !== 'inaccessible';

  return (
    <Screen>
      <StackHeader actions={canRemove && query.data && <PolicyRemoval policy={query.data} />} />
      <QueryView query={query} skeleton={<DetailsSkeleton />}>
        {(policy) =>
          policy.status === 'ready' ? (
            <PolicyContent policy={policy} onRefresh={query.refetch} />
          ) : (
            <UnreadPolicy policy={policy} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
