import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageDocumentForm } from '@/components/documents/forms/message-document-form';
import { UploadedDocumentForm } from '@/components/documents/forms/uploaded-document-form';
import { AccessGuard } from '@/components/navigation/access-guard';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function NewDocumentScreen(): ReactNode {
  const { messageId } = useLocalSearchParams<{ messageId?: string }>();
  return (
    <AccessGuard accessLevel="staff">
      {messageId ? <MessageDocumentScreen messageId={messageId} /> : <UploadedDocumentForm />}
    </AccessGuard>
  );
}

function MessageDocumentScreen({ messageId }: { messageId: string }): ReactNode {
  const query = useApiQuery('getMessage', { messageId });
  return (
    <QueryScreen title="Make document" query={query}>
      {(message) => <MessageDocumentForm message={message} />}
    </QueryScreen>
  );
}
