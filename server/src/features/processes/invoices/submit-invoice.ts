import {
  documentTitleSchema,
  type Input,
  invoiceDetailsSchema,
  type InvoiceIdentity,
  type Process,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireReadableAttachment } from '#features/attachments/attachment-queries';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { buildNumberKey, buildSupplierKey } from './invoice-keys';
import { correctProcess } from '../correct-process';
import { startProcess } from '../start-process';
import { submitNewDocument } from '../submit-new-document';

export function startInvoiceProcess(context: MemberContext, input: Input<'startInvoiceProcess'>): Promise<Process> {
  const { member } = context;
  const formData = invoiceDetailsSchema.parse(input);
  return startProcess(context, input, async (transaction, sourceMessage) => {
    const documentId = await submitNewDocument(context, transaction, {
      kind: 'invoice',
      title: formatInvoiceTitle(formData),
      amount: formData.amount,
      attachment: await requireReadableAttachment(transaction, member.id, input.attachmentId),
      approverIds: input.approverIds,
      sourceMessageId: sourceMessage?.id,
    });
    await saveInvoiceKeys(transaction, member.workspaceId, documentId, formData);
    return { type: 'finance_invoice', formData, documentId };
  });
}

export function correctInvoiceProcess(context: MemberContext, input: Input<'correctInvoiceProcess'>): Promise<Process> {
  const { documentId, attachmentId, amount, approverIds, idempotencyKey } = input;
  const formData = invoiceDetailsSchema.parse(input);
  return context.database.runTransaction(async (transaction) => {
    const process = await correctProcess(context, transaction, {
      type: 'finance_invoice',
      title: formatInvoiceTitle(formData),
      formData,
      documentId,
      attachmentId,
      amount,
      approverIds,
      idempotencyKey,
    });
    await saveInvoiceKeys(
      transaction,
      context.member.workspaceId,
      documentId,
      invoiceDetailsSchema.parse(process.formData),
    );
    return process;
  });
}

function formatInvoiceTitle({ supplier, invoiceNumber }: InvoiceIdentity): string {
  return documentTitleSchema.parse(`Invoice ${invoiceNumber}, ${supplier}`);
}

async function saveInvoiceKeys(
  transaction: Transaction,
  workspaceId: string,
  documentId: string,
  { supplier, invoiceNumber, iban }: InvoiceIdentity,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO invoice_keys (document_id, workspace_id, supplier_key, number_key, iban)
    VALUES (${documentId}, ${workspaceId}, ${buildSupplierKey(supplier)}, ${buildNumberKey(invoiceNumber)}, ${iban || null})
    ON CONFLICT (document_id) DO UPDATE
    SET supplier_key = excluded.supplier_key, number_key = excluded.number_key, iban = excluded.iban`);
}
