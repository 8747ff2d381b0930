import { Directory, type File, Paths } from 'expo-file-system';

/** The system never evicts the document directory. */
export function getOutboxDirectory(scopeId: string): Directory {
  return new Directory(Paths.document, 'outbox', encodeDirectoryName(scopeId));
}

/** The system evicts the cache directory when storage runs low. */
export function getDownloadDirectory(scopeId: string): Directory {
  return new Directory(Paths.cache, 'downloads', encodeDirectoryName(scopeId));
}

/** Distinct ids give distinct names. `%` cannot be the escape character; see `sanitizePathSegment`. */
export function encodeDirectoryName(id: string): string {
  return id.replace(/[^a-z0-9-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

/** `delete` throws for a missing path. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
