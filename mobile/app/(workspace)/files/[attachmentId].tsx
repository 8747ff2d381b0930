import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FileViewer } from '@/components/attachments/file-viewer';
import { ViewerHeader } from '@/components/attachments/viewer-header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useApiQuery } from '@/hooks/use-api';
import { classifyFailure } from '@/lib/errors';

export default function FileScreen(): ReactNode {
  const { attachmentId, page } = useLocalSearchParams<{ attachmentId: string; page?: string }>();
  const attachmentQuery = useApiQuery('getAttachment', { attachmentId });
  const isAccessible = classifyFailure(attachmentQuery.error) !== 'inaccessible';
  const initialPage = Math.max(Math.floor(Number(page)) || 1, 1);

  return (
    <Screen>
      <ViewerHeader attachment={isAccessible ? attachmentQuery.data : undefined} />
      <QueryView
        query={attachmentQuery}
        skeleton={
          <Skeleton className="p-4">
            <SkeletonBlock className="h-96 rounded-card" />
          </Skeleton>
        }
      >
        {(attachment) => <FileViewer key={attachment.id} attachment={attachment} initialPage={initialPage} />}
      </QueryView>
    </Screen>
  );
}
