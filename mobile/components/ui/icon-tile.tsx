import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';

import { Icon, type IconName } from './icon';

const SIZES = {
  small: { className: 'h-9 w-9 rounded-field', iconSize: 20 },
  medium: { className: 'h-11 w-11 rounded-button', iconSize: 22 },
  large: { className: 'h-16 w-16 rounded-card', iconSize: 32 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactNode {
  return (
    <View className={clsx('items-center justify-center', SIZES[size].className, TONES[tone].tintClassName)}>
      <Icon name={icon} size={SIZES[size].iconSize} color={TONES[tone].color} />
    </View>
  );
}
