import type { Inbox } from '@paraph/api-schema';
import { type ReactNode, useEffect } from 'react';

import { DEFAULT_TASK_FILTER } from '@/components/tasks/task-filters';
import { useApiList } from '@/hooks/use-api';
import { useWorkspaceRuntime } from '@/hooks/use-workspace';

const MAX_PRELOADED_DOCUMENTS = 10;

/** Caches the open tasks and the documents that wait for the member, so that they open offline on the first visit. */
export function OfflinePreloader({ inbox }: { inbox: Inbox }): ReactNode {
  useApiList('listTasks', DEFAULT_TASK_FILTER);
  const { data: documentsToApprove = [] } = useApiList('listDocuments', { scope: 'waiting' });
  return [...inbox.returnedDocuments, ...documentsToApprove]
    .slice(0, MAX_PRELOADED_DOCUMENTS)
    .map(({ id, updatedAt }) => <DocumentPreloader key={`${id}/${updatedAt}`} documentId={id} />);
}

/** Fetches once for each mount. `useApiQuery` would refetch whenever any document changes. */
function DocumentPreloader({ documentId }: { documentId: string }): ReactNode {
  const { api, queryClient } = useWorkspaceRuntime();
  useEffect(() => {
    const input = { documentId };
    void queryClient.prefetchQuery({ queryKey: ['getDocument', input], queryFn: () => api.getDocument(input) });
  }, [api, documentId, queryClient]);
  return null;
}
