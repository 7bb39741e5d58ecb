import { readAnnotations } from './annotations';
import { isMostlyArtwork } from './artwork';
import { withPdf, type OpenPdf } from './open-pdf';
import type { Page } from './page';
import { readTextLayer } from './text-layer';
import { viewOf } from './view';

/** A page that is too damaged to open has no size. This blocks its thread. */
function readPage({ pdfium, document }: OpenPdf, number: number): Page {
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

/** From `from` towards `to`: at least one page, and as many more as one opening should hold. */
export function* readRange(pdf: OpenPdf, from: number, to: number): Generator<Page> {
  for (let number = from; number <= to; number++) {
    yield readPage(pdf, number);
    if (pdf.isSpent()) return;
  }
}

/** All the pages of a PDF in order, on the calling thread. */
export async function* readPages(path: string): AsyncGenerator<Page> {
  const pageCount = await withPdf(path, (pdf) => pdf.pageCount);
  for (let from = 1; from <= pageCount;) {
    const pages = await withPdf(path, (pdf) => [...readRange(pdf, from, pageCount)]);
    from += pages.length;
    yield* pages;
  }
}
