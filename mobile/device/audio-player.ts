export interface PlaybackStatus {
  /** Also turns `false` when the system pauses the playback, as for a call. */
  isPlaying: boolean;
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
}

export interface PlaybackHandlers {
  onStatus(status: PlaybackStatus): void;
  onEnd(): void;
  /** The device cannot decode the file. */
  onError(): void;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  setRate(rate: number): void;
  /** Stops and frees the player; no handler runs afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** `uri` is a local file. The playback starts paused. */
  createPlayback(uri: string, handlers: PlaybackHandlers): Promise<Playback>;
}
