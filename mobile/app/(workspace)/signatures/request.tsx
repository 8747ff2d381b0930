import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignatureRequestForm } from '@/components/signing/signature-request-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function SignatureRequestScreen(): ReactNode {
  const { documentId, signerType } = useLocalSearchParams<{ documentId: string; signerType?: 'counterparty' }>();
  const documentQuery = useApiQuery('getDocument', { documentId });
  const isForCounterparty = signerType === 'counterparty';
  const title = isForCounterparty ? 'Send to a counterparty' : 'Request a signature';

  return (
    <QueryScreen title={title} query={documentQuery}>
      {(document) => <SignatureRequestForm title={title} document={document} isForCounterparty={isForCounterparty} />}
    </QueryScreen>
  );
}
