import { reading } from '@leads/contract/reading/reading';
import fc from 'fast-check';
import { textPageOf } from './lines/text-page';
import { readSpecification } from './read-specification';
import { makersOf, read, typeset } from './testing/typeset';

const PIECES = [
  ...[
    'SECTION 08 71 00 - DOORS',
    'SECTION 09900',
    'END OF SECTION',
    'ADDENDUM NO. 1',
    '087100 - 2',
  ],
  ...[
    'PART 1',
    'PART 2 PRODUCTS',
    '2.1',
    'A.',
    '1.',
    'a.',
    'i.',
    '.1',
    '•',
    '3 EA',
    'Q1:',
    'Answer:',
  ],
  ...['Manufacturers:', 'Manufacturer', 'Basis of Design:', 'manufactured by', 'or equal', 'Add'],
  ...[
    'Zorvex',
    'Summit',
    'Inc.',
    'ZV',
    'and',
    'is approved',
    'substitutions',
    '10 days before bid',
  ],
  ...[
    'Bid Date:',
    '3/4/2027',
    ',',
    ';',
    '?',
    '(',
    ')',
    '[',
    '"',
    '-',
    '    ',
    '\n',
    '\n',
    '\n    ',
    '\n^',
    '\n_',
  ],
];
const piece = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...PIECES) },
  fc.string({ unit: 'grapheme' }),
);
const page = fc.array(piece, { maxLength: 150, size: 'max' }).map((pieces) => pieces.join(' '));

test('a document without text says nothing', async () => {
  const nothing = { sections: [], mentions: [], deadlines: [], bidDates: [], addendumNumber: null };
  expect([await read(), await read('', '')]).toEqual([nothing, nothing]);
});

test('a section that is set sideways on its pages is read as any other', async () => {
  const { width, height, lines, ...rest } = typeset(
    'SECTION 10 51 13 - LOCKERS\nPART 1 GENERAL\nPART 2 PRODUCTS\n2.1 MANUFACTURERS\n  A. Summit.',
  );
  const sideways = lines.map((line) =>
    line.map(({ text, left, top, right, bottom }) => ({
      text,
      left: top,
      right: bottom,
      top: width - right,
      bottom: width - left,
    })),
  );
  expect(
    makersOf(
      await readSpecification([
        textPageOf({ ...rest, width: height, height: width, lines: sideways }),
      ]),
    ),
  ).toEqual(['Summit']);
});

test('any text gives a valid reading, whose pages exist and whose sections are in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(page, { maxLength: 4 }), async (pages) => {
      const { sections, mentions, deadlines } = reading.parse(await read(...pages));
      const bounds = sections.flatMap(({ firstPage, lastPage }) => [firstPage, lastPage]);
      expect(bounds).toEqual(bounds.toSorted((a, b) => a - b));
      for (const number of [...bounds, ...[...mentions, ...deadlines].map((found) => found.page)])
        expect(pages[number - 1]).toBeDefined();
    }),
    { numRuns: 200 },
  );
});

/** How many characters the rules hand to regular expressions, which is most of their work. */
async function workToRead(text: string): number {
  const { exec } = RegExp.prototype;
  let work = 0;
  RegExp.prototype.exec = function (input) {
    work += 1 + input.length;
    return exec.call(this, input);
  };
  try {
    await read(`SECTION 08 71 00 - DOORS\nPART 1 GENERAL\n${text}`);
    await read(`ADDENDUM NO. 1\n${text}`);
  } finally {
    RegExp.prototype.exec = exec;
  }
  return work;
}

test('three times the text takes about three times the work, whatever it repeats', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 6 }),
      async (pieces) => {
        const row = `${pieces.join(' ')} `.repeat(3).concat('\n');
        const rows = Math.ceil(5000 / row.length);
        expect(await workToRead(row.repeat(rows * 3))).toBeLessThan(
          (await workToRead(row.repeat(rows))) * 4.5,
        );
      },
    ),
    { numRuns: 15 },
  );
});
