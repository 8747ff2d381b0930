import type { ReactNode } from 'react';

export interface Option<TValue extends string = string> {
  value: TValue;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface SingleChoiceProps<TValue extends string> {
  options: readonly Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}
