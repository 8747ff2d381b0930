import type { DocumentSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemList, type ListQueryState } from '@/components/ui/item-list';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMember } from '@/hooks/use-members';
import { formatListTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';

import { DocumentKindTile } from './document-kind-tile';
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
      renderItem={(document) => <StateRow document={document} subtitle={getSubtitle?.(document)} />}
      emptyState={emptyState}
    />
  );
}

function StateRow({ document, subtitle }: { document: DocumentSummary; subtitle?: string }): ReactNode {
  const currentTime = useCurrentTime();
  const owner = useMember(document.ownerId);
  return (
    <Row
      leading={<DocumentKindTile kind={document.kind} />}
      title={document.title}
      badge={<DocumentStateBadge state={document.state} />}
      subtitle={subtitle ?? joinDetails(formatMemberName(owner), formatListTime(document.updatedAt, currentTime))}
      subtitleLineCount={2}
      hasChevron={false}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
