import type { Box, Word } from './page';
import { withString, type Pdfium } from './pdfium';
import { lastRectangle, union, type Rectangle, type View } from './view';

const FREE_TEXT = 3;
const LINE = 4;
const SQUARE = 5;
const STRIKE_OUT = 12;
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

function visitAnnotations({ call }: Pdfium, page: number, visit: (each: number) => void): void {
  for (let index = 0, count = call.FPDFPage_GetAnnotCount(page); index < count; index++) {
    const annotation = call.FPDFPage_GetAnnot(page, index);
    visit(annotation);
    call.FPDFPage_CloseAnnot(annotation);
  }
}

/** A line for each typed markup or CAD note. Its words share its box: the file gives no finer. */
export function readAnnotations(pdfium: Pdfium, page: number, view: View): Word[][] {
  const lines: Word[][] = [];
  visitAnnotations(pdfium, page, (annotation) => {
    const words = showsItsText(pdfium, annotation) ? wordsOf(pdfium, annotation, view) : [];
    if (words.length > 0) lines.push(words);
  });
  return lines;
}

/** One for each line of text that it marks. */
function markedRectangles(pdfium: Pdfium, annotation: number): Rectangle[] {
  const { call, scratch } = pdfium;
  return Array.from({ length: call.FPDFAnnot_CountAttachmentPoints(annotation) }, (_, index) => {
    call.FPDFAnnot_GetAttachmentPoints(annotation, index, scratch);
    return union(lastRectangle(pdfium), lastRectangle(pdfium, 4));
  });
}

export function readStrikeAnnotations(
  pdfium: Pdfium,
  page: number,
  view: View,
): { strikeOuts: Box[]; drawnLines: Box[] } {
  const { call, scratch } = pdfium;
  const strikeOuts: Rectangle[] = [];
  const drawnLines: Rectangle[] = [];
  visitAnnotations(pdfium, page, (annotation) => {
    const subtype = call.FPDFAnnot_GetSubtype(annotation);
    if (subtype === STRIKE_OUT) strikeOuts.push(...markedRectangles(pdfium, annotation));
    if (subtype === LINE && call.FPDFAnnot_GetLine(annotation, scratch, scratch + 8))
      drawnLines.push(lastRectangle(pdfium));
  });
  const place = (rectangle: Rectangle): Box | [] => view.place('', rectangle) ?? [];
  return { strikeOuts: strikeOuts.flatMap(place), drawnLines: drawnLines.flatMap(place) };
}
