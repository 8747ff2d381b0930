import type { Signature } from '@paraph/api-schema';

import { findOwnRequest } from '@/lib/signing/signature-status';

import { useApiQuery } from './use-api';
import { useCurrentMember } from './use-workspace';

/** The open request that asks the current member to sign `versionNumber`, if there is one. */
export function useOwnSignatureRequest(documentId: string, versionNumber: number): Signature | undefined {
  const { data } = useApiQuery('getDocumentSignatures', { documentId });
  return findOwnRequest(data?.signatures ?? [], useCurrentMember().id, versionNumber);
}
