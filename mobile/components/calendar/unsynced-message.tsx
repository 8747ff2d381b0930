import type { CalendarConnection } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { StateMessage } from '@/components/ui/state-message';

import { openCalendarSettings, openConnectionForm } from './calendar-navigation';
import { NoCalendarMessage } from './no-calendar-message';

/** Explains why there are no events while none of `connections` has completed a sync. */
export function UnsyncedMessage({ connections }: { connections: CalendarConnection[] }): ReactNode {
  if (connections.some(({ status }) => status === 'syncing')) {
    return (
      <StateMessage icon="sync" title="Syncing your calendar" description="Your events appear here in a moment.">
        <Spinner />
      </StateMessage>
    );
  }
  const [connection] = connections;
  if (!connection) return <NoCalendarMessage />;
  return (
    <StateMessage
      icon="sync-problem"
      tone="danger"
      title="Couldn’t sync your calendar"
      description={connection.failureMessage ?? ''}
    >
      <Button label="Reconnect" isCompact onPress={() => openConnectionForm(connection.id)} />
      <Button label="Settings" variant="secondary" isCompact onPress={openCalendarSettings} />
    </StateMessage>
  );
}
