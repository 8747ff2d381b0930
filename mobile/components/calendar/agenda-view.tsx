import type { CalendarEvent } from '@paraph/api-schema';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { FlashListCell } from '@/components/ui/flash-list-cell';
import { SectionHeader } from '@/components/ui/row-group';
import { ScrollContent, useRefreshControl } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { CalendarState } from '@/hooks/use-calendar';
import { type AgendaRow, buildAgendaRows, formatAgendaHeading } from '@/lib/calendar/agenda';
import { addCalendarDays, formatCalendarDate } from '@/lib/format/calendar-dates';

import { AgendaEvent } from './agenda-event';
import { CurrentTimeLine } from './current-time-line';

export function AgendaView({ calendar, events }: { calendar: CalendarState; events: CalendarEvent[] }): ReactNode {
  const { now, today, selectedDay, selectDay, loadedRange, syncedRange, refreshCalendars } = calendar;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(refreshCalendars);
  const rows = buildAgendaRows(events, { ...loadedRange, firstDay: selectedDay }, now);
  const laterButton =
    loadedRange.lastDay < syncedRange.lastDay ? (
      <Button
        label="Show later events"
        variant="secondary"
        isCompact
        onPress={() => selectDay(addCalendarDays(loadedRange.lastDay, 1))}
      />
    ) : null;

  function renderRow(row: AgendaRow): ReactNode {
    if (row.type === 'event') return <AgendaEvent event={row.event} day={row.day} now={now} />;
    if (row.type === 'heading') return <SectionHeader title={formatAgendaHeading(row.day, selectedDay, today)} />;
    if (row.type === 'current-time') return <CurrentTimeLine now={now} />;
    return (
      <Text color="muted" className="px-1">
        No events
      </Text>
    );
  }

  if (!rows.some(({ type }) => type === 'event')) {
    return (
      <ScrollContent onRefresh={refreshCalendars}>
        <StateMessage
          icon="event-available"
          title="Nothing planned"
          description={`You have no events through ${formatCalendarDate(loadedRange.lastDay, today)}.`}
        >
          {laterButton}
        </StateMessage>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => <View className={row.type === 'heading' ? 'pb-0' : 'pb-3'}>{renderRow(row)}</View>}
      CellRendererComponent={FlashListCell}
      ListFooterComponent={laterButton}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
    />
  );
}
