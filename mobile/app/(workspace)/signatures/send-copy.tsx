import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SealedCopyForm } from '@/components/signing/sealed-copy-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function SendSealedCopyScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const documentQuery = useApiQuery('getDocument', { documentId });
  return (
    <QueryScreen title="Send the sealed copy" query={documentQuery}>
      {(document) => <SealedCopyForm document={document} />}
    </QueryScreen>
  );
}
