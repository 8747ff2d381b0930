import type { DocumentSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ItemList, type ListQueryState } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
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

/** The badge shares the second line, which leaves the whole width to the title. */
function StateRow({ document, subtitle }: { document: DocumentSummary; subtitle?: string }): ReactNode {
  const currentTime = useCurrentTime();
  const owner = useMember(document.ownerId);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/documents/${document.id}`)}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <DocumentKindTile kind={document.kind} />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={2}>
          {document.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <DocumentStateBadge state={document.state} />
          <Text variant="secondary" color="muted" numberOfLines={2} className="max-w-full">
            {subtitle ?? joinDetails(formatMemberName(owner), formatListTime(document.updatedAt, currentTime))}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
