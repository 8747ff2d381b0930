import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { ConnectionHint } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/stores/connection-store';
import { showToast } from '@/stores/toast-store';

export function SignOutOthersFooter(): ReactNode {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeOtherSessions = useApiMutation('revokeOtherSessions');

  async function signOutOthers(): Promise<void> {
    await revokeOtherSessions({});
    showToast('Your other devices were signed out');
  }

  return (
    <ScreenFooter>
      <Button
        label="Sign out all other devices"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConnectionHint />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out all other devices?"
        description="They lose access at once. You stay signed in here."
        confirmLabel="Sign them out"
        isDestructive
        onConfirm={signOutOthers}
      />
    </ScreenFooter>
  );
}
