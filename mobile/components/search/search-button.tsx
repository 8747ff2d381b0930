import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Looks like `SearchField` and opens the Search screen. */
export function SearchButton(): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/search')}
      className="min-h-11 flex-row items-center gap-2 rounded-field bg-control px-3 py-2.5 active:opacity-60"
    >
      <Icon name="search" />
      <Text variant="label" weight="regular" color="muted">
        Search
      </Text>
    </Pressable>
  );
}
