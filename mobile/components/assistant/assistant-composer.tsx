import { MAX_ASSISTANT_MESSAGE_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ComposerField } from '@/components/conversation/composer/composer-field';
import { BottomBar } from '@/components/ui/bottom-bar';
import { IconButton } from '@/components/ui/icon-button';
import { ConnectionHint, Notice } from '@/components/ui/notice';
import type { AssistantState } from '@/hooks/use-assistant';
import { useIsOnline } from '@/stores/connection-store';

const LABEL = 'Ask about your work';
const LENGTH_ERROR = `A request can be up to ${MAX_ASSISTANT_MESSAGE_LENGTH.toLocaleString('en-US')} characters.`;

export function AssistantComposer({ assistant }: { assistant: AssistantState }): ReactNode {
  const { draftText, pendingText, errorMessage, setDraftText, sendDraft } = assistant;
  const isOnline = useIsOnline();
  const textLength = draftText.trim().length;
  const isTooLong = textLength > MAX_ASSISTANT_MESSAGE_LENGTH;
  const canSend = isOnline && textLength > 0 && !isTooLong && !pendingText;

  return (
    <BottomBar className="gap-1.5 px-3 pb-2.5 pt-1.5">
      <Notice tone="danger" message={isTooLong ? LENGTH_ERROR : errorMessage} />
      <View className="flex-row items-end gap-2">
        <ComposerField
          aria-label={LABEL}
          placeholder={LABEL}
          value={draftText}
          onChangeText={setDraftText}
          enterKeyHint="send"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={canSend ? sendDraft : undefined}
        />
        <View className="rounded-button bg-control">
          <IconButton
            icon="arrow-upward"
            label="Send"
            color="foreground"
            isFilled={canSend}
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        </View>
      </View>
      <ConnectionHint />
    </BottomBar>
  );
}
