import type { Attachment } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FileField } from '@/components/attachments/file-field';
import { useMemberOptions } from '@/components/members/member-options';
import { FormScreen } from '@/components/ui/form-screen';
import { RowGroup } from '@/components/ui/row-group';
import { FormSelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCurrentMember } from '@/hooks/use-workspace';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { uploadedDocumentFormSchema } from '@/lib/documents/document-forms';
import { suggestFieldsForFile } from '@/lib/documents/suggest-fields';
import { createAmountInput } from '@/lib/format/amount-input';
import { isActiveStaff } from '@/lib/members/member-directory';

import { DetailsFields } from './details-fields';

export function UploadedDocumentForm(): ReactNode {
  const createDocument = useApiMutation('createDocument');
  const registerDocument = useApiMutation('registerDocument');
  const idempotencyKey = useIdempotencyKey();
  const ownerOptions = useMemberOptions(isActiveStaff);
  const amount = createAmountInput(null, useWorkspaceCurrency());
  const [isUploading, setIsUploading] = useState(false);
  const form = useValidatedForm({
    schema: uploadedDocumentFormSchema,
    defaultValues: { file: null, title: '', amount, isIncoming: false, ownerId: useCurrentMember().id },
    async onSubmit({ file, isIncoming, ownerId, ...details }) {
      const input = { ...details, attachmentId: file, idempotencyKey };
      const document = await (isIncoming ? registerDocument({ ...input, ownerId }) : createDocument(input));
      router.replace(`/documents/${document.id}`);
    },
  });
  const { control } = form;
  const { field: fileField, fieldState: fileState } = useController({ control, name: 'file' });
  const { field: incomingField } = useController({ control, name: 'isIncoming' });
  const [title, kind] = useWatch({ control, name: ['title', 'kind'] });

  function selectFile(attachment: Attachment | null): void {
    fileField.onChange(attachment);
    if (!attachment) return;
    const suggestion = suggestFieldsForFile(attachment.fileName);
    if (!title) form.setValue('title', suggestion.title, { shouldValidate: true });
    if (!kind) form.setValue('kind', suggestion.kind, { shouldValidate: true });
  }

  return (
    <FormScreen
      title="New document"
      form={form}
      isUploading={isUploading}
      submitLabel={incomingField.value ? 'Register document' : 'Create document'}
    >
      <FileField
        label="File"
        value={fileField.value}
        onChange={selectFile}
        onUploadingChange={setIsUploading}
        errorMessage={fileState.error?.message}
      />
      <DetailsFields control={control} />
      <RowGroup>
        <SwitchRow
          title="Incoming document"
          subtitle="Gets a registration number and an owner"
          isOn={incomingField.value}
          onChange={incomingField.onChange}
        />
      </RowGroup>
      {incomingField.value && <FormSelectField control={control} name="ownerId" label="Owner" options={ownerOptions} />}
    </FormScreen>
  );
}
