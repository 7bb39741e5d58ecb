import type { Box } from '../pages/page';
import { bytesFrom, pdfium, type Ptr } from '../pages/pdfium';

/** A page as it is to be drawn: turned clockwise, and then of this size in pixels. */
export interface Canvas {
  page: Ptr;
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

export function drawPicture(canvas: Canvas, part: Box): Picture {
  const { page, width: across, height: down, quarterTurns } = canvas;
  const [width, height] = [part.right - part.left, part.bottom - part.top];
  const greys = bytesFrom(width * height, (pixels) => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, GREY, pixels, width);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      page,
      -part.left,
      -part.top,
      across,
      down,
      quarterTurns,
      0,
    );
    pdfium.FPDFBitmap_Destroy(bitmap);
  });
  const file = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), greys]);
  const ink = greys.reduce((count, grey) => count + Number(grey < DARK), 0);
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
