import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps, getFieldFrameClassName } from './field';
import { Input, type InputProps } from './input';

type TextFieldProps = FieldProps & Omit<InputProps, 'onFocus' | 'onBlur'>;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@company.com',
} as const;

export function TextField({ label, hint, errorMessage, style, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View className={getFieldFrameClassName(Boolean(errorMessage), isFocused)}>
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

export interface FormFieldProps<TInput extends FieldValues, TOutput> {
  control: Control<TInput, unknown, TOutput>;
  name: FieldPath<TInput>;
}

/** A `TextField` bound to a field of `useValidatedForm`. */
export function FormTextField<TInput extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FormFieldProps<TInput, TOutput> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
});
