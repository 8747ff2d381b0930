import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;
/** The width of a bar and the gap after it. */
export const BAR_PITCH = 5;

interface WaveformBarsProps {
  /** From 0 to 1. */
  levels: number[];
  highlightedCount: number;
}

export function WaveformBars({ levels, highlightedCount }: WaveformBarsProps): ReactNode {
  return (
    <View className="pointer-events-none flex-row items-center gap-0.5">
      {levels.map((level, index) => (
        <View
          key={index}
          className={clsx('w-[3px] rounded-full', index < highlightedCount ? 'bg-primary' : 'bg-muted opacity-50')}
          style={{ height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}
