import { catchUnreadableFile, type FileInput, type RenderedPage, type Size } from './file-results';
import { decodeImage } from './formats/image';
import { openPdf } from './formats/pdf';
import { rasterizePdfPage } from './formats/pdf-raster';

export interface RenderPageOptions {
  /** Starts at 1. An image has one page. */
  pageNumber: number;
  bounds: Size;
}

/** Renders an image, or one page of a PDF, as a JPEG without metadata. */
export function renderPage({ pageNumber, bounds, ...file }: FileInput & RenderPageOptions): Promise<RenderedPage> {
  return catchUnreadableFile(async () => {
    const image =
      file.mimeType === 'application/pdf'
        ? await openPdf(file.content, (pdf) => rasterizePdfPage(pdf, pageNumber, bounds))
        : (await decodeImage(file)).resize({ ...bounds, fit: 'inside', withoutEnlargement: true });
    return { status: 'rendered', jpeg: await image.jpeg({ quality: 82 }).toBuffer() };
  });
}
