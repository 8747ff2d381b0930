import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { formatCappedCount } from '@/lib/format/text';

import { MAX_COMPACT_FONT_SCALE, Text } from './text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={clsx('rounded-badge px-2 py-[3px]', TONES[tone].tintClassName)}>
      <Text
        variant="caption"
        weight="semibold"
        color={TONES[tone].color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const COUNT_VARIANTS = {
  primary: { className: 'bg-primary-fill', color: 'on-fill' },
  muted: { className: 'bg-control', color: 'muted' },
  inverted: { className: 'bg-on-fill', color: 'primary-fill' },
} as const;

interface CountBadgeProps {
  /** A count, which is hidden at 0, or a symbol such as "@". */
  value: number | string;
  variant?: keyof typeof COUNT_VARIANTS;
  /** For the corner of an icon. Like the icon, it does not follow the system's text size. */
  isCompact?: boolean;
}

export function CountBadge({ value, variant = 'primary', isCompact = false }: CountBadgeProps): ReactNode {
  if (value === 0) return null;
  const { className, color } = COUNT_VARIANTS[variant];
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        isCompact ? 'min-h-[18px] min-w-[18px] px-1' : 'min-h-5 min-w-5 px-1.5',
        className,
      )}
    >
      <Text
        variant={isCompact ? 'tab' : 'caption'}
        weight="bold"
        color={color}
        allowFontScaling={!isCompact}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {typeof value === 'number' ? formatCappedCount(value) : value}
      </Text>
    </View>
  );
}
