import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable } from 'react-native';

import { Field, type FieldProps, getFieldFrameClassName } from './field';
import { Icon, type IconName } from './icon';
import type { Option } from './option';
import { PickerSheet } from './picker-sheet';
import { Text } from './text';
import type { FormFieldProps } from './text-field';

interface ButtonFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function ButtonField({
  valueText,
  placeholder = 'Choose',
  icon = 'expand-more',
  onPress,
  ...fieldProps
}: ButtonFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        className={clsx(getFieldFrameClassName(Boolean(fieldProps.errorMessage)), 'py-2 active:opacity-60')}
      >
        <Text variant="label" weight="regular" color={valueText ? 'foreground' : 'muted'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Pressable>
    </Field>
  );
}

interface SelectOptions<TValue extends string> extends FieldProps {
  options: readonly Option<TValue>[];
  placeholder?: string;
  emptyText?: string;
}

interface SelectFieldProps<TValue extends string> extends SelectOptions<TValue> {
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
}

export function SelectField<TValue extends string>({
  options,
  value,
  onChange,
  emptyText,
  ...fieldProps
}: SelectFieldProps<TValue>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ButtonField {...fieldProps} valueText={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <PickerSheet
        title={fieldProps.label}
        options={options}
        value={value}
        emptyText={emptyText}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** A `SelectField` bound to a field of `useValidatedForm`. */
export function FormSelectField<TInput extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FormFieldProps<TInput, TOutput> & SelectOptions<string>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} {...props} />
  );
}
