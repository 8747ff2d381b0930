import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EventDetails } from '@/components/calendar/event-details';
import { JoinButton } from '@/components/calendar/join-button';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenFooter, ScrollContent } from '@/components/ui/screen';
import { DetailsSkeleton } from '@/components/ui/skeleton';
import { useApiQuery } from '@/hooks/use-api';
import { getTimeZone } from '@/lib/format/time-zone';

export default function EventScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useApiQuery('getCalendarEvent', { eventId, timeZone: getTimeZone() });
  return (
    <Screen>
      <StackHeader />
      <QueryView query={query} skeleton={<DetailsSkeleton />}>
        {(event) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <EventDetails event={event} />
            </ScrollContent>
            {event.joinUrl ? (
              <ScreenFooter>
                <JoinButton event={event} icon="videocam" />
              </ScreenFooter>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
