import type { AudioMode } from 'expo-audio';

/** `setAudioModeAsync` resets every omitted field, and iOS's default follows the silent switch. */
export const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
};

export const RECORDING_MODE: Partial<AudioMode> = { ...PLAYBACK_MODE, allowsRecording: true };
