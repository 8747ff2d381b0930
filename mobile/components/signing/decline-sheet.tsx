import { endpoints, MAX_COMMENT_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/ui/form-screen';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { showToast } from '@/stores/toast-store';

/** The form outlives the sheet, so the reason is still there when the sheet is opened again. */
export function DeclineSheet({ signatureId, isOpen, onClose }: SheetStateProps & { signatureId: string }): ReactNode {
  const declineSignature = useApiMutation('declineSignature');
  const form = useValidatedForm({
    schema: endpoints.declineSignature.input,
    defaultValues: { signatureId, comment: '' },
    async onSubmit(values) {
      await declineSignature(values);
      showToast('You declined to sign');
      onClose();
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Decline to sign?"
      description="This ends the request for every signer, and can’t be undone."
      isEndAnchored
    >
      <FormTextField
        control={form.control}
        name="comment"
        label="Reason (optional)"
        placeholder="Tell the sender what should change"
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
      <SubmitButton form={form} label="Decline to sign" variant="danger" />
    </Sheet>
  );
}
