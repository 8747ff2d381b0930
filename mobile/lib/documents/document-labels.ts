import {
  type DocumentKind,
  documentKindSchema,
  type DocumentState,
  documentStateSchema,
  type DocumentSummary,
  formatMoney,
} from '@paraph/api-schema';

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

export const DOCUMENT_KIND_OPTIONS = documentKindSchema.options.map((value) => ({
  value,
  label: DOCUMENT_KIND_LABELS[value],
}));

export const DOCUMENT_STATE_OPTIONS = documentStateSchema.options.map((value) => ({
  value,
  label: DOCUMENT_STATE_LABELS[value],
}));

/** "Contract · Mira Kovač", or "€18,420.00 · Mira Kovač" for a document with an amount. */
export function describeDocument({ kind, amount }: DocumentSummary, ownerName: string): string {
  return joinDetails(amount ? formatMoney(amount) : DOCUMENT_KIND_LABELS[kind], ownerName);
}
