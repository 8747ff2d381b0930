import { approvalDetailsSchema, type ApprovalForm } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormFileField } from '@/components/attachments/form-file-field';
import { FormApproversField } from '@/components/documents/forms/approvers-field';
import { FormSelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { type ApprovalFields, approvalFieldsSchema } from '@/lib/processes/process-forms';

import { type ProcessFormProps, ProcessFormScreen } from './process-form-screen';

const KIND_OPTIONS = approvalDetailsSchema.shape.kind.options.map((value) => ({
  value,
  label: DOCUMENT_KIND_LABELS[value],
}));

export function ApprovalFormScreen({
  initialValues,
  onSubmit,
  ...screenProps
}: ProcessFormProps<ApprovalFields, ApprovalForm>): ReactNode {
  const form = useValidatedForm({ schema: approvalFieldsSchema, defaultValues: initialValues, onSubmit });
  const { control } = form;
  const [isUploading, setIsUploading] = useState(false);
  const [kind, file] = useWatch({ control, name: ['kind', 'file'] });

  return (
    <ProcessFormScreen {...screenProps} form={form} isUploading={isUploading}>
      <FormTextField control={control} name="title" label="Title" placeholder="What needs approval?" />
      <FormSelectField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <FormApproversField control={control} name="approverIds" kind={kind} />
      <FormFileField control={control} name="file" label="File" onUploadingChange={setIsUploading} />
      {!file && (
        <FormTextField
          control={control}
          name="text"
          label="Text"
          hint="Without a file, this text becomes a PDF."
          multiline
        />
      )}
    </ProcessFormScreen>
  );
}
