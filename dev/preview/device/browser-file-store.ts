import { del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/device/file-store';

import { readBlob } from './blob-files';

export const DOWNLOAD_KEY_SUFFIX = 'download';

/** A file is an IndexedDB entry with the key `[scopeId, id]`, followed by DOWNLOAD_KEY_SUFFIX for a cached download. */
export const browserFileStore: FileStore = {
  async saveFile(scopeId, { uri, ...metadata }) {
    const fileId = crypto.randomUUID();
    await set([scopeId, fileId], await readBlob(uri));
    return { ...metadata, scopeId, fileId };
  },
  async resolveFile({ scopeId, fileId, ...metadata }) {
    const blob = await get<Blob>([scopeId, fileId]);
    return blob ? { ...metadata, uri: URL.createObjectURL(blob) } : null;
  },
  deleteFile: ({ scopeId, fileId }) => del([scopeId, fileId]),
  async deleteScope(scopeId) {
    const allKeys = await keys<[string, string]>();
    await delMany(allKeys.filter(([keyScopeId]) => keyScopeId === scopeId));
  },
  async deleteCachedFiles() {
    const allKeys = await keys<string[]>();
    await delMany(allKeys.filter((key) => key.at(-1) === DOWNLOAD_KEY_SUFFIX));
  },
};
