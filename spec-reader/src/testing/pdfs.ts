import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

type Drawing = (pdf: PDFKit.PDFDocument) => unknown;

/** A letter-size page for each entry: its text, or a function that draws it. */
export function makePdf(pages: (string | Drawing)[], options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { CreationDate: new Date(0) },
    ...options,
  });
  for (const page of pages) {
    pdf.addPage();
    if (typeof page === 'string') pdf.text(page);
    else page(pdf);
  }
  pdf.end();
  return buffer(pdf);
}

/** Overwrites a byte of a plain page's text, at a share of the way through it. */
export function damaged(sound: Buffer, page: number, share = 0.5) {
  const streams = [...sound.toString('latin1').matchAll(/(?<=\nstream\n).*?(?=\nendstream)/gs)];
  const { index, 0: stream } = streams[page - 1];
  const bytes = Buffer.from(sound);
  bytes[index + Math.floor(share * (stream.length - 1))] ^= 0xff;
  return bytes;
}

/** A picture over the whole page, as a scanner makes. */
export const scan: Drawing = (pdf) =>
  pdf.addContent('q 612 0 0 792 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID 80> EI Q');

/** As many curves as a page of lettering turned to outlines. */
export const outlines: Drawing = (pdf) => {
  for (let letter = 0; letter < 1000; letter++) {
    pdf.circle(50 + (letter % 50) * 10, 200 + Math.floor(letter / 50) * 14, 3).fill();
  }
};

/**
 * Text in any script. Each character is drawn as some glyph of Helvetica, and mapped back to the
 * character meant.
 */
export function unicodeText(text: string): Drawing {
  return (pdf) => {
    const characters = [...new Set(text)].filter((character) => !/[ \n]/.test(character));
    const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
    const codeOf = (character: string) => hex(33 + characters.indexOf(character), 2);
    const utf16 = (character: string) => Buffer.from(character, 'utf16le').swap16().toString('hex');
    const pairs = characters.map((character) => `<${codeOf(character)}> <${utf16(character)}>`);
    const ToUnicode = pdf.ref({});
    ToUnicode.end(`${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar`);
    const font = pdf.ref({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', ToUnicode });
    font.end();
    pdf.page.fonts.Mapped = font;
    const lines = text.split('\n').map((line) => `<${[...line].map(codeOf).join('')}> Tj T*`);
    pdf.addContent(`BT /Mapped 12 Tf 14 TL 1 0 0 -1 72 84 Tm ${lines.join(' ')} ET`);
  };
}
