import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PolicyRow } from '@/components/policies/policy-row';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiQuery } from '@/hooks/use-api';
import { useHasAccess } from '@/hooks/use-workspace';

export default function PoliciesScreen(): ReactNode {
  const { data, error, refetch } = useApiQuery('listPolicies', {});
  const isAdmin = useHasAccess('admin');

  return (
    <Screen>
      <StackHeader
        title="Policies"
        subtitle="The legal agent checks contracts against every active policy."
        actions={
          isAdmin && (
            <Button
              label="New"
              accessibilityLabel="New policy"
              icon="add"
              isCompact
              className="mr-1"
              onPress={openUploadForm}
            />
          )
        }
      />
      <ItemList
        query={{ data: data?.items, error, refetch }}
        separatorInset={ROW_INSETS.tile}
        renderItem={(policy) => <PolicyRow policy={policy} />}
        emptyState={
          <StateMessage
            icon="policy"
            tone="agent"
            title="No policies yet"
            description={
              isAdmin
                ? 'Upload your contracting policy as a PDF, and Paraph finds its rules.'
                : 'Policies appear here once an admin uploads them.'
            }
          >
            {isAdmin && <Button label="Upload a policy" isCompact onPress={openUploadForm} />}
          </StateMessage>
        }
      />
    </Screen>
  );
}

function openUploadForm(): void {
  router.push('/settings/policies/new');
}
