import { endpoints, MAX_COMMENT_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { showToast } from '@/stores/toast-store';

export function DeclineForm({ signatureId, onSuccess }: { signatureId: string; onSuccess: () => void }): ReactNode {
  const declineSignature = useApiMutation('declineSignature');
  const form = useValidatedForm({
    schema: endpoints.declineSignature.input,
    defaultValues: { signatureId, comment: '' },
    async onSubmit(values) {
      await declineSignature(values);
      showToast('You declined to sign');
      onSuccess();
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="comment"
        label="Reason (optional)"
        placeholder="Tell the sender what should change"
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
      <SubmitButton form={form} label="Decline to sign" variant="danger" />
    </>
  );
}
