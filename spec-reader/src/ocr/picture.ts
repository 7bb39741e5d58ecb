import type { Box } from '../pages/page';
import { PdfError } from '../pages/pdf-error';
import type { Pdfium } from '../pages/pdfium';

/** A page as it is to be drawn: turned clockwise, and then of this size in pixels. */
export interface Canvas {
  page: number;
  quarterTurns: number;
  width: number;
  height: number;
}

export interface Picture {
  /** A greyscale PGM file. */
  file: Buffer;
  isBlank: boolean;
}

const GREY = 1;
const WHITE = 0xffffffff;
/** Light enough to count faint pencil, since a page wrongly taken for blank is never read. */
const DARK = 220;
/** A scanner's dust, and less ink than one line of type. */
const MAX_BLANK_INK_SHARE = 0.0002;

export function drawPicture({ call, runtime }: Pdfium, canvas: Canvas, part: Box): Picture {
  const [width, height] = [part.right - part.left, part.bottom - part.top];
  const pixels = runtime.wasmExports.malloc(width * height);
  if (!pixels) throw new PdfError('too_complex');
  const bitmap = call.FPDFBitmap_CreateEx(width, height, GREY, pixels, width);
  call.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const placing = [-part.left, -part.top, canvas.width, canvas.height, canvas.quarterTurns];
  call.FPDF_RenderPageBitmap(bitmap, canvas.page, ...placing, 0);
  const greys = runtime.HEAPU8.subarray(pixels, pixels + width * height);
  const file = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), greys]);
  const ink = greys.reduce((count, grey) => count + Number(grey < DARK), 0);
  call.FPDFBitmap_Destroy(bitmap);
  runtime.wasmExports.free(pixels);
  return { file, isBlank: ink < MAX_BLANK_INK_SHARE * width * height };
}

/** Where a box on the canvas lies on the page as it is shown, in fractions of that page. */
export function unturn({ width, height, quarterTurns }: Canvas, box: Box): Box {
  let [left, top] = [box.left / width, box.top / height];
  let [right, bottom] = [box.right / width, box.bottom / height];
  for (let turn = 0; turn < quarterTurns; turn++) {
    [left, top, right, bottom] = [top, 1 - right, bottom, 1 - left];
  }
  return { left, top, right, bottom };
}
