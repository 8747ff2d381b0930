import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DecisionSheet } from '@/components/documents/decision-sheet';
import { Button } from '@/components/ui/button';
import { ItemList } from '@/components/ui/item-list';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { useDecisions } from '@/hooks/use-decisions';

import { ApprovalCard } from './approval-card';

export function WaitingList(): ReactNode {
  const query = useApiList('listDocuments', { scope: 'waiting' });
  const { approveStep, openDecision, sheetProps } = useDecisions();

  return (
    <>
      <ItemList
        query={query}
        layout="cards"
        renderItem={(document) => (
          <ApprovalCard
            document={document}
            onApprove={() => approveStep(document)}
            onReturn={() => openDecision('return', document)}
          />
        )}
        emptyState={
          <StateMessage
            icon="fact-check"
            tone="success"
            title="Nothing to approve"
            description="Documents that wait for your decision appear here."
          >
            <Button label="All documents" variant="secondary" isCompact onPress={() => router.push('/documents')} />
          </StateMessage>
        }
      />
      <DecisionSheet {...sheetProps} />
    </>
  );
}
