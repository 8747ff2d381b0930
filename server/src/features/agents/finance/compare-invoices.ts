import { type Finding, type InvoiceIdentity, type InvoiceProposal, type Process } from '@paraph/api-schema';
import { isValidIBAN } from 'ibantools';
import sql from 'sql-template-tag';

import { findInvoices } from '#features/processes/invoices/invoice-queries';

import type { AgentContext } from '../agent-context';
import { createFinding } from '../create-finding';

type FindOtherInvoices = (filter: Partial<InvoiceIdentity>) => Promise<Process<'finance_invoice'>[]>;

/**
 * Compares only with invoices that the requester sees. A note quotes nothing from them, because the approvers of this
 * invoice also read it.
 */
export async function compareWithEarlierInvoices(
  context: AgentContext,
  attachmentId: string,
  proposal: InvoiceProposal,
): Promise<Finding[]> {
  const ownDocumentIds = await context.database.queryColumn<string | null>(
    sql`SELECT document_id FROM document_versions WHERE attachment_id = ${attachmentId}`,
  );
  const findOtherInvoices: FindOtherInvoices = async (filter) => {
    const invoices = await findInvoices(context, filter);
    // The first submission of this file is the invoice itself; a second one is a duplicate.
    const ownInvoice = invoices.findLast(({ documentId }) => ownDocumentIds.includes(documentId));
    return invoices.filter((invoice) => invoice !== ownInvoice);
  };
  const findings = [
    await checkBankDetails(proposal, findOtherInvoices),
    await checkDuplicate(proposal, findOtherInvoices),
  ];
  return findings.filter((finding) => finding !== undefined);
}

/** Approved invoices take precedence, so that a forged invoice in approval does not make its IBAN a known one. */
async function checkBankDetails(
  { supplier, iban }: InvoiceProposal,
  findOtherInvoices: FindOtherInvoices,
): Promise<Finding | undefined> {
  if (!supplier || !iban || !isValidIBAN(iban)) return undefined;
  const invoices = (await findOtherInvoices({ supplier })).filter(({ formData }) => formData.iban);
  const approvedInvoices = invoices.filter(({ state }) => state === 'done');
  const knownIbans = (approvedInvoices.length > 0 ? approvedInvoices : invoices).map(({ formData }) => formData.iban);
  if (knownIbans.length === 0 || knownIbans.includes(iban)) return undefined;
  return createFinding(
    'high',
    'Bank details changed',
    'Earlier invoices from this supplier have a different IBAN. Before paying, call them on a number you already know.',
  );
}

/** The IBAN identifies a supplier whose name was typed differently. */
async function checkDuplicate(
  { supplier, invoiceNumber, iban }: InvoiceProposal,
  findOtherInvoices: FindOtherInvoices,
): Promise<Finding | undefined> {
  if (!invoiceNumber) return undefined;
  const duplicates = [
    ...(supplier ? await findOtherInvoices({ supplier, invoiceNumber }) : []),
    ...(iban ? await findOtherInvoices({ iban, invoiceNumber }) : []),
  ];
  if (duplicates.length === 0) return undefined;
  return createFinding('high', 'Possible duplicate', 'An invoice with this supplier and number was already submitted.');
}
