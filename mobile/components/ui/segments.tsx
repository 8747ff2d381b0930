import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import type { SingleChoiceProps } from './option';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

export function Segments<TValue extends string>({ options, value, onChange }: SingleChoiceProps<TValue>): ReactNode {
  function selectValue(selectedValue: TValue): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="tablist" collapsable={false} className="flex-row rounded-field bg-control">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            className="min-h-11 flex-auto p-[3px] active:opacity-60"
          >
            <View className={clsx('grow justify-center rounded-[9px] px-1', isSelected ? 'bg-card' : 'bg-clear')}>
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
