import type { CalendarEvent } from '@paraph/api-schema';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/components/ui/screen';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { CalendarState } from '@/hooks/use-calendar';
import {
  type EventBlock,
  getMinuteOfDay,
  layOutDay,
  MIN_BLOCK_MINUTES,
  MINUTES_PER_DAY,
} from '@/lib/calendar/day-layout';
import { coversWholeDay, includesDay } from '@/lib/calendar/days';
import { formatHour } from '@/lib/format/dates';

import { CurrentTimeLine } from './current-time-line';
import { EventTile } from './event-tile';

const MIN_BLOCK_HEIGHT = 44;
const MINUTE_HEIGHT = MIN_BLOCK_HEIGHT / MIN_BLOCK_MINUTES;
const HOURS = Array.from({ length: 24 }, (_hour, index) => index);
const WORKDAY_START_MINUTE = 9 * 60;

export function DayView({ calendar, events }: { calendar: CalendarState; events: CalendarEvent[] }): ReactNode {
  const { now, today, selectedDay } = calendar;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(calendar.refreshCalendars);
  const scrollViewRef = useRef<ScrollView>(null);

  const dayEvents = events.filter((event) => includesDay(event, selectedDay));
  const wholeDayEvents = dayEvents.filter((event) => coversWholeDay(event, selectedDay));
  const blocks = layOutDay(
    dayEvents.filter((event) => !wholeDayEvents.includes(event)),
    selectedDay,
  );

  function scrollToInitialHour(): void {
    const minute = selectedDay === today ? getMinuteOfDay(now) : (blocks[0]?.startMinute ?? WORKDAY_START_MINUTE);
    const previousHour = Math.max(Math.floor(minute / 60) - 1, 0);
    scrollViewRef.current?.scrollTo({ y: previousHour * 60 * MINUTE_HEIGHT, animated: false });
  }

  return (
    <>
      <View className="max-h-32 border-b border-border">
        <ScrollView>
          <View className="px-4 pb-1.5">
            {wholeDayEvents.map((event) => (
              <EventTile key={event.id} event={event} />
            ))}
            {dayEvents.length === 0 && (
              <Text color="muted" className="py-1 text-center">
                No events on this day
              </Text>
            )}
          </View>
        </ScrollView>
      </View>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToInitialHour}
        className="flex-1"
      >
        <View
          className="mx-4 mt-4"
          style={{ height: MINUTES_PER_DAY * MINUTE_HEIGHT, marginBottom: insets.bottom + SCREEN_MARGIN }}
        >
          {HOURS.map((hour) => (
            <HourLine key={hour} hour={hour} />
          ))}
          <View className="ml-14 flex-1">
            {blocks.map((block) => (
              <EventTile
                key={block.event.id}
                event={block.event}
                lineCount={block.endMinute - block.startMinute >= 2 * MIN_BLOCK_MINUTES ? 2 : 1}
                style={getBlockStyle(block)}
              />
            ))}
          </View>
          {selectedDay === today && (
            <View
              className="absolute -mt-2.5 w-full"
              style={{ top: getMinuteOfDay(now) * MINUTE_HEIGHT, pointerEvents: 'none' }}
            >
              <CurrentTimeLine now={now} />
            </View>
          )}
        </View>
      </ScrollView>
    </>
  );
}

function HourLine({ hour }: { hour: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute -mt-2.5 h-5 w-full flex-row items-center"
      style={{ top: hour * 60 * MINUTE_HEIGHT }}
    >
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="w-14">
        {formatHour(hour)}
      </Text>
      <View className="h-px flex-1 bg-border opacity-60" />
    </View>
  );
}

function getBlockStyle({ startMinute, endMinute, columnIndex, columnCount }: EventBlock): ViewStyle {
  return {
    position: 'absolute',
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };
}
