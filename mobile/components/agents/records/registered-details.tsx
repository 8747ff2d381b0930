import type { ReactNode } from 'react';

import { useApiQuery } from '@/hooks/use-api';
import { useAuthorName } from '@/hooks/use-author-name';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';

import { DetailRow, ProposalDetails } from '../proposal-details';

/** The document's own fields, which the user may have changed from those proposed. */
export function RegisteredDetails({ documentId }: { documentId: string }): ReactNode {
  const { data: document } = useApiQuery('getDocument', { documentId });
  const ownerName = useAuthorName(document?.ownerId ?? null);
  if (!document) return null;
  return (
    <ProposalDetails>
      {document.registrationNumber && <DetailRow label="Number" value={document.registrationNumber} />}
      <DetailRow label="Title" value={document.title} />
      <DetailRow label="Kind" value={DOCUMENT_KIND_LABELS[document.kind]} />
      <DetailRow label="Owner" value={ownerName} />
    </ProposalDetails>
  );
}
