import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { DatePickerProps } from '@/device/date-picker';
import { useDeviceServices } from '@/hooks/use-app-services';
import { formatCalendarDate } from '@/lib/format/calendar-dates';

import { Button } from './button';
import type { FieldProps } from './field';
import { ButtonField } from './select-field';
import type { FormFieldProps } from './text-field';

interface DateFieldOptions extends FieldProps, Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** A field of `useValidatedForm` whose value is a `YYYY-MM-DD` date, chosen in the system's date picker. */
export function FormDateField<TInput extends FieldValues, TOutput>({
  control,
  name,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  isClearable = false,
  ...fieldProps
}: FormFieldProps<TInput, TOutput> & DateFieldOptions): ReactNode {
  const { DatePicker } = useDeviceServices();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date: string | null = field.value || null;
  const [dateBeforeOpening, setDateBeforeOpening] = useState(field.value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setDateBeforeOpening(field.value);
    setIsPickerOpen(!isPickerOpen);
  }

  function cancelPicker(): void {
    setIsPickerOpen(false);
    if (field.value !== dateBeforeOpening) field.onChange(dateBeforeOpening);
  }

  function selectDate(selectedDate: string | null): void {
    setIsPickerOpen(false);
    field.onChange(selectedDate);
  }

  return (
    <View>
      <ButtonField
        {...fieldProps}
        errorMessage={fieldState.error?.message}
        valueText={date ? formatCalendarDate(date) : undefined}
        placeholder={placeholder}
        icon="event"
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          // The submit button stays usable beside the iOS calendar, so a selection counts before Done is pressed.
          onSelect={field.onChange}
          onChange={selectDate}
          onDismiss={cancelPicker}
        />
      )}
      {isClearable && date ? (
        <Button label="Remove date" variant="plain" isCompact onPress={() => selectDate(null)} className="self-end" />
      ) : null}
    </View>
  );
}
