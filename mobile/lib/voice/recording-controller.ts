import { MAX_VOICE_DURATION_SEC } from '@paraph/api-schema';
import { createStore } from 'zustand/vanilla';

import type { Recording, RecordingSample, VoiceRecorder } from '@/device/voice-recorder';
import { ignoreError } from '@/lib/errors';

import type { VoiceClip } from './voice-clip';
import { createWaveform } from './waveform';

/** Android's MediaRecorder writes no valid file when it is stopped right after the start. */
export const MIN_DURATION_MS = 500;

export type StopReason = 'stopped' | 'interrupted' | 'limitReached' | 'sendFailed' | 'restored';
export type RecordingFailure = 'permissionDenied' | 'microphoneUnavailable' | 'tooShort' | 'saveFailed';

export type RecordingState =
  | { phase: 'idle'; failure?: RecordingFailure }
  /** With `isLocked` the recording continues without a finger on the button. */
  | { phase: 'starting'; isLocked: boolean }
  | { phase: 'recording'; isLocked: boolean; durationMs: number; levels: number[] }
  | { phase: 'review'; clip: VoiceClip; reason: StopReason };

/** Holds a kept clip across a restart. */
export interface ClipStorage {
  saveClip(clip: VoiceClip): Promise<unknown>;
  deleteClip(clip: VoiceClip): Promise<void>;
  takeRestoredClip(): Promise<VoiceClip | undefined>;
}

/** Runs one composer's recordings, from the press of the button to a `VoiceClip`. */
export class RecordingController {
  readonly store = createStore<RecordingState>(() => ({ phase: 'idle' }));
  private recording: Recording | null = null;
  private isStartCancelled = false;

  constructor(
    private readonly voiceRecorder: VoiceRecorder,
    private readonly clipStorage: ClipStorage,
  ) {}

  /** Offers the clip that was kept when the app ended. */
  async restoreClip(): Promise<void> {
    const clip = await this.clipStorage.takeRestoredClip();
    if (clip && this.store.getState().phase === 'idle') this.keepClip(clip, 'restored');
  }

  async startRecording(): Promise<void> {
    if (this.store.getState().phase !== 'idle') return;
    this.isStartCancelled = false;
    this.setState({ phase: 'starting', isLocked: false });
    try {
      if (!(await this.requestPermission())) return this.setState({ phase: 'idle', failure: 'permissionDenied' });
      this.recording = await this.voiceRecorder.startRecording({
        onSample: (sample) => this.addSample(sample),
        onInterrupt: () => void this.stopRecording('interrupted'),
      });
    } catch {
      return this.setState({ phase: 'idle', failure: 'microphoneUnavailable' });
    }
    const state = this.store.getState();
    const isLocked = state.phase === 'starting' && state.isLocked;
    this.setState({ phase: 'recording', isLocked, durationMs: 0, levels: [] });
    if (this.isStartCancelled) await this.discardRecording();
  }

  lockRecording(): void {
    const state = this.store.getState();
    if (state.phase === 'starting' || state.phase === 'recording') this.setState({ ...state, isLocked: true });
  }

  /** Lifting the finger after a hold returns the clip to send; after a tap it locks the recording. */
  async releaseButton(): Promise<VoiceClip | null> {
    const state = this.store.getState();
    if (state.phase === 'recording' && !state.isLocked && state.durationMs >= MIN_DURATION_MS) return this.takeClip();
    this.lockRecording();
    return null;
  }

  async stopRecording(reason: StopReason): Promise<void> {
    const clip = await this.finishRecording();
    if (clip) this.keepClip(clip, reason);
  }

  /** Keeps `clip` until the user sends or discards it. */
  keepClip(clip: VoiceClip, reason: StopReason): void {
    this.setState({ phase: 'review', clip, reason });
    // Sending repeats a failed save and reports it.
    this.clipStorage.saveClip(clip).catch(ignoreError);
  }

  /** Returns the running or kept recording as a clip, at most once. */
  async takeClip(): Promise<VoiceClip | null> {
    const state = this.store.getState();
    const clip = state.phase === 'review' ? state.clip : await this.finishRecording();
    if (clip) this.setState({ phase: 'idle' });
    return clip;
  }

  /** Also clears `failure`. */
  async discardRecording(): Promise<void> {
    const state = this.store.getState();
    if (state.phase === 'starting') {
      this.isStartCancelled = true;
      return;
    }
    if (state.phase === 'review') this.clipStorage.deleteClip(state.clip).catch(ignoreError);
    const { recording } = this;
    this.recording = null;
    // A failed cancel leaves only a file in the cache directory.
    await recording?.cancel().catch(ignoreError);
    this.setState({ phase: 'idle' });
  }

  /** On Android a request pauses the activity even when the permission is already granted. */
  private async requestPermission(): Promise<boolean> {
    if ((await this.voiceRecorder.getPermissionStatus()) === 'granted') return true;
    return (await this.voiceRecorder.requestPermission()) === 'granted';
  }

  private addSample({ durationMs, level }: RecordingSample): void {
    const state = this.store.getState();
    if (state.phase !== 'recording') return;
    this.setState({ ...state, durationMs, levels: [...state.levels, level] });
    if (durationMs >= MAX_VOICE_DURATION_SEC * 1000) void this.stopRecording('limitReached');
  }

  private async finishRecording(): Promise<VoiceClip | null> {
    const { recording } = this;
    const state = this.store.getState();
    if (!recording || state.phase !== 'recording') return null;
    if (state.durationMs < MIN_DURATION_MS) {
      await this.discardRecording();
      this.setState({ phase: 'idle', failure: 'tooShort' });
      return null;
    }
    this.recording = null;
    try {
      // Rounds down, so the clip has the duration that the timer showed.
      const durationSec = Math.min(Math.max(Math.floor(state.durationMs / 1000), 1), MAX_VOICE_DURATION_SEC);
      return { file: await recording.stop(), durationSec, waveform: createWaveform(state.levels) };
    } catch {
      this.setState({ phase: 'idle', failure: 'saveFailed' });
      return null;
    }
  }

  private setState(state: RecordingState): void {
    this.store.setState(state, true);
  }
}
