import { Directory, File, Paths } from 'expo-file-system';

import { createMissingFileError } from '@/lib/errors';

import type { LocalFile } from '../local-file';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** Where the two pickers copy a picked file, and where expo-audio records on iOS and on Android. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ExpoAudio', 'Audio'];

/** The system never evicts the document directory. */
export function getOutboxDirectory(scopeId: string): Directory {
  return new Directory(Paths.document, 'outbox', encodeDirectoryName(scopeId));
}

/** The system evicts the cache directory when storage runs low. */
export function getDownloadDirectory(scopeId: string): Directory {
  return new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, encodeDirectoryName(scopeId));
}

/** The parts of the cache directory that hold a user's files. The rest holds fonts and other libraries' open files. */
export function listUserCacheDirectories(): Directory[] {
  return [DOWNLOAD_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map((name) => new Directory(Paths.cache, name));
}

/** Distinct ids give distinct names. `%` cannot be the escape character; see `sanitizePathSegment`. */
export function encodeDirectoryName(id: string): string {
  return id.replace(/[^a-z0-9-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

/** A copy or an upload of a missing file fails with the same error as for a full disk or a lost connection. */
export function requireFile({ uri, fileName }: LocalFile): File {
  const file = new File(uri);
  if (!file.exists) throw createMissingFileError(fileName);
  return file;
}

/** `delete` throws for a missing path. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
