import type { Attachment } from '@paraph/api-schema';
import { router } from 'expo-router';

import { useWorkspaceRuntime } from './use-workspace';

type OpenAttachment = (attachment: Attachment, options?: { page?: number }) => void;

/** Returns a function that opens the viewer, for a PDF optionally at `page`. */
export function useOpenAttachment(): OpenAttachment {
  const { queryClient } = useWorkspaceRuntime();
  return (attachment, options) => {
    const attachmentId = attachment.id;
    // With the metadata in the query cache, a downloaded file opens offline.
    queryClient.setQueryData(['getAttachment', { attachmentId }], attachment);
    router.navigate({ pathname: '/files/[attachmentId]', params: { attachmentId, ...options } });
  };
}
