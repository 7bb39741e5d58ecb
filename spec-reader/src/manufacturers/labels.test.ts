import { makersOf, readProducts } from '../testing/typeset';

describe.each(['MANUFACTURERS', 'MATERIALS'])('under %s, a label is not a maker', (article) => {
  test.each([
    ['Basis-of-Design Product: Provide Zorvex; Series 20, or equal.', ['*Zorvex']],
    ['BASIS-OF-DESIGN PRODUCT: ZORVEX; SERIES 20.', ['*ZORVEX']],
    ['Basis-of-Design Products: Zorvex; Series 20.', ['*Zorvex']],
    ['Basis-of-Design Product (GL-1): Summit; Clear 60.', ['*Summit']],
    ['Basis-Of-Design System: Tollan Roofing; EverSeal.', ['*Tollan Roofing']],
    ['Proprietary Product: Zorvex; Flex 2.', ['Zorvex']],
    ['Sole-Source Product: Summit; Lock 9.', ['Summit']],
    ['Pre-Approved Equals: Orbit, Zorvex.', ['Orbit', 'Zorvex']],
    ['Low-E Coated Glass: Zorvex Model 60.', ['Zorvex']],
    ['Buy American Act: Comply.', []],
    ['Made-in-USA Requirement: Provide domestic steel.', []],
    ['Manufacturers:\n   1. Summit.\n   2. Architect-Approved Equivalent.', ['Summit']],
    ['Manufacturers:\n   1. Summit.\n   2. Prior-Approved Equal.', ['Summit']],
    [
      'Manufacturers:\n   1. Summit Glass: Clear 60.\n   2. Orbit Systems: Wall 2.',
      ['Summit Glass', 'Orbit Systems'],
    ],
    [
      'Acceptable Manufacturer: Summit Doors, which is located at: 12 Mill Rd.; Salem, OR 97301',
      ['Summit Doors'],
    ],
    [
      'Other Acceptable - Aluminum-Framed Storefronts Manufacturers:\n   1. Orbit: www.example.com.',
      ['Orbit'],
    ],
  ])('%j names %j', async (text, expected) => {
    expect(makersOf(await readProducts(`A. ${text}`, article))).toEqual(expected);
  });
});

test("a product stops at the next maker's name", async () => {
  const { mentions } = await readProducts('A. Sealant: Zorvex 795, ZRX Seal 26 or equal.');
  expect(mentions[0]).toMatchObject({ manufacturer: 'Zorvex', product: '795' });
});

test.each([
  ['Siding -\n   1. Zorvex Model 7.', 'Siding'],
  ['Other Acceptable - Storefront Manufacturers:\n   1. Zorvex.', 'CLADDING'],
  ['Basis-of-Design System: Zorvex; Wall 60.', 'CLADDING'],
  ['Note:\n   1. Zorvex Model 7.', 'CLADDING'],
  ['Product Approvals:\n   1. Zorvex Model 7.', 'CLADDING'],
])('in %j the maker is named for %j', async (text, article) => {
  expect((await readProducts(`A. ${text}`, 'CLADDING')).mentions).toMatchObject([{ article }]);
});
