import type { FileMetadata, LocalFile } from './local-file';

/** A JSON-serializable reference. It holds no absolute path, because iOS moves the app's container on an update. */
export interface StoredFile extends FileMetadata {
  scopeId: string;
  fileId: string;
}

/** Keeps the outbox's files where the system does not evict them. `scopeId` is any string, one per user and workspace. */
export interface FileStore {
  /** Rejects with an `ApiError` that names `file` when it no longer exists. */
  saveFile(scopeId: string, file: LocalFile): Promise<StoredFile>;
  /** Resolves with `null` when the file no longer exists. */
  resolveFile(file: StoredFile): Promise<LocalFile | null>;
  /** Does nothing when the file no longer exists. */
  deleteFile(file: StoredFile): Promise<void>;
  /** Deletes the saved files and the cached downloads of `scopeId`. */
  deleteScope(scopeId: string): Promise<void>;
  /** Deletes every cached download, and the picked files and recordings, which belong to no scope. */
  deleteCachedFiles(): Promise<void>;
}
