import { CURRENCY_CODES, formatMoney, getCurrencyName, parseAmount } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, Pressable, View } from 'react-native';

import { type AmountInput, createAmountInput } from '@/lib/format/amount-input';

import { Chip } from './chips';
import { Field, type FieldProps, getFieldFrameClassName } from './field';
import { Icon } from './icon';
import { Input } from './input';
import { PickerSheet } from './picker-sheet';
import { Text } from './text';
import type { FormFieldProps } from './text-field';

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: code,
  description: getCurrencyName(code),
}));

// The decimal pad lacks the minus sign of a credit note.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A field of `useValidatedForm` whose value is an `AmountInput`. It asks which amount `1,234` stands for. */
export function FormAmountField<TInput extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<TInput, TOutput> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const { text, currency }: AmountInput = value;
  const [isFocused, setIsFocused] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parsedAmount = parseAmount(text, currency);

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <View className={getFieldFrameClassName(fieldState.invalid, isFocused)}>
        <Input
          ref={ref}
          aria-label={fieldProps.label}
          value={text}
          onChangeText={(typedText) => onChange({ text: typedText, currency })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder="0.00"
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
        />
        <Pressable
          role="button"
          aria-label={`Currency: ${currency}`}
          onPress={() => setIsPickerOpen(true)}
          className="min-h-11 flex-row items-center gap-1 pl-2 active:opacity-60"
        >
          <Text variant="label">{currency}</Text>
          <Icon name="expand-more" />
        </Pressable>
      </View>
      {parsedAmount.status === 'ambiguous' && (
        <View className="flex-row flex-wrap items-center gap-x-2 px-1">
          <Text color="muted">Do you mean</Text>
          {parsedAmount.candidates.map((candidate) => (
            <Chip
              key={candidate.minorUnits}
              label={formatMoney(candidate)}
              onPress={() => onChange(createAmountInput(candidate, currency))}
            />
          ))}
        </View>
      )}
      <PickerSheet
        title="Currency"
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={(selectedCurrency) => onChange({ text, currency: selectedCurrency })}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}
