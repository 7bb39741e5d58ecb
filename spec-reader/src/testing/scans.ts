import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawPicture } from '../ocr/picture';
import { openPdf } from '../pages/open-pdf';
import { pdfium } from '../pages/pdfium';
import { makePdf } from './pdfs';

export async function withFile(bytes, use) {
  const folder = await mkdtemp(join(tmpdir(), 'pdf-'));
  try {
    await writeFile(join(folder, 'file.pdf'), await bytes);
    return await use(join(folder, 'file.pdf'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** For `makePdf`: a page as a scanner would give it, a picture at 144 dots an inch with no text. */
export async function scanOf(content, { quarterTurns = 0, size = [612, 792] } = {}) {
  const [width, height] = (quarterTurns % 2 ? size.toReversed() : size).map((side) => side * 2);
  const { file } = await withFile(makePdf([content], { size }), (path) => {
    const { document, close } = openPdf(path);
    const page = pdfium.FPDF_LoadPage(document, 0);
    const whole = { left: 0, top: 0, right: width, bottom: height };
    const picture = drawPicture({ page, quarterTurns, width, height }, whole);
    pdfium.FPDF_ClosePage(page);
    close();
    return picture;
  });
  return (pdf) => {
    const format = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
    const image = pdf.ref({ ...format, Width: width, Height: height });
    image.end(file.subarray(-width * height));
    pdf.page.xobjects.Scan = image;
    pdf.addContent(`q ${width / 2} 0 0 ${-height / 2} 0 ${height / 2} cm /Scan Do Q`);
  };
}
