import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

import { openConnectionForm } from './calendar-navigation';

export function NoCalendarMessage(): ReactNode {
  return (
    <StateMessage
      icon="event"
      title="No calendar connected"
      description="Connect yours to see your day and join calls from here. Only you see your events."
    >
      <Button label="Connect a calendar" isCompact onPress={() => openConnectionForm()} />
    </StateMessage>
  );
}
