import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { convertDecibelsToLevel } from '@/lib/voice/waveform';

import type { Recording, RecordingHandlers, VoiceRecorder } from '../voice-recorder';
import { endRecordingSession, startRecordingSession } from './audio-session';
import { deleteIfExists } from './scope-directories';

const KEEP_AWAKE_TAG = 'voice-recording';
const SAMPLE_INTERVAL_MS = 100;

export const nativeVoiceRecorder: VoiceRecorder = {
  getPermissionStatus: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
  startRecording,
};

async function startRecording(handlers: RecordingHandlers): Promise<Recording> {
  const recorder = createRecorder();
  try {
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await startRecordingSession();
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  const stopMonitoring = monitorRecorder(recorder, handlers);

  async function stopRecorder(): Promise<File> {
    stopMonitoring();
    try {
      await recorder.stop();
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
      return new File(recorder.uri);
    } finally {
      await releaseRecorder(recorder);
    }
  }

  return {
    async stop() {
      const file = await stopRecorder();
      return { uri: file.uri, fileName: 'Voice message.m4a', mimeType: 'audio/mp4', sizeBytes: file.size };
    },
    cancel: async () => deleteIfExists(await stopRecorder()),
  };
}

/** Mono AAC in MPEG-4, 2.4 MB for 5 minutes. `LOW_QUALITY` records AMR on Android, which iOS cannot play. */
function createRecorder(): AudioRecorder {
  const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
  // The native constructor reads the platform's options from the top level.
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  return new AudioModule.AudioRecorder({
    ...platformOptions,
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });
}

/** expo-audio pauses the recorder for a call or in the background, and later resumes it, without any event. */
function monitorRecorder(recorder: AudioRecorder, handlers: RecordingHandlers): () => void {
  const timer = setInterval(() => {
    if (!recorder.isRecording) return handlers.onInterrupt();
    const { durationMillis, metering = -Infinity } = recorder.getStatus();
    handlers.onSample({ durationMs: durationMillis, level: convertDecibelsToLevel(metering) });
  }, SAMPLE_INTERVAL_MS);
  const subscriptions = [
    // Timers do not run in the background.
    AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handlers.onInterrupt();
    }),
    recorder.addListener('recordingStatusUpdate', ({ hasError }) => {
      if (hasError) handlers.onInterrupt();
    }),
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG), endRecordingSession()]);
}
