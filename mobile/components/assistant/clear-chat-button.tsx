import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useApiMutation } from '@/hooks/use-api';

/** The sheet outlives the button, so that it can slide out after the chat has become empty. */
export function ClearChatButton({ isVisible }: { isVisible: boolean }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const clearMessages = useApiMutation('clearAssistantMessages');
  return (
    <>
      {isVisible && (
        <IconButton icon="delete-outline" label="Clear chat" color="muted" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Clear this chat?"
        description="It’s deleted on all your devices. Replies sent to other people and tasks that you created stay."
        confirmLabel="Clear"
        isDestructive
        onConfirm={() => clearMessages({})}
      />
    </>
  );
}
