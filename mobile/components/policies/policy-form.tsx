import { type Attachment, policyTitleSchema } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FileField } from '@/components/attachments/file-field';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { fileInputSchema } from '@/lib/documents/document-forms';
import { suggestFieldsForFile } from '@/lib/documents/suggest-fields';

const policyFormSchema = z.object({ file: fileInputSchema, title: policyTitleSchema });

export function PolicyForm(): ReactNode {
  const createPolicy = useApiMutation('createPolicy');
  const idempotencyKey = useIdempotencyKey();
  const [isUploading, setIsUploading] = useState(false);
  const form = useValidatedForm({
    schema: policyFormSchema,
    defaultValues: { file: null, title: '' },
    async onSubmit(values) {
      const policy = await createPolicy({ title: values.title, attachmentId: values.file, idempotencyKey });
      router.replace(`/settings/policies/${policy.id}`);
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'file' });
  const title = useWatch({ control, name: 'title' });

  function selectFile(attachment: Attachment | null): void {
    field.onChange(attachment);
    if (attachment && !title) {
      form.setValue('title', suggestFieldsForFile(attachment.fileName).title, { shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title="New policy"
      subtitle="Its rules are read from the PDF. You can check and correct them next."
      form={form}
      isUploading={isUploading}
      submitLabel="Add policy"
    >
      <FileField
        label="PDF"
        mimeTypes={['application/pdf']}
        value={field.value}
        onChange={selectFile}
        onUploadingChange={setIsUploading}
        errorMessage={fieldState.error?.message}
      />
      <FormTextField control={control} name="title" label="Title" placeholder="Contracting policy" />
      <Notice message="The policy is active at once. Colleagues can read it; partners can’t." />
    </FormScreen>
  );
}
