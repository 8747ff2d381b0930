import type { Input, InvoiceIdentity, Output, Process } from '@paraph/api-schema';
import sql, { join } from 'sql-template-tag';

import { matchVisibleDocument } from '#features/documents/document-access';
import type { ReadContext } from '#infrastructure/context';

import { buildNumberKey, buildSupplierKey } from './invoice-keys';
import { selectProcesses } from '../process-queries';

const MAX_MATCHING_INVOICES = 50;

/** Finds the latest invoices that the member sees, that match every given field and that were not rejected. */
export function findInvoices(
  { database, member }: ReadContext,
  { supplier, invoiceNumber, iban }: Partial<InvoiceIdentity>,
): Promise<Process<'finance_invoice'>[]> {
  const conditions = [
    sql`workspace_id = ${member.workspaceId}`,
    matchVisibleDocument(member.id, sql`invoice_keys.document_id`),
  ];
  if (supplier) conditions.push(sql`supplier_key = ${buildSupplierKey(supplier)}`);
  if (invoiceNumber) conditions.push(sql`number_key = ${buildNumberKey(invoiceNumber)}`);
  if (iban) conditions.push(sql`iban = ${iban}`);
  return database.queryRows(sql`
    ${selectProcesses(member.id)}
    WHERE state <> 'rejected' AND document_id IN (SELECT document_id FROM invoice_keys WHERE ${join(conditions, ' AND ')})
    ORDER BY created_at DESC
    LIMIT ${MAX_MATCHING_INVOICES}`);
}

export async function listDuplicateInvoices(
  context: ReadContext,
  input: Input<'listDuplicateInvoices'>,
): Promise<Output<'listDuplicateInvoices'>> {
  return { items: await findInvoices(context, input) };
}
