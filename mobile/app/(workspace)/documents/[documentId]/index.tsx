import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DecisionSheet } from '@/components/documents/decision-sheet';
import { DocumentContent } from '@/components/documents/document-content';
import { DocumentFooter } from '@/components/documents/document-footer';
import { DocumentMenu } from '@/components/documents/document-menu';
import { DocumentSkeleton } from '@/components/documents/document-skeleton';
import { PartnerDocumentScreen } from '@/components/signing/partner-document-screen';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useDecisions } from '@/hooks/use-decisions';
import { useRouteDocument } from '@/hooks/use-route-document';
import { useHasAccess, useWorkspaceRuntime } from '@/hooks/use-workspace';
import { classifyFailure } from '@/lib/errors';
import { invalidateRecordTypes } from '@/lib/queries/query-client';

export default function DocumentScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return useHasAccess('staff') ? <StaffDocumentScreen /> : <PartnerDocumentScreen documentId={documentId} />;
}

function StaffDocumentScreen(): ReactNode {
  const { queryClient } = useWorkspaceRuntime();
  const query = useRouteDocument();
  const decisions = useDecisions();
  const isAccessible = classifyFailure(query.error) !== 'inaccessible';

  return (
    <Screen>
      <StackHeader
        actions={isAccessible && query.data && <DocumentMenu document={query.data} decisions={decisions} />}
      />
      <QueryView query={query} skeleton={<DocumentSkeleton />}>
        {(document) => (
          <>
            <ScrollContent onRefresh={() => invalidateRecordTypes(queryClient, ['document'])}>
              <DocumentContent document={document} />
            </ScrollContent>
            <DocumentFooter document={document} decisions={decisions} />
          </>
        )}
      </QueryView>
      <DecisionSheet {...decisions.sheetProps} />
    </Screen>
  );
}
