import fc from 'fast-check';
import { makePdf, outlines, scan, unicodeText } from '../testing/pdfs';
import { withFile } from '../testing/scans';
import { PdfError } from './pdf-error';
import { openPages } from './read-pages';

const read = (bytes) =>
  withFile(bytes, (path) => {
    const source = openPages(path);
    const pages = Array.from({ length: source.pageCount }, (_, at) => source.read(at + 1));
    source.close();
    return pages;
  });

const readOne = async (drawing) => (await read(makePdf([drawing])))[0];
const linesOf = (page) => page.lines.map((line) => line.map((word) => word.text).join(' '));
const near = (points) => expect.toSatisfy((value) => Math.abs(value - points) < 4);
const box = (left, top, right, bottom) => ({
  left: near(left),
  top: near(top),
  right: near(right),
  bottom: near(bottom),
});

describe('text', () => {
  test('words keep their lines', async () => {
    const page = await readOne('SECTION 08 44 13\nGlazed   curtain walls');
    expect(linesOf(page)).toEqual(['SECTION 08 44 13', 'Glazed curtain walls']);
  });

  test('a hyphen at the end of a line stays there', async () => {
    const page = await readOne('one manu-\nfacturer of built-up roofs');
    expect(linesOf(page)).toEqual(['one manu-', 'facturer of built-up roofs']);
  });

  test('any script survives, and control characters do not', async () => {
    const page = await readOne(unicodeText('Häfele Łódź 屋根 𠮷 do\u0007or'));
    expect(linesOf(page)).toEqual(['Häfele Łódź 屋根 𠮷 door']);
  });

  test('a long document comes whole and in order', async () => {
    const texts = Array.from({ length: 120 }, (_, index) => `Page ${index + 1}`);
    const pages = await read(makePdf(texts));
    expect(pages.map((page) => [`Page ${page.number}`])).toEqual(pages.map(linesOf));
    expect(pages).toHaveLength(120);
  });

  test('typed markups and CAD lettering are read, and hidden comments are not', async () => {
    const page = await readOne((pdf) => {
      pdf.textAnnotation(72, 72, 100, 20, 'Use cover board');
      pdf.note(72, 150, 20, 20, 'A private comment');
      const T = new String('AutoCAD SHX Text');
      pdf.rectAnnotation(300, 400, 80, 10, { T });
      pdf.annotate(300, 300, 80, 10, { Subtype: 'Square', T, Contents: new String('ROOF DRAIN') });
    });
    expect(linesOf(page)).toEqual(['Use cover board', 'ROOF DRAIN']);
    expect(page.lines[1][0]).toMatchObject(box(300, 300, 380, 310));
  });
});

describe('boxes', () => {
  // "Roofing" in 12-point Helvetica is 42 points wide.
  const roofing = (entries) => (pdf) => {
    Object.assign(pdf.page.dictionary.data, entries);
    pdf.text('Roofing', 100, 200);
  };

  test.each([
    [0, 612, box(100, 200, 142, 212)],
    [90, 792, box(580, 100, 592, 142)],
    [180, 612, box(470, 580, 512, 592)],
    [270, 792, box(200, 470, 212, 512)],
  ])('follow a page turned by %i degrees', async (Rotate, width, expected) => {
    expect(await readOne(roofing({ Rotate }))).toMatchObject({ width, lines: [[expected]] });
  });

  test('start from the crop box, and words outside it are left out', async () => {
    const page = await readOne((pdf) => {
      roofing({ CropBox: [50, 292, 450, 692] })(pdf);
      pdf.text('Trimmed', 100, 700);
    });
    expect(page).toMatchObject({ width: 400, height: 400, lines: [[box(50, 100, 92, 112)]] });
  });

  test('stay with their words after characters that are dropped or take two units', async () => {
    const character = fc.constantFrom('a', '𠮷', '\u0003', '\ue001');
    await fc.assert(
      fc.asyncProperty(fc.array(character, { maxLength: 12 }), async (characters) => {
        const { lines } = await readOne(unicodeText(`ab\nbb${characters.join('')}\nab`));
        const [[first], [middle], [last]] = lines;
        expect(middle).toMatchObject({
          top: near(first.top + 14),
          bottom: near(first.bottom + 14),
        });
        expect(last).toMatchObject({
          left: first.left,
          right: first.right,
          top: near(first.top + 28),
        });
      }),
    );
  });

  test('are right to the last of thousands of words', async () => {
    const { lines } = await readOne((pdf) => {
      for (let row = 0; row < 100; row++) pdf.fontSize(4).text('ab '.repeat(30), 72, 72 + 6 * row);
    });
    expect(lines.map((line) => line.map(({ top }) => Math.round((top - 72) / 6) + 1))).toEqual(
      Array.from({ length: 100 }, (_, row) => Array(30).fill(row + 1)),
    );
  });

  test('enclose text that runs up the page', async () => {
    const page = await readOne((pdf) => roofing({})(pdf.rotate(-90, { origin: [100, 200] })));
    expect(page.lines).toMatchObject([[{ text: 'Roofing', ...box(100, 158, 112, 200) }]]);
  });
});

describe('struck-out text', () => {
  // In 12-point Helvetica from x = 100, "March" ends at 133, "23" at 150 and "28" at 163.
  const marked = (mark) => (pdf) => mark(pdf.text('March 2328', 100, 200));
  const line = (from, to, y) => (pdf) => pdf.moveTo(from, y).lineTo(to, y).stroke();

  test.each([
    ['a line through some characters', 'March 28', line(137, 150, 205)],
    ['a thin bar', '2328', (pdf) => pdf.rect(100, 205, 33, 0.6).fill()],
    ['a strike-out annotation', '2328', (pdf) => pdf.strike(100, 198, 33, 13)],
    ['a line annotation', '2328', (pdf) => pdf.lineAnnotation(99, 205, 134, 205)],
    ['an underline', 'March 2328', line(100, 163, 210)],
    ['a rule across the page', 'March 2328', line(50, 550, 205)],
    ['a highlight', 'March 2328', (pdf) => pdf.rect(100, 199, 63, 12).fill()],
  ])('%s leaves %j', async (_, left, mark) => {
    expect(linesOf(await readOne(marked(mark)))).toEqual([left]);
  });

  test('linework on a drawing sheet strikes nothing', async () => {
    const [sheet] = await read(makePdf([marked(line(100, 163, 205))], { size: [2592, 1728] }));
    expect(linesOf(sheet)).toEqual(['March 2328']);
  });
});

describe('readability', () => {
  const stamped = (drawing) => (pdf) => {
    drawing(pdf);
    pdf.text('REVIEWED FOR CODE COMPLIANCE\nJob copy, to remain on site', 72, 72);
  };
  const recognised = (pdf) => scan(pdf).addContent('3 Tr').text('Addendum 1');
  const unmapped = (rows) => (pdf) => {
    const Encoding = { Differences: [65, 'g1', 'g2', 'g3'] };
    const widths = { FirstChar: 65, LastChar: 67, Widths: [500, 500, 500] };
    const font = pdf.ref({
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Custom',
      Encoding,
      ...widths,
    });
    font.end();
    pdf.page.fonts.Unmapped = font;
    for (let row = 0; row < rows; row++) {
      pdf.fontSize(5).text(`${row}.`, 72, 80 + 6 * row);
      pdf.addContent(`BT /Unmapped 5 Tf 1 0 0 -1 100 ${84 + 6 * row} Tm (ABCABCABC) Tj ET`);
    }
  };
  const lettered = (pdf) => {
    outlines(pdf);
    pdf.text('Flashing at parapet. '.repeat(40));
  };

  test.each([
    ['a blank page', true, () => {}],
    ['a page with only a border', true, (pdf) => pdf.rect(20, 20, 570, 750).stroke()],
    ['a page of a few words', true, 'This page is left blank'],
    ['a drawing with its notes as text', true, lettered],
    ['a scan with recognised text', true, recognised],
    ['a scan', false, scan],
    ['a scan with a stamp', false, stamped(scan)],
    ['outlined lettering', false, outlines],
    ['outlined lettering with a stamp', false, stamped(outlines)],
    ['glyphs that stand for no letters', false, unicodeText('\ue001\ue002\ue003 \ue004\ue005 1')],
    ['glyphs that are mapped to zero', false, unicodeText('\0\0\0 \0\0 1')],
    ...[30, 55, 100].map((rows) => [`${rows} names in an unmapped font`, false, unmapped(rows)]),
  ])('%s: readable is %s', async (_, readable, drawing) => {
    expect(await readOne(drawing)).toMatchObject({ readable });
  });
});

describe('bad files', () => {
  test.each([
    ['an empty file', 'empty', () => ''],
    ['a web page', 'corrupt', () => '<html>Sign in to download</html>'],
    ['a cut-off download', 'corrupt', async () => (await makePdf(['Roof'])).subarray(0, 200)],
    ['a PDF without pages', 'corrupt', () => makePdf([])],
    ['a PDF with a password', 'encrypted', () => makePdf(['Roof'], { userPassword: 'secret' })],
    ['10,001 pages', 'too_many_pages', () => makePdf(Array(10_001).fill(() => {}))],
  ])('%s is refused as %s', async (_, code, make) => {
    await expect(read(make())).rejects.toMatchObject({ name: 'PdfError', code });
  });

  test('a PDF with only an owner password is read', async () => {
    const options = { ownerPassword: 'secret', permissions: { copying: false }, pdfVersion: '1.7' };
    expect((await read(makePdf(['Roof'], options))).map(linesOf)).toEqual([['Roof']]);
  });

  test('whatever the damage, a file is read or refused, and the next one reads', async () => {
    const sound = await makePdf(['Roof hatch', 'Curtain wall'], { compress: false });
    const damage = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const bytes = Buffer.from(sound);
        for (const [position, value] of changes) bytes[position] = value;
        await read(bytes).catch((error) => expect(error).toBeInstanceOf(PdfError));
        expect((await read(sound)).map(linesOf)).toEqual([['Roof hatch'], ['Curtain wall']]);
      }),
    );
  });
});
