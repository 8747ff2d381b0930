import type { SealedCopy } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Spinner } from '@/components/ui/spinner';
import { useApiMutation } from '@/hooks/use-api';
import { useOpenAttachment } from '@/hooks/use-open-attachment';
import { formatFileDetails } from '@/lib/attachments/file-details';
import { joinDetails } from '@/lib/format/text';
import { describeDeliveries } from '@/lib/signing/signature-status';

interface SealedCopyGroupProps {
  documentId: string;
  sealedCopy: SealedCopy;
  canManage: boolean;
}

export function SealedCopyGroup({ documentId, sealedCopy, canManage }: SealedCopyGroupProps): ReactNode {
  const { attachment, deliveries, status, versionNumber } = sealedCopy;
  const openAttachment = useOpenAttachment();
  const retrySealedCopy = useApiMutation('retrySealedCopy');
  const failedDeliveries = deliveries.filter(({ deliveryStatus }) => deliveryStatus === 'failed');
  const createRetryAction = (label: string) =>
    canManage ? { label, onPress: () => retrySealedCopy({ documentId }) } : undefined;

  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        message="The sealed copy couldn’t be made yet. The signatures are saved, and Paraph keeps trying."
        action={createRetryAction('Retry')}
      />
    );
  }
  return (
    <>
      <RowGroup footnote={describeDeliveries(deliveries)}>
        {attachment ? (
          <Row
            leading={<IconTile icon="verified" tone="success" />}
            title="Sealed copy"
            subtitle={joinDetails(`Version ${versionNumber}`, formatFileDetails(attachment))}
            onPress={() => openAttachment(attachment)}
          />
        ) : (
          <Row
            leading={<IconTile icon="verified" tone="neutral" />}
            title="Sealing…"
            subtitle="Everyone gets the sealed copy by e-mail."
            trailing={<Spinner />}
          />
        )}
      </RowGroup>
      {failedDeliveries.map(({ id, recipientEmail, deliveryError }) => (
        <Notice
          key={id}
          tone="danger"
          message={`Not sent to ${recipientEmail}. ${deliveryError}`}
          action={createRetryAction('Resend')}
        />
      ))}
    </>
  );
}
