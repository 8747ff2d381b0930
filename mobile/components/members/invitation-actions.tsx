import type { Member } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { navigateBack } from '@/components/ui/headers';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDate } from '@/lib/format/dates';
import { allowAddressBreaks } from '@/lib/format/text';
import { showToast } from '@/stores/toast-store';

export function InvitationActions({ member, expiresAt }: { member: Member; expiresAt: string }): ReactNode {
  const resendInvitation = useApiMutation('resendInvitation');
  const revokeInvitation = useApiMutation('revokeInvitation');
  const isExpired = Date.parse(expiresAt) <= useCurrentTime();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleResend(): Promise<void> {
    await resendInvitation({ memberId: member.id });
    showToast('Invitation sent again');
  }

  async function handleRevoke(): Promise<void> {
    await revokeInvitation({ memberId: member.id });
    showToast('Invitation revoked');
    navigateBack();
  }

  return (
    <>
      <RowGroup
        title="Invitation"
        footnote={`Not accepted yet. It ${isExpired ? 'expired' : 'expires'} on ${formatDate(expiresAt)}.`}
        separatorInset={ROW_INSETS.icon}
      >
        <Row icon="forward-to-inbox" title="Resend invitation" color="primary" onPress={handleResend} />
        <Row icon="block" title="Revoke invitation" color="danger" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Revoke this invitation?"
        description={`${allowAddressBreaks(member.email)} won’t be able to join unless you invite them again.`}
        confirmLabel="Revoke"
        isDestructive
        onConfirm={handleRevoke}
      />
    </>
  );
}
