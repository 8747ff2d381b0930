import type { LocalFile } from '@/device/local-file';

export interface VoiceClip {
  file: LocalFile;
  /** An integer from 1 to `MAX_VOICE_DURATION_SEC`. */
  durationSec: number;
  /** Integers from 0 to `MAX_WAVEFORM_LEVEL`. */
  waveform: number[];
}
