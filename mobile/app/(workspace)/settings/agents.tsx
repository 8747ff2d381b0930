import type { ReactNode } from 'react';

import { AgentSwitches } from '@/components/agents/agent-switches';
import { AccessGuard } from '@/components/navigation/access-guard';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useApiQuery } from '@/hooks/use-api';

export default function AgentSettingsScreen(): ReactNode {
  const query = useApiQuery('getAgentSettings', {});
  return (
    <AccessGuard accessLevel="admin">
      <Screen>
        <StackHeader title="Agents" subtitle="Choose which agents your team can mention with @ in a chat." />
        <QueryView query={query} skeleton={<RowsSkeleton rowCount={4} />}>
          {({ enabledAgents }) => (
            <ScrollContent onRefresh={query.refetch}>
              <AgentSwitches enabledAgents={enabledAgents} />
            </ScrollContent>
          )}
        </QueryView>
      </Screen>
    </AccessGuard>
  );
}
