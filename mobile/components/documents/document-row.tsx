import type { DocumentSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, type RowProps } from '@/components/ui/row';
import { useMember } from '@/hooks/use-members';
import { describeDocument } from '@/lib/documents/document-labels';
import { formatMemberName } from '@/lib/members/member-directory';

import { DocumentKindTile } from './document-kind-tile';

interface DocumentRowProps extends Pick<RowProps, 'subtitle' | 'trailing'> {
  document: DocumentSummary;
}

/** Opens the document. Its separators align with `ROW_INSETS.tile`. */
export function DocumentRow({ document, subtitle, trailing }: DocumentRowProps): ReactNode {
  const owner = useMember(document.ownerId);
  return (
    <Row
      leading={<DocumentKindTile kind={document.kind} />}
      title={document.title}
      subtitle={subtitle ?? describeDocument(document, formatMemberName(owner))}
      trailing={trailing}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
