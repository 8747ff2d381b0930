import type { DocumentDetails } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';

import { SignerFooter } from './signer-footer';

/** The main actions of a signer, or of the owner of an approved document. It renders nothing for anyone else. */
export function SigningFooter({ document }: { document: DocumentDetails }): ReactNode {
  const { id, allowedActions, currentVersion, state } = document;
  if (allowedActions.includes('sign')) return <SignerFooter documentId={id} versionNumber={currentVersion} />;
  if (state !== 'approved' || !allowedActions.includes('request_signatures')) return null;

  return (
    <ScreenFooter>
      <Button
        label="Request a signature"
        icon="draw"
        onPress={() => router.push(`/signatures/request?documentId=${id}`)}
      />
      <Button
        label="Send to a counterparty"
        variant="secondary"
        onPress={() => router.push(`/signatures/request?documentId=${id}&signerType=counterparty`)}
      />
    </ScreenFooter>
  );
}
