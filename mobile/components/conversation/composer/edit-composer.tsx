import type { Message } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useMentionPicker } from '@/hooks/use-mention-picker';
import { useMessageActions } from '@/hooks/use-message-actions';

import { ComposerField, countExcessCharacters, LengthError } from './composer-field';
import { MentionSuggestionList } from './mention-suggestion-list';

interface EditComposerProps {
  message: Message;
  memberIds: string[];
  onEnd: () => void;
}

export function EditComposer({ message, memberIds, onEnd }: EditComposerProps): ReactNode {
  const { editText } = useMessageActions(message);
  const [text, setText] = useState(message.text);
  const mentionPicker = useMentionPicker(memberIds, text, setText);
  const isEmpty = text.trim() === '' && message.attachments.length === 0;
  const hasChanges = text.trim() !== message.text;

  async function saveText(): Promise<void> {
    if (hasChanges) await editText(text);
    onEnd();
  }

  return (
    <>
      <MentionSuggestionList picker={mentionPicker} />
      <View className="flex-row items-center gap-1.5 px-4 pt-2.5">
        <Icon name="edit" size={16} color="primary" />
        <Text variant="secondary" weight="semibold" color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Editing message
        </Text>
      </View>
      <LengthError text={text} />
      <View className="flex-row items-end gap-2 py-2.5 pl-1 pr-3">
        <IconButton icon="close" label="Cancel editing" color="muted" onPress={onEnd} />
        <ComposerField
          autoFocus
          aria-label="Edited message"
          value={text}
          onChangeText={setText}
          onSelectionChange={mentionPicker.handleSelectionChange}
        />
        <IconButton
          icon="check"
          label="Save"
          isFilled
          isDisabled={isEmpty || countExcessCharacters(text) > 0}
          onPress={saveText}
        />
      </View>
    </>
  );
}
