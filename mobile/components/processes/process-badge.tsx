import type { DocumentSummary } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDocumentProcess } from '@/hooks/use-document-process';
import { countDaysBetween, getCalendarDate } from '@/lib/format/calendar-dates';
import { describeDueDays, summarizeProcess } from '@/lib/processes/process-labels';

const DUE_SOON_DAYS = 7;

/** What an approver checks first: the length of a leave, or when an invoice is due. */
export function ProcessBadge({ document }: { document: DocumentSummary }): ReactNode {
  const process = useDocumentProcess(document);
  const today = getCalendarDate(useCurrentTime());
  if (!process) return null;
  if (process.type === 'hr_leave') return <Badge label={summarizeProcess(process)} />;

  const dayCount = countDaysBetween(today, process.formData.dueDate);
  const upcomingTone = dayCount <= DUE_SOON_DAYS ? 'warning' : 'neutral';
  return <Badge label={describeDueDays(dayCount)} tone={dayCount < 0 ? 'danger' : upcomingTone} />;
}
