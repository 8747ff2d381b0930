import type { Message } from '@paraph/api-schema';
import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playLightHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/sheet';
import type { OpenConversation } from '@/hooks/use-conversation';

import { ComposerPanel } from './composer/composer-panel';
import { MessageMenu } from './menu/message-menu';
import type { MessageListHandle } from './message-list';
import { TimelineContext } from './timeline-context';
import { type TimelineSource, TimelineView } from './timeline-view';

interface ChatViewProps extends TimelineSource {
  conversation: OpenConversation;
}

/**
 * The timeline, composer and message menu of a conversation or a thread. Render it directly in `Screen`:
 * KeyboardAvoidingView compares its position in its parent with the keyboard's position in the window.
 */
export function ChatView({ conversation, ...source }: ChatViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<MessageListHandle>(null);
  // The message outlives isMenuOpen, so that the sheet keeps its content while it closes.
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const address = { conversationId: conversation.id, parentId: source.threadRoot?.id ?? null };
  const isThread = address.parentId !== null;
  const hasAuthorLabels = isThread || conversation.type === 'group';

  function openMenu(message: Message): void {
    playLightHaptic();
    setMenuMessage(message);
    setIsMenuOpen(true);
  }

  function closeMenu(): void {
    setIsMenuOpen(false);
  }

  return (
    // The negative offset lets the keyboard cover the composer's safe-area padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <TimelineContext value={{ isThread, hasAuthorLabels, openMenu }}>
        <TimelineView {...source} address={address} listRef={listRef} />
      </TimelineContext>
      <ComposerPanel
        address={address}
        conversation={conversation}
        editedMessage={editedMessage}
        onEditEnd={() => setEditedMessage(null)}
        onQueued={() => listRef.current?.scrollToLatest()}
      />
      <Sheet isOpen={isMenuOpen} onClose={closeMenu}>
        {menuMessage && (
          <MessageMenu
            key={menuMessage.id}
            message={menuMessage}
            isThread={isThread}
            onEdit={setEditedMessage}
            onClose={closeMenu}
          />
        )}
      </Sheet>
    </KeyboardAvoidingView>
  );
}
