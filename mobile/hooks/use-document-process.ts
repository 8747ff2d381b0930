import type { DocumentSummary, Process } from '@paraph/api-schema';

import { useApiQuery } from './use-api';

/** The leave or invoice process whose form made `document`. Such a document is changed through that form. */
export function useDocumentProcess({
  id,
  kind,
}: Pick<DocumentSummary, 'id' | 'kind'>): Process<'hr_leave' | 'finance_invoice'> | undefined {
  const isEnabled = kind === 'leave' || kind === 'invoice';
  const process = useApiQuery('getDocumentProcess', { documentId: id }, { isEnabled }).data?.process;
  return process?.type === 'hr_leave' || process?.type === 'finance_invoice' ? process : undefined;
}
