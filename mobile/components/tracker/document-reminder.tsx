import type { DocumentSummary } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useMember } from '@/hooks/use-members';
import { useSendReminder } from '@/hooks/use-send-reminder';
import { useCurrentMember, useHasAccess } from '@/hooks/use-workspace';
import { useIsOnline } from '@/stores/connection-store';

/** Lets the owner or a manager remind the approver whose step is pending. */
export function DocumentReminder({ document }: { document: DocumentSummary }): ReactNode {
  const isOnline = useIsOnline();
  const viewerId = useCurrentMember().id;
  const canRemind = useHasAccess('manager') || document.ownerId === viewerId;
  const approver = useMember(document.pendingStep?.approverId);
  const sendReminder = useSendReminder();
  if (!canRemind || !approver || approver.id === viewerId) return null;

  return (
    <RowGroup>
      <Row
        icon="notifications-none"
        color="primary"
        title={`Remind ${approver.displayName}`}
        isDisabled={!isOnline}
        onPress={() => sendReminder(document.id)}
      />
    </RowGroup>
  );
}
