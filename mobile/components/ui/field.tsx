import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/use-error-announcement';

import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: FieldProps & { children: ReactNode }): ReactNode {
  useErrorAnnouncement(errorMessage);
  const note = errorMessage ?? hint;
  return (
    <View className="gap-2">
      <Text weight="medium" className="px-1">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={errorMessage ? 'danger' : 'muted'}
          className="px-1"
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldFrameClassName(hasError: boolean, isFocused = false): string {
  return clsx('min-h-[50px] flex-row items-center gap-2 rounded-field border bg-card px-3.5', {
    'border-danger': hasError,
    'border-primary-fill': !hasError && isFocused,
    'border-border': !hasError && !isFocused,
  });
}
