import { statSync } from 'node:fs';
import { limits } from '@leads/contract/limits';
import { PdfError } from './pdf-error';
import { fileAccess, pdfium, type Ptr } from './pdfium';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

/** PDFium asks for the blocks that it needs, and keeps each object that it has parsed. */
export interface OpenPdf {
  document: Ptr;
  pageCount: number;
  close(): void;
}

function faultOf({ document, pageCount }: OpenPdf): PdfError['code'] | undefined {
  if (!document && [PASSWORD_ERROR, SECURITY_ERROR].includes(pdfium.FPDF_GetLastError()))
    return 'encrypted';
  if (pageCount < 1) return 'corrupt';
  return pageCount > limits.pdfPages ? 'too_many_pages' : undefined;
}

/** @throws PdfError when the file is empty, damaged, locked or too long. */
export function openPdf(path: string): OpenPdf {
  const { size } = statSync(path);
  if (size === 0) throw new PdfError('empty');
  if (size > limits.pdfBytes) throw new PdfError('too_large');
  const file = fileAccess.fromNodeFile(path);
  const document = pdfium.FPDF_LoadCustomDocument(file.ptr, '');
  const pdf = {
    document,
    pageCount: pdfium.FPDF_GetPageCount(document),
    close(): void {
      pdfium.FPDF_CloseDocument(document);
      file.close();
    },
  };
  const fault = faultOf(pdf);
  if (!fault) return pdf;
  pdf.close();
  throw new PdfError(fault);
}
