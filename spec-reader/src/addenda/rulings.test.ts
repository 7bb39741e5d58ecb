import { makersOf, read } from '../testing/typeset';

const addendum = (text, ...more) => read(`ADDENDUM NO. 2\n\n${text}`, ...more);

test.each([
  ['ADDENDUM NO. 3', 3],
  ['Addendum #12', 12],
  ['ADDENDUM NUMBER TWO', 2],
  ['BID ADDENDUM 04 - ELM STREET LIBRARY', 4],
  ['ADDENDUM B', 2],
  ['A D D E N D U M 5', 5],
  ['PROJECT MANUAL', null],
  ['Bidders shall acknowledge Addendum 1 on the form.', null],
])('a document titled %j has the addendum number %j', async (title, number) => {
  expect((await read(`Elm Street Library\n${title}`)).addendumNumber).toBe(number);
});

test.each([
  ['1. Summit is an approved manufacturer.', ['+Summit']],
  ['1. Add Zorvex Corp., Dayton, OH as an acceptable manufacturer.', ['+Zorvex Corp.']],
  ['1. Zorvex and Tollan are acceptable manufacturers.', ['+Zorvex', '+Tollan']],
  [
    '1. Add Zorvex, Tollan and Halden to the list of manufacturers.',
    ['+Zorvex', '+Tollan', '+Halden'],
  ],
  ['1. Paragraph 2.1.A: Add the following manufacturer:\n   d. Summit Doors.', ['+Summit Doors']],
  [
    '1. The following products are approved as equals:\n   a. Clearline by Zorvex.\n   b. Tollan 400',
    ['+Zorvex', '+Tollan'],
  ],
  [
    'PRIOR APPROVALS\n1. Louvers: Zorvex, Tollan\n2. Fans - Halden',
    ['+Zorvex', '+Tollan', '+Halden'],
  ],
  [
    'SUBSTITUTION REQUESTS\n1. Zorvex 400 - Approved\n2. Tollan 12 - Not approved',
    ['+Zorvex', '!Tollan'],
  ],
  ['1. Delete Summit from the list of acceptable manufacturers.', ['!Summit']],
  ['1. Delete the following manufacturer:\n   a. Zorvex Corp.', ['!Zorvex Corp.']],
  ['1. Under Manufacturers, delete Zorvex and add Tollan.', ['!Zorvex', '+Tollan']],
  ['1. In the list of manufacturers, replace "Zorvex" with "Tollan".', ['!Zorvex', '+Tollan']],
  ['1. The substitution request from Zorvex is rejected.', ['!Zorvex']],
  ['Q1: Is Zorvex an acceptable manufacturer?\nA1: Yes.', ['+Zorvex']],
  ['Q1: Will you accept Zorvex?\nA1: No. Bid as specified.', ['!Zorvex']],
  ['Q1: Is Zorvex an acceptable manufacturer?\nA1: Send a request on the proper form.', []],
  ['1. Add Zorvex Security, Dayton, OH as an approved installer.', []],
  ['1. Paragraph 2.3: Add "4. Summit Hardware" to the manufacturers.', ['+Summit Hardware']],
  ['1. Zorvex is approved as an equal to Tollan.', ['+Zorvex']],
  ['1. Zorvex has not been approved as a manufacturer.', ['!Zorvex']],
  ['1. Zorvex cannot be approved as a manufacturer.', ['!Zorvex']],
  ['1. Zorvex will not be added as a manufacturer.', ['!Zorvex']],
  [
    '1. Delete 2.1.A and replace with:\n   A. Manufacturers: Zorvex, Summit.',
    ['+Zorvex', '+Summit'],
  ],
  ['1. Remove the carpet and provide Zorvex 12 or equal.', ['+Zorvex']],
  ['1. Delete "Zorvex" and substitute "Tollan".', ['!Zorvex', '+Tollan']],
  ['1. Change the basis of design from Zorvex to Tollan.', ['!Zorvex', '*Tollan']],
  ['1. Zorvex is an approved manufacturer, however plastic is not acceptable.', ['+Zorvex']],
  ['1. Use locks manufactured by Zorvex. Substitutions will not be accepted.', ['Zorvex']],
  ['1. Manufacturers other than Zorvex will not be accepted.', ['Zorvex']],
  ['1. The request by Summit has been denied.', ['!Summit']],
  ['The following makers are approved:\n1. Hinges: Summit; Orbit', ['+Summit', '+Orbit']],
  [
    '1.0 APPROVED SUBSTITUTIONS\n1.1 Tile: Zorvex.\n2.0 REJECTED SUBSTITUTIONS\n2.1 Tile: Tollan.',
    ['+Zorvex', '!Tollan'],
  ],
  ['Q1: We ask that Zorvex be allowed.\nA1: Not approved.', ['!Zorvex']],
  ['Q1: The basis of design is Zorvex. Is Tollan acceptable?\nA1: No.', ['!Tollan']],
  ['Q1: Is Zorvex the only acceptable manufacturer?\nA1: No.', []],
  ['Q1: Is Zorbook required for submittals?\nA1: Yes.', []],
  [
    '1. Delete "Zorvex" and "Tollan" from the list of manufacturers and replace with Halden.',
    ['!Zorvex', '!Tollan', '+Halden'],
  ],
  [
    '1. Under Manufacturers, delete "Zorvex" and "Tollan" and add Halden.',
    ['!Zorvex', '!Tollan', '+Halden'],
  ],
  [
    'Q1: Please confirm that Zorvex is not an acceptable manufacturer.\nA1: Confirmed.',
    ['!Zorvex'],
  ],
  ['Q1: Please confirm that Zorvex is an acceptable manufacturer.\nA1: Confirmed.', ['+Zorvex']],
  ['1. Substitutions by Tollan are not approved.', ['!Tollan']],
  ['1. Delete Quick Ship Option from the products.', []],
  ['1. Do not add Zorvex as a manufacturer.', []],
  ['1. Do not delete Zorvex as a manufacturer.', []],
  ['1. Add Room 104 to the product schedule.', []],
  ['1. Delete Sheet A101 and add Sheet A102.', []],
  ['1. Substitution requests were received from several bidders. Parking is allowed on Elm.', []],
])('%j rules %j', async (text, expected) => {
  expect(makersOf(await addendum(text))).toEqual(expected);
});

test('makers named in a question are approved by its answer on the next page', async () => {
  const reading = await addendum(
    'Question: May we offer other makes (Zorvex RTUs, Tollan Air Fans, and Tollan Air Hoods)?',
    'Response: The manufacturers listed above are acceptable.',
  );
  expect(makersOf(reading)).toEqual(['+Zorvex', '+Tollan Air']);
  expect(reading.mentions[0]).toMatchObject({ page: 1, section: null });
});

test('a ruling belongs to the section that it changes, which is not thereby attached', async () => {
  const { mentions, sections } = await addendum(
    [
      'SECTION 08 41 13 - STOREFRONTS',
      '   A. Article 2.2: Delete Zorvex as a manufacturer.',
      'SECTION 08 80 00 - GLAZING',
      '   A. Add Tollan as a manufacturer.',
      '   B. Halden is an acceptable substitution for 10 51 13 - Lockers.',
    ].join('\n'),
  );
  expect(sections).toEqual([]);
  expect(mentions).toMatchObject([
    { manufacturer: 'Zorvex', standing: 'rejected', section: '084113' },
    { manufacturer: 'Tollan', standing: 'approved', section: '088000' },
    { manufacturer: 'Halden', standing: 'approved', section: '105113' },
  ]);
});

test('an attached section is read as any other', async () => {
  const reading = await addendum(
    '1. Add the attached section.',
    'SECTION 07 72 33 - HATCHES\nPART 1 GENERAL\nPART 2 PRODUCTS\n2.1 MANUFACTURERS\n  A. Summit.\nEND OF SECTION',
  );
  expect(reading.sections).toMatchObject([{ number: '077233', firstPage: 2, whole: true }]);
  expect(makersOf(reading)).toEqual(['Summit']);
});

test('a table of requests rules on the maker proposed, and not on the one specified', async () => {
  const table = [
    'Section      Specified     Proposed Manufacturer     Status',
    '03 30 00     Zorvex        Summit                    Approved',
    '08 33 23     Tollan        Orbit                     Rejected',
  ];
  expect(makersOf(await addendum(table.join('\n')))).toEqual(['+Summit', '!Orbit']);
});

test('a centred heading over its changes does not reissue the section', async () => {
  const heading = `${' '.repeat(32)}SECTION 07 54 00 - ROOFING`;
  expect(
    await addendum(`${heading}\n1. Paragraph 2.1.A: Add Zorvex as a manufacturer.`),
  ).toMatchObject({
    sections: [],
    mentions: [{ manufacturer: 'Zorvex', standing: 'approved', section: '075400', article: null }],
  });
});

test('an addendum may be numbered as a document', async () => {
  const text = 'DOCUMENT 00 91 13\nADDENDUM 1\n1. Section 07 54 00: Zorvex is approved.';
  expect((await read(text)).mentions).toMatchObject([{ standing: 'approved', section: '075400' }]);
});

test('a new deadline for one section is not given to the others', async () => {
  const text = '1. Section 07 54 00: Substitution requests are due 3 days before the bid.';
  expect((await addendum(text)).deadlines).toMatchObject([{ days: 3, section: '075400' }]);
});
