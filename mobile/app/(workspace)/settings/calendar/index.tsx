import { MAX_CALENDAR_CONNECTIONS } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { openConnectionForm } from '@/components/calendar/calendar-navigation';
import { ConnectionGroup } from '@/components/calendar/connection-group';
import { NoCalendarMessage } from '@/components/calendar/no-calendar-message';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';

export default function CalendarSettingsScreen(): ReactNode {
  const query = useApiQuery('listCalendarConnections', {});
  const refreshCalendars = useApiMutation('refreshCalendars');
  return (
    <Screen>
      <StackHeader title="Calendars" />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ connections }) => (
          <ScrollContent onRefresh={query.refetch}>
            {connections.map((connection) => (
              <ConnectionGroup key={connection.id} connection={connection} />
            ))}
            {connections.length === 0 ? (
              <NoCalendarMessage />
            ) : (
              <RowGroup
                footnote="Paraph reads your calendars every 15 minutes and never changes them."
                separatorInset={ROW_INSETS.icon}
              >
                <Row icon="sync" title="Sync now" color="primary" onPress={() => refreshCalendars({})} />
                {connections.length < MAX_CALENDAR_CONNECTIONS && (
                  <Row
                    icon="add"
                    title="Connect another calendar"
                    color="primary"
                    onPress={() => openConnectionForm()}
                  />
                )}
              </RowGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
