import type { LocalFile } from './local-file';

export type FileSource = 'documents' | 'photoLibrary' | 'camera';

export interface PickOptions {
  /** The document picker distinguishes only 1 from many, so callers check the count again. */
  maxFileCount: number;
  /** Limits the document picker, for example to `['application/pdf']`. */
  mimeTypes?: string[];
}

export type PickResult = { status: 'picked'; files: LocalFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  pickFiles(source: FileSource, options: PickOptions): Promise<PickResult>;
  /** The photos of a pick during which Android ended the app to free memory. Only the first call returns them. */
  takeRecoveredPhotos(): Promise<LocalFile[]>;
}
