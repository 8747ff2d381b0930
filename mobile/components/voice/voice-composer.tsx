import { MAX_VOICE_DURATION_SEC } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useDeviceServices } from '@/hooks/use-app-services';
import { useStopPlaybackOnBlur } from '@/hooks/use-voice-playback';
import { useVoiceRecording } from '@/hooks/use-voice-recording';
import type { ChatAddress } from '@/lib/chat/chat-address';
import {
  MIN_DURATION_MS,
  type RecordingFailure,
  type RecordingState,
  type StopReason,
} from '@/lib/voice/recording-controller';
import type { VoiceClip } from '@/lib/voice/voice-clip';

import { RecordButton } from './record-button';
import { RecordingBar } from './recording-bar';

const NOTICE_MESSAGES: Partial<Record<StopReason | RecordingFailure, string>> = {
  interrupted: 'The recording was interrupted. You can send it or discard it.',
  limitReached: `Voice messages can be up to ${MAX_VOICE_DURATION_SEC / 60} minutes. You can send this one or discard it.`,
  restored: 'This voice message hasn’t been sent. You can send it or discard it.',
  sendFailed: 'The voice message couldn’t be queued. Check this phone’s free storage and try again.',
  microphoneUnavailable: 'The microphone isn’t available. End any call and try again.',
  tooShort: 'That was too short to send.',
  saveFailed: 'The recording couldn’t be saved. Check this phone’s free storage.',
};

interface VoiceComposerProps {
  address: ChatAddress;
  /** When a returned promise rejects, the clip is kept. */
  onSend: (clip: VoiceClip) => unknown;
  /** Replaces the microphone button, for example with Send while there is text. */
  action?: ReactNode;
  /** Stays mounted under the recording bar, so the keyboard does not move while the button is held. */
  children: ReactNode;
}

/** The composer's row: `children`, then the microphone button. */
export function VoiceComposer({ address, onSend, action, children }: VoiceComposerProps): ReactNode {
  const { openSystemSettings } = useDeviceServices();
  const { controller, state } = useVoiceRecording(address);
  const isIdle = state.phase === 'idle';
  useStopPlaybackOnBlur();

  const discardRecording = (): Promise<void> => controller.discardRecording();

  async function sendClip(clip: VoiceClip | null): Promise<void> {
    if (!clip) return;
    try {
      await onSend(clip);
    } catch {
      controller.keepClip(clip, 'sendFailed');
    }
  }

  function renderButton(): ReactNode {
    if (state.phase === 'idle' && action) return action;
    if (state.phase === 'review' || (state.phase !== 'idle' && state.isLocked)) {
      const hasAudio = state.phase === 'review' || (state.phase === 'recording' && state.durationMs >= MIN_DURATION_MS);
      return (
        <IconButton
          icon="arrow-upward"
          label="Send voice message"
          isFilled
          isDisabled={!hasAudio}
          onPress={() => controller.takeClip().then(sendClip)}
        />
      );
    }
    return (
      <RecordButton
        isHeld={!isIdle}
        onStart={() => controller.startRecording()}
        onRelease={() => controller.releaseButton().then(sendClip)}
        onLock={() => controller.lockRecording()}
        onCancel={discardRecording}
      />
    );
  }

  return (
    <View className="gap-2">
      <RecordingNotice state={state} onDismiss={discardRecording} />
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          {/* In a flattened view, a change of aria-hidden would reparent the text field, which closes the keyboard. */}
          <View collapsable={false} aria-hidden={!isIdle} className="min-h-11 flex-row items-end gap-1">
            {children}
          </View>
          {state.phase !== 'idle' && (
            <View className="absolute inset-0 justify-end bg-card">
              <RecordingBar
                state={state}
                onStop={() => controller.stopRecording('stopped')}
                onDiscard={discardRecording}
              />
            </View>
          )}
        </View>
        {renderButton()}
      </View>
      <DiscardGuard hasUnsavedChanges={!isIdle} />
      <ConfirmationSheet
        isOpen={state.phase === 'idle' && state.failure === 'permissionDenied'}
        onClose={discardRecording}
        title="Allow the microphone"
        description="To record voice messages, turn on the microphone for Paraph in Settings."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={openSystemSettings}
      />
    </View>
  );
}

function RecordingNotice({ state, onDismiss }: { state: RecordingState; onDismiss: () => unknown }): ReactNode {
  if (state.phase === 'review') return <Notice tone="warning" message={NOTICE_MESSAGES[state.reason]} />;
  if (state.phase !== 'idle' || !state.failure) return null;
  return <Notice tone="danger" message={NOTICE_MESSAGES[state.failure]} action={{ label: 'OK', onPress: onDismiss }} />;
}
