import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawPicture } from '../ocr/picture';
import { withPdf } from '../pages/open-pdf';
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
  const { file } = await withFile(makePdf([content], { size }), (path) =>
    withPdf(path, ({ pdfium, document }) => {
      const canvas = { page: pdfium.call.FPDF_LoadPage(document, 0), quarterTurns, width, height };
      return drawPicture(pdfium, canvas, { left: 0, top: 0, right: width, bottom: height });
    }),
  );
  return (pdf) => {
    const format = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
    const image = pdf.ref({ ...format, Width: width, Height: height });
    image.end(file.subarray(-width * height));
    pdf.page.xobjects.Scan = image;
    pdf.addContent(`q ${width / 2} 0 0 ${-height / 2} 0 ${height / 2} cm /Scan Do Q`);
  };
}
