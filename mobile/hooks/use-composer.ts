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
  setFiles(files: LocalFile[]): void;
  sendDraft(): void;
  /** Rejects when the clip could not be stored. */
  sendVoiceClip(clip: VoiceClip): Promise<void>;
}

export function useComposer(address: ChatAddress, onQueued: () => void): ComposerState {
  const { drafts, outbox, typing } = useChatEngine();
  const text = useDraft(address);
  const files = useChatState(({ stagedFiles }) => stagedFiles[getAddressKey(address)]) ?? [];

  function sendDraft(): void {
    const content = drafts.takeContent(address);
    if (content.text === '' && content.files.length === 0) return;
    playLightHaptic();
    outbox.enqueueMessage({ ...address, ...content }).then(onQueued, () => {
      drafts.prependContent(address, content.text, content.files);
      showErrorToast('Couldn’t save this message. Free up some space on your phone and try again.');
    });
  }

  async function sendVoiceClip({ file, ...voice }: VoiceClip): Promise<void> {
    await outbox.enqueueMessage({ ...address, text: '', files: [file], voice });
    onQueued();
  }

  return {
    text,
    files,
    setText(newText) {
      drafts.setText(address, newText);
      if (newText) typing.reportTyping(address);
    },
    setFiles: (newFiles) => drafts.setFiles(address, newFiles),
    sendDraft,
    sendVoiceClip,
  };
}
