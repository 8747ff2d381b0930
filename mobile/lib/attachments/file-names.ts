/** At up to 4 UTF-8 bytes a character, this keeps a name below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Includes the dot; empty when `fileName` has no extension. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z0-9]{1,5}$/i.exec(fileName)?.[0] ?? '';
}

/**
 * Makes `name` usable as one path segment. Besides separators it replaces `[]|^`, which `java.net.URI` rejects in
 * expo-file-system on Android, and `%`, which react-native-pdf decodes twice on iOS.
 */
export function sanitizePathSegment(name: string): string {
  const extension = getFileExtension(name);
  const baseName = name.slice(0, name.length - extension.length).replace(/^\.+|[^\w .,()+&'\u00a0-\uffff-]/g, '_');
  return ([...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') || '_') + extension;
}
