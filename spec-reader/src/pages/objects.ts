import { floatsFrom, pdfium, type Ptr } from './pdfium';
import type { Rectangle } from './view';

export const objectTypes = { text: 1, path: 2, image: 3, form: 5 };

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** `toPage` carries the object out of the forms that hold it. */
type Visitor = (object: Ptr, type: number, toPage: Matrix) => void;

/** The object's own matrix, followed by `toPage`. */
export function matrixOf(object: Ptr, toPage: Matrix): Matrix {
  const own = floatsFrom(6, (room) => pdfium.FPDFPageObj_GetMatrix(object, room));
  const [a, b, c, d, e, f] = toPage;
  const at = (index: number): number => own[index] ?? 0;
  const x = (row: number): number => at(row) * a + at(row + 1) * c;
  const y = (row: number): number => at(row) * b + at(row + 1) * d;
  return [x(0), y(0), x(2), y(2), x(4) + e, y(4) + f];
}

export function transform({ minX, minY, maxX, maxY }: Rectangle, matrix: Matrix): Rectangle {
  const [a, b, c, d, e, f] = matrix;
  return {
    minX: Math.min(a * minX, a * maxX) + Math.min(c * minY, c * maxY) + e,
    maxX: Math.max(a * minX, a * maxX) + Math.max(c * minY, c * maxY) + e,
    minY: Math.min(b * minX, b * maxX) + Math.min(d * minY, d * maxY) + f,
    maxY: Math.max(b * minX, b * maxX) + Math.max(d * minY, d * maxY) + f,
  };
}

/** Everything that a page draws, inside forms too. */
export function visitObjects(page: Ptr, visit: Visitor): void {
  function enter(object: Ptr, toPage: Matrix): void {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type !== objectTypes.form) return visit(object, type, toPage);
    const inner = matrixOf(object, toPage);
    for (let index = 0, count = pdfium.FPDFFormObj_CountObjects(object); index < count; index++) {
      enter(pdfium.FPDFFormObj_GetObject(object, index), inner);
    }
  }

  const identity: Matrix = [1, 0, 0, 1, 0, 0];
  for (let index = 0, count = pdfium.FPDFPage_CountObjects(page); index < count; index++) {
    enter(pdfium.FPDFPage_GetObject(page, index), identity);
  }
}
