import type { AudioPlayer, Playback, PlaybackHandlers } from '@/device/audio-player';
import type { PermissionStatus } from '@/device/permission-status';
import type { RecordingHandlers, VoiceRecorder } from '@/device/voice-recorder';

import { createLocalFile } from './fake-files';

export interface FakeVoiceRecorder extends VoiceRecorder {
  permissionStatus: PermissionStatus;
  /** The user's answer to the system prompt. */
  permissionResponse: PermissionStatus;
  /** The handlers of the running recording; a test calls them to script samples and interruptions. */
  handlers: RecordingHandlers | null;
}

export function createFakeVoiceRecorder(): FakeVoiceRecorder {
  const voiceRecorder: FakeVoiceRecorder = {
    permissionStatus: 'granted',
    permissionResponse: 'granted',
    handlers: null,
    getPermissionStatus: async () => voiceRecorder.permissionStatus,
    async requestPermission() {
      if (voiceRecorder.permissionStatus === 'undetermined') {
        voiceRecorder.permissionStatus = voiceRecorder.permissionResponse;
      }
      return voiceRecorder.permissionStatus;
    },
    async startRecording(handlers) {
      voiceRecorder.handlers = handlers;
      return {
        async stop() {
          voiceRecorder.handlers = null;
          return createLocalFile({ fileName: 'Voice message.m4a', mimeType: 'audio/mp4' });
        },
        async cancel() {
          voiceRecorder.handlers = null;
        },
      };
    },
  };
  return voiceRecorder;
}

export interface FakePlayback extends Playback {
  uri: string;
  handlers: PlaybackHandlers;
  state: 'paused' | 'playing' | 'released';
  positionMs: number;
  rate: number;
}

export interface FakeAudioPlayer extends AudioPlayer {
  playbacks: FakePlayback[];
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const playbacks: FakePlayback[] = [];
  return {
    playbacks,
    async createPlayback(uri, handlers) {
      const playback: FakePlayback = {
        uri,
        handlers,
        state: 'paused',
        positionMs: 0,
        rate: 1,
        play: () => Object.assign(playback, { state: 'playing' }),
        pause: () => Object.assign(playback, { state: 'paused' }),
        seekTo: (positionMs) => Object.assign(playback, { positionMs }),
        setRate: (rate) => Object.assign(playback, { rate }),
        release: () => Object.assign(playback, { state: 'released' }),
      };
      playbacks.push(playback);
      return playback;
    },
  };
}
