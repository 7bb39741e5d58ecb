import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { limits } from '@leads/contract/limits';
import { PdfError } from './pdf-error';
import { loadPdfium, type Pdfium } from './pdfium';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
const BYTES_PER_OPENING = 32 * 1024 ** 2;

export interface OpenPdf {
  pdfium: Pdfium;
  document: number;
  pageCount: number;
  /** Whether PDFium holds so much of the file that it should be closed and opened again. */
  isSpent(): boolean;
}

interface LentFile {
  access: number;
  isSpent(): boolean;
  release(): void;
}

let sharedPdfium: Promise<Pdfium> | undefined;

/** PDFium asks for the blocks that it needs, so the file is never in memory whole. */
function lendFile({ runtime }: Pdfium, descriptor: number): LentFile {
  const { size } = fstatSync(descriptor);
  if (size === 0) throw new PdfError('empty');
  if (size > limits.pdfBytes) throw new PdfError('too_large');
  let bytesRead = 0;
  const readBlock = runtime.addFunction(
    (_: number, position: number, buffer: number, length: number) => {
      bytesRead += length;
      return Number(
        readSync(descriptor, runtime.HEAPU8, buffer >>> 0, length, position >>> 0) === length,
      );
    },
    'iiiii',
  );
  const access = runtime.wasmExports.malloc(12);
  runtime.HEAPU32.set([size, readBlock, 0], access / 4);
  return {
    access,
    isSpent: () => bytesRead > BYTES_PER_OPENING,
    release() {
      runtime.removeFunction(readBlock);
      runtime.wasmExports.free(access);
    },
  };
}

async function useDocument<T>(
  pdfium: Pdfium,
  descriptor: number,
  use: (pdf: OpenPdf) => T,
): Promise<Awaited<T>> {
  const { call } = pdfium;
  const file = lendFile(pdfium, descriptor);
  const document = call.FPDF_LoadCustomDocument(file.access, 0);
  try {
    const isLocked =
      !document && [PASSWORD_ERROR, SECURITY_ERROR].includes(call.FPDF_GetLastError());
    const pageCount = call.FPDF_GetPageCount(document);
    if (pageCount < 1) throw new PdfError(isLocked ? 'encrypted' : 'corrupt');
    if (pageCount > limits.pdfPages) throw new PdfError('too_many_pages');
    return await use({ pdfium, document, pageCount, isSpent: file.isSpent });
  } finally {
    call.FPDF_CloseDocument(document);
    file.release();
  }
}

/**
 * Lends `use` the open file. PDFium keeps every object that it has parsed until `use` ends.
 * @throws PdfError when the file is empty, damaged, locked or too long.
 */
export async function withPdf<T>(path: string, use: (pdf: OpenPdf) => T): Promise<Awaited<T>> {
  const pdfium = await (sharedPdfium ??= loadPdfium());
  const descriptor = openSync(path, 'r');
  try {
    return await useDocument(pdfium, descriptor, use);
  } catch (error) {
    // A RangeError is the stack overflowing, on objects that hold one another.
    if (!(error instanceof WebAssembly.RuntimeError || error instanceof RangeError)) throw error;
    // After a crash PDFium's memory cannot be trusted with the next file.
    sharedPdfium = undefined;
    throw new PdfError('too_complex', { cause: error });
  } finally {
    closeSync(descriptor);
  }
}
