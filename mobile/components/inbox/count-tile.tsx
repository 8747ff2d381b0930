import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { formatCappedCount } from '@/lib/format/text';

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  href: Href;
}

export function CountTile({ label, count, icon, tone, href }: CountTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${count}`}
      onPress={() => router.navigate(href)}
      className="flex-1 rounded-card bg-card py-3.5 pl-3.5 pr-1 active:opacity-60"
    >
      <IconTile icon={icon} tone={tone} size="small" />
      <Text variant="title" className="mt-2">
        {formatCappedCount(count)}
      </Text>
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
