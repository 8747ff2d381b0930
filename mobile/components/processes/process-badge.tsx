import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkspaceRuntime } from '@/hooks/use-workspace';
import { countDaysBetween, getCalendarDate } from '@/lib/format/calendar-dates';
import { describeDueDays, summarizeProcess } from '@/lib/processes/process-labels';
import { fetchAllPages } from '@/lib/queries/fetch-all-pages';

const DUE_SOON_DAYS = 7;

/** What an approver checks first: the length of a leave, or when an invoice is due. All badges share one query. */
export function ProcessBadge({ documentId }: { documentId: string }): ReactNode {
  const { api } = useWorkspaceRuntime();
  const { data: process } = useQuery({
    queryKey: ['listApprovalProcesses', 'all'],
    queryFn: () => fetchAllPages(api.listApprovalProcesses),
    select: (items) => items.find((item) => item.documentId === documentId),
    // Socket events and reconnects invalidate the query, so a card that scrolls into view need not refetch it.
    staleTime: Infinity,
  });
  const today = getCalendarDate(useCurrentTime());
  if (process?.type === 'hr_leave') return <Badge label={summarizeProcess(process)} />;
  if (process?.type !== 'finance_invoice') return null;

  const dayCount = countDaysBetween(today, process.formData.dueDate);
  const upcomingTone = dayCount <= DUE_SOON_DAYS ? 'warning' : 'neutral';
  return <Badge label={describeDueDays(dayCount)} tone={dayCount < 0 ? 'danger' : upcomingTone} />;
}
