import type { DocumentSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentList } from '@/components/documents/document-list';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { useMemberDirectory } from '@/hooks/use-members';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { joinDetails, preventLineBreaks } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';

const DECISION_LABELS = { approved: 'You approved it', returned: 'You returned it', rejected: 'You rejected it' };

export function SentList(): ReactNode {
  const query = useApiList('listDocuments', { scope: 'sent' });
  const directory = useMemberDirectory();

  function describeProgress({ pendingStep, updatedAt }: DocumentSummary): string {
    if (!pendingStep) return `Updated ${formatDateTime(updatedAt)}`;
    return `With ${formatMemberName(directory.get(pendingStep.approverId))}`;
  }

  return (
    <DocumentList
      query={query}
      getSubtitle={describeProgress}
      emptyState={
        <StateMessage
          icon="send"
          title="Nothing sent yet"
          description="Submit a document for approval, and follow it here."
        >
          <Button label="New document" isCompact onPress={() => router.push('/documents/new')} />
        </StateMessage>
      }
    />
  );
}

function describeDecision({ viewerDecision }: DocumentSummary): string {
  if (!viewerDecision) return '';
  return joinDetails(DECISION_LABELS[viewerDecision.status], preventLineBreaks(formatDate(viewerDecision.decidedAt)));
}

export function DecidedList(): ReactNode {
  const query = useApiList('listDocuments', { scope: 'decided' });
  return (
    <DocumentList
      query={query}
      getSubtitle={describeDecision}
      emptyState={
        <StateMessage
          icon="history"
          title="No decisions yet"
          description="Documents that you approve, return or reject are kept here."
        />
      }
    />
  );
}
