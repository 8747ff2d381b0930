import { type ReactNode, useState } from 'react';

import { Chip } from './chips';
import type { Option } from './option';
import { PickerSheet } from './picker-sheet';

interface PickerChipProps<TValue extends string> {
  title: string;
  /** The label of the option that turns the filter off, such as "Everyone". */
  anyLabel: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue | undefined) => void;
}

/** A filter whose value is chosen in a sheet. */
export function PickerChip<TValue extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: PickerChipProps<TValue>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? anyLabel}
        isSelected={value !== undefined}
        hasDropdown
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<TValue | ''>
        title={title}
        options={[{ value: '', label: anyLabel }, ...options]}
        value={value ?? ''}
        onChange={(selectedValue) => onChange(selectedValue || undefined)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
