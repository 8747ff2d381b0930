import type { HistoryAction, HistoryEvent } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useApiList } from '@/hooks/use-api';
import { useMember } from '@/hooks/use-members';
import { buildHistoryLabel, describeHistoryEvent, formatHistoryDetails } from '@/lib/documents/history-text';
import { formatMemberName } from '@/lib/members/member-directory';

import { CommentQuote } from './comment-quote';

const ACTION_ICONS: Record<HistoryAction, { icon: IconName; tone: Tone }> = {
  created: { icon: 'note-add', tone: 'neutral' },
  registered: { icon: 'move-to-inbox', tone: 'neutral' },
  edited: { icon: 'edit', tone: 'neutral' },
  submitted: { icon: 'send', tone: 'info' },
  approved: { icon: 'check', tone: 'success' },
  returned: { icon: 'undo', tone: 'warning' },
  rejected: { icon: 'close', tone: 'danger' },
  withdrawn: { icon: 'cancel-schedule-send', tone: 'neutral' },
  reassigned: { icon: 'swap-horiz', tone: 'info' },
  delegated: { icon: 'swap-horiz', tone: 'info' },
  version_added: { icon: 'upload-file', tone: 'info' },
  owner_changed: { icon: 'person', tone: 'neutral' },
  signature_requested: { icon: 'draw', tone: 'info' },
  signature_resent: { icon: 'forward-to-inbox', tone: 'info' },
  signed: { icon: 'verified', tone: 'success' },
  signature_declined: { icon: 'block', tone: 'danger' },
  signature_expired: { icon: 'timer-off', tone: 'warning' },
  signing_cancelled: { icon: 'block', tone: 'neutral' },
  sent: { icon: 'mark-email-read', tone: 'success' },
  archived: { icon: 'archive', tone: 'neutral' },
  restored: { icon: 'unarchive', tone: 'neutral' },
};

/** Newest first. */
export function HistoryTimeline({ documentId }: { documentId: string }): ReactNode {
  const query = useApiList('listHistoryEvents', { documentId });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-48 rounded-card" />
    </Skeleton>
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(events) => (
        <>
          <Card role="list" className="px-4 pt-4">
            {events.map((event) => (
              <TimelineEntry key={event.id} event={event} />
            ))}
          </Card>
          {events.at(-1)?.sequenceNumber !== 1 && (
            <Button
              label="Show earlier events"
              variant="plain"
              isLoading={query.isLoadingNextPage}
              onPress={() => query.loadNextPage?.()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function TimelineEntry({ event }: { event: HistoryEvent }): ReactNode {
  const { action, comment, detail, sequenceNumber } = event;
  const targetName = formatMemberName(useMember(event.targetMemberId));

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconTile {...ACTION_ICONS[action]} size="small" />
        {sequenceNumber > 1 && <View className="my-1 w-0.5 flex-1 rounded-full bg-control" />}
      </View>
      <View className="flex-1 gap-1.5 pb-4">
        <View accessible role="group" aria-label={buildHistoryLabel(event, targetName)}>
          <Text weight="semibold">{describeHistoryEvent(event, targetName)}</Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
          <Text variant="secondary" color="muted">
            {formatHistoryDetails(event)}
          </Text>
        </View>
        <CommentQuote comment={comment} />
      </View>
    </View>
  );
}
