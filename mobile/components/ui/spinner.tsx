import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function Spinner({ color = 'muted' }: { color?: ColorToken }): ReactNode {
  const colors = useColors();
  return <ActivityIndicator color={colors[color]} aria-label="Loading" />;
}
