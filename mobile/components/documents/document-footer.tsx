import type { DocumentDetails } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SigningFooter } from '@/components/signing/signing-footer';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen';
import { useApiMutation } from '@/hooks/use-api';
import type { Decisions } from '@/hooks/use-decisions';
import { useDocumentProcess } from '@/hooks/use-document-process';
import { useIsOnline } from '@/stores/connection-store';

import { DecisionButtons } from './decision-buttons';

/** The action that the document is waiting for from the current member, if there is one. */
export function DocumentFooter({
  document,
  decisions,
}: {
  document: DocumentDetails;
  decisions: Decisions;
}): ReactNode {
  const { id: documentId, state, allowedActions } = document;
  const restoreDocument = useApiMutation('restoreDocument');
  const process = useDocumentProcess(document);

  if (allowedActions.includes('approve')) {
    return (
      <ScreenFooter>
        <DecisionButtons
          onApprove={() => decisions.approveStep(document)}
          onReturn={() => decisions.openDecision('return', document)}
        />
      </ScreenFooter>
    );
  }
  if (process?.canCorrect) {
    return (
      <ActionFooter
        label="Correct and resubmit"
        onPress={() => router.push(`/processes/new?documentId=${documentId}`)}
      />
    );
  }
  if (allowedActions.includes('submit')) {
    return <ActionFooter label="Submit for approval" onPress={() => router.push(`/documents/${documentId}/submit`)} />;
  }
  if (state === 'returned' && allowedActions.includes('add_version')) {
    return (
      <ActionFooter label="Upload a new version" onPress={() => router.push(`/documents/${documentId}/new-version`)} />
    );
  }
  if (allowedActions.includes('restore')) {
    return <ActionFooter label="Restore" variant="secondary" onPress={() => restoreDocument({ documentId })} />;
  }
  return <SigningFooter document={document} />;
}

function ActionFooter(buttonProps: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      <Button {...buttonProps} isDisabled={!isOnline} />
      <ConnectionHint />
    </ScreenFooter>
  );
}
