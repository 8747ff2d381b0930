import { AGENT_NAMES, type DocumentReview, type DocumentSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AGENT_PRESENTATIONS } from '@/components/agents/agent-presentations';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { countHighestSeverity, SEVERITY_BADGES } from '@/lib/policies/severity';

/** `reviews` are in the order of `listDocumentReviews`. Only those of the current version count towards the badge. */
export function FindingsRow({
  document,
  reviews,
}: {
  document: DocumentSummary;
  reviews: DocumentReview[];
}): ReactNode {
  const [latestReview] = reviews;
  if (!latestReview) return null;
  const currentReviews = reviews.filter(({ versionNumber }) => versionNumber === document.currentVersion);
  const risk = countHighestSeverity(currentReviews.flatMap(({ findings }) => findings.map(({ severity }) => severity)));
  const statusText = currentReviews.length > 0 ? 'None' : `For version ${latestReview.versionNumber}`;

  return (
    <Row
      icon={AGENT_PRESENTATIONS[latestReview.agent].icon}
      title={`${AGENT_NAMES[latestReview.agent]} findings`}
      value={risk ? undefined : statusText}
      trailing={risk && <Badge label={`${risk.count} ${risk.severity}`} tone={SEVERITY_BADGES[risk.severity].tone} />}
      hasChevron
      onPress={() => router.push(`/documents/${document.id}/findings`)}
    />
  );
}
