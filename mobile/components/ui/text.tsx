import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: { className: 'text-display', weight: 'bold' },
  title: { className: 'text-title', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'bold' },
  label: { className: 'text-label', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  secondary: { className: 'text-secondary', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  tab: { className: 'text-tab', weight: 'medium' },
} as const;

const WEIGHT_CLASS_NAMES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASS_NAMES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  agent: 'text-agent',
  ink: 'text-ink',
  'primary-fill': 'text-primary-fill',
  'on-fill': 'text-on-fill',
  'on-tab-bar': 'text-on-tab-bar',
};

export type TextColor = keyof typeof COLOR_CLASS_NAMES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
}

/** Text follows the system's text size up to this multiple. */
export const MAX_FONT_SCALE = 2;
/** For large titles, and for text inside a shape of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
/** Titles grow less than other text, and a heading never outgrows a title. */
const MAX_TITLE_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: MAX_COMPACT_FONT_SCALE,
  title: MAX_COMPACT_FONT_SCALE,
  heading: 1.6,
};

/** `className` is for layout. Size, colour and weight are props, because of two conflicting classes either may win. */
export function Text({ variant = 'body', color = 'foreground', weight, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASS_NAMES[weight ?? VARIANTS[variant].weight],
        COLOR_CLASS_NAMES[color],
        className,
      )}
      {...props}
    />
  );
}
