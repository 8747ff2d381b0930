import type { DocumentDetails, Process } from '@paraph/api-schema';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useMemberDirectory } from '@/hooks/use-members';
import { getAddedApproverIds } from '@/lib/documents/document-forms';
import { createAmountInput } from '@/lib/format/amount-input';
import { formatMemberName } from '@/lib/members/member-directory';
import { formatIban } from '@/lib/processes/process-labels';
import { showToast } from '@/stores/toast-store';

import { InvoiceFormScreen } from './forms/invoice-form-screen';
import { LeaveFormScreen } from './forms/leave-form-screen';

export function ProcessCorrection({ documentId }: { documentId: string }): ReactNode {
  const documentQuery = useApiQuery('getDocument', { documentId });
  const processQuery = useApiQuery('getDocumentProcess', { documentId });
  return (
    <QueryScreen title="Correct request" query={documentQuery}>
      {(document) => (
        <QueryScreen title="Correct request" query={processQuery}>
          {({ process }) => <CorrectionForm document={document} process={process} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function CorrectionForm({ document, process }: { document: DocumentDetails; process: Process | null }): ReactNode {
  const directory = useMemberDirectory();
  const target = { documentId: document.id, idempotencyKey: useIdempotencyKey() };
  const correctLeave = useApiMutation('correctLeaveProcess');
  const correctInvoice = useApiMutation('correctInvoiceProcess');
  const approverIds = getAddedApproverIds(document, directory);
  const returnedStep = document.steps.find(({ status }) => status === 'returned');
  const sharedProps = {
    subtitle:
      returnedStep && `${formatMemberName(directory.get(returnedStep.approverId))} wrote: “${returnedStep.comment}”`,
    submitLabel: 'Resubmit',
    documentId: document.id,
  };

  function confirmAndClose(): void {
    showToast('Sent for approval again');
    navigateBack();
  }

  if (process?.type === 'hr_leave') {
    return (
      <LeaveFormScreen
        {...sharedProps}
        title="Correct leave request"
        initialValues={{ ...process.formData, approverIds }}
        onSubmit={(form) => correctLeave({ ...form, ...target }).then(confirmAndClose)}
      />
    );
  }
  if (process?.type === 'finance_invoice') {
    const { formData } = process;
    const amount = createAmountInput(formData.amount, formData.amount.currency);
    const file = document.versions[0]?.attachment ?? null;
    return (
      <InvoiceFormScreen
        {...sharedProps}
        title="Correct invoice"
        initialValues={{ ...formData, iban: formatIban(formData.iban), amount, file, approverIds }}
        onSubmit={(form) => correctInvoice({ ...form, ...target }).then(confirmAndClose)}
      />
    );
  }
  return <Redirect href={`/documents/${document.id}/new-version`} />;
}
