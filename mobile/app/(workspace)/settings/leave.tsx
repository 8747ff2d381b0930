import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LeaveWorkspaceForm } from '@/components/account/leave-workspace-form';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { useApiQuery } from '@/hooks/use-api';

const TITLE = 'Leave workspace';

export default function LeaveWorkspaceScreen(): ReactNode {
  const query = useApiQuery('getDeparturePlan', {});
  return (
    <QueryScreen title={TITLE} query={query} skeleton={<RowsSkeleton rowCount={3} />}>
      {(plan) => (plan.position === 'last_admin' ? <LastAdminScreen /> : <LeaveWorkspaceForm plan={plan} />)}
    </QueryScreen>
  );
}

function LastAdminScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={TITLE} />
      <StateMessage
        icon="admin-panel-settings"
        title="You are the only admin"
        description="Make someone else an admin before you leave."
      >
        <Button label="Open Members" isCompact onPress={() => router.push('/settings/members')} />
      </StateMessage>
    </Screen>
  );
}
