import { ApiError, NetworkError } from '@paraph/api-schema';
import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';

import { type FileReference, getFileKey } from '@/lib/attachments/file-loader';
import type { ActiveClip, PlayableClip } from '@/lib/voice/playback-controller';
import { showErrorToast } from '@/stores/toast-store';
import { playbackController } from '@/stores/voice-playback';

import { useDeviceServices } from './use-app-services';
import { useFileLoader } from './use-file-loader';

interface VoicePlayback {
  /** `null` unless `file` is the clip that is loading, playing or paused. */
  activeClip: ActiveClip | null;
  rate: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
  cycleRate: () => void;
}

export function useVoicePlayback(file: FileReference): VoicePlayback {
  const { audioPlayer } = useDeviceServices();
  const loadFile = useFileLoader();
  const id = getFileKey(file);
  const activeClip = useStore(playbackController.store, (state) =>
    state.activeClip?.id === id ? state.activeClip : null,
  );
  const rate = useStore(playbackController.store, (state) => state.rate);

  const clip: PlayableClip = {
    id,
    createPlayback: async (handlers) => audioPlayer.createPlayback(await loadFile(file, 'original'), handlers),
    onError: showPlaybackError,
  };

  return {
    activeClip,
    rate,
    togglePlayback: () => void playbackController.toggleClip(clip),
    seekTo: (positionMs) => void playbackController.seekClip(clip, positionMs),
    cycleRate: () => playbackController.cycleRate(),
  };
}

/** A screen that shows a `VoicePlayer` calls this once, so that no clip plays on without its controls. */
export function useStopPlaybackOnBlur(): void {
  useFocusEffect(createStopPlaybackCleanup);
}

function createStopPlaybackCleanup(): () => void {
  return () => playbackController.stopPlayback();
}

function showPlaybackError(error: unknown): void {
  const isDownloadError = error instanceof ApiError || error instanceof NetworkError;
  showErrorToast(isDownloadError ? error : 'This phone can’t play this audio right now.');
}
