import type { DocumentDetails } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { DetailsFields } from '@/components/documents/forms/details-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiMutation } from '@/hooks/use-api';
import { useRouteDocument } from '@/hooks/use-route-document';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { detailsFormSchema } from '@/lib/documents/document-forms';
import { createAmountInput } from '@/lib/format/amount-input';

const TITLE = 'Edit details';

export default function EditDocumentScreen(): ReactNode {
  const query = useRouteDocument();
  return (
    <QueryScreen title={TITLE} query={query}>
      {(document) => <DetailsForm document={document} />}
    </QueryScreen>
  );
}

function DetailsForm({ document: { id, title, kind, amount } }: { document: DocumentDetails }): ReactNode {
  const updateDocument = useApiMutation('updateDocument');
  const form = useValidatedForm({
    schema: detailsFormSchema,
    defaultValues: { title, kind, amount: createAmountInput(amount, useWorkspaceCurrency()) },
    async onSubmit(values) {
      await updateDocument({ documentId: id, ...values });
      navigateBack();
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <DetailsFields control={form.control} />
    </FormScreen>
  );
}
