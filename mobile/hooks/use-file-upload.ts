import { type Attachment, buildHttpRequest, attachmentEndpoints } from '@paraph/api-schema';
import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '@/device/local-file';
import { getErrorMessage } from '@/lib/errors';

import { useDeviceServices } from './use-app-services';
import { useWorkspaceRuntime } from './use-workspace';

export type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; file: LocalFile; progress: number }
  | { status: 'failed'; file: LocalFile; errorMessage: string };

interface FileUpload {
  upload: UploadState;
  /** Replaces a running upload. */
  startUpload: (file: LocalFile) => void;
  cancelUpload: () => void;
}

/** Uploads one file for a form. Unmounting cancels the upload. */
export function useFileUpload(onUploaded: (attachment: Attachment) => void): FileUpload {
  const { connection } = useWorkspaceRuntime();
  const { fileTransfer } = useDeviceServices();
  const [upload, setUpload] = useState<UploadState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  // The form can be edited during the upload, and an earlier `onUploaded` would write back the values that it saw.
  const onUploadedRef = useRef(onUploaded);
  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  function startUpload(file: LocalFile): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    function updateUpload(state: UploadState): void {
      if (!signal.aborted) setUpload(state);
    }

    updateUpload({ status: 'uploading', file, progress: 0 });
    fileTransfer
      .uploadFile(buildHttpRequest(connection, attachmentEndpoints.uploadAttachment), file, {
        signal,
        onProgress: (progress) => updateUpload({ status: 'uploading', file, progress }),
      })
      .then((attachment) => {
        updateUpload({ status: 'idle' });
        if (!signal.aborted) onUploadedRef.current(attachment);
      })
      .catch((error: unknown) => updateUpload({ status: 'failed', file, errorMessage: getErrorMessage(error) }));
  }

  function cancelUpload(): void {
    abortControllerRef.current?.abort();
    setUpload({ status: 'idle' });
  }

  return { upload, startUpload, cancelUpload };
}
