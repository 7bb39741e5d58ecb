import { AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
  type PDFPageView,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

export const scroller = document.getElementById('scroller') as HTMLDivElement;
export const eventBus = new EventBus();

const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });

export const viewer = new PDFViewer({
  container: scroller,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: -1,
  // iOS refuses a canvas over 2^24 pixels, and ten pages are kept. A page past these caps is drawn
  // coarsely, under a sharp patch for the part on screen.
  maxCanvasPixels: 2 ** 23,
  maxCanvasDim: 8192,
  capCanvasAreaFactor: 40,
});
linkService.setViewer(viewer);

export function pageView(page: number): PDFPageView {
  return viewer.getPageView(page - 1) as PDFPageView;
}

export async function showPdf(pdf: PDFDocumentProxy, page: number): Promise<void> {
  // The viewer only logs a first page that cannot be read.
  await pdf.getPage(1);
  await new Promise<void>((resolve) => {
    eventBus.on('pagesinit', () => {
      // At once, or the first page would be fetched and drawn for nothing.
      viewer.currentPageNumber = Math.min(page, pdf.numPages);
      resolve();
    });
    viewer.setDocument(pdf);
    linkService.setDocument(pdf);
  });
}

/** A page has the first page's size until it is read, and so would move what lies below it. */
export async function measureAround(page: number): Promise<void> {
  const near = [page - 2, page - 1, page, page + 1].filter((n) => n >= 1 && n <= viewer.pagesCount);
  await Promise.allSettled(
    near.map(async (number) => {
      const pdfPage = await viewer.pdfDocument?.getPage(number);
      if (!pageView(number).pdfPage) pageView(number).setPdfPage(pdfPage);
    }),
  );
}

export function visiblePages(): number[] {
  const { ids } = viewer._getVisiblePages() as { ids?: Set<number> };
  return [...(ids ?? [])];
}
