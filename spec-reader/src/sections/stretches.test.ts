import { read } from '../testing/typeset';

const spans = async (...pages) =>
  (await read(...pages)).sections.map(
    (s) => `${s.number} ${s.firstPage}-${s.lastPage}${s.whole ? '' : ' excerpt'}`,
  );
const GENERAL = 'PART 1 - GENERAL\n1.1 SUMMARY\n  A. Do the work.';
const EXECUTION = 'PART 3 - EXECUTION\n3.1 CLEANING\n  A. Sweep up.';
const END = 'END OF SECTION';

test.each([
  ['SECTION 08 71 00 - DOOR HARDWARE', '087100'],
  ['SECTION 087100\nDOOR HARDWARE', '087100'],
  ['Section 08 7100: DOOR HARDWARE', '087100'],
  ['SECTION 087100.13 – DOOR HARDWARE', '087100.13'],
  ['SECTION 08710     DOOR HARDWARE', '08710'],
  ['SECTION 08-71-00 DOOR HARDWARE', '087100'],
  ['S E C T I O N 0 8 7 1 0 0\nDOOR HARDWARE', '087100'],
  ['08 71 00 - DOOR HARDWARE', '087100'],
  ['DOCUMENT 00 71 00 - DOOR HARDWARE', '007100'],
  ['SECTION 08 71 00.00 10\n\nDOOR HARDWARE\n02/24', '087100.0010'],
  ['SECTION - 08710 - DOOR HARDWARE', '08710'],
  ['DOOR HARDWARE          SECTION 08 71 00', '087100'],
  ['DIVISION 08 - OPENINGS\nSECTION 08 71 00\nDOOR HARDWARE', '087100'],
])('%j starts section %s', async (heading, number) => {
  expect((await read(`${heading}\n${GENERAL}\n${END}`)).sections).toMatchObject([
    { number, title: 'DOOR HARDWARE', whole: true },
  ]);
});

test('a section may start in the middle of a page, and says at which line', async () => {
  const { sections } = await read(
    `SECTION 03300 - CONCRETE\n${GENERAL}`,
    `${EXECUTION}\n${END}\nSECTION 04200 - MASONRY\n${GENERAL}\n${END}`,
  );
  expect(sections).toMatchObject([
    { number: '03300', firstPage: 1, firstLine: 0, lastPage: 2, lastLine: 3 },
    { number: '04200', firstPage: 2, firstLine: 4, lastPage: 2, lastLine: 8 },
  ]);
});

test('a contents list and cross-references start nothing', async () => {
  const contents = [
    '03 30 00 CONCRETE',
    '04 20 00 MASONRY',
    '05 12 00 STEEL',
    '06 10 00 CARPENTRY',
  ].map((entry) => `SECTION ${entry}`);
  expect(
    await spans(
      contents.join('\n'),
      `SECTION 03 30 00 - CONCRETE\n${GENERAL}\n  B. Related work is in\n     Section 04 20 00 - Masonry\n_03 30 00 - 1`,
      `SECTION 05 12 00 - STEEL\n${EXECUTION}\n${END}\n_03 30 00 - 2`,
    ),
  ).toEqual(['033000 2-3']);
});

test('a heading outweighs a footer that is left over from another section', async () => {
  expect(
    await spans(
      `SECTION 07 53 00 - ROOFING\n${GENERAL}\n_07 62 00 - 1`,
      `${EXECUTION}\n${END}\n_07 62 00 - 2`,
      `SECTION 07 62 00 - FLASHING\n${GENERAL}\n${END}\n_07 62 00 - 1`,
    ),
  ).toEqual(['075300 1-2', '076200 3-3']);
});

test('a heading that repeats on every page is one section', async () => {
  const heading = 'SECTION 09 91 00 - PAINTING';
  expect(
    await spans(
      `${heading}\n${GENERAL}`,
      `${heading}\n  B. More.`,
      `${heading} (CONTINUED)\n${END}`,
    ),
  ).toEqual(['099100 1-3']);
});

test('a section without a heading takes its number and title from its footer', async () => {
  expect(
    (await read(`BID BOND FORM\nSign here.\n${END}\n_Elm Library      Bid Bond      00 43 13 - 1`))
      .sections,
  ).toMatchObject([{ number: '004313', title: 'Bid Bond', whole: true }]);
});

test('a blank back page and a form after the end belong to no section', async () => {
  expect(
    await spans(
      `SECTION 01 25 00 - SUBSTITUTIONS\n${GENERAL}\n${END}`,
      'This page intentionally left blank',
      'REQUEST FORM\nName:',
    ),
  ).toEqual(['012500 1-1']);
});

test('a schedule after the end belongs to the section whose footer it has', async () => {
  expect(
    await spans(
      `SECTION 08 71 00 - HARDWARE\n${GENERAL}\n${END}\n_087100 - 1`,
      'Set 1\n_087100 - 2',
    ),
  ).toEqual(['087100 1-2']);
});

test('a section that prints no end is whole when its last part is there and another follows', async () => {
  expect(
    await spans(
      `SECTION 22 05 00 - PLUMBING\n${GENERAL}\n${EXECUTION}`,
      `SECTION 23 05 00 - HVAC\n${GENERAL}`,
    ),
  ).toEqual(['220500 1-1', '230500 2-2 excerpt']);
});

test('a section that lacks its start, or pages in its middle, is an excerpt', async () => {
  expect(await spans(`${EXECUTION}\n${END}\n_01 10 00 - 3`)).toEqual(['011000 1-1 excerpt']);
  expect(
    await spans(
      `SECTION 01 10 00 - SUMMARY\n${GENERAL}\n_01 10 00 - 1`,
      `${EXECUTION}\n${END}\n_01 10 00 - 5`,
    ),
  ).toEqual(['011000 1-2 excerpt']);
});

test('an excerpt with nothing else to go by is named by its last line', async () => {
  expect(await spans(`${EXECUTION}\n${END} 09 29 00`)).toEqual(['092900 1-1 excerpt']);
});

test('what stands above a heading on its page is not the end of the section before', async () => {
  expect(
    await spans(
      `SECTION 22 05 00 - PLUMBING\n${GENERAL}\n${EXECUTION}`,
      `DIVISION 23\nSECTION 23 05 00 - HVAC\n${GENERAL}\n${END}`,
    ),
  ).toEqual(['220500 1-1', '230500 2-2']);
});

test('a schedule without a footer stays in the section that it interrupts', async () => {
  expect(
    await spans(
      `SECTION 08 71 00 - HARDWARE\n${GENERAL}\n${EXECUTION}\n_087100 - 1`,
      'Set 1',
      `${END}\n_087100 - 3`,
    ),
  ).toEqual(['087100 1-3']);
});

test('a military section holds the contents list that comes before it', async () => {
  expect(
    await spans(
      'SECTION TABLE OF CONTENTS\nSECTION 08 71 00\nDOOR HARDWARE\nPART 1 GENERAL\n-- End of Section Table of Contents --\n_SECTION 08 71 00 Page 1',
      `SECTION 08 71 00\nDOOR HARDWARE\n${GENERAL}\n-- End of Section --\n_SECTION 08 71 00 Page 2`,
    ),
  ).toEqual(['087100 1-2']);
});

test('a project number or a postcode in a footer is no section', async () => {
  expect(
    await spans('Notice to bidders\n_Project No. 210045 - 1      Salem, MA 01970-1234      Page 1'),
  ).toEqual([]);
});

test('a project number in the footer does not cut a section short', async () => {
  const footer = (page) => `_07 92 00 - ${page}\n_12026-01`;
  expect(
    await spans(`SECTION 07 92 00 - SEALANTS\n${GENERAL}\n${footer(1)}`, `${END}\n${footer(2)}`),
  ).toEqual(['079200 1-2']);
});

test('a header that starts with an abbreviation still names the section', async () => {
  const header = '^St. Elm Hospital          SECTION 07 92 00';
  expect(await spans(`${header}\n${GENERAL}`, `${header}\n${END}`)).toEqual(['079200 1-2']);
});

test('an outline specification has sections without parts, none known to be whole', async () => {
  expect(await spans('07 31 13 SHINGLES\n  A. Laminated.\n07 46 46 SIDING\n  A. Smooth.')).toEqual([
    '073113 1-1 excerpt',
    '074646 1-1 excerpt',
  ]);
});
