import { SESSION_IDLE_TIMEOUT_DAYS } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { DeviceRow } from '@/components/account/device-row';
import { SignOutOthersFooter } from '@/components/account/sign-out-others-footer';
import { StackHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useApiList } from '@/hooks/use-api';

export default function DevicesScreen(): ReactNode {
  const query = useApiList('listSessions', {});
  return (
    <Screen>
      <StackHeader
        title="Devices"
        subtitle={`A device is signed out after ${SESSION_IDLE_TIMEOUT_DAYS} days without use.`}
      />
      <ItemList
        query={query}
        renderItem={(session) => <DeviceRow session={session} />}
        getSectionTitle={({ isCurrent }) => (isCurrent ? 'This device' : 'Other devices')}
        separatorInset={ROW_INSETS.tile}
        // The list always holds this device.
        emptyState={null}
      />
      {query.data?.some(({ isCurrent }) => !isCurrent) && <SignOutOthersFooter />}
    </Screen>
  );
}
