export type PdfFailure = 'passwordRequired' | 'unreadable';

/** The view fills its parent, scrolls vertically and zooms. Page numbers start at 1. */
export interface PdfViewProps {
  /** A local URI from `FileTransfer.downloadFile`. */
  uri: string;
  initialPage?: number;
  /** Also called once after the file has loaded. */
  onPageChange?: (page: number, pageCount: number) => void;
  onError: (failure: PdfFailure) => void;
}
