import type { Word } from './page';
import { floatsFrom, pdfium, type Ptr } from './pdfium';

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

/** Around the points that a stretch of floats gives, as x and y in turn. */
export function rectangleAround(points: Float32Array, from = 0, to = points.length): Rectangle {
  const around = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let at = from; at < to; at += 2) {
    const x = points[at] ?? 0;
    const y = points[at + 1] ?? 0;
    around.minX = Math.min(around.minX, x);
    around.minY = Math.min(around.minY, y);
    around.maxX = Math.max(around.maxX, x);
    around.maxY = Math.max(around.maxY, y);
  }
  return around;
}

export function viewOf(page: Ptr): View {
  const crop = rectangleAround(floatsFrom(4, (room) => pdfium.FPDF_GetPageBoundingBox(page, room)));
  const across = crop.maxX - crop.minX;
  const down = crop.maxY - crop.minY;
  const quarterTurns = pdfium.FPDFPage_GetRotation(page);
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
