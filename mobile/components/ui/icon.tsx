import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 22, color = 'muted' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
