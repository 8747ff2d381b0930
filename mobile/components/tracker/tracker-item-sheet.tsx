import type { TrackerItem } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import { useAuthorName } from '@/hooks/use-author-name';
import { useSendReminder } from '@/hooks/use-send-reminder';
import { useCurrentMember } from '@/hooks/use-workspace';
import { formatDateTime } from '@/lib/format/dates';
import { capitalizeText, joinDetails } from '@/lib/format/text';
import { TRACKER_SELECTION_LABELS, TRACKER_TYPE_LABELS } from '@/lib/tracker/tracker-labels';
import { useIsOnline } from '@/stores/connection-store';

export function TrackerItemSheet({
  item,
  ...sheetProps
}: SheetStateProps & { item: TrackerItem | undefined }): ReactNode {
  const description = item && joinDetails(TRACKER_TYPE_LABELS[item.type], TRACKER_SELECTION_LABELS[item.state]);
  return (
    <Sheet title={item?.title} description={description} {...sheetProps}>
      {item && <SheetContent item={item} onClose={sheetProps.onClose} />}
    </Sheet>
  );
}

function SheetContent({ item, onClose }: { item: TrackerItem; onClose: () => void }): ReactNode {
  const { id, holders } = item;
  const isOnline = useIsOnline();
  const viewerId = useCurrentMember().id;
  const ownerName = useAuthorName(item.ownerId);
  const sendReminder = useSendReminder();
  const isTask = item.type === 'support';
  const canRemind = holders.some(({ memberId }) => memberId !== null && memberId !== viewerId);

  function openItem(): void {
    onClose();
    router.push(isTask ? `/tasks/${id}` : `/documents/${id}`);
  }

  return (
    <>
      <RowGroup>
        {holders.length > 0 && <Row title="Waiting for" value={holders.map(({ name }) => name).join(', ')} />}
        <Row title="Owner" value={ownerName} />
        <Row title="Last change" value={capitalizeText(formatDateTime(item.changedAt))} />
      </RowGroup>
      <Button label={isTask ? 'Open request' : 'Open document'} onPress={openItem} />
      {canRemind && (
        <>
          <Button
            label="Remind"
            icon="notifications-none"
            variant="tinted"
            isDisabled={!isOnline}
            onPress={() => sendReminder(id).then(onClose)}
          />
          <ConnectionHint />
        </>
      )}
    </>
  );
}
