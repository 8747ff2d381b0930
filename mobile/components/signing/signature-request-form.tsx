import { type DocumentDetails, endpoints, type Input, SIGNING_LINK_LIFETIME_DAYS } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { showToast } from '@/stores/toast-store';

import { MessageField } from './message-field';
import { EMPTY_SIGNER, type SignatureRequestValues, SignersField } from './signers-field';

interface SignatureRequestFormProps {
  title: string;
  document: DocumentDetails;
  /** Starts the list of signers with the fields for one counterparty. */
  isForCounterparty: boolean;
}

export function SignatureRequestForm({ title, document, isForCounterparty }: SignatureRequestFormProps): ReactNode {
  const requestSignatures = useApiMutation('requestSignatures');
  const idempotencyKey = useIdempotencyKey();
  const form = useValidatedForm<SignatureRequestValues, Input<'requestSignatures'>>({
    schema: endpoints.requestSignatures.input,
    defaultValues: {
      documentId: document.id,
      versionNumber: document.currentVersion,
      signers: isForCounterparty ? [EMPTY_SIGNER] : [],
      isOrdered: false,
      message: '',
      idempotencyKey,
    },
    async onSubmit(values) {
      await requestSignatures(values);
      showToast(values.signers.length === 1 ? 'Signature requested' : 'Signatures requested');
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={title}
      subtitle={`Each signer has ${SIGNING_LINK_LIFETIME_DAYS} days to sign version ${document.currentVersion} of “${document.title}”.`}
      form={form}
      submitLabel="Send for signing"
    >
      <SignersField control={form.control} />
      <MessageField control={form.control} name="message" />
    </FormScreen>
  );
}
