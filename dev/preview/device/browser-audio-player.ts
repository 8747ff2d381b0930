import type { AudioPlayer } from '@/device/audio-player';

export const browserAudioPlayer: AudioPlayer = {
  async createPlayback(uri, handlers) {
    const audio = new Audio(uri);
    const listenerController = new AbortController();
    const { signal } = listenerController;

    function reportStatus(): void {
      // A MediaRecorder file may have no duration header, which reads as Infinity.
      const durationMs = Number.isFinite(audio.duration) ? audio.duration * 1000 : 0;
      handlers.onStatus({ isPlaying: !audio.paused, positionMs: audio.currentTime * 1000, durationMs });
    }

    audio.addEventListener('timeupdate', reportStatus, { signal });
    audio.addEventListener('ended', handlers.onEnd, { signal });
    audio.addEventListener('error', handlers.onError, { signal });
    return {
      // play() also rejects when pause() follows it; the error event reports real failures.
      play: () => void audio.play().catch(() => undefined),
      pause: () => audio.pause(),
      seekTo(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      setRate(rate) {
        audio.playbackRate = rate;
      },
      release() {
        listenerController.abort();
        audio.pause();
      },
    };
  },
};
