import { inflateRawSync, inflateSync } from 'node:zlib';
import type { OpenPdf } from './open-pdf';
import { bytesFrom, memory, NULL_PTR, pdfium } from './pdfium';

// PDFium reads a damaged stream as far as it can and says nothing, so checksums are tested here.

/** A page of text is far smaller. Parts of a file that are tested apart overlap by this much. */
export const MAX_STREAM_BYTES = 1024 ** 2;
const UNPACKING = { maxOutputLength: 64 * MAX_STREAM_BYTES };
const MAX_DICTIONARY_BYTES = 4096;
const IS_DEFLATED = /\/Filter\s*\[?\s*\/FlateDecode/;
/** A picture, a font or part of the file's own structure. */
const HOLDS_NO_TEXT = /\/Subtype\s*\/(?!Form)|\/Length1\b|\/Type\s*\/(?:XRef|ObjStm)/;

function faultOf(unpack: () => unknown): string | undefined {
  try {
    unpack();
    return undefined;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code;
  }
}

/** Some programs write a sound stream without its checksum, or an empty one without anything. */
function isDamaged(stream: Buffer): boolean {
  const fault = faultOf(() => inflateSync(stream, UNPACKING));
  if (fault !== 'Z_BUF_ERROR') return fault === 'Z_DATA_ERROR';
  return stream.length > 2 && faultOf(() => inflateRawSync(stream.subarray(2))) !== undefined;
}

/** Looks at the streams that lie whole within any part of a PDF. */
export function hasDamagedStream(bytes: Buffer): boolean {
  for (let from = 0, end; (end = bytes.indexOf('endstream', from)) >= 0;) {
    const object = bytes.subarray(from, end);
    from = end + 'endstream'.length;
    const keyword = Math.max(object.indexOf('stream'), 0);
    const before = object.toString('latin1', Math.max(keyword - MAX_DICTIONARY_BYTES, 0), keyword);
    const dictionary = before.slice(before.lastIndexOf(' obj') + 1);
    const mayHoldText = IS_DEFLATED.test(dictionary) && !HOLDS_NO_TEXT.test(dictionary);
    if (mayHoldText && isDamaged(object.subarray(object.indexOf('\n', keyword) + 1))) return true;
  }
  return false;
}

/** Saves the page as a file of its own, to learn which streams are its. That takes milliseconds. */
export function isPageDamaged({ document }: OpenPdf, number: number): boolean {
  const copy = pdfium.FPDF_CreateNewDocument();
  pdfium.FPDF_ImportPages(copy, document, String(number), 0);
  let saved = NULL_PTR;
  const { buffer } = bytesFrom(
    8,
    (size) => (saved = pdfium.EPDF_SaveDocumentToOwnedBuffer(copy, 0, size)),
  );
  pdfium.FPDF_CloseDocument(copy);
  if (!saved) return true;
  const [size = 0] = new Uint32Array(buffer);
  const file = Buffer.from(memory.readBytes(saved, size).buffer);
  pdfium.EPDF_FreeBuffer(saved);
  return hasDamagedStream(file);
}
