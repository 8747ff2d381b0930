import type { Attachment, HttpRequest } from '@paraph/api-schema';

import type { FilePicker, FileSource, PickResult } from '@/device/file-picker';
import type { FileStore, StoredFile } from '@/device/file-store';
import type { DownloadTarget, FileTransfer } from '@/device/file-transfer';
import type { LocalFile } from '@/device/local-file';

export function createLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  const fileName = overrides.fileName ?? 'Contract.pdf';
  return { uri: `file:///picked/${fileName}`, fileName, mimeType: 'application/pdf', sizeBytes: 2048, ...overrides };
}

export interface FakeFilePicker extends FilePicker {
  /** Each `pickFiles` call takes the first entry; with none left the user cancels. */
  results: PickResult[];
  requestedSources: FileSource[];
  recoveredPhotos: LocalFile[];
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    results: [],
    requestedSources: [],
    recoveredPhotos: [],
    takeRecoveredPhotos: async () => filePicker.recoveredPhotos.splice(0),
    async pickFiles(source) {
      filePicker.requestedSources.push(source);
      return filePicker.results.shift() ?? { status: 'cancelled' };
    },
  };
  return filePicker;
}

export interface FakeFileStore extends FileStore {
  files: StoredFile[];
}

export function createFakeFileStore(): FakeFileStore {
  let saveCount = 0;
  const fileStore: FakeFileStore = {
    files: [],
    async saveFile(scopeId, { uri, ...metadata }) {
      saveCount += 1;
      const storedFile = { ...metadata, scopeId, fileId: `file-${saveCount}` };
      fileStore.files.push(storedFile);
      return storedFile;
    },
    async resolveFile({ scopeId, fileId, ...metadata }) {
      const exists = fileStore.files.some((file) => file.fileId === fileId);
      return exists ? { ...metadata, uri: `file:///documents/${scopeId}/${fileId}` } : null;
    },
    async deleteFile({ fileId }) {
      fileStore.files = fileStore.files.filter((file) => file.fileId !== fileId);
    },
    async deleteScope(scopeId) {
      fileStore.files = fileStore.files.filter((file) => file.scopeId !== scopeId);
    },
    deleteCachedFiles: () => Promise.resolve(),
  };
  return fileStore;
}

/** Every transfer succeeds at once. A test scripts a failure or a delay by spying on the method. */
export interface FakeFileTransfer extends FileTransfer {
  uploads: { request: HttpRequest; file: LocalFile; attachment: Attachment }[];
  downloads: { request: HttpRequest; target: DownloadTarget }[];
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    uploads: [],
    downloads: [],
    async uploadFile(request, file) {
      const { uri, ...metadata } = file;
      const attachment = createAttachment({ ...metadata, id: createSequentialId(fileTransfer.uploads.length + 1) });
      fileTransfer.uploads.push({ request, file, attachment });
      return attachment;
    },
    async downloadFile(request, target) {
      fileTransfer.downloads.push({ request, target });
      return `file:///cache/${target.cacheKey}/${target.fileName}`;
    },
  };
  return fileTransfer;
}

export function createAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: createSequentialId(1),
    fileName: 'Contract.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    uploadedBy: createSequentialId(0),
    pageCount: null,
    width: null,
    height: null,
    ...overrides,
  };
}

function createSequentialId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}
