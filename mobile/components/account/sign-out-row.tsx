import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Row } from '@/components/ui/row';
import { useAccount, useAppServices } from '@/hooks/use-app-services';
import { countUnsentMessages } from '@/lib/chat/outbox-entry';
import { formatCount } from '@/lib/format/text';

export function SignOutRow(): ReactNode {
  const { scopes, session } = useAppServices();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);

  async function requestConfirmation(): Promise<void> {
    if (account) setUnsentCount(await countUnsentMessages(scopes, account));
    setIsConfirming(true);
  }

  return (
    <>
      <Row icon="logout" title="Sign out" color="danger" onPress={requestConfirmation} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={unsentCount > 0 ? `Sign out and lose ${formatCount(unsentCount, 'unsent message')}?` : 'Sign out?'}
        description="Drafts and saved copies of chats and files are removed from this phone."
        confirmLabel="Sign out now"
        isDestructive
        onConfirm={() => session.signOut()}
      />
    </>
  );
}
