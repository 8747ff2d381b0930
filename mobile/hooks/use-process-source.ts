import type { Attachment, Message } from '@paraph/api-schema';

import type { QueryState } from '@/components/ui/query-view';
import type { ProcessParams } from '@/lib/processes/process-params';

import { useApiQuery } from './use-api';

export interface ProcessSource {
  message: Message | undefined;
  /** The file that `attachmentId` names, or else the message's files. */
  files: Attachment[];
}

/** Loads the message and the file from which a process form takes its initial values. */
export function useProcessSource({ messageId = '', attachmentId = '' }: ProcessParams): QueryState<ProcessSource> {
  const messageQuery = useApiQuery('getMessage', { messageId }, { isEnabled: messageId !== '' });
  const fileQuery = useApiQuery('getAttachment', { attachmentId }, { isEnabled: attachmentId !== '' });
  const { data: message, error, refetch } = messageQuery;
  if (messageId && !message) return { data: undefined, error, refetch };
  if (attachmentId && !fileQuery.data) return { data: undefined, error: fileQuery.error, refetch: fileQuery.refetch };

  const files = fileQuery.data ? [fileQuery.data] : (message?.attachments ?? []);
  return { data: { message, files }, error, refetch };
}
