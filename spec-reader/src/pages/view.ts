import type { Word } from './page';
import { floatAt, type Pdfium } from './pdfium';

/** In the file's own coordinates: unrotated, with y upward. */
export interface Rectangle {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The page as it is shown. */
export interface View {
  width: number;
  height: number;
  /** Undefined for a word that is cropped away. */
  place(text: string, rectangle: Rectangle): Word | undefined;
}

/** In points. Legal paper is the longest that prose comes on. */
const MAX_PROSE_PAGE_SIDE = 1010;

export function isDrawingSheet({ width, height }: View): boolean {
  return Math.max(width, height) > MAX_PROSE_PAGE_SIDE;
}

/** The rectangle that the last call left in `scratch`, from its float number `at`. */
export function lastRectangle(pdfium: Pdfium, at = 0): Rectangle {
  const x1 = floatAt(pdfium, at);
  const y1 = floatAt(pdfium, at + 1);
  const x2 = floatAt(pdfium, at + 2);
  const y2 = floatAt(pdfium, at + 3);
  return {
    minX: Math.min(x1, x2),
    minY: Math.min(y1, y2),
    maxX: Math.max(x1, x2),
    maxY: Math.max(y1, y2),
  };
}

export function union(a: Rectangle, b: Rectangle): Rectangle {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
  };
}

export function viewOf(pdfium: Pdfium, page: number): View {
  pdfium.call.FPDF_GetPageBoundingBox(page, pdfium.scratch);
  const crop = lastRectangle(pdfium);
  const across = crop.maxX - crop.minX;
  const down = crop.maxY - crop.minY;
  const quarterTurns = pdfium.call.FPDFPage_GetRotation(page);
  const isSideways = quarterTurns % 2 === 1;

  return {
    width: isSideways ? down : across,
    height: isSideways ? across : down,
    place(text, { minX, minY, maxX, maxY }) {
      const left = Math.max(minX - crop.minX, 0);
      const right = Math.min(maxX - crop.minX, across);
      const top = Math.max(crop.maxY - maxY, 0);
      const bottom = Math.min(crop.maxY - minY, down);
      if (!(left <= right && top <= bottom)) return undefined;
      switch (quarterTurns) {
        case 1:
          return { text, left: down - bottom, top: left, right: down - top, bottom: right };
        case 2:
          return {
            text,
            left: across - right,
            top: down - bottom,
            right: across - left,
            bottom: down - top,
          };
        case 3:
          return { text, left: top, top: across - right, right: bottom, bottom: across - left };
        default:
          return { text, left, top, right, bottom };
      }
    },
  };
}
