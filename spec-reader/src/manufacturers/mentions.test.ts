import { makersOf, read, readProducts } from '../testing/typeset';

const makers = async (text, article?) => makersOf(await readProducts(text, article));

describe('lists', () => {
  test.each([
    'Manufacturers:',
    'Acceptable Manufacturers',
    'APPROVED MANUFACTURERS:',
    'Acceptable fitting and conduit manufacturers:',
    'Acceptable Products:',
    'Manufacturer(s):',
    'Provide units made by one of the following:',
    'Furnish equipment from the following manufacturers or an approved equal.',
    'Products: Subject to compliance with requirements, provide one of these:',
    'Firms whose products may be used include, but are not limited to, the following manufacturers:',
  ])('%j leads a list of makers, even those named by ordinary words', async (lead) => {
    expect(
      await makers(`A. ${lead}\n   1. Summit.\n   2. Zorvex Corp.\n   3. Approved equal.`),
    ).toEqual(['Summit', 'Zorvex Corp.']);
  });

  test.each([
    ['Zorvex Glazing, Inc.; Series 400 Thermal.', 'Zorvex Glazing, Inc.', 'Series 400 Thermal'],
    ['Zorvex; a division of Halden Group; Clearline.', 'Zorvex', 'Clearline'],
    ['Zorvex, a Halden Group company.', 'Zorvex', null],
    ['Zorvex Company, Dayton, OH (937) 555-0142.', 'Zorvex Company', null],
    ['Zorvex, Grand Rapids, Michigan, 616-555-0100', 'Zorvex', null],
    ['Zorvex, 12 Mill Road, Salem, OR 97301; www.example.com', 'Zorvex', null],
    ['Zorvex North America; Wall 60: www.example.com/#sle.', 'Zorvex North America', 'Wall 60'],
    ['Zorvex: www.example.com.', 'Zorvex', null],
    ['Zorvex - Model TX-4', 'Zorvex', 'Model TX-4'],
    ['Zorvex XR series', 'Zorvex', 'XR series'],
    ['Stone and Vale Manufacturing Co.', 'Stone and Vale Manufacturing Co.', null],
    ['Marsh & Tollan (MT).', 'Marsh & Tollan', null],
    ['J. R. Tollan Mfg. Co.', 'J. R. Tollan Mfg. Co.', null],
    ['Tollan, Jay R. Mfg. Co.; Division of Halden.', 'Tollan, Jay R. Mfg. Co.', null],
    ['Summit - 9K Series', 'Summit', '9K Series'],
    ['Applied Technologies, Inc.', 'Applied Technologies, Inc.', null],
    ['"Clearline 20" (Summit)', 'Summit', 'Clearline 20'],
    ['Clearline 20 by Zorvex.', 'Zorvex', 'Clearline 20'],
    ['Clearline; Zorvex Products, Inc.', 'Zorvex Products, Inc.', 'Clearline'],
    ['zorvakaba USA, Inc.', 'zorvakaba USA, Inc.', null],
    ['4Q Company; Tape 12.', '4Q Company', 'Tape 12'],
    ['Hävela', 'Hävela', null],
    ['ZORVEX WINDOW CO., DAYTON, OH', 'ZORVEX WINDOW CO.', null],
  ])('the entry %j names %j', async (entry, manufacturer, product) => {
    expect((await readProducts(`A. Manufacturers:\n   1. ${entry}`)).mentions).toMatchObject([
      { manufacturer, product },
    ]);
  });

  test('a Manufacturers article lists makers directly, and by what they supply', async () => {
    const text = `
      A. Summit Paints
      B. Hinges:
         1. Pioneer Forge.
      C. Closers: Zorvex, Tollan or Halden.
      D. Source Limitations: Obtain each product from one maker.
      E. Substitutions: See Section 01 6000 - Product Requirements.`;
    expect(await makers(text, 'MANUFACTURERS')).toEqual([
      'Summit Paints',
      'Pioneer Forge',
      'Zorvex',
      'Tollan',
      'Halden',
    ]);
  });

  test.each([
    'Manufacturers: Summit, Zorvex, Stone & Vale, or approved equal.',
    'Acceptable Manufacturers: Summit; Zorvex; Stone & Vale.',
    'Approved manufacturers are Summit, Zorvex and Stone & Vale.',
    'Provide products by one of the following: Summit, Zorvex or Stone & Vale.',
    'Make: Summit, Zorvex, Stone & Vale.',
    'Units shall be manufactured by Summit, Zorvex, or Stone & Vale.',
    'Manufacturers: Summit "Clearline", Zorvex Model 12, Stone & Vale 400, or equal.',
  ])('%j is a list in one paragraph', async (text) => {
    expect(await makers(`A. ${text}`)).toEqual(['Summit', 'Zorvex', 'Stone & Vale']);
  });

  test('a list in two columns is read in full', async () => {
    const text = `
      A. Manufacturers:
         1. Summit.             3. Tollan Corp.
         2. Zorvex.             4. Halden.`;
    expect((await makers(text)).sort()).toEqual(['Halden', 'Summit', 'Tollan Corp.', 'Zorvex']);
  });

  test('a list needs no outline numbers', async () => {
    const text = `
      Acceptable Manufacturers:
      Summit
      Zorvex          Tollan
      Finish: Clear anodized.`;
    expect(await makers(text)).toEqual(['Summit', 'Zorvex', 'Tollan']);
  });

  test('bullets and Canadian numbering make lists too', async () => {
    expect(
      await makers('.1 Acceptable materials:\n    .1 Zorvex 12.\n    .2 Summit.\n.2 Colour: Grey.'),
    ).toEqual(['Zorvex', 'Summit']);
    expect(await makers('A. Manufacturers:\n   • Zorvex\n   • Summit')).toEqual([
      'Zorvex',
      'Summit',
    ]);
  });

  test('entries that are plainly makers need no lead-in', async () => {
    const text =
      'A. Curing Compound: Clear.\n   1. Zorvex; Kure 1.\n   2. Tollan; Rez.\n   3. Summit; Seal 2.';
    expect(await makers(text)).toEqual(['Zorvex', 'Tollan', 'Summit']);
  });

  test('among makers, a name of trade words is one too', async () => {
    expect(await makers('A. Manufacturers:\n   1. Zorvex\n   2. Standard Pipe')).toEqual([
      'Zorvex',
      'Standard Pipe',
    ]);
  });

  test('a list goes on after a footer and a header, and each name has its own page', async () => {
    const frame = (page) => `^Elm Street Library\n_ROOFING      07 54 00 - ${page}`;
    const { mentions } = await read(
      `SECTION 07 54 00 - ROOFING\nPART 1 GENERAL\nPART 2 PRODUCTS\n2.1 INSULATION\n  A. Rigid Board: Faced.\n     1. Manufacturers:\n${frame(1)}`,
      `${frame(2)}\n        a. Summit.\n     2. Thickness: Two inches.\nEND OF SECTION`,
    );
    expect(mentions).toEqual([
      {
        section: '075400',
        page: 2,
        manufacturer: 'Summit',
        product: null,
        article: 'Rigid Board',
        standing: 'listed',
        quote: 'Summit.',
      },
    ]);
  });
});

describe('running text', () => {
  test.each([
    ['Reglets as manufactured by Summit Metals.', ['Summit Metals']],
    ['Provide Zorvex 795 or approved equal.', ['Zorvex']],
    ['Pump shall be Little Summit Model 40.', ['Little Summit']],
    ['Anchors equal to Red Summit WS-12.', ['Red Summit']],
    [
      'Sealant: Grade NS, Class A. Zorvex 795, QT Flexo 20, or Tollan Weatherseal 2.',
      ['Zorvex', 'QT Flexo', 'Tollan Weatherseal'],
    ],
    ['Actuators shall be by Zorvex, Tollan, or approved equivalent.', ['Zorvex', 'Tollan']],
    ['Hatch: Type S by The Zorvex Company, P.O. Box 12, New Salem, CT 06505.', ['Zorvex Company']],
    [
      'Acceptable Manufacturer: Zorvex, which is located at: 5 Oak Ave.; Salem, OR 97301; Tel: 555',
      ['Zorvex'],
    ],
    ['VALVES SHALL BE ZORVEX MODEL 12 OR APPROVED EQUAL.', ['ZORVEX']],
    ['Finish Coat: Zorvex ProCoat 200 Eggshell, B20 Series.', ['Zorvex ProCoat']],
    ['Clearline 20, grey, as manufactured by Zorvex.', ['Zorvex']],
    ['Manufacturer: Zorvex.\nB. Product: Clearline 20.', ['Zorvex']],
    [
      'Panels shall be Square Z, General Switch, or Zorvex.',
      ['Square Z', 'General Switch', 'Zorvex'],
    ],
    ['Switches as manufactured by General Switch.', ['General Switch']],
    ['Provide Zorvex Strong-Grip connectors as shown.', ['Zorvex Strong-Grip']],
    ['Bowl with Zorvex 111 flush valve.', ['Zorvex']],
    ['Products of Zorvex are not acceptable.', ['!Zorvex']],
  ])('%j names %j', async (text, expected) => {
    expect(await makers(`A. ${text}`)).toEqual(expected);
  });

  test.each([
    'A. Comply with ASTM C920, Type S, or equal as listed by Underwriters Laboratories, Inc.',
    'A. Tensile Strength: 1400 psi.',
    'A. Manufacturer: A firm with five years of experience.',
    'A. Manufacturer: Same as Roofing Membrane.',
    'A. Color: As selected by Architect from Manufacturer’s Standard Range.',
    'A. Cylinders furnished by Owner; other hardware by Door Manufacturer.',
    'A. Manufacturers: [Zorvex] [Tollan Corp.] <Insert name>.',
    'A. Provide one of the following:\n   1. Mill Certificates.\n   2. Independent Test Reports.',
    'A. Manufacturers:\n   1. Substitutions: Not permitted.\n   2. Or Equal.\n   3. Thickness: As shown.',
    'A. Manufacturer Qualifications:\n   1. Certified Member.\n   2. Local Presence.',
    'A. Installer: Zorvex Roofing, Inc. or approved equal.',
    'A. Lumber shall be Douglas Fir No. 2, and wire shall be THHN 600V.',
    'A. Comply with Zorbook 200.',
    'A. Pipe: Schedule 40 PVC or approved equal.',
    'A. See Section 07 92 00 "Joint Sealants" and Division 26.',
  ])('%j names no maker', async (text) => {
    expect(await makers(text)).toEqual([]);
  });
});

describe('basis of design', () => {
  test('a curtain wall section gives one maker the design and lists the others', async () => {
    const reading = await readProducts(
      `A. Basis-of-Design Product: Subject to compliance with requirements, provide Zorvex North
          America; Wall System 1600 or a comparable product by one of the following:
          1. Summit Architectural Products.
          2. Tollan Corporation; a Halden company.`.replace(/\n {7}/g, '\n'),
      'GLAZED ALUMINUM CURTAIN WALLS',
    );
    expect(makersOf(reading)).toEqual([
      '*Zorvex North America',
      'Summit Architectural Products',
      'Tollan Corporation',
    ]);
    expect(reading.mentions[0]).toMatchObject({
      product: 'Wall System 1600',
      article: 'GLAZED ALUMINUM CURTAIN WALLS',
    });
  });

  test('a storefront section may give it an article of its own', async () => {
    const text = `
      A. Center-Set, Thermally Broken:
         1. Basis of Design: Summit; Series 45: www.example.com.
      B. Other Manufacturers: Provide the product above or an equivalent by one of the following:
         1. Zorvex: www.example.com.
      C. Substitutions: See Section 01 6000 - Product Requirements.`;
    expect(await makers(text, 'BASIS OF DESIGN -- STOREFRONT FRAMING')).toEqual([
      '*Summit',
      'Zorvex',
    ]);
  });

  test.each([
    'A. Basis of Design: Zorvex Model 12 or equal by Tollan.',
    'A. Basis of Design: Clearline 20 as manufactured by Zorvex. Equal products by Tollan will do.',
    'A. Specifications are based on Zorvex. Other acceptable manufacturers: Tollan.',
    'A. The design is based on products of Zorvex. Tollan 12 or equal may be offered.',
    'A. Manufacturers:\n   1. Zorvex (Basis of Design).\n   2. Tollan.',
    'A. Manufacturers:\n   1. Zorvex; Clearline - Basis of Design\n   2. Tollan.',
    'A. Manufacturers: Zorvex (BOD), Tollan.',
    'A. Scheduled Manufacturer and Product:\n   1. Zorvex 5B series\nB. Acceptable Manufacturers and Products:\n   1. Tollan TB series',
    'A. Basis of Design:\n   1. Manufacturer: Zorvex.\nB. Acceptable Substitute: Tollan.',
    'A. Zorvex is the standard of quality. Products by Tollan are acceptable.',
    'A. Standard of Quality: Zorvex.\n   1. Tollan 400.',
    'Item          Scheduled Manufacturer      Acceptable Substitute\nHinges        Zorvex                      Tollan',
  ])('%j rests on the first maker only', async (text) => {
    expect(await makers(text)).toEqual(['*Zorvex', 'Tollan']);
  });

  test('a design that is only on the drawings leaves every maker listed', async () => {
    const text = `
      A. Basis-of-Design Product: Provide the product indicated on Drawings or comparable product by
         one of the following:
         1. Zorvex.`;
    expect(await makers(text)).toEqual(['Zorvex']);
  });
});

describe('tables', () => {
  test('makers come from the Manufacturer column alone', async () => {
    const text = `
      Mark     Manufacturer        Pattern        Color
      CPT-1    Summit              Zigora         Harbor Mist
      CPT-2    Zorvex / Tollan     Lumera         Slate
      A. Adhesive: Low odor.`;
    expect(await makers(text)).toEqual(['Summit', 'Zorvex', 'Tollan']);
  });

  const sets = async (text) =>
    makersOf(
      await read(
        `SECTION 08 71 00 - DOOR HARDWARE\nPART 1 GENERAL\nPART 3 EXECUTION\n3.1 SETS\n${text}`,
      ),
    );

  test('a hardware set names its makers at the end of its rows', async () => {
    expect(
      await sets('3 Hinges, 4 1/2 inch        Summit\n1 Closer, 40 series         Zorvex'),
    ).toEqual(['Summit', 'Zorvex']);
  });

  test.each([
    'A. Manufacturer’s Abbreviations:\n   1. SUM - Summit\n   2. ZV - Zorvex Door Controls',
    'Code     Name\nSUM      Summit\nZV       Zorvex Door Controls',
    'SUM      Summit           ZV       Zorvex Door Controls',
  ])('a set’s codes are spelt out by the legend %j', async (legend) => {
    const set = '3 EA    HINGE     5B1     652     SUM\n1 EA    CLOSER    4000    689     ZV';
    expect(await sets(`${legend}\n\nSet 1\n${set}`)).toEqual(['Summit', 'Zorvex Door Controls']);
  });

  test('a paint schedule names a maker for each system', async () => {
    const text = `
      A. Gypsum Board, Eggshell:
         1. Zorvex: Ultra Coat 500 Interior Eggshell N538.
         2. Tollan-Halden: ProLine 200 Eg-Shel.`;
    expect(await makers(text, 'INTERIOR PAINT SCHEDULE')).toEqual(['Zorvex', 'Tollan-Halden']);
  });
});
