import type { InvoiceForm } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormFileField } from '@/components/attachments/form-file-field';
import { FormApproversField } from '@/components/documents/forms/approvers-field';
import { FormAmountField } from '@/components/ui/amount-field';
import { FormDateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { FormTextField } from '@/components/ui/text-field';
import { useApiQuery } from '@/hooks/use-api';
import { useDebouncedText } from '@/hooks/use-debounced-text';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { optionalAmountInputSchema } from '@/lib/format/amount-input';
import { formatDate } from '@/lib/format/dates';
import { type InvoiceFields, invoiceFieldsSchema } from '@/lib/processes/process-forms';

import { type CorrectableFormProps, ProcessFormScreen } from './process-form-screen';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function InvoiceFormScreen({
  initialValues,
  onSubmit,
  documentId,
  ...screenProps
}: CorrectableFormProps<InvoiceFields, InvoiceForm>): ReactNode {
  const form = useValidatedForm({ schema: invoiceFieldsSchema, defaultValues: initialValues, onSubmit });
  const { control } = form;
  const [isUploading, setIsUploading] = useState(false);
  const [supplier, invoiceNumber, amountInput] = useWatch({ control, name: ['supplier', 'invoiceNumber', 'amount'] });
  const duplicateWarning = useDuplicateWarning(supplier, invoiceNumber, documentId);
  const { data: amount } = optionalAmountInputSchema.safeParse(amountInput);

  return (
    <ProcessFormScreen {...screenProps} form={form} isUploading={isUploading}>
      <FormFileField control={control} name="file" label="Invoice file" onUploadingChange={setIsUploading} />
      <FormTextField control={control} name="supplier" label="Supplier" autoCapitalize="words" autoCorrect={false} />
      <FormTextField control={control} name="invoiceNumber" label="Invoice number" {...CODE_INPUT_PROPS} />
      <Notice icon="warning-amber" tone="warning" message={duplicateWarning} />
      <FormAmountField control={control} name="amount" label="Amount" />
      <FormDateField control={control} name="dueDate" label="Due date" />
      <FormTextField control={control} name="iban" label="IBAN (optional)" {...CODE_INPUT_PROPS} />
      <FormApproversField control={control} name="approverIds" kind="invoice" amount={amount} />
    </ProcessFormScreen>
  );
}

function useDuplicateWarning(
  supplier: string,
  invoiceNumber: string,
  documentId: string | undefined,
): string | undefined {
  const input = {
    supplier: useDebouncedText(supplier),
    invoiceNumber: useDebouncedText(invoiceNumber),
  };
  const isEnabled = input.supplier !== '' && input.invoiceNumber !== '';
  const { data } = useApiQuery('listDuplicateInvoices', input, { isEnabled, isTransient: true });
  const duplicate = isEnabled ? data?.items.find((invoice) => invoice.documentId !== documentId) : undefined;
  return (
    duplicate && `An invoice with this supplier and number was already submitted on ${formatDate(duplicate.createdAt)}.`
  );
}
