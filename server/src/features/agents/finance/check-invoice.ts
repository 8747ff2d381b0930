import { convertToMoney, type Finding, formatMoney, type InvoiceProposal } from '@paraph/api-schema';
import { isValidIBAN } from 'ibantools';

import { type Invoice, MAX_ROUNDING_MINOR_UNITS } from './invoice';
import { createFinding } from '../create-finding';

export function checkInvoice(invoice: Invoice, proposal: InvoiceProposal): Finding[] {
  const findings = [
    checkIban(proposal),
    checkTotals(proposal),
    checkAmountDue(invoice, proposal),
    checkCurrency(invoice, proposal),
  ];
  return findings.filter((finding) => finding !== undefined);
}

function checkIban({ iban, source }: InvoiceProposal): Finding | undefined {
  if (!iban || isValidIBAN(iban)) return undefined;
  return source === 'ocr'
    ? createFinding('medium', 'Invalid IBAN', 'I may have misread it. Compare it with the original.')
    : createFinding('high', 'Invalid IBAN', 'Its length or check digits are wrong. Ask the supplier to confirm it.');
}

function checkTotals({ net, tax, total }: InvoiceProposal): Finding | undefined {
  if (!net || !tax || !total) return undefined;
  const sum = { ...total, minorUnits: net.minorUnits + tax.minorUnits };
  if (Math.abs(sum.minorUnits - total.minorUnits) <= MAX_ROUNDING_MINOR_UNITS) return undefined;
  return createFinding(
    'medium',
    'Totals don’t add up',
    `Net and tax come to ${formatMoney(sum)}, but the total says ${formatMoney(total)}.`,
  );
}

/** The form is prefilled with `total`, which must not be paid in full after a deposit or a card payment. */
function checkAmountDue({ amountDue }: Invoice, { total }: InvoiceProposal): Finding | undefined {
  if (amountDue === null || !total) return undefined;
  const balance = convertToMoney(amountDue, total.currency);
  if (balance.minorUnits >= total.minorUnits - MAX_ROUNDING_MINOR_UNITS) return undefined;
  const title = balance.minorUnits > 0 ? 'Partly paid' : 'Already paid';
  return createFinding('low', title, `The invoice says that ${formatMoney(balance)} is left to pay.`);
}

function checkCurrency({ currency }: Invoice, { total }: InvoiceProposal): Finding | undefined {
  if (currency || !total) return undefined;
  return createFinding('low', 'Currency not found', `I assumed ${total.currency}. Check it before you send it.`);
}
