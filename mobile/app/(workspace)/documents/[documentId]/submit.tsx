import { type DocumentDetails, endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { FormApproversField } from '@/components/documents/forms/approvers-field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiMutation } from '@/hooks/use-api';
import { useMemberDirectory } from '@/hooks/use-members';
import { useRouteDocument } from '@/hooks/use-route-document';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { getAddedApproverIds } from '@/lib/documents/document-forms';
import { showToast } from '@/stores/toast-store';

const TITLE = 'Submit for approval';

export default function SubmitDocumentScreen(): ReactNode {
  const query = useRouteDocument();
  return (
    <QueryScreen title={TITLE} query={query}>
      {(document) => <SubmitForm document={document} />}
    </QueryScreen>
  );
}

function SubmitForm({ document }: { document: DocumentDetails }): ReactNode {
  const submitDocument = useApiMutation('submitDocument');
  const form = useValidatedForm({
    schema: endpoints.submitDocument.input,
    defaultValues: { documentId: document.id, approverIds: getAddedApproverIds(document, useMemberDirectory()) },
    async onSubmit(values) {
      await submitDocument(values);
      showToast('Submitted for approval');
      navigateBack();
    },
  });

  return (
    <FormScreen title={TITLE} subtitle={document.title} form={form} submitLabel="Start approval">
      <FormApproversField control={form.control} name="approverIds" kind={document.kind} amount={document.amount} />
    </FormScreen>
  );
}
