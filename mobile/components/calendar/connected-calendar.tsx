import type { CalendarConnection } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import type { Option } from '@/components/ui/option';
import { QueryView } from '@/components/ui/query-view';
import { Segments } from '@/components/ui/segments';
import { useCalendar } from '@/hooks/use-calendar';

import { AgendaSkeleton } from './agenda-skeleton';
import { AgendaView } from './agenda-view';
import { CalendarHeader } from './calendar-header';
import { openCalendarSettings } from './calendar-navigation';
import { DayView } from './day-view';

type ViewName = 'day' | 'agenda';

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'day', label: 'Day' },
  { value: 'agenda', label: 'Agenda' },
];

export function ConnectedCalendar({ connections }: { connections: CalendarConnection[] }): ReactNode {
  const calendar = useCalendar();
  const [viewName, setViewName] = useState<ViewName>('agenda');
  const EventsView = viewName === 'day' ? DayView : AgendaView;
  const hasFailure = connections.some(({ status }) => status === 'failed');

  return (
    <>
      <CalendarHeader calendar={calendar}>
        <Segments options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
      </CalendarHeader>
      <View className="gap-1 px-4 pb-1">
        {hasFailure && (
          <Notice
            tone="warning"
            icon="sync-problem"
            message="A calendar couldn’t sync, so this may be out of date."
            action={{ label: 'Fix', onPress: openCalendarSettings }}
          />
        )}
        {calendar.eventsQuery.data?.isTruncated && (
          <Notice message="These weeks have too many events to show them all." />
        )}
      </View>
      <QueryView query={calendar.eventsQuery} skeleton={<AgendaSkeleton />}>
        {({ events }) => <EventsView key={calendar.selectedDay} calendar={calendar} events={events} />}
      </QueryView>
    </>
  );
}
