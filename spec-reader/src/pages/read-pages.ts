import { limits } from '@leads/contract/limits';
import { readAnnotations } from './annotations';
import { isMostlyArtwork } from './artwork';
import type { Page } from './page';
import { PdfError } from './pdf-error';
import { openPdfFile } from './pdf-file';
import { loadPdfium, type Pdfium } from './pdfium';
import { readTextLayer } from './text-layer';
import { viewOf } from './view';

/** PDFium keeps every object it has parsed until the document is closed. */
const PAGES_PER_OPENING = 50;
const MAX_GARBLED_SHARE = 0.3;

let sharedPdfium: Promise<Pdfium> | undefined;

function readPage(pdfium: Pdfium, document: number, number: number): Page {
  const page = pdfium.call.FPDF_LoadPage(document, number - 1);
  if (!page) return { number, width: 0, height: 0, lines: [], readable: false };
  const view = viewOf(pdfium, page);
  const textLayer = readTextLayer(pdfium, page, view);
  const lines = textLayer.lines.concat(readAnnotations(pdfium, page, view));
  const words = lines.reduce((sum, line) => sum + line.length, 0);
  const readable =
    textLayer.garbledShare <= MAX_GARBLED_SHARE && !isMostlyArtwork(pdfium, page, view, words);
  pdfium.call.FPDF_ClosePage(page);
  return { number, width: view.width, height: view.height, lines, readable };
}

function* pagesOf(pdfium: Pdfium, path: string, from: number): Generator<Page> {
  const { call } = pdfium;
  const file = openPdfFile(pdfium, path);
  let document = 0;
  try {
    document = file.load();
    const pageCount = call.FPDF_GetPageCount(document);
    if (pageCount > limits.pdfPages) throw new PdfError('too_many_pages');
    let anyPageOpened = false;
    for (let number = from; number <= pageCount; number++) {
      const page = readPage(pdfium, document, number);
      anyPageOpened ||= page.width > 0;
      yield page;
      if ((number - from + 1) % PAGES_PER_OPENING === 0) {
        const spent = document;
        document = file.load();
        call.FPDF_CloseDocument(spent);
      }
    }
    if (from === 1 && !anyPageOpened) throw new PdfError('corrupt');
  } finally {
    call.FPDF_CloseDocument(document);
    file.close();
  }
}

/**
 * The pages of a PDF in order, one at a time. It blocks its thread while it reads a page.
 * @throws PdfError when the file is empty, damaged, locked or too long.
 */
export async function* readPages(path: string, from = 1): AsyncGenerator<Page> {
  const pdfium = await (sharedPdfium ??= loadPdfium());
  try {
    yield* pagesOf(pdfium, path, from);
  } catch (error) {
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    // After a crash PDFium's memory cannot be trusted with the next file.
    sharedPdfium = undefined;
    throw new PdfError('too_complex', { cause: error });
  }
}
