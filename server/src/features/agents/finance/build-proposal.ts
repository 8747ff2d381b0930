import { convertToMoney, type CurrencyCode, type InvoiceProposal, type Money } from '@paraph/api-schema';

import type { ParsedInvoice } from './invoice';

/** A credit note may state positive amounts, whereas its `Money` is negative. */
export function buildProposal({ invoice, source }: ParsedInvoice, currency: CurrencyCode): InvoiceProposal {
  const { supplier, invoiceNumber, issueDate, dueDate, iban, net, tax, total, isCreditNote } = invoice;
  const isSignReversed = isCreditNote && total !== null && total > 0;
  const convertAmount = (amount: number | null): Money | null =>
    amount === null ? null : convertToMoney(isSignReversed ? 0 - amount : amount, currency);
  return {
    type: 'invoice',
    source,
    supplier,
    invoiceNumber,
    issueDate,
    dueDate,
    iban,
    net: convertAmount(net),
    tax: convertAmount(tax),
    total: convertAmount(total),
  };
}
