import { createStore } from 'zustand/vanilla';

import type { Playback, PlaybackHandlers, PlaybackStatus } from '@/device/audio-player';

const PLAYBACK_RATES = [1, 1.5, 2];

export interface PlayableClip {
  id: string;
  /** Downloads the file if necessary and opens it. */
  createPlayback(handlers: PlaybackHandlers): Promise<Playback>;
  onError(error: unknown): void;
}

export interface ActiveClip extends PlaybackStatus {
  id: string;
  isLoading: boolean;
}

export interface PlaybackState {
  activeClip: ActiveClip | null;
  /** Carries over to the next clip. */
  rate: number;
}

/** Plays one clip at a time. The state lives here, so a clip plays on when its list row is recycled. */
export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => ({ activeClip: null, rate: 1 }));
  private playback: Playback | null = null;
  /** Changes with every stop, so a download that finishes late can tell that it was superseded. */
  private generation = 0;
  private isSuspended = false;

  /** Starts `clip`, or pauses or resumes it when it is the active clip. A second call while it loads cancels. */
  async toggleClip(clip: PlayableClip): Promise<void> {
    const { activeClip } = this.store.getState();
    if (activeClip?.id !== clip.id) return this.startClip(clip, 0);
    if (activeClip.isLoading) return this.stopPlayback();
    if (!this.playback) return this.startClip(clip, activeClip.positionMs);
    if (!activeClip.isPlaying) return this.resumePlayback(clip);
    this.playback.pause();
    this.updateActiveClip({ isPlaying: false });
  }

  async seekClip(clip: PlayableClip, positionMs: number): Promise<void> {
    if (this.store.getState().activeClip?.id !== clip.id || !this.playback) return this.startClip(clip, positionMs);
    this.playback.seekTo(positionMs);
    this.updateActiveClip({ positionMs });
  }

  cycleRate(): void {
    const rate = PLAYBACK_RATES.find((candidate) => candidate > this.store.getState().rate) ?? 1;
    this.playback?.setRate(rate);
    this.store.setState({ rate });
  }

  stopPlayback(): void {
    this.releasePlayback();
    this.store.setState({ activeClip: null });
  }

  /** Stops the playback, and starts none until the returned function is called. */
  suspendPlayback(): () => void {
    this.stopPlayback();
    this.isSuspended = true;
    return () => {
      this.isSuspended = false;
    };
  }

  private async startClip(clip: PlayableClip, positionMs: number): Promise<void> {
    if (this.isSuspended) return;
    this.stopPlayback();
    const { generation } = this;
    this.store.setState({ activeClip: { id: clip.id, isLoading: true, isPlaying: false, positionMs, durationMs: 0 } });
    try {
      const playback = await clip.createPlayback({
        onStatus: (status) => this.updateActiveClip(status),
        onEnd: () => this.stopPlayback(),
        onInterrupt: () => this.interruptPlayback(),
        onError: () => this.failClip(clip, new Error(`The device cannot decode clip ${clip.id}`)),
      });
      if (generation !== this.generation) return playback.release();
      this.playback = playback;
      playback.setRate(this.store.getState().rate);
      if (positionMs > 0) playback.seekTo(positionMs);
      this.resumePlayback(clip);
    } catch (error) {
      if (generation === this.generation) this.failClip(clip, error);
    }
  }

  /** `play` throws on iOS while a call holds the audio session. */
  private resumePlayback(clip: PlayableClip): void {
    try {
      this.playback?.play();
      this.updateActiveClip({ isLoading: false, isPlaying: true });
    } catch (error) {
      this.failClip(clip, error);
    }
  }

  /** Keeps the position, from which the next `toggleClip` opens the clip again. */
  private interruptPlayback(): void {
    this.releasePlayback();
    this.updateActiveClip({ isLoading: false, isPlaying: false });
  }

  private releasePlayback(): void {
    this.generation += 1;
    this.playback?.release();
    this.playback = null;
  }

  private failClip(clip: PlayableClip, error: unknown): void {
    this.stopPlayback();
    clip.onError(error);
  }

  private updateActiveClip(changes: Partial<ActiveClip>): void {
    this.store.setState(({ activeClip }) => ({ activeClip: activeClip && { ...activeClip, ...changes } }));
  }
}
