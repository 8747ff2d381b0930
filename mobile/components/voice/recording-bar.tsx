import { MAX_VOICE_DURATION_SEC } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { RecordingState } from '@/lib/voice/recording-controller';

import { DurationText } from './duration-text';
import { VoicePlayer } from './voice-player';
import { WaveformBars } from './waveform-bars';

const METER_BAR_COUNT = 48;
const LIMIT_WARNING_MS = (MAX_VOICE_DURATION_SEC - 30) * 1000;

interface RecordingBarProps {
  state: Exclude<RecordingState, { phase: 'idle' }>;
  onStop: () => unknown;
  onDiscard: () => unknown;
}

/** Covers the composer's text field from the start of a recording until its clip is sent or discarded. */
export function RecordingBar({ state, onStop, onDiscard }: RecordingBarProps): ReactNode {
  const isHeld = state.phase !== 'review' && !state.isLocked;
  return (
    <View className="h-11 flex-row items-center">
      {!isHeld && <IconButton icon="delete-outline" label="Discard voice message" color="danger" onPress={onDiscard} />}
      {state.phase === 'review' ? (
        <View className="flex-1 rounded-full bg-nested pl-1 pr-3">
          <VoicePlayer
            source={state.clip.file}
            durationSec={state.clip.durationSec}
            waveform={state.clip.waveform}
            isFullWidth
          />
        </View>
      ) : (
        <View className="h-11 flex-1 flex-row items-center gap-2 rounded-full bg-nested pl-4">
          <LevelMeter {...(state.phase === 'recording' ? state : { durationMs: 0, levels: [] })} />
          {isHeld ? (
            <CancelHint />
          ) : (
            <IconButton icon="stop-circle" label="Stop recording" color="danger" onPress={onStop} />
          )}
        </View>
      )}
    </View>
  );
}

function LevelMeter({ durationMs, levels }: { durationMs: number; levels: number[] }): ReactNode {
  return (
    <>
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <DurationText
        role="timer"
        weight="semibold"
        color={durationMs >= LIMIT_WARNING_MS ? 'danger' : 'foreground'}
        durationMs={durationMs}
      />
      <View className="h-11 flex-1 flex-row justify-end overflow-hidden">
        <WaveformBars levels={levels.slice(-METER_BAR_COUNT)} highlightedCount={METER_BAR_COUNT} />
      </View>
    </>
  );
}

function CancelHint(): ReactNode {
  return (
    <View className="flex-row items-center pr-4">
      <Icon name="chevron-left" size={20} />
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Slide to cancel
      </Text>
    </View>
  );
}
