import { readAnnotations } from './annotations';
import { isMostlyArtwork } from './artwork';
import { withPdf, type OpenPdf } from './open-pdf';
import type { Page } from './page';
import { readTextLayer } from './text-layer';
import { viewOf } from './view';

/** Reading more than this in one opening of a file lets memory grow with the file. */
export const PAGES_PER_OPENING = 50;

/** A page that is too damaged to open has no size. This blocks its thread. */
export function readPage({ pdfium, document }: OpenPdf, number: number): Page {
  const page = pdfium.call.FPDF_LoadPage(document, number - 1);
  if (!page) return { number, width: 0, height: 0, lines: [], readable: false };
  const view = viewOf(pdfium, page);
  const textLayer = readTextLayer(pdfium, page, view);
  const lines = textLayer.lines.concat(readAnnotations(pdfium, page, view));
  const words = lines.reduce((sum, line) => sum + line.length, 0);
  const readable = !textLayer.isGarbled && !isMostlyArtwork(pdfium, page, view, words);
  pdfium.call.FPDF_ClosePage(page);
  return { number, width: view.width, height: view.height, lines, readable };
}

/** All the pages of a PDF in order, on the calling thread. */
export async function* readPages(path: string): AsyncGenerator<Page> {
  const pageCount = await withPdf(path, (pdf) => pdf.pageCount);
  for (let from = 1; from <= pageCount; from += PAGES_PER_OPENING) {
    const length = Math.min(PAGES_PER_OPENING, pageCount - from + 1);
    yield* await withPdf(path, (pdf) =>
      Array.from({ length }, (_, index) => readPage(pdf, from + index)),
    );
  }
}
