import { getCountryCurrency, type InvoiceProposal, UNREADABLE_FILE_MESSAGES, type Workspace } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { buildProposal } from './build-proposal';
import { checkInvoice } from './check-invoice';
import { compareWithEarlierInvoices } from './compare-invoices';
import type { Agent } from '../agent';
import { INVOICE_TITLES } from './labels/title';
import { readInvoice } from './read-invoice';
import { selectAttachment } from '../select-attachment';
import { compilePhrases, foldCharacters } from './text/phrase-patterns';

const NO_FILE_TEXT = 'Send me the invoice in this thread, as a PDF, a scan or a photo.';
/** The approvers of the invoice also read the answer, and they may see more invoices than the requester. */
const COMPARISON_SCOPE_TEXT = 'Compared only with invoices that the person who asked can see.';
const INVOICE_FILE_NAME_PATTERN = compilePhrases(INVOICE_TITLES);

export const runFinanceAgent: Agent = async (context, request) => {
  const file = selectAttachment(request, isInvoiceName);
  if (!file) return { text: NO_FILE_TEXT, isQuestion: request.earlierTexts.length === 0 };

  const workspace = await context.database.queryRow<Pick<Workspace, 'name' | 'country'>>(
    sql`SELECT name, country FROM workspaces WHERE id = ${context.member.workspaceId}`,
  );
  const result = await readInvoice(context.fileProcessor, async () => ({
    content: await context.readFileContent(file.id),
    mimeType: file.mimeType,
    buyerName: workspace.name,
  }));
  if (result.status === 'unreadable') {
    return { text: `I couldn’t read ${file.fileName}. ${UNREADABLE_FILE_MESSAGES[result.cause]}` };
  }
  if (result.status === 'not_invoice') {
    return { text: `${file.fileName} doesn’t look like an invoice. If it is one, enter it with Start process.` };
  }

  const { invoice } = result;
  const proposal = buildProposal(result, invoice.currency ?? getCountryCurrency(workspace.country));
  const findings = [
    ...(await compareWithEarlierInvoices(context, file.id, proposal)),
    ...checkInvoice(invoice, proposal),
  ];
  const kindText = invoice.isCreditNote ? 'Credit note' : 'Invoice';
  const subjectText = request.attachments.length > 1 ? `Only ${file.fileName}` : kindText;
  const outcomeText = formatOutcome(proposal, findings.length);
  const text = `${subjectText} read · ${outcomeText}. ${COMPARISON_SCOPE_TEXT}`;
  return { text, attachmentId: file.id, proposal, findings };
};

function isInvoiceName(fileName: string): boolean {
  return INVOICE_FILE_NAME_PATTERN.test(foldCharacters(fileName));
}

/** Without these fields some checks cannot run, so the absence of findings says little. */
function formatOutcome({ supplier, invoiceNumber, total }: InvoiceProposal, findingCount: number): string {
  if (findingCount > 0) return `${findingCount} to check`;
  return supplier && invoiceNumber && total ? 'nothing flagged' : 'some details missing';
}
