import type { DocumentSummary } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { ItemList, type ListQueryState } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';

import { DocumentRow } from './document-row';
import { DocumentStateBadge } from './document-state-badge';

interface DocumentListProps {
  query: ListQueryState<DocumentSummary>;
  getSubtitle?: (document: DocumentSummary) => string;
  emptyState: ReactNode;
}

export function DocumentList({ query, getSubtitle, emptyState }: DocumentListProps): ReactNode {
  return (
    <ItemList
      query={query}
      separatorInset={ROW_INSETS.tile}
      renderItem={(document) => (
        <DocumentRow
          document={document}
          subtitle={getSubtitle?.(document)}
          trailing={<DocumentStateBadge state={document.state} />}
        />
      )}
      emptyState={emptyState}
    />
  );
}
