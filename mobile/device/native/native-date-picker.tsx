import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useColors } from '@/hooks/use-colors';
import { getCalendarDate } from '@/lib/format/calendar-dates';

import type { DatePickerProps } from '../date-picker';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosCalendar {...props} />;
}

/** The library's component reopens the dialog, and resets its selection, whenever a callback prop changes. */
function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parsePickerDates(props),
      mode: 'date',
      onValueChange: (_event, date) => props.onChange(getCalendarDate(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** UIDatePicker reports a change for the month wheel but none for a tap on the selected day, so Done confirms. */
function IosCalendar(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const { value, ...range } = parsePickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  function selectDate(date: Date): void {
    setSelectedDate(date);
    props.onSelect?.(getCalendarDate(date));
  }

  return (
    <View>
      <DateTimePicker
        {...range}
        testID="date-picker"
        style={{ alignSelf: 'center' }}
        mode="date"
        display="inline"
        accentColor={colors.primary}
        value={selectedDate}
        onValueChange={(_event, date) => selectDate(date)}
      />
      <View className="flex-row justify-between">
        <Button label="Cancel" variant="plain" isCompact onPress={props.onDismiss} />
        <Button label="Done" variant="tinted" isCompact onPress={() => props.onChange(getCalendarDate(selectedDate))} />
      </View>
    </View>
  );
}

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** `parseISO` reads `YYYY-MM-DD` as local midnight; `new Date` would read it as UTC and shift the day. */
function parsePickerDates({ value, minimumDate, maximumDate }: DatePickerProps): PickerDates {
  let initialDate = value ?? getCalendarDate(new Date());
  if (minimumDate && initialDate < minimumDate) initialDate = minimumDate;
  if (maximumDate && initialDate > maximumDate) initialDate = maximumDate;
  return {
    value: parseISO(initialDate),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}
