import type { LocalFile } from './local-file';
import type { PermissionStatus } from './permission-status';

export interface RecordingSample {
  durationMs: number;
  /** Loudness from 0 (silence) to 1. */
  level: number;
}

export interface RecordingHandlers {
  /** Called about ten times a second. */
  onSample(sample: RecordingSample): void;
  /** A call, another app or a move to the background took the microphone. `stop` still returns the audio so far. */
  onInterrupt(): void;
}

/** Call exactly one of the two methods; no handler runs afterwards. */
export interface Recording {
  stop(): Promise<LocalFile>;
  /** Stops and deletes the audio. */
  cancel(): Promise<void>;
}

export interface VoiceRecorder {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Keeps the screen on until the recording ends. Rejects when the microphone is unavailable, as during a call. */
  startRecording(handlers: RecordingHandlers): Promise<Recording>;
}
