import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioPlayer, PlaybackHandlers } from '../audio-player';
import { PLAYBACK_MODE } from './audio-modes';

const STATUS_INTERVAL_MS = 100;

export const nativeAudioPlayer: AudioPlayer = {
  async createPlayback(uri, handlers) {
    await setAudioModeAsync(PLAYBACK_MODE);
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    player.shouldCorrectPitch = true;
    const subscription = player.addListener('playbackStatusUpdate', (status) => reportStatus(status, handlers));
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionMs) => void player.seekTo(positionMs / 1000, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate),
      release() {
        subscription.remove();
        // Android abandons the audio focus only on a pause. On iOS, a pause deactivates the audio session 100 ms
        // later, which would end a new recording.
        if (Platform.OS === 'android') player.pause();
        player.remove();
        player.release();
      },
    };
  },
};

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
