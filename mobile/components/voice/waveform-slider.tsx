import { MAX_WAVEFORM_LEVEL } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { resampleValues } from '@/lib/voice/waveform';

import { BAR_PITCH, WaveformBars } from './waveform-bars';

const FLAT_WAVEFORM = [MAX_WAVEFORM_LEVEL / 4];
const ACCESSIBILITY_STEP = 0.1;
const DRAG_THRESHOLD = 8;

interface WaveformSliderProps {
  waveform: number[] | null;
  /** From 0 to 1, as is the argument of `onSeek`. */
  progress: number;
  onSeek: (progress: number) => void;
}

export function WaveformSlider({ waveform, progress, onSeek }: WaveformSliderProps): ReactNode {
  const [width, setWidth] = useState(1);
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = resampleValues(waveform ?? FLAT_WAVEFORM, barCount).map((value) => value / MAX_WAVEFORM_LEVEL);

  const seekTo = (targetProgress: number): void => onSeek(clamp(targetProgress, 0, 1));

  // A longer press opens the message's menu, and a vertical drag scrolls the list.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONG_PRESS_DELAY_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => seekTo(x / width));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragProgress(x / width))
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) seekTo(x / width);
    })
    .onFinalize(() => setDragProgress(null));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(progress + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        collapsable={false}
        className="h-11 flex-1 justify-center overflow-hidden"
      >
        <WaveformBars levels={levels} highlightedCount={Math.round((dragProgress ?? progress) * barCount)} />
      </View>
    </GestureDetector>
  );
}
