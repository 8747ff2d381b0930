import type { TrackerItem } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { DocumentKindTile } from '@/components/documents/document-kind-tile';
import { ProcessTypeTile } from '@/components/processes/process-type-tile';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useAuthorName } from '@/hooks/use-author-name';
import { useCurrentMember } from '@/hooks/use-workspace';
import { formatCount, joinDetails } from '@/lib/format/text';
import { describeHolders, needsOwnerName, TRACKER_TYPE_LABELS } from '@/lib/tracker/tracker-labels';

export function TrackerRow({ item, onPress }: { item: TrackerItem; onPress: (item: TrackerItem) => void }): ReactNode {
  const { type, ageDays, isStale } = item;
  const ownerName = useAuthorName(item.ownerId);
  const holderText = describeHolders(item, useCurrentMember().id);
  const openText = holderText && joinDetails(needsOwnerName(item) && ownerName, holderText);
  return (
    <Row
      leading={type === 'support' ? <ProcessTypeTile type={type} /> : <DocumentKindTile kind={type} />}
      title={item.title}
      subtitle={openText || joinDetails(TRACKER_TYPE_LABELS[type], ownerName)}
      trailing={
        <Badge label={ageDays === 0 ? 'Today' : formatCount(ageDays, 'day')} tone={isStale ? 'danger' : 'neutral'} />
      }
      onPress={() => onPress(item)}
    />
  );
}
