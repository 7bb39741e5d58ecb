import type { Box, Word } from './page';
import { floatsFrom, NULL_PTR, offsetBy, pdfium, textFrom, type Ptr } from './pdfium';
import { rectangleAround, type Rectangle, type View } from './view';

const FREE_TEXT = 3;
const LINE = 4;
const SQUARE = 5;
const STRIKE_OUT = 12;
/** AutoCAD draws its own fonts as strokes, and keeps their text in annotations by this author. */
const CAD_LETTERING = 'AutoCAD SHX Text';

function stringValue(annotation: Ptr, key: string): string {
  const bytes = pdfium.FPDFAnnot_GetStringValue(annotation, key, NULL_PTR, 0);
  return textFrom(bytes, (room) => pdfium.FPDFAnnot_GetStringValue(annotation, key, room, bytes));
}

/** Around the points that a call gives. Empty where the annotation lacks them. */
function rectangleFrom(points: number, call: (room: Ptr) => boolean): Rectangle[] {
  let isGiven = false;
  const floats = floatsFrom(2 * points, (room) => (isGiven = call(room)));
  return isGiven ? [rectangleAround(floats)] : [];
}

function showsItsText(annotation: Ptr): boolean {
  const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
  if (subtype === SQUARE) return stringValue(annotation, 'T') === CAD_LETTERING;
  return subtype === FREE_TEXT;
}

function wordsOf(annotation: Ptr, view: View): Word[] {
  const [rectangle] = rectangleFrom(2, (room) => pdfium.FPDFAnnot_GetRect(annotation, room));
  if (!rectangle) return [];
  const words = stringValue(annotation, 'Contents').match(/[^\s\p{C}]+/gu) ?? [];
  return words.flatMap((text) => view.place(text, rectangle) ?? []);
}

function visitAnnotations(page: Ptr, visit: (each: Ptr) => void): void {
  for (let index = 0, count = pdfium.FPDFPage_GetAnnotCount(page); index < count; index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    visit(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
}

/** A line for each typed markup or CAD note. Its words share its box: the file gives no finer. */
export function readAnnotations(page: Ptr, view: View): Word[][] {
  const lines: Word[][] = [];
  visitAnnotations(page, (annotation) => {
    const words = showsItsText(annotation) ? wordsOf(annotation, view) : [];
    if (words.length > 0) lines.push(words);
  });
  return lines;
}

/** One for each line of text that it marks. */
function markedRectangles(annotation: Ptr): Rectangle[] {
  return Array.from({ length: pdfium.FPDFAnnot_CountAttachmentPoints(annotation) }, (_, index) =>
    rectangleFrom(4, (room) => pdfium.FPDFAnnot_GetAttachmentPoints(annotation, index, room)),
  ).flat();
}

function lineRectangle(annotation: Ptr): Rectangle[] {
  return rectangleFrom(2, (room) => pdfium.FPDFAnnot_GetLine(annotation, room, offsetBy(room, 8)));
}

export function readStrikeAnnotations(
  page: Ptr,
  view: View,
): { strikeOuts: Box[]; drawnLines: Box[] } {
  const strikeOuts: Rectangle[][] = [];
  const drawnLines: Rectangle[][] = [];
  visitAnnotations(page, (annotation) => {
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    if (subtype === STRIKE_OUT) strikeOuts.push(markedRectangles(annotation));
    if (subtype === LINE) drawnLines.push(lineRectangle(annotation));
  });
  const place = (rectangle: Rectangle): Box | [] => view.place('', rectangle) ?? [];
  return {
    strikeOuts: strikeOuts.flat().flatMap(place),
    drawnLines: drawnLines.flat().flatMap(place),
  };
}
