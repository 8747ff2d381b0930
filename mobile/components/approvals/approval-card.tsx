import type { DocumentSummary } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DecisionButtons, type DecisionHandlers } from '@/components/documents/decision-buttons';
import { DocumentRow } from '@/components/documents/document-row';
import { RiskBadge } from '@/components/findings/risk-badge';
import { ProcessBadge } from '@/components/processes/process-badge';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatAge } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

import { SwipeableDecision } from './swipeable-decision';

export function ApprovalCard({ document, ...handlers }: DecisionHandlers & { document: DocumentSummary }): ReactNode {
  const currentTime = useCurrentTime();
  if (!document.pendingStep) return null;
  const { order, stepCount, pendingSince } = document.pendingStep;

  return (
    <SwipeableDecision {...handlers}>
      <Card className="pb-3 pt-1">
        <DocumentRow document={document} />
        <View className="gap-2 px-4">
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="secondary" color="muted" className="grow">
              {joinDetails(`Step ${order} of ${stepCount}`, formatAge(pendingSince, currentTime))}
            </Text>
            <View className="max-w-full flex-row flex-wrap gap-2">
              {document.currentVersion > 1 && <Badge label={`Version ${document.currentVersion}`} />}
              <ProcessBadge documentId={document.id} />
              <RiskBadge documentId={document.id} />
            </View>
          </View>
          <DecisionButtons {...handlers} isCompact />
        </View>
      </Card>
    </SwipeableDecision>
  );
}
