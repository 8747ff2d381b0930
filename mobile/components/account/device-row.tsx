import type { DeviceSession } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { showToast } from '@/stores/toast-store';

export function DeviceRow({ session }: { session: DeviceSession }): ReactNode {
  const { id: sessionId, isCurrent, isSignOn, createdAt, lastUsedAt } = session;
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeSession = useApiMutation('revokeSession');
  const deviceName = session.deviceName || 'Unnamed device';
  const activityText = isCurrent ? 'Active now' : `Last active ${formatDateTime(lastUsedAt)}`;
  const signInText = `${isSignOn ? 'Company sign-on' : 'Signed in'} ${formatDate(createdAt)}`;

  async function signOutDevice(): Promise<void> {
    await revokeSession({ sessionId });
    showToast(`${deviceName} was signed out`);
  }

  return (
    <>
      <Row
        leading={<IconTile icon="smartphone" tone={isCurrent ? 'success' : 'neutral'} />}
        title={deviceName}
        subtitle={`${activityText}\n${signInText}`}
        subtitleLineCount={0}
        trailing={
          !isCurrent && (
            <IconButton icon="logout" label={`Sign out ${deviceName}`} onPress={() => setIsConfirming(true)} />
          )
        }
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Sign out ${deviceName}?`}
        description="It loses access at once, and removes its saved chats and files when it next connects."
        confirmLabel="Sign out device"
        isDestructive
        onConfirm={signOutDevice}
      />
    </>
  );
}
