import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenTitle, StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { useDeviceServices } from '@/hooks/use-app-services';
import type { CalendarState } from '@/hooks/use-calendar';
import { addCalendarDays } from '@/lib/format/calendar-dates';

import { WeekStrip } from './week-strip';

/** `children` is the control that switches between the views. */
export function CalendarHeader({ calendar, children }: { calendar: CalendarState; children: ReactNode }): ReactNode {
  const { DatePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { selectedDay, syncedRange, today } = calendar;

  function selectDay(day: string): void {
    setIsPickerOpen(false);
    calendar.selectDay(day);
  }

  return (
    <View className="pb-1.5">
      <StackHeader
        actions={
          <>
            {selectedDay !== today && (
              <Button label="Today" variant="plain" isCompact onPress={() => selectDay(today)} />
            )}
            <IconButton icon="today" label="Choose a date" onPress={() => setIsPickerOpen(!isPickerOpen)} />
          </>
        }
      />
      <View className="-mt-1.5 flex-row items-center pl-4 pr-3">
        <View className="flex-1">
          <ScreenTitle title={format(parseISO(selectedDay), 'MMMM yyyy')} />
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          color="muted"
          isDisabled={selectedDay === syncedRange.firstDay}
          onPress={() => selectDay(addCalendarDays(selectedDay, -daysInWeek))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          color="muted"
          isDisabled={selectedDay === syncedRange.lastDay}
          onPress={() => selectDay(addCalendarDays(selectedDay, daysInWeek))}
        />
      </View>
      <View className="px-4 pb-3 pt-1">
        {isPickerOpen && (
          <DatePicker
            value={selectedDay}
            minimumDate={syncedRange.firstDay}
            maximumDate={syncedRange.lastDay}
            onChange={selectDay}
            onDismiss={() => setIsPickerOpen(false)}
          />
        )}
        {children}
      </View>
      <WeekStrip calendar={calendar} />
    </View>
  );
}
