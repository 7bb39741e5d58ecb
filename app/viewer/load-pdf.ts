import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

const KB = 1024;
const LARGE_FILE_BYTES = 8 * KB * KB;

/** The build writes the worker, fonts and image decoders into the page, in base64. */
function embeddedFile(name: string): Uint8Array<ArrayBuffer> {
  const base64 = document.getElementById(name)?.textContent;
  if (!base64) throw new Error(`${name} is not in the page`);
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

class EmbeddedFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return embeddedFile(filename);
  }
}

export function loadPdf(range: PDFDataRangeTransport): Promise<PDFDocumentProxy> {
  const worker = new Blob([embeddedFile('worker.js')], { type: 'text/javascript' });
  GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(worker));
  return getDocument({
    range,
    // Opening can read a chunk for every page, which in a large file lie far apart.
    rangeChunkSize: range.length > LARGE_FILE_BYTES ? 8 * KB : 64 * KB,
    disableStream: true,
    disableAutoFetch: true,
    isEvalSupported: false,
    useSystemFonts: false,
    StandardFontDataFactory: EmbeddedFiles,
    WasmFactory: EmbeddedFiles,
  }).promise;
}
