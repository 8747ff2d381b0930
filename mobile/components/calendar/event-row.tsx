import type { CalendarEvent } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { useCurrentTime } from '@/hooks/use-current-time';
import { includesDay } from '@/lib/calendar/days';
import { formatCountdown, formatEventTime } from '@/lib/calendar/event-text';
import { formatRelativeCalendarDate, getCalendarDate } from '@/lib/format/calendar-dates';
import { joinDetails } from '@/lib/format/text';

import { openEvent } from './calendar-navigation';
import { getEventAppearance } from './event-appearance';
import { JoinButton } from './join-button';

/** An event in a `RowGroup`. Join is beside the row and not inside it, so that a screen reader reaches both. */
export function EventRow({ event }: { event: CalendarEvent }): ReactNode {
  const now = useCurrentTime();
  const today = getCalendarDate(now);
  const dayText = !includesDay(event, today) && formatRelativeCalendarDate(event.firstDay, today);
  const { icon, tone } = getEventAppearance(event);
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row
          leading={<IconTile icon={icon} tone={tone} />}
          title={event.title}
          subtitle={joinDetails(dayText, formatEventTime(event), formatCountdown(event, now) ?? event.location)}
          hasChevron={!event.joinUrl}
          onPress={() => openEvent(event.id)}
        />
      </View>
      <JoinButton event={event} variant="tinted" isCompact className="mr-4" />
    </View>
  );
}
