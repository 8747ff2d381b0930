import type { DocumentDetails } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiQuery } from '@/hooks/use-api';
import { classifyFailure } from '@/lib/errors';

import { SealedCopyGroup } from './sealed-copy-group';
import { SenderActions } from './sender-actions';
import { SignatureRow } from './signature-row';

interface SignaturesSectionProps {
  document: Pick<DocumentDetails, 'id' | 'allowedActions'>;
}

/** Groups for a column with a gap. It has no skeleton, because most documents have no signatures. */
export function SignaturesSection({ document }: SignaturesSectionProps): ReactNode {
  const { data, error, refetch } = useApiQuery('getDocumentSignatures', { documentId: document.id });
  if (!data) {
    // The offline banner already says that only saved data is shown.
    if (classifyFailure(error) === 'offline') return null;
    const action = { label: 'Retry', onPress: refetch };
    return error && <Notice tone="warning" message="Couldn’t load the signatures." action={action} />;
  }

  const { signatures, sealedCopy, canManage } = data;
  return (
    <>
      {sealedCopy && <SealedCopyGroup documentId={document.id} sealedCopy={sealedCopy} canManage={canManage} />}
      <RowGroup title="Signatures" separatorInset={ROW_INSETS.avatar}>
        {signatures.map((signature) => (
          <SignatureRow key={signature.id} signature={signature} canManage={canManage} />
        ))}
      </RowGroup>
      <SenderActions document={document} />
    </>
  );
}
