import type { ReactNode } from 'react';

import { AgendaSkeleton } from '@/components/calendar/agenda-skeleton';
import { ConnectedCalendar } from '@/components/calendar/connected-calendar';
import { UnsyncedMessage } from '@/components/calendar/unsynced-message';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function CalendarScreen(): ReactNode {
  const query = useApiQuery('listCalendarConnections', {});

  if (query.data?.connections.some(({ syncedAt }) => syncedAt)) {
    return (
      <Screen>
        <ConnectedCalendar connections={query.data.connections} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Calendar" />
      <QueryView query={query} skeleton={<AgendaSkeleton />}>
        {({ connections }) => (
          <ScrollContent onRefresh={query.refetch}>
            <UnsyncedMessage connections={connections} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
