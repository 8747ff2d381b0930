import { PROCESS_MESSAGE_TEXT, type ProcessType } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { type ProcessSource, useProcessSource } from '@/hooks/use-process-source';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { getTimeZone } from '@/lib/format/time-zone';
import {
  buildApprovalValues,
  buildInvoiceValues,
  buildLeaveValues,
  buildSupportValues,
} from '@/lib/processes/initial-values';
import { PROCESS_TYPE_LABELS } from '@/lib/processes/process-labels';
import type { ProcessParams } from '@/lib/processes/process-params';
import { showToast } from '@/stores/toast-store';

import { ApprovalFormScreen } from './forms/approval-form-screen';
import { InvoiceFormScreen } from './forms/invoice-form-screen';
import { LeaveFormScreen } from './forms/leave-form-screen';
import { SupportFormScreen } from './forms/support-form-screen';

export function ProcessStart({ type, params }: { type: ProcessType; params: ProcessParams }): ReactNode {
  const { messageId, conversationId, parentId } = params;
  const origin = { messageId, conversationId, parentId, idempotencyKey: useIdempotencyKey() };
  const sourceQuery = useProcessSource(params);
  const currency = useWorkspaceCurrency();
  const startLeave = useApiMutation('startLeaveProcess');
  const startInvoice = useApiMutation('startInvoiceProcess');
  const startSupport = useApiMutation('startSupportProcess');
  const startApproval = useApiMutation('startApprovalProcess');
  const screenTexts = {
    title: PROCESS_TYPE_LABELS[type],
    subtitle:
      conversationId && !messageId
        ? `In the chat, people without access to this request see only “${PROCESS_MESSAGE_TEXT}”.`
        : undefined,
    submitLabel: type === 'support' ? 'Send request' : 'Send for approval',
  };

  function confirmAndClose(): void {
    showToast(type === 'support' ? 'Request sent' : 'Sent for approval');
    navigateBack();
  }

  function renderForm({ message, files }: ProcessSource): ReactNode {
    switch (type) {
      case 'hr_leave':
        return (
          <LeaveFormScreen
            {...screenTexts}
            initialValues={buildLeaveValues(params)}
            onSubmit={(form) => startLeave({ ...form, ...origin }).then(confirmAndClose)}
          />
        );
      case 'finance_invoice':
        return (
          <InvoiceFormScreen
            {...screenTexts}
            initialValues={buildInvoiceValues(params, files, currency)}
            onSubmit={(form) => startInvoice({ ...form, ...origin }).then(confirmAndClose)}
          />
        );
      case 'support':
        return (
          <SupportFormScreen
            {...screenTexts}
            initialValues={buildSupportValues(message, files)}
            onSubmit={(form) => startSupport({ ...form, ...origin, timeZone: getTimeZone() }).then(confirmAndClose)}
          />
        );
      case 'approval':
        return (
          <ApprovalFormScreen
            {...screenTexts}
            initialValues={buildApprovalValues(message, files)}
            onSubmit={(form) => startApproval({ ...form, ...origin }).then(confirmAndClose)}
          />
        );
    }
  }

  return (
    <QueryScreen title={screenTexts.title} query={sourceQuery}>
      {renderForm}
    </QueryScreen>
  );
}
