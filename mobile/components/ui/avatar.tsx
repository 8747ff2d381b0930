import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { getInitials } from '@/lib/format/text';

import { Text } from './text';

const AVATAR_TONES: Tone[] = ['info', 'warning', 'success', 'danger', 'primary', 'agent'];

const SIZES = {
  small: { className: 'h-8 w-8', variant: 'caption' },
  medium: { className: 'h-10 w-10', variant: 'secondary' },
  large: { className: 'h-12 w-12', variant: 'label' },
  hero: { className: 'h-20 w-20', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

/** The same name has the same tone on every screen. */
export function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactNode {
  const { color, tintClassName } = TONES[getAvatarTone(name)];
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', SIZES[size].className, tintClassName)}
    >
      <Text variant={SIZES[size].variant} weight="semibold" color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
