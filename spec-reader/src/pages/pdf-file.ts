import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { PdfError } from './pdf-error';
import type { Pdfium } from './pdfium';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

export interface PdfFile {
  /** A new PDFium document, which the caller closes. */
  load(): number;
  close(): void;
}

/** PDFium asks for the blocks that it needs, so the file is never in memory whole. */
export function openPdfFile({ call, runtime }: Pdfium, path: string): PdfFile {
  const descriptor = openSync(path, 'r');
  const { size } = fstatSync(descriptor);
  const readBlock = runtime.addFunction(
    (_: number, position: number, buffer: number, length: number) =>
      Number(readSync(descriptor, runtime.HEAPU8, buffer >>> 0, length, position >>> 0) === length),
    'iiiii',
  );
  const fileAccess = runtime.wasmExports.malloc(12);
  runtime.HEAPU32.set([size, readBlock, 0], fileAccess / 4);

  return {
    load() {
      if (size === 0) throw new PdfError('empty');
      const document = call.FPDF_LoadCustomDocument(fileAccess, 0);
      if (document) return document;
      const isLocked = [PASSWORD_ERROR, SECURITY_ERROR].includes(call.FPDF_GetLastError());
      throw new PdfError(isLocked ? 'encrypted' : 'corrupt');
    },
    close() {
      closeSync(descriptor);
      runtime.removeFunction(readBlock);
      runtime.wasmExports.free(fileAccess);
    },
  };
}
