import { getFileExtension } from '@paraph/api-schema';

/** At up to 4 UTF-8 bytes a character, this keeps a name below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns the extension with its dot, or an empty string when `fileName` has none that is safe in a path. */
export function getFileSuffix(fileName: string): string {
  const extension = getFileExtension(fileName);
  return /^[a-z0-9]{1,5}$/.test(extension) ? `.${extension}` : '';
}

/**
 * Makes `name` usable as one path segment. Besides separators it replaces `[]|^`, which `java.net.URI` rejects in
 * expo-file-system on Android, and `%`, which react-native-pdf decodes twice on iOS.
 */
export function sanitizePathSegment(name: string): string {
  const suffix = getFileSuffix(name);
  const baseName = name.slice(0, name.length - suffix.length).replace(/^\.+|[^\w .,()+&'\u00a0-\uffff-]/g, '_');
  return ([...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') || '_') + suffix;
}
