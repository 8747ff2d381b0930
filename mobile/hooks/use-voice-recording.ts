import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ChatAddress } from '@/lib/chat/chat-address';
import { RecordingController, type RecordingState } from '@/lib/voice/recording-controller';
import { playbackController } from '@/stores/voice-playback';

import { useDeviceServices } from './use-app-services';
import { useChatEngine } from './use-chat';

export function useVoiceRecording(address: ChatAddress): { controller: RecordingController; state: RecordingState } {
  const navigation = useNavigation();
  const { voiceRecorder } = useDeviceServices();
  const { voiceDrafts } = useChatEngine();
  const [controller] = useState(
    () =>
      new RecordingController(voiceRecorder, {
        saveClip: (clip) => voiceDrafts.saveClip(address, clip),
        deleteClip: (clip) => voiceDrafts.deleteClip(clip),
        takeRestoredClip: () => voiceDrafts.takeRestoredClip(address),
      }),
  );
  const state = useStore(controller.store);
  const isMicrophoneInUse = state.phase === 'starting' || state.phase === 'recording';
  const isInReview = state.phase === 'review';

  useEffect(
    () => navigation.addListener('blur', () => void controller.stopRecording('stopped')),
    [navigation, controller],
  );
  useEffect(() => {
    void controller.restoreClip();
    return () => void controller.discardRecording();
  }, [controller]);

  // On iOS, starting a playback switches the audio session and ends the recording.
  useEffect(() => {
    if (isMicrophoneInUse) return playbackController.suspendPlayback();
  }, [isMicrophoneInUse]);

  // The kept clip's player disappears when the clip is sent or discarded.
  useEffect(() => {
    if (isInReview) return () => playbackController.stopPlayback();
  }, [isInReview]);

  return { controller, state };
}
