import type { PolicySummary } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { AttachmentRow } from '@/components/attachments/attachment-row';
import { ScreenTitle } from '@/components/ui/headers';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useApiMutation } from '@/hooks/use-api';
import { useHasAccess } from '@/hooks/use-workspace';
import { useIsOnline } from '@/stores/connection-store';

export function PolicyOverview({ policy }: { policy: PolicySummary }): ReactNode {
  return (
    <>
      <ScreenTitle title={policy.title} />
      <RowGroup>
        <AttachmentRow attachment={policy.attachment} className="px-4 py-2.5" />
        {policy.status !== 'unreadable' && <ActiveRow policy={policy} />}
      </RowGroup>
      {policy.isTruncated && (
        <Notice tone="warning" message="Part of this file is illegible or too long to read, so rules may be missing." />
      )}
    </>
  );
}

function ActiveRow({ policy: { id: policyId, active } }: { policy: PolicySummary }): ReactNode {
  const setPolicyActive = useApiMutation('setPolicyActive');
  const isOnline = useIsOnline();
  const subtitle = active ? 'Used in legal reviews' : 'Not used in legal reviews';
  if (!useHasAccess('admin')) return <Row title={active ? 'Active' : 'Off'} subtitle={subtitle} />;
  return (
    <SwitchRow
      title="Active"
      subtitle={subtitle}
      isOn={active}
      isDisabled={!isOnline}
      onChange={(isOn) => setPolicyActive({ policyId, active: isOn })}
    />
  );
}
