import type { Attachment } from '@paraph/api-schema';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/query-view';
import type { ProgressHandler } from '@/device/file-transfer';
import {
  createFileLoader,
  type FileLoader,
  type FileReference,
  type FileVariant,
  getFileKey,
} from '@/lib/attachments/file-loader';

import { useDeviceServices } from './use-app-services';
import { useQueryState } from './use-query-state';
import { useWorkspaceRuntime } from './use-workspace';

export function useFileLoader(): FileLoader {
  const { connection, scopeId } = useWorkspaceRuntime();
  const { fileStore, fileTransfer } = useDeviceServices();
  return createFileLoader({ connection, scopeId, fileStore, fileTransfer });
}

/** The local URI of `file`, which is downloaded first unless it is cached. */
export function useFileUri(
  file: FileReference,
  variant: FileVariant,
  onProgress?: ProgressHandler,
): QueryState<string> {
  const loadFile = useFileLoader();
  const queryKey = ['fileUri', getFileKey(file), variant];
  const result = useQuery({
    queryKey,
    queryFn: () => loadFile(file, variant, onProgress),
    // Content never changes, but a failed download repeats on reconnect.
    staleTime: (query) => (query.state.data ? 'static' : 0),
    meta: { isPersisted: false },
  });
  return useQueryState(queryKey, result);
}

/** Returns a function that downloads `attachment` if necessary and opens the share sheet. */
export function useShareAttachment(): (attachment: Attachment) => Promise<void> {
  const loadFile = useFileLoader();
  const { shareFile } = useDeviceServices();
  return async (attachment) => shareFile({ ...attachment, uri: await loadFile(attachment, 'original') });
}

/** Returns a function that downloads `attachment` if necessary and offers the apps that can show it. */
export function useOpenInOtherApp(): (attachment: Attachment) => Promise<void> {
  const loadFile = useFileLoader();
  const { openFile } = useDeviceServices();
  return async (attachment) => openFile({ ...attachment, uri: await loadFile(attachment, 'original') });
}
