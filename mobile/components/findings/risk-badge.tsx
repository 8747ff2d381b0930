import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useWorkspaceRuntime } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format/text';
import { countHighestSeverity, SEVERITY_BADGES } from '@/lib/policies/severity';
import { fetchAllPages } from '@/lib/queries/fetch-all-pages';

/** "1 high risk" on a document that waits for the viewer. All badges share one query. */
export function RiskBadge({ documentId }: { documentId: string }): ReactNode {
  const { api } = useWorkspaceRuntime();
  const { data: severities = [] } = useQuery({
    queryKey: ['listApprovalRisks', 'all'],
    queryFn: () => fetchAllPages(api.listApprovalRisks),
    select: (items) => items.find((item) => item.documentId === documentId)?.severities,
    // Socket events and reconnects invalidate the query, so a card that scrolls into view need not refetch it.
    staleTime: Infinity,
  });

  const risk = countHighestSeverity(severities);
  if (!risk) return null;
  return <Badge label={formatCount(risk.count, `${risk.severity} risk`)} tone={SEVERITY_BADGES[risk.severity].tone} />;
}
