import type { PolicySummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { formatDate } from '@/lib/format/dates';
import { formatCount, joinDetails } from '@/lib/format/text';

export function PolicyRow({ policy }: { policy: PolicySummary }): ReactNode {
  const { id, title, active, status, ruleCount, createdAt } = policy;
  return (
    <Row
      leading={<IconTile icon="policy" tone={active ? 'agent' : 'neutral'} />}
      title={title}
      subtitle={joinDetails(status === 'ready' && formatCount(ruleCount, 'rule'), formatDate(createdAt))}
      badge={<StatusBadge policy={policy} />}
      onPress={() => router.push(`/settings/policies/${id}`)}
    />
  );
}

function StatusBadge({ policy: { status, active } }: { policy: PolicySummary }): ReactNode {
  if (status === 'reading') return <Badge label="Reading" tone="info" />;
  if (status === 'unreadable') return <Badge label="Unreadable" tone="danger" />;
  return active ? <Badge label="Active" tone="success" /> : <Badge label="Off" />;
}
