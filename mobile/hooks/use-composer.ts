import { playLightHaptic } from '@/components/ui/haptics';
import type { LocalFile } from '@/device/local-file';
import { type ChatAddress, getAddressKey } from '@/lib/chat/chat-address';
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
  const { drafts, outbox, stagedFiles, typing } = useChatEngine();
  const text = useDraft(address);
  const files = useChatState((state) => state.stagedFiles[getAddressKey(address)]) ?? [];

  function sendDraft(): void {
    const draftText = drafts.takeText(address);
    if (draftText === '' && stagedFiles.getFiles(address).length === 0) return;
    playLightHaptic();
    stagedFiles
      .sendFiles(address, (localFiles) => outbox.enqueueMessage({ ...address, text: draftText, files: localFiles }))
      .then(onQueued, () => {
        drafts.prependText(address, draftText);
        showErrorToast('Couldn’t save this message. Free up some space on your phone and try again.');
      });
  }

  function addFiles(localFiles: LocalFile[]): void {
    stagedFiles
      .addFiles(address, localFiles)
      .catch(() => showErrorToast('Couldn’t attach this file. Free up some space on your phone and try again.'));
  }

  async function sendVoiceClip({ file, ...voice }: VoiceClip): Promise<void> {
    await outbox.enqueueMessage({ ...address, text: '', files: [file], voice });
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
