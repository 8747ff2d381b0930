import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { useVoicePlayback } from '@/hooks/use-voice-playback';
import { formatFileSize } from '@/lib/attachments/file-details';
import type { FileReference } from '@/lib/attachments/file-loader';

import { DurationText } from './duration-text';
import { WaveformSlider } from './waveform-slider';

interface VoicePlayerProps {
  source: FileReference;
  /** Shown before the download. With `null` the file's size is shown until it plays. */
  durationSec: number | null;
  waveform: number[] | null;
  isFullWidth?: boolean;
  onLongPress?: () => void;
}

export function VoicePlayer({ source, durationSec, waveform, isFullWidth, onLongPress }: VoicePlayerProps): ReactNode {
  const { activeClip, rate, togglePlayback, seekTo, cycleRate } = useVoicePlayback(source);
  const durationMs = activeClip?.durationMs || (durationSec ?? 0) * 1000;
  const progress = activeClip && durationMs > 0 ? Math.min(activeClip.positionMs / durationMs, 1) : 0;

  return (
    <View className={clsx('max-w-full flex-row items-center gap-0.5', isFullWidth ? 'w-full' : 'w-56')}>
      <Pressable
        role="button"
        aria-label={activeClip?.isPlaying ? 'Pause' : 'Play'}
        aria-busy={activeClip?.isLoading}
        onPress={togglePlayback}
        onLongPress={onLongPress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        className="h-11 w-11 justify-center active:opacity-70"
      >
        <View className="h-9 w-9 items-center justify-center rounded-full bg-primary-fill">
          {activeClip?.isLoading ? (
            <Spinner color="on-fill" />
          ) : (
            <Icon name={activeClip?.isPlaying ? 'pause' : 'play-arrow'} size={24} color="on-fill" />
          )}
        </View>
      </Pressable>
      <WaveformSlider waveform={waveform} progress={progress} onSeek={(target) => seekTo(target * durationMs)} />
      {activeClip ? (
        <Pressable
          role="button"
          aria-label={`Speed ${rate}×`}
          onPress={cycleRate}
          className="min-h-11 min-w-11 items-end justify-center gap-0.5 active:opacity-60"
        >
          <View className="min-w-9 items-center rounded-full bg-primary-fill px-1">
            <Text variant="caption" weight="semibold" color="on-fill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {rate}×
            </Text>
          </View>
          <DurationText
            variant="caption"
            color="muted"
            durationMs={activeClip.positionMs}
            className="min-w-9 text-center"
          />
        </Pressable>
      ) : (
        <ClipLength source={source} durationSec={durationSec} />
      )}
    </View>
  );
}

function ClipLength({ source, durationSec }: Pick<VoicePlayerProps, 'source' | 'durationSec'>): ReactNode {
  if (durationSec !== null) {
    return (
      <DurationText variant="secondary" color="muted" durationMs={durationSec * 1000} className="min-w-11 text-right" />
    );
  }
  return (
    <Text variant="secondary" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="pl-2">
      {formatFileSize(source.sizeBytes)}
    </Text>
  );
}
