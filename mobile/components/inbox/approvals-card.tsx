import type { DocumentSummary, Inbox } from '@paraph/api-schema';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RiskBadge } from '@/components/findings/risk-badge';
import { ProcessBadge } from '@/components/processes/process-badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Separator } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMember } from '@/hooks/use-members';
import { describeDocument } from '@/lib/documents/document-labels';
import { describeLongestWait } from '@/lib/inbox/inbox-labels';
import { formatMemberName } from '@/lib/members/member-directory';

export function ApprovalsCard({ count, items }: Inbox['pendingApprovals']): ReactNode {
  const currentTime = useCurrentTime();
  return (
    <Card className="pb-1">
      <Pressable
        role="button"
        aria-label={`Pending approvals: ${count}`}
        onPress={() => router.navigate('/approvals')}
        className="flex-row items-center gap-3 px-4 pb-3 pt-4 active:opacity-60"
      >
        <IconTile icon="fact-check" />
        <View className="flex-1">
          <Text variant="heading">Pending approvals</Text>
          <Text variant="secondary" color="muted">
            {describeLongestWait(items[0]?.pendingStep?.pendingSince, currentTime)}
          </Text>
        </View>
        <Text variant="display">{count}</Text>
      </Pressable>
      {items.map((document, index) => (
        <Fragment key={document.id}>
          {index > 0 && <Separator />}
          <PendingDocumentRow document={document} />
        </Fragment>
      ))}
    </Card>
  );
}

function PendingDocumentRow({ document }: { document: DocumentSummary }): ReactNode {
  const owner = useMember(document.ownerId);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/documents/${document.id}`)}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {document.title}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {describeDocument(document, formatMemberName(owner))}
        </Text>
      </View>
      <View className="items-end gap-1">
        <RiskBadge documentId={document.id} />
        <ProcessBadge documentId={document.id} />
      </View>
    </Pressable>
  );
}
