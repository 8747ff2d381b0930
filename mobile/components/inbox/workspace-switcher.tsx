import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useCurrentWorkspace } from '@/hooks/use-workspace';

export function WorkspaceSwitcher(): ReactNode {
  const { name } = useCurrentWorkspace();
  return (
    <Pressable
      role="button"
      aria-label={`${name}, switch workspace`}
      onPress={() => router.push('/workspaces')}
      className="min-h-11 shrink flex-row items-center gap-2 rounded-button bg-card px-2 active:opacity-60"
    >
      <Avatar name={name} size="small" />
      <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="shrink">
        {name}
      </Text>
      <Icon name="expand-more" size={20} />
    </Pressable>
  );
}
