import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Input } from './input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ placeholder = 'Search', ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-field bg-control pl-3">
      <Icon name="search" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value === '' ? (
        <View className="w-1" />
      ) : (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name="cancel" size={18} />
        </Pressable>
      )}
    </View>
  );
}
