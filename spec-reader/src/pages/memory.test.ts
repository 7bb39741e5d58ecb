import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { withFile } from '../testing/scans';
import { openPages } from './read-pages';

const MB = 1024 ** 2;

async function writePictures(path, count) {
  const pdf = new PDFDocument({ autoFirstPage: false, compress: false });
  const written = pipeline(pdf, createWriteStream(path));
  const pixels = Buffer.alloc(4 * MB);
  for (let page = 0; page < count; page++) {
    const format = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
    const picture = pdf.addPage().ref({ ...format, Width: 2048, Height: 2048 });
    picture.end(pixels);
    pdf.addContent('/Picture Do').text(`Sheet${page + 1}`).page.xobjects.Picture = picture;
    while (pdf.readableLength > 0) await setTimeout(1);
  }
  pdf.end();
  await written;
}

test(
  '600 MB of pictures are read in under 500 MB',
  () =>
    withFile('', async (path) => {
      await writePictures(path, 150);
      const source = openPages(path);
      for (let number = 1; number <= 150; number++)
        expect(source.read(number).lines).toMatchObject([[{ text: `Sheet${number}` }]]);
      source.close();
      expect(process.resourceUsage().maxRSS * 1024).toBeLessThan(500 * MB);
    }),
  120_000,
);
