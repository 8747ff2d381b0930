import { type DocumentKind, type DocumentState, type DocumentSummary, formatMoney } from '@paraph/api-schema';

import { joinDetails } from '@/lib/format/text';

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  contract: 'Contract',
  letter: 'Letter',
  request: 'Request',
  invoice: 'Invoice',
  leave: 'Leave',
  other: 'Other',
};

export const DOCUMENT_STATE_LABELS: Record<DocumentState, string> = {
  draft: 'Draft',
  registered: 'Registered',
  in_approval: 'In approval',
  returned: 'Returned',
  approved: 'Approved',
  signing: 'Signing',
  signed: 'Signed',
  sent: 'Sent',
  archived: 'Archived',
};

/** "Contract · Mira Kovač", or "€18,420.00 · Mira Kovač" for a document with an amount. */
export function describeDocument({ kind, amount }: DocumentSummary, ownerName: string): string {
  return joinDetails(amount ? formatMoney(amount) : DOCUMENT_KIND_LABELS[kind], ownerName);
}
