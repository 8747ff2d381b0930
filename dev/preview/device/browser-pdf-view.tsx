import type { getDocument as getPdfDocument, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '@/device/pdf-view';

const PAGE_WIDTH_PIXELS = 1200;
const CONTAINER_STYLE = { position: 'absolute', inset: 0, overflowY: 'auto' } as const;

export function BrowserPdfView({ uri, initialPage = 1, onPageChange, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  function reportPage(container: HTMLElement): void {
    onPageChange?.(getVisiblePage(container), container.childElementCount);
  }

  const showDocument = useEffectEvent(async (container: HTMLElement, documentUri: string, signal: AbortSignal) => {
    try {
      const canvases = await createPageCanvases(await loadDocument(documentUri, signal), container, signal);
      signal.throwIfAborted();
      container.replaceChildren(...canvases);
      container.scrollTo({ top: canvases[Math.min(initialPage, canvases.length) - 1]?.offsetTop });
      reportPage(container);
    } catch (error) {
      if (signal.aborted) return;
      onError(error instanceof Error && error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable');
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (containerRef.current) void showDocument(containerRef.current, uri, abortController.signal);
    return () => abortController.abort();
  }, [uri]);

  return <div ref={containerRef} style={CONTAINER_STYLE} onScroll={(event) => reportPage(event.currentTarget)} />;
}

/** The gateway serves PDF.js as it is published, which spares Metro 3 MB of source. */
function importPdfScript<TModule>(fileName: string): Promise<TModule> {
  return import(/* @metro-ignore */ `/pdf-scripts/${fileName}`);
}

async function loadDocument(uri: string, signal: AbortSignal): Promise<PDFDocumentProxy> {
  const { getDocument } = await importPdfScript<{ getDocument: typeof getPdfDocument }>('pdf.mjs');
  // With the worker module imported, PDF.js parses on the main thread and requests no separate script.
  await importPdfScript('pdf.worker.mjs');
  signal.throwIfAborted();
  // The gateway serves PDF.js's own Times and Helvetica. A system's substitutes can have other glyph widths.
  const loadingTask = getDocument({
    url: uri,
    isEvalSupported: false,
    standardFontDataUrl: '/pdf-fonts/',
    useSystemFonts: false,
  });
  signal.addEventListener('abort', () => void loadingTask.destroy());
  return loadingTask.promise;
}

async function createPageCanvases(
  pdf: PDFDocumentProxy,
  container: HTMLElement,
  signal: AbortSignal,
): Promise<HTMLCanvasElement[]> {
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  return pages.map((page) => createLazyCanvas(page, container, signal));
}

/** The page is drawn when it comes within one screen of the visible area. */
function createLazyCanvas(page: PDFPageProxy, container: HTMLElement, signal: AbortSignal): HTMLCanvasElement {
  const viewport = page.getViewport({ scale: PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.role = 'img';
  canvas.ariaLabel = `Page ${page.pageNumber}`;
  canvas.ariaBusy = 'true';
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px; background: white';
  canvas.style.aspectRatio = `${viewport.width} / ${viewport.height}`;

  async function drawPage(): Promise<void> {
    observer.disconnect();
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise.catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
    canvas.ariaBusy = 'false';
  }

  const observer = new IntersectionObserver(
    (entries) => {
      if (entries.some((entry) => entry.isIntersecting)) void drawPage();
    },
    { root: container, rootMargin: '100%' },
  );
  observer.observe(canvas);
  return canvas;
}

/** The reference line moves from the top edge to the bottom edge, so that the first and last page are both reached. */
function getVisiblePage({ scrollTop, scrollHeight, clientHeight, childElementCount }: HTMLElement): number {
  const scrollProgress = scrollTop / Math.max(scrollHeight - clientHeight, 1);
  return Math.min(Math.floor(scrollProgress * childElementCount) + 1, childElementCount);
}
