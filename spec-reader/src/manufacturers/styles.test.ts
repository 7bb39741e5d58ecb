import { makersOf, read, readProducts } from '../testing/typeset';

const makers = async (text, article?) => makersOf(await readProducts(text, article));

describe('an engineer’s run-in text', () => {
  test.each([
    ['Drivers: Summit, Orbit, or Zorvex.', ['Summit', 'Orbit', 'Zorvex']],
    ['Heavy duty. Summit 9500SS, Zorvex, or Orbit.', ['Summit', 'Zorvex', 'Orbit']],
    ['Schedule 40 PVC, Zorvex or Tollan.', ['Zorvex', 'Tollan']],
    ['Zorvex and Tollan are also acceptable.', ['Zorvex', 'Tollan']],
    ['Mop Basin: Summit MB-2424 with faucet.', ['Summit']],
    ['Seal with Zorvex FS-ONE.', ['Zorvex']],
    ['Lavatory: Zorvex K-2005 "Harbor".', ['Zorvex']],
    ['Restraints: Series 1100 by Summit Iron.', ['Summit Iron']],
    ['Surelok No. 69 by Zorvex.', ['Zorvex']],
    ['COVER BOARD: TOUGHDEK 12 BY ZORVEX.', ['ZORVEX']],
    ['Isolators shall be the product of Summit Industries.', ['Summit Industries']],
    ['Grout: Red Summit, or equal.', ['Red Summit']],
    ['Test with a Summit DX-8000 or equivalent.', ['Summit']],
    [
      'Wire as manufactured by Zorvex Co.; Tollan Co.; Summit or equal.',
      ['Zorvex Co.', 'Tollan Co.', 'Summit'],
    ],
    [
      'Acceptable Manufacturers and Products: Zorvex BB series, Summit 11-Line, Orbit T series.',
      ['Zorvex', 'Summit', 'Orbit'],
    ],
    ['Support pipes with Summit "Toughblock" rooftop supports or approved equal.', ['Summit']],
    ['Zorvex is the only authorized maker on this campus.', ['Zorvex']],
    ['Manufacturer: Zorvex, USA, Inc.', ['Zorvex, USA, Inc.']],
    ['Acceptable Manufacturers:\n   1. Zorvex, Stone & Vale', ['Zorvex', 'Stone & Vale']],
    ['Acceptable Manufacturers:\n   1. Zorvex; Sureseal', ['Zorvex']],
    ['Manufacturers:\n   1). Summit Glass\n   2). Orbit', ['Summit Glass', 'Orbit']],
    [
      'Manufacturers:\n   1. Zorvex 52\n   2. Orbit 9\n   3. Standard Wire SW4065\n   4. Tile-Bond; www.example.com',
      ['Zorvex', 'Orbit', 'Standard Wire', 'Tile-Bond'],
    ],
    ['Acceptable Products: Use the following. Submit samples.\n   1. Summit, Clear 12', ['Summit']],
    ['Gaskets shall be NBR, EPDM, or Viton.', []],
    ['Based on Zorvex.', ['*Zorvex']],
    ['Do not use Zorvex 12 sensors.', ['!Zorvex']],
    ['Makers other than Zorvex are not acceptable.', ['Zorvex']],
    ['Basis of Design: Zorvex Clay Co., Harbor Mist, Velour.', ['*Zorvex Clay Co.']],
    ['Color: Zigora A-207.', []],
    ['Ends: Flanged or Gasketed.', []],
    ['Pulls: Satin Pewter US15.', []],
    ['Treatment by Pressure Process: Required.', []],
    ['Provide the following:\n   1. Lolium perenne, 40 percent.\n   2. Bahiagrass', []],
    ['Acceptable balancing firms:\n   1. Zorvex Air, Inc.', []],
  ])('%j names %j', async (text, expected) => {
    expect(await makers(`A. ${text}`)).toEqual(expected);
  });
});

describe('a list', () => {
  test.each([
    [
      'Provide one of the following:\n   1. "Clearline"; Summit.\n   2. "Sureseal"; Orbit.',
      ['Summit', 'Orbit'],
    ],
    [
      'Provide products by the following:\n   1. Summit; Halden, Inc.\n   2. Orbit; Halden, Inc.',
      ['Summit', 'Orbit'],
    ],
    [
      'Manufacturers:\n   1. Silencers:\n      a. Summit.\n   2. Battery charger:\n      a. Orbit.',
      ['Summit', 'Orbit'],
    ],
    [
      'Manufacturers:\n   1. Zorvex.\n   2. PCI Industries.\n   3. Springs Model 12.',
      ['Zorvex', 'PCI Industries', 'Springs'],
    ],
    [
      'Manufacturer shall be:\n   1. Summit\n   2. Tollan’s Manufacturing Co.',
      ['Summit', 'Tollan’s Manufacturing Co.'],
    ],
    ['Units manufactured by:\n   Zorvex\n   12 Mill Road\n   West Salem, OH 44287', ['Zorvex']],
    ['Manufacturer: Zorvex.\n   1. Local Representative: Ilya Brandvik.', ['Zorvex']],
    ['Preferred Manufacturers\n• Summit\n• Orbit', ['Summit', 'Orbit']],
  ])('%j names %j', async (text, expected) => {
    expect(await makers(`A. ${text}`)).toEqual(expected);
  });

  test('may stand in Part 1', async () => {
    const text = 'A. The drawings were prepared using Zorvex. Tollan and Orbit will be considered.';
    expect(
      makersOf(
        await read(`SECTION 16231 - GENERATOR\nPART 1 GENERAL\n1.1 MANUFACTURERS\n  ${text}`),
      ),
    ).toEqual(['*Zorvex', 'Tollan', 'Orbit']);
  });
});

describe('a table', () => {
  test('may put a maker at the head of each column', async () => {
    const text = `
      Device          Zorvex        Summit
      Switch          ZX1221        1221-2`;
    expect(await makers(text)).toEqual(['Zorvex', 'Summit']);
  });

  test('may have a column of other makers, whose cells wrap', async () => {
    const text = `
      Item:       Manufacturer:      Approved:
      Hinges      Summit             Orbit; Zorvex,
                                     Pioneer`;
    expect(await makers(text)).toEqual(['Summit', 'Orbit', 'Zorvex', 'Pioneer']);
  });
});
