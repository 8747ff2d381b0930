import { type ReactElement, useState } from 'react';
import { Button, View } from 'react-native';

import type { DatePickerProps } from '@/device/date-picker';

const INPUT_STYLE = { colorScheme: 'light dark', fontSize: 16, padding: 12, borderRadius: 12, border: '1px solid' };

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <View>
      <input
        type="date"
        aria-label="Date"
        required
        defaultValue={value ?? undefined}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
        onChange={({ target }) => setSelectedDate(target.validity.valid ? target.value : null)}
      />
      <Button title="Done" onPress={() => (selectedDate ? onChange(selectedDate) : onDismiss())} />
    </View>
  );
}
