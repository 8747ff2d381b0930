export const MAX_ATTACHMENT_BYTES = 104_857_600;

export const FILE_REJECTION_MESSAGES = {
  empty: 'This file is empty.',
  tooLarge: 'Files can be up to 100 MB.',
  unsupportedType: 'Only PDFs, images, Office documents and audio can be shared.',
};

export type AttachmentKind = 'pdf' | 'image' | 'office' | 'audio';

/** Maps each accepted MIME type to its file name extensions, the usual one first. */
const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['application/pdf', ['pdf']],
  ['image/jpeg', ['jpg', 'jpeg', 'jfif']],
  ['image/png', ['png']],
  ['image/gif', ['gif']],
  ['image/webp', ['webp']],
  ['image/heic', ['heic', 'heif']],
  ['image/heif', ['heif', 'heic']],
  ['image/avif', ['avif']],
  ['image/tiff', ['tiff', 'tif']],
  ['image/bmp', ['bmp']],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', ['docx']],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.template', ['dotx']],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', ['xlsx']],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.template', ['xltx']],
  ['application/vnd.openxmlformats-officedocument.presentationml.presentation', ['pptx']],
  ['application/vnd.openxmlformats-officedocument.presentationml.slideshow', ['ppsx']],
  ['application/vnd.openxmlformats-officedocument.presentationml.template', ['potx']],
  ['application/vnd.ms-word.document.macroenabled.12', ['docm']],
  ['application/vnd.ms-excel.sheet.macroenabled.12', ['xlsm']],
  ['application/vnd.ms-powerpoint.presentation.macroenabled.12', ['pptm']],
  ['application/msword', ['doc', 'dot']],
  ['application/vnd.ms-excel', ['xls', 'xlt']],
  ['application/vnd.ms-powerpoint', ['ppt', 'pps']],
  ['application/rtf', ['rtf', 'doc']],
  ['application/vnd.oasis.opendocument.text', ['odt']],
  ['application/vnd.oasis.opendocument.spreadsheet', ['ods']],
  ['application/vnd.oasis.opendocument.presentation', ['odp']],
  ['audio/mp4', ['m4a', 'm4b', 'mp4']],
  ['audio/mpeg', ['mp3']],
  ['audio/aac', ['aac']],
  ['audio/wav', ['wav']],
  ['audio/aiff', ['aiff', 'aif']],
  ['audio/flac', ['flac']],
  ['audio/ogg', ['ogg', 'oga', 'opus']],
  ['audio/webm', ['webm', 'weba']],
  ['audio/3gpp', ['3gp', '3ga', 'm4a']],
  ['audio/amr', ['amr']],
]);

export const ACCEPTED_MIME_TYPES = [...EXTENSIONS_BY_MIME_TYPE.keys()];

/** Returns no extension for a `mimeType` that is not accepted. */
export function getMimeTypeExtensions(mimeType: string): string[] {
  return EXTENSIONS_BY_MIME_TYPE.get(mimeType) ?? [];
}

/** Returns the extension in lower case without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

/** Returns `undefined` for a `mimeType` that is not accepted. */
export function getAttachmentKind(mimeType: string): AttachmentKind | undefined {
  if (!EXTENSIONS_BY_MIME_TYPE.has(mimeType)) return undefined;
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType.startsWith('audio/')) return 'audio';
  return mimeType === 'application/pdf' ? 'pdf' : 'office';
}

/** What a file picker reports. A picker may know neither the type nor the size. */
export interface DeclaredFile {
  fileName: string;
  mimeType?: string | null;
  sizeBytes?: number | null;
}

/** Returns the message for a file that is not worth uploading. The server decides again, from the content. */
export function getFileErrorMessage(file: DeclaredFile): string | undefined {
  if (!hasAcceptedType(file)) return FILE_REJECTION_MESSAGES.unsupportedType;
  if (file.sizeBytes === 0) return FILE_REJECTION_MESSAGES.empty;
  if (file.sizeBytes && file.sizeBytes > MAX_ATTACHMENT_BYTES) return FILE_REJECTION_MESSAGES.tooLarge;
  return undefined;
}

/** Returns the message for a file whose content has no accepted type, whatever `fileName` suggests. */
export function getContentErrorMessage(fileName: string): string {
  const extension = getFileExtension(fileName);
  // Audio is excluded, because a valid video can have one of its extensions, such as mp4.
  const isMisnamed = ACCEPTED_MIME_TYPES.filter((mimeType) => getAttachmentKind(mimeType) !== 'audio')
    .flatMap(getMimeTypeExtensions)
    .includes(extension);
  return isMisnamed
    ? `This isn’t a valid ${extension.toUpperCase()} file. It may be damaged or renamed.`
    : FILE_REJECTION_MESSAGES.unsupportedType;
}

function hasAcceptedType({ fileName, mimeType }: DeclaredFile): boolean {
  const declaredType = mimeType?.split(';')[0]?.toLowerCase() || 'application/octet-stream';
  if (EXTENSIONS_BY_MIME_TYPE.has(declaredType)) return true;
  if (declaredType.startsWith('video/')) return false;

  const extension = getFileExtension(fileName);
  if (!extension) return declaredType === 'application/octet-stream';
  return ACCEPTED_MIME_TYPES.flatMap(getMimeTypeExtensions).includes(extension);
}
