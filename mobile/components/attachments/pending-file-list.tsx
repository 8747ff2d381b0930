import type { ReactNode } from 'react';

import type { StoredFile } from '@/device/file-store';

import { AttachmentList } from './attachment-list';
import { UploadProgress } from './upload-progress';

interface PendingFileListProps {
  files: StoredFile[];
  /** From 0 to 1 over all `files`; `null` while no upload runs. */
  progress: number | null;
  onCancel?: () => void;
}

/** The files of a message that is still in the outbox. */
export function PendingFileList({ files, progress, onCancel }: PendingFileListProps): ReactNode {
  if (files.length === 0) return null;
  const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  return (
    <>
      <AttachmentList attachments={files} />
      {progress !== null && <UploadProgress progress={progress} sizeBytes={sizeBytes} onCancel={onCancel} />}
    </>
  );
}
