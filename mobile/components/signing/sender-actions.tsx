import type { DocumentDetails } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { showToast } from '@/stores/toast-store';

/** The owner's actions in the states `signing` and `signed`. Those of an approved document are in `SigningFooter`. */
export function SenderActions({ document }: { document: Pick<DocumentDetails, 'id' | 'allowedActions'> }): ReactNode {
  const { id, allowedActions } = document;
  const cancelSigning = useApiMutation('cancelSigning');
  const [isConfirming, setIsConfirming] = useState(false);
  const canCancel = allowedActions.includes('cancel_signing');
  const canSendCopy = allowedActions.includes('send_sealed_copy');
  if (!canCancel && !canSendCopy) return null;

  async function handleCancel(): Promise<void> {
    await cancelSigning({ documentId: id });
    showToast('Signing cancelled');
  }

  return (
    <>
      <RowGroup separatorInset={ROW_INSETS.icon}>
        {canSendCopy && (
          <Row
            icon="send"
            title="Send the sealed copy"
            color="primary"
            onPress={() => router.push(`/signatures/send-copy?documentId=${id}`)}
          />
        )}
        <Row
          icon="draw"
          title="Request another signature"
          color="primary"
          onPress={() => router.push(`/signatures/request?documentId=${id}`)}
        />
        {canCancel && <Row icon="block" title="Cancel signing" color="danger" onPress={() => setIsConfirming(true)} />}
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Cancel signing?"
        description="Every open request ends and its link stops working. The people you asked get an e-mail."
        confirmLabel="Cancel the requests"
        cancelLabel="Keep waiting"
        isDestructive
        onConfirm={handleCancel}
      />
    </>
  );
}
