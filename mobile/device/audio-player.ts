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
  /** The app has moved to the background. Release the playback, or it may resume by itself on return. */
  onInterrupt(): void;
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
  /** `uri` is a local file. The playback starts paused, and keeps the screen on while it plays. */
  createPlayback(uri: string, handlers: PlaybackHandlers): Promise<Playback>;
}
