export interface FileMetadata {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** A file on this device. `uri` is valid only until the app restarts; persist a `StoredFile` instead. */
export interface LocalFile extends FileMetadata {
  uri: string;
}
