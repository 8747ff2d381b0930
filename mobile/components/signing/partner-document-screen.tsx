import type { ReactNode } from 'react';

import { DocumentPreview } from '@/components/documents/document-preview';
import { DocumentSkeleton } from '@/components/documents/document-skeleton';
import { ScreenTitle, StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';
import { useShareAttachment } from '@/hooks/use-file-loader';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { joinDetails } from '@/lib/format/text';

import { SignaturesSection } from './signatures-section';
import { SignerFooter } from './signer-footer';

/** All that a partner sees of a document: the version that they were asked to sign, and its sealed copy. */
export function PartnerDocumentScreen({ documentId }: { documentId: string }): ReactNode {
  const documentQuery = useApiQuery('getPartnerDocument', { documentId });
  const shareAttachment = useShareAttachment();
  const attachment = documentQuery.data?.attachment;

  return (
    <Screen>
      <StackHeader
        actions={
          attachment && <IconButton icon="ios-share" label="Share" onPress={() => shareAttachment(attachment)} />
        }
      />
      <QueryView query={documentQuery} skeleton={<DocumentSkeleton />}>
        {(document) => (
          <>
            <ScrollContent onRefresh={documentQuery.refetch}>
              <ScreenTitle
                title={document.title}
                subtitle={joinDetails(
                  DOCUMENT_KIND_LABELS[document.kind],
                  `Version ${document.versionNumber}`,
                  document.senderName,
                )}
              />
              <DocumentPreview attachment={document.attachment} />
              <SignaturesSection document={document} />
            </ScrollContent>
            {document.allowedActions.includes('sign') && (
              <SignerFooter documentId={documentId} versionNumber={document.versionNumber} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
