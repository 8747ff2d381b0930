import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import type { z } from 'zod';

import { FormAmountField } from '@/components/ui/amount-field';
import { FormSelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import type { detailsFormSchema } from '@/lib/documents/document-forms';
import { DOCUMENT_KIND_OPTIONS } from '@/lib/documents/document-labels';

/** The fields of `detailsFormSchema`, for any form whose schema extends it. */
export function DetailsFields<TInput extends z.input<typeof detailsFormSchema>, TOutput>({
  control,
}: {
  control: Control<TInput, unknown, TOutput>;
}): ReactNode {
  type Name = FieldPath<TInput>;
  return (
    <>
      <FormTextField control={control} name={'title' as Name} label="Title" />
      <FormSelectField control={control} name={'kind' as Name} label="Kind" options={DOCUMENT_KIND_OPTIONS} />
      <FormAmountField
        control={control}
        name={'amount' as Name}
        label="Amount (optional)"
        hint="A larger amount may need more approvers."
      />
    </>
  );
}
