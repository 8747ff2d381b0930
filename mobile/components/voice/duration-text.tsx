import type { ReactNode } from 'react';

import { MAX_COMPACT_FONT_SCALE, Text, type TextProps } from '@/components/ui/text';
import { formatDuration } from '@/lib/format/duration';

/** "0:42" in digits of equal width, so that a running timer does not move its neighbours. */
export function DurationText({ durationMs, ...props }: TextProps & { durationMs: number }): ReactNode {
  return (
    <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={{ fontVariant: ['tabular-nums'] }} {...props}>
      {formatDuration(Math.floor(durationMs / 1000))}
    </Text>
  );
}
