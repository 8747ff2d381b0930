import type { DocumentDetails } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormFileField } from '@/components/attachments/form-file-field';
import { FormAmountField } from '@/components/ui/amount-field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { Notice } from '@/components/ui/notice';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useMemberDirectory } from '@/hooks/use-members';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { describeVersionEffect, getAddedApproverIds, versionFormSchema } from '@/lib/documents/document-forms';
import { createAmountInput, optionalAmountInputSchema } from '@/lib/format/amount-input';
import { showToast } from '@/stores/toast-store';

import { FormApproversField } from './approvers-field';

export function VersionForm({ document }: { document: DocumentDetails }): ReactNode {
  const addDocumentVersion = useApiMutation('addDocumentVersion');
  const idempotencyKey = useIdempotencyKey();
  const [isUploading, setIsUploading] = useState(false);
  const form = useValidatedForm({
    schema: versionFormSchema,
    defaultValues: {
      file: null,
      comment: '',
      amount: createAmountInput(document.amount, useWorkspaceCurrency()),
      approverIds: getAddedApproverIds(document, useMemberDirectory()),
    },
    async onSubmit({ file, ...values }) {
      const input = { ...values, documentId: document.id, attachmentId: file, idempotencyKey };
      const { currentVersion } = await addDocumentVersion(input);
      showToast(`Version ${currentVersion} uploaded`);
      navigateBack();
    },
  });
  const { control } = form;
  const { data: amount } = optionalAmountInputSchema.safeParse(useWatch({ control, name: 'amount' }));
  const effectText = describeVersionEffect(document.state);

  return (
    <FormScreen
      title="New version"
      subtitle={document.title}
      form={form}
      isUploading={isUploading}
      submitLabel="Upload version"
    >
      <Notice tone={document.state === 'returned' ? 'info' : 'warning'} message={effectText} />
      <FormFileField control={control} name="file" label="File" onUploadingChange={setIsUploading} />
      <FormTextField control={control} name="comment" label="What did you change? (optional)" multiline />
      <FormAmountField control={control} name="amount" label="Amount (optional)" />
      {effectText ? (
        <FormApproversField control={control} name="approverIds" kind={document.kind} amount={amount} />
      ) : null}
    </FormScreen>
  );
}
