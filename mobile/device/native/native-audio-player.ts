import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { ignoreError } from '@/lib/errors';

import type { AudioPlayer, PlaybackHandlers } from '../audio-player';
import { deactivateSession, startPlaybackSession } from './audio-session';

const STATUS_INTERVAL_MS = 100;

export const nativeAudioPlayer: AudioPlayer = {
  async createPlayback(uri, handlers) {
    await startPlaybackSession();
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    player.shouldCorrectPitch = true;
    const setKeepAwake = createKeepAwakeSetter(`playback-${player.id}`);
    const subscriptions = [
      player.addListener('playbackStatusUpdate', (status) => {
        setKeepAwake(status.playing);
        reportStatus(status, handlers);
      }),
      // On return to the foreground expo-audio resumes a player that it has paused, on iOS also one whose headphones
      // were unplugged earlier.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') handlers.onInterrupt();
      }),
    ];
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionMs) => void player.seekTo(positionMs / 1000, 0, 0).catch(ignoreError),
      setRate: (rate) => player.setPlaybackRate(rate),
      release() {
        subscriptions.forEach((subscription) => subscription.remove());
        setKeepAwake(false);
        const wasPlaying = player.playing;
        // A release gives up neither Android's audio focus nor iOS's session. A pause does, but on iOS 100 ms later,
        // which would end a new recording.
        if (Platform.OS === 'android') player.pause();
        player.remove();
        player.release();
        if (wasPlaying) deactivateSession().catch(ignoreError);
      },
    };
  },
};

/** The app has no background audio, so the screen's timeout would stop a long clip. */
function createKeepAwakeSetter(tag: string): (isEnabled: boolean) => void {
  let wasEnabled = false;
  return (isEnabled) => {
    if (isEnabled === wasEnabled) return;
    wasEnabled = isEnabled;
    (isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)).catch(ignoreError);
  };
}

function reportStatus(status: AudioStatus, handlers: PlaybackHandlers): void {
  if (status.error) {
    handlers.onError();
  } else if (status.didJustFinish) {
    handlers.onEnd();
  } else if (status.isLoaded && !status.isBuffering) {
    const { playing, currentTime, duration } = status;
    handlers.onStatus({ isPlaying: playing, positionMs: currentTime * 1000, durationMs: duration * 1000 });
  }
}
