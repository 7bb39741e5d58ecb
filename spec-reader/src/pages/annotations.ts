import type { Word } from './page';
import { withString, type Pdfium } from './pdfium';
import { lastRectangle, type View } from './view';

const FREE_TEXT = 3;
const SQUARE = 5;
/** AutoCAD draws its own fonts as strokes, and keeps their text in annotations by this author. */
const CAD_LETTERING = 'AutoCAD SHX Text';

function stringValue(pdfium: Pdfium, annotation: number, key: string): string {
  const { call, runtime } = pdfium;
  return withString(pdfium, key, (keyPointer) => {
    const bytes = call.FPDFAnnot_GetStringValue(annotation, keyPointer, 0, 0);
    if (bytes === 0) return '';
    const buffer = runtime.wasmExports.malloc(bytes);
    call.FPDFAnnot_GetStringValue(annotation, keyPointer, buffer, bytes);
    const value = runtime.UTF16ToString(buffer);
    runtime.wasmExports.free(buffer);
    return value;
  });
}

function showsItsText(pdfium: Pdfium, annotation: number): boolean {
  const subtype = pdfium.call.FPDFAnnot_GetSubtype(annotation);
  if (subtype === SQUARE) return stringValue(pdfium, annotation, 'T') === CAD_LETTERING;
  return subtype === FREE_TEXT;
}

function wordsOf(pdfium: Pdfium, annotation: number, view: View): Word[] {
  if (!pdfium.call.FPDFAnnot_GetRect(annotation, pdfium.scratch)) return [];
  const rectangle = lastRectangle(pdfium);
  const words = stringValue(pdfium, annotation, 'Contents').match(/[^\s\p{C}]+/gu) ?? [];
  return words.flatMap((text) => view.place(text, rectangle) ?? []);
}

/** A line for each typed markup or CAD note. Its words share its box: the file gives no finer. */
export function readAnnotations(pdfium: Pdfium, page: number, view: View): Word[][] {
  const { call } = pdfium;
  const lines: Word[][] = [];
  for (let index = 0, count = call.FPDFPage_GetAnnotCount(page); index < count; index++) {
    const annotation = call.FPDFPage_GetAnnot(page, index);
    const words = showsItsText(pdfium, annotation) ? wordsOf(pdfium, annotation, view) : [];
    if (words.length > 0) lines.push(words);
    call.FPDFPage_CloseAnnot(annotation);
  }
  return lines;
}
