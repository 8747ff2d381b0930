import { ApiError } from '@paraph/api-schema';

import { playLightHaptic } from '@/components/ui/haptics';
import type { LocalFile } from '@/device/local-file';
import { type ChatAddress, getAddressKey } from '@/lib/chat/chat-address';
import { omitSubmittedFiles } from '@/lib/chat/staged-files';
import type { VoiceClip } from '@/lib/voice/voice-clip';
import { showErrorToast } from '@/stores/toast-store';

import { useChatEngine, useChatState, useDraft } from './use-chat';

interface ComposerState {
  text: string;
  files: LocalFile[];
  setText(text: string): void;
  addFiles(files: LocalFile[]): void;
  removeFile(file: LocalFile): void;
  sendDraft(): void;
  /** Rejects when the clip could not be stored. */
  sendVoiceClip(clip: VoiceClip): Promise<void>;
}

export function useComposer(address: ChatAddress, onQueued: () => void): ComposerState {
  const engine = useChatEngine();
  const { drafts, stagedFiles, typing } = engine;
  const text = useDraft(address);
  const files = omitSubmittedFiles(useChatState((state) => state.stagedFiles[getAddressKey(address)]) ?? []);

  function sendDraft(): void {
    if (!engine.hasDraft(address)) return;
    playLightHaptic();
    engine
      .sendDraft(address)
      .then(onQueued, (error: unknown) => showStorageError(error, 'Couldn’t save this message.'));
  }

  function addFiles(localFiles: LocalFile[]): void {
    stagedFiles
      .addFiles(address, localFiles)
      .catch((error: unknown) => showStorageError(error, 'Couldn’t attach this file.'));
  }

  async function sendVoiceClip(clip: VoiceClip): Promise<void> {
    await engine.sendVoiceClip(address, clip);
    onQueued();
  }

  return {
    text,
    files: files.map(({ localFile }) => localFile),
    setText(newText) {
      drafts.setText(address, newText);
      if (newText) typing.reportTyping(address);
    },
    addFiles,
    removeFile: (localFile) => stagedFiles.removeFile(address, localFile),
    sendDraft,
    sendVoiceClip,
  };
}

/** An `ApiError` names a missing file. Any other failure is a write that the phone rejected. */
function showStorageError(error: unknown, summary: string): void {
  showErrorToast(error instanceof ApiError ? error : `${summary} Free up some space on your phone and try again.`);
}
