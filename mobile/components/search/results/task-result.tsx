import type { SearchResult } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useMember } from '@/hooks/use-members';
import { joinDetails } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';
import { TASK_KIND_LABELS, TASK_STATUS_LABELS } from '@/lib/tasks/task-labels';

import { Highlights } from '../highlights';
import { ContentExcerpt } from './content-excerpt';

export function TaskResult({ result }: { result: SearchResult<'task'> }): ReactNode {
  const assignee = useMember(result.assigneeId);
  return (
    <SummaryRow
      leading={<IconTile icon="task-alt" tone={result.status === 'open' ? 'success' : 'neutral'} />}
      title={<Highlights excerpt={result.excerpt} variant="label" />}
      titleLineCount={2}
      timestamp={result.createdAt}
      onPress={() => router.push(`/tasks/${result.id}`)}
    >
      <SummaryLine>
        {joinDetails(TASK_KIND_LABELS[result.kind], TASK_STATUS_LABELS[result.status], formatMemberName(assignee))}
      </SummaryLine>
      <ContentExcerpt excerpt={result.contentExcerpt} />
    </SummaryRow>
  );
}
