import type { Attachment, CurrencyCode, LeaveForm, Message } from '@paraph/api-schema';

import { suggestFieldsForMessage } from '@/lib/documents/suggest-fields';
import { suggestTaskTitle } from '@/lib/tasks/task-defaults';

import type { ApprovalFields, InvoiceFields, SupportFields } from './process-forms';
import type { ProcessParams } from './process-params';

export function buildLeaveValues({ leaveType, firstDay, lastDay, substituteId, note }: ProcessParams): LeaveForm {
  return { leaveType, firstDay, lastDay, substituteId: substituteId ?? null, note, approverIds: [] };
}

export function buildInvoiceValues(
  params: ProcessParams,
  files: Attachment[],
  defaultCurrency: CurrencyCode,
): InvoiceFields {
  const { supplier, invoiceNumber, dueDate, iban } = params;
  const amount = { text: params.amount, currency: params.currency ?? defaultCurrency };
  return { file: files[0] ?? null, supplier, invoiceNumber, amount, dueDate, iban, approverIds: [] };
}

export function buildSupportValues(message: Message | undefined, files: Attachment[]): SupportFields {
  const subject = message ? suggestTaskTitle(message) : '';
  const description = message && message.text !== subject ? message.text : '';
  return { subject, description, priority: 'normal', assigneeId: '', files };
}

export function buildApprovalValues(message: Message | undefined, files: Attachment[]): ApprovalFields {
  const suggestion = message && suggestFieldsForMessage(message);
  const kind = suggestion?.kind === 'contract' || suggestion?.kind === 'letter' ? suggestion.kind : 'request';
  return { title: suggestion?.title ?? '', kind, file: files[0] ?? null, text: message?.text ?? '', approverIds: [] };
}
