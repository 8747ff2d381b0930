import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** `setAudioModeAsync` resets every omitted field, and iOS's default follows the silent switch. */
const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
};

/** The app has one audio session. On iOS, a change of its mode or its deactivation ends a recording. */
let isRecording = false;

export async function startPlaybackSession(): Promise<void> {
  if (!isRecording) await setAudioModeAsync(PLAYBACK_MODE);
}

/** Lets the app that was interrupted resume its audio. On Android the call would disable all playback. */
export async function deactivateSession(): Promise<void> {
  if (Platform.OS === 'ios' && !isRecording) await setIsAudioActiveAsync(false);
}

export async function startRecordingSession(): Promise<void> {
  isRecording = true;
  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
}

export async function endRecordingSession(): Promise<void> {
  isRecording = false;
  await startPlaybackSession();
  await deactivateSession();
}
