import { type DocumentDetails, formatMoney } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openMessage } from '@/components/chats/chat-navigation';
import { FindingsRow } from '@/components/findings/findings-row';
import { ProcessDetails } from '@/components/processes/process-details';
import { SignaturesSection } from '@/components/signing/signatures-section';
import { DocumentReminder } from '@/components/tracker/document-reminder';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiQuery } from '@/hooks/use-api';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';

import { ApprovalSteps } from './approval-steps';
import { ChangesRow } from './changes-row';

export function DocumentOverview({ document }: { document: DocumentDetails }): ReactNode {
  const { id, currentVersion, discussion, amount, registrationNumber, sourceMessageId, createdAt } = document;
  // A viewer outside the source conversation gets 404, and so no row.
  const { data: sourceMessage } = useApiQuery(
    'getMessage',
    { messageId: sourceMessageId ?? '' },
    { isEnabled: sourceMessageId !== null },
  );
  const reviews = useApiQuery('listDocumentReviews', { documentId: id }).data?.items ?? [];

  return (
    <>
      <SignaturesSection document={document} />
      <ApprovalSteps document={document} />
      <DocumentReminder document={document} />
      <ProcessDetails document={document} />
      <RowGroup separatorInset={ROW_INSETS.icon}>
        {reviews.length > 0 && <FindingsRow document={document} reviews={reviews} />}
        {currentVersion > 1 && <ChangesRow documentId={id} versionNumber={currentVersion} />}
        {discussion && <DiscussionRow {...discussion} />}
        {sourceMessage && !discussion?.rootMessageId && (
          <Row icon="chat-bubble-outline" title="Source message" onPress={() => openMessage(sourceMessage)} />
        )}
      </RowGroup>
      <RowGroup>
        {amount && <Row title="Amount" value={formatMoney(amount)} />}
        {registrationNumber ? <Row title="Registered as" value={registrationNumber} /> : null}
        <Row title="Created" value={formatDate(createdAt)} />
      </RowGroup>
    </>
  );
}

function DiscussionRow({
  conversationId,
  rootMessageId,
  messageCount,
}: NonNullable<DocumentDetails['discussion']>): ReactNode {
  const countText = rootMessageId
    ? formatCount(messageCount, 'reply', 'replies')
    : formatCount(messageCount, 'message');
  return (
    <Row
      icon="forum"
      title="Discussion"
      value={messageCount > 0 ? countText : undefined}
      onPress={() =>
        router.push(rootMessageId ? `/chats/${conversationId}/threads/${rootMessageId}` : `/chats/${conversationId}`)
      }
    />
  );
}
