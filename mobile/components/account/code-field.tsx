import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { type FormFieldProps, TextField } from '@/components/ui/text-field';

/** One input and not six boxes, so that paste, autofill and screen readers work. */
export function CodeField<TInput extends FieldValues, TOutput>({
  control,
  name,
  onComplete,
}: FormFieldProps<TInput, TOutput> & { onComplete: () => void }): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function handleChangeText(text: string): void {
    const code = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete();
  }

  return (
    <TextField
      label="Sign-in code"
      value={field.value}
      onChangeText={handleChangeText}
      errorMessage={fieldState.error?.message}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
});
