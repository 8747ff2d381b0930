import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import type { SingleChoiceProps } from './option';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Marks a chip that opens a list of options. */
  hasDropdown?: boolean;
  role?: 'button' | 'radio';
}

export function Chip({ label, onPress, isSelected = false, hasDropdown, role = 'button' }: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'foreground';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={handlePress}
      className="py-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-10 flex-row items-center gap-1 rounded-full border px-4 py-1',
          isSelected ? 'border-primary-tint bg-primary-tint' : 'border-border',
        )}
      >
        <Text weight={isSelected ? 'semibold' : 'medium'} color={color}>
          {label}
        </Text>
        {hasDropdown && <Icon name="expand-more" size={18} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls to the edges of the screen from inside a parent that has the screen margin. */
export function ChipRow({ children, role }: { children: ReactNode; role?: 'radiogroup' }): ReactNode {
  return (
    <View role={role} collapsable={false} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function FilterChips<TValue extends string>({ options, value, onChange }: SingleChoiceProps<TValue>): ReactNode {
  return (
    <ChipRow role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
