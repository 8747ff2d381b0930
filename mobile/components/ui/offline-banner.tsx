import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatListTime } from '@/lib/format/dates';
import { useConnectionStore } from '@/stores/connection-store';

import { Icon } from './icon';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

export function OfflineBanner(): ReactNode {
  const { isOnline, isIntercepted, disconnectedAt } = useConnectionStore();
  if (isOnline) return null;
  const dataAge = disconnectedAt ? `last updated ${formatListTime(disconnectedAt)}` : 'showing saved data';
  return (
    <View
      aria-live="polite"
      collapsable={false}
      className="flex-row items-center justify-center gap-1.5 bg-warning-tint px-4 py-1.5"
    >
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="secondary" weight="semibold" color="warning" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {`Offline · ${isIntercepted ? 'Wi-Fi may need a sign-in' : dataAge}`}
      </Text>
    </View>
  );
}
