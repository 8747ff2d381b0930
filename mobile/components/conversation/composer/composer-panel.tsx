import type { Message } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Text } from '@/components/ui/text';
import type { OpenConversation } from '@/hooks/use-conversation';
import { useMember } from '@/hooks/use-members';
import type { ChatAddress } from '@/lib/chat/chat-address';

import { EditComposer } from './edit-composer';
import { MessageComposer } from './message-composer';
import { PartnerNotice } from './partner-notice';

interface ComposerPanelProps {
  address: ChatAddress;
  conversation: OpenConversation;
  editedMessage: Message | null;
  onEditEnd: () => void;
  onQueued: () => void;
}

/** When the keyboard leaves little room, the mention list shrinks, and the field and its button stay visible. */
export function ComposerPanel({
  address,
  conversation,
  editedMessage,
  onEditEnd,
  onQueued,
}: ComposerPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const peer = useMember(conversation.peerMemberId);
  const memberIds = conversation.memberIds ?? [];

  return (
    <BottomBar className="shrink justify-end border-t border-control bg-card" style={{ paddingBottom: insets.bottom }}>
      {peer?.status === 'removed' ? (
        <Text variant="secondary" color="muted" className="p-4 text-center">
          {`${peer.displayName} is no longer in this workspace. You can still read this chat.`}
        </Text>
      ) : (
        <>
          {conversation.hasPartner && <PartnerNotice />}
          {editedMessage && (
            <EditComposer key={editedMessage.id} message={editedMessage} memberIds={memberIds} onEnd={onEditEnd} />
          )}
          {/* It stays mounted during an edit, because it may hold an unsent recording. */}
          <View className={editedMessage ? 'hidden' : 'shrink'}>
            <MessageComposer address={address} memberIds={memberIds} onQueued={onQueued} />
          </View>
        </>
      )}
    </BottomBar>
  );
}
