import type { DocumentReview } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { AgentCard } from '@/components/agents/agent-card';
import { BuiltInLabel } from '@/components/agents/built-in-label';
import { FindingCard } from '@/components/agents/finding-card';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/lib/format/dates';
import { capitalizeText } from '@/lib/format/text';

export function ReviewCard({ review }: { review: DocumentReview }): ReactNode {
  const { agent, text, findings, attachment, modelStatus, createdAt } = review;
  return (
    <AgentCard
      agent={agent}
      subtitle={text}
      trailing={
        <Text variant="caption" color="muted">
          {capitalizeText(formatDateTime(createdAt))}
        </Text>
      }
    >
      {findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} attachment={attachment} />
      ))}
      {modelStatus === 'failed' && <BuiltInLabel />}
    </AgentCard>
  );
}
