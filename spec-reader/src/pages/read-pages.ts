import { readAnnotations } from './annotations';
import { isMostlyArtwork } from './artwork';
import { isPageDamaged } from './damage';
import { memoryGauge } from './memory-gauge';
import { openPdf, type OpenPdf } from './open-pdf';
import type { Page } from './page';
import { pdfium } from './pdfium';
import { readTextLayer } from './text-layer';
import { viewOf } from './view';

/** An open file whose pages can be read in any order, in bounded memory. */
export interface PageSource extends Pick<OpenPdf, 'pageCount' | 'close'> {
  /** A page that is too damaged to open has no size. This blocks its thread. */
  read(number: number): Page;
  isDamaged(number: number): boolean;
}

function readPage({ document }: OpenPdf, number: number): Page {
  const page = pdfium.FPDF_LoadPage(document, number - 1);
  if (!page) return { number, width: 0, height: 0, lines: [], readable: false };
  const view = viewOf(page);
  const textLayer = readTextLayer(page, view);
  const lines = textLayer.lines.concat(readAnnotations(page, view));
  const words = lines.reduce((sum, line) => sum + line.length, 0);
  const readable = !textLayer.isGarbled && !isMostlyArtwork(page, view, words);
  pdfium.FPDF_ClosePage(page);
  return { number, width: view.width, height: view.height, lines, readable };
}

export function openPages(path: string): PageSource {
  let pdf = openPdf(path);
  let isSpent = memoryGauge();

  function current(): OpenPdf {
    // Only closing the file makes PDFium let go of what it has parsed.
    if (isSpent()) {
      const spent = pdf;
      pdf = openPdf(path);
      spent.close();
      isSpent = memoryGauge();
    }
    return pdf;
  }

  return {
    pageCount: pdf.pageCount,
    read: (number) => readPage(current(), number),
    isDamaged: (number) => isPageDamaged(current(), number),
    close: () => pdf.close(),
  };
}
