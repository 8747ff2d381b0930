import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Row } from '@/components/ui/row';
import { useAppServices } from '@/hooks/use-app-services';

export function SignOutRow(): ReactNode {
  const { session } = useAppServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Row icon="logout" title="Sign out" color="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        description="Drafts and saved copies of chats and files are removed from this phone."
        confirmLabel="Sign out now"
        isDestructive
        onConfirm={() => session.signOut()}
      />
    </>
  );
}
