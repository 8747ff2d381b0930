import { MAX_MESSAGE_ATTACHMENTS } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { HrVisibilityNotice } from '@/components/agents/hr-visibility-notice';
import { AttachSheet } from '@/components/attachments/attach-sheet';
import { StagedFilesStrip } from '@/components/attachments/staged-files-strip';
import { StartProcessRow } from '@/components/processes/start-process-row';
import { IconButton } from '@/components/ui/icon-button';
import { VoiceComposer } from '@/components/voice/voice-composer';
import { useComposer } from '@/hooks/use-composer';
import { useEnabledAgents } from '@/hooks/use-enabled-agents';
import { useMentionPicker } from '@/hooks/use-mention-picker';
import type { ChatAddress } from '@/lib/chat/chat-address';

import { ComposerField, countExcessCharacters, LengthError } from './composer-field';
import { MentionSuggestionList } from './mention-suggestion-list';

interface MessageComposerProps {
  address: ChatAddress;
  memberIds: string[];
  onQueued: () => void;
}

export function MessageComposer({ address, memberIds, onQueued }: MessageComposerProps): ReactNode {
  const { text, files, setText, addFiles, removeFile, sendDraft, sendVoiceClip } = useComposer(address, onQueued);
  const mentionPicker = useMentionPicker(memberIds, text, setText, useEnabledAgents());
  const [isAttaching, setIsAttaching] = useState(false);
  const hasContent = text.trim() !== '' || files.length > 0;
  const label = address.parentId ? 'Reply in thread' : 'Message';
  const sendButton = (
    <IconButton
      icon="arrow-upward"
      label="Send"
      isFilled
      isDisabled={countExcessCharacters(text) > 0}
      onPress={sendDraft}
    />
  );

  return (
    <>
      <MentionSuggestionList picker={mentionPicker} />
      <HrVisibilityNotice draftText={text} />
      <LengthError text={text} />
      <View className="gap-1 py-2.5 pl-2 pr-3">
        <StagedFilesStrip files={files} onRemove={removeFile} />
        <VoiceComposer address={address} onSend={sendVoiceClip} action={hasContent ? sendButton : undefined}>
          <IconButton icon="add" label="Attach" onPress={() => setIsAttaching(true)} />
          <ComposerField
            aria-label={label}
            placeholder={label}
            value={text}
            onChangeText={setText}
            onSelectionChange={mentionPicker.handleSelectionChange}
          />
        </VoiceComposer>
      </View>
      <AttachSheet
        isOpen={isAttaching}
        onClose={() => setIsAttaching(false)}
        maxFileCount={MAX_MESSAGE_ATTACHMENTS - files.length}
        onPick={addFiles}
      >
        <StartProcessRow address={address} onClose={() => setIsAttaching(false)} />
      </AttachSheet>
    </>
  );
}
