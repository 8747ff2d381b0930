import { clsx } from 'clsx';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { CalendarState } from '@/hooks/use-calendar';
import { getWeekRange, includesDay, listDays } from '@/lib/calendar/days';
import { addCalendarDays } from '@/lib/format/calendar-dates';
import { formatLongDate } from '@/lib/format/dates';

const SWIPE_DISTANCE = 24;

export function WeekStrip({ calendar }: { calendar: CalendarState }): ReactNode {
  const { selectedDay, selectDay } = calendar;
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .withTestId('week-swipe')
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) selectDay(addCalendarDays(selectedDay, -Math.sign(translationX) * daysInWeek));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" aria-label="Day" collapsable={false} className="flex-row px-1.5">
        {listDays(getWeekRange(selectedDay)).map((day) => (
          <DayButton key={day} day={day} calendar={calendar} />
        ))}
      </View>
    </GestureDetector>
  );
}

function DayButton({ day, calendar }: { day: string; calendar: CalendarState }): ReactNode {
  const date = parseISO(day);
  const isSelected = day === calendar.selectedDay;
  const isSynced = includesDay(calendar.syncedRange, day);
  const hasEvents = calendar.eventsQuery.data?.events.some((event) => includesDay(event, day));
  const unselectedColor = day === calendar.today ? 'primary' : 'foreground';

  function selectDay(): void {
    playSelectionHaptic();
    calendar.selectDay(day);
  }

  return (
    <Pressable
      role="radio"
      aria-label={formatLongDate(date, calendar.now)}
      aria-checked={isSelected}
      disabled={!isSynced}
      onPress={selectDay}
      className={clsx('flex-1 items-center gap-1 active:opacity-60', !isSynced && 'opacity-40')}
    >
      <Text variant="caption" weight="medium" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {format(date, 'EEE')}
      </Text>
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center overflow-hidden rounded-full',
          isSelected ? 'bg-primary-fill' : 'bg-clear',
        )}
      >
        <Text
          variant="label"
          color={isSelected ? 'on-fill' : unselectedColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date.getDate()}
        </Text>
      </View>
      <View className={clsx('h-1 w-1 rounded-full', hasEvents ? 'bg-muted' : 'bg-clear')} />
    </Pressable>
  );
}
