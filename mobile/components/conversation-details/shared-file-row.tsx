import type { SharedFile } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentRow } from '@/components/attachments/attachment-row';
import { openMessage } from '@/components/chats/chat-navigation';
import { IconButton } from '@/components/ui/icon-button';

export function SharedFileRow({ conversationId, file }: { conversationId: string; file: SharedFile }): ReactNode {
  const { attachment, messageId, parentId } = file;
  return (
    <View className="flex-row items-center pr-1.5">
      <AttachmentRow attachment={attachment} className="flex-1 py-2.5 pl-4" />
      <IconButton
        icon="chat-bubble-outline"
        label={`Show ${attachment.fileName} in the chat`}
        color="muted"
        onPress={() => openMessage({ id: messageId, conversationId, parentId })}
      />
    </View>
  );
}
