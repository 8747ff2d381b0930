import { type DocumentDetails, endpoints, MAX_ENVELOPE_SIGNERS, type Recipient } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { showToast } from '@/stores/toast-store';

import { MessageField } from './message-field';
import { ContactFields, RecipientCard } from './recipient-card';

const EMPTY_RECIPIENT: Recipient = { name: '', email: '' };

export function SealedCopyForm({ document }: { document: DocumentDetails }): ReactNode {
  const sendSealedCopy = useApiMutation('sendSealedCopy');
  const idempotencyKey = useIdempotencyKey();
  const form = useValidatedForm({
    schema: endpoints.sendSealedCopy.input,
    defaultValues: { documentId: document.id, recipients: [EMPTY_RECIPIENT], message: '', idempotencyKey },
    async onSubmit(values) {
      await sendSealedCopy(values);
      showToast('Sending the sealed copy');
      navigateBack();
    },
  });
  const { fields: recipients, append, remove } = useFieldArray({ control: form.control, name: 'recipients' });

  return (
    <FormScreen
      title="Send the sealed copy"
      subtitle={`Recipients get the signed “${document.title}” by e-mail, and aren’t asked to sign.`}
      form={form}
      submitLabel="Send"
    >
      {recipients.map(({ id }, index) => (
        <RecipientCard
          key={id}
          leading={<IconTile icon="mail" tone="info" size="small" />}
          title={`Recipient ${index + 1}`}
          onRemove={recipients.length > 1 ? () => remove(index) : undefined}
        >
          <ContactFields
            control={form.control}
            namePath={`recipients.${index}.name`}
            emailPath={`recipients.${index}.email`}
          />
        </RecipientCard>
      ))}
      {recipients.length < MAX_ENVELOPE_SIGNERS && (
        <RowGroup>
          <Row icon="person-add" title="Add a recipient" color="primary" onPress={() => append(EMPTY_RECIPIENT)} />
        </RowGroup>
      )}
      <MessageField control={form.control} name="message" />
    </FormScreen>
  );
}
