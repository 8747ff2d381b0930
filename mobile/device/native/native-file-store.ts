import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import { getFileSuffix } from '@/lib/attachments/file-names';

import type { FileStore, StoredFile } from '../file-store';
import {
  deleteIfExists,
  getDownloadDirectory,
  getOutboxDirectory,
  listUserCacheDirectories,
  requireFile,
} from './scope-directories';

export const nativeFileStore: FileStore = {
  async saveFile(scopeId, localFile) {
    const { uri, ...metadata } = localFile;
    const storedFile = { ...metadata, scopeId, fileId: randomUUID() };
    getOutboxDirectory(scopeId).create({ intermediates: true, idempotent: true });
    await requireFile(localFile).copy(locateFile(storedFile));
    return storedFile;
  },
  async resolveFile(storedFile) {
    const { scopeId, fileId, ...metadata } = storedFile;
    const file = locateFile(storedFile);
    return file.exists ? { ...metadata, uri: file.uri } : null;
  },
  async deleteFile(storedFile) {
    deleteIfExists(locateFile(storedFile));
  },
  async deleteScope(scopeId) {
    deleteIfExists(getOutboxDirectory(scopeId));
    deleteIfExists(getDownloadDirectory(scopeId));
  },
  async deleteCachedFiles() {
    listUserCacheDirectories().forEach(deleteIfExists);
  },
};

/** The name keeps its extension, from which AVPlayer decides the format. */
function locateFile({ scopeId, fileId, fileName }: StoredFile): File {
  return new File(getOutboxDirectory(scopeId), fileId + getFileSuffix(fileName));
}
