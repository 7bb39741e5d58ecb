import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { refuseOversizedList } from '../size-limit';
import { toCell } from './header';
import { read } from './testing/lists';
import { workbook } from './testing/workbooks';

const header = ['id', 'title', 'stage', 'valueMin', 'bidDate'];
const cells = ['a', 'École', 'on_hold', 1500.5, '2027-03-23'];
const record = Object.fromEntries(header.map((name, n) => [name, cells[n]]));
const csv = `${header}\n${cells}\n`;

test.each([
  ['CSV', csv],
  ['spaces before quoted cells', `${header.join(', ')}\n"${cells.join('", "')}"\n`],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${csv.replaceAll(',', '\t')}`, 'utf16le')],
  ['Windows-1252', Buffer.from(csv, 'latin1'), { encoding: 'windows-1252' }],
  [
    'a spreadsheet saved by hand',
    'Jobs, March\r\n\r\nID;Title;STAGE;Value min;bid_date\r\n;;;;\r\na; École ;On hold;1.500,50;23 Mar 2027',
  ],
  ['XLSX', workbook({ Notes: [['About']], Jobs: [['Jobs'], header, cells] }), { format: 'xlsx' }],
  ['JSON Lines', `\n${JSON.stringify(record)}\r\n`, { format: 'jsonl' }],
  ['a JSON array', JSON.stringify([record]), { format: 'json' }],
])('%s gives the same project', async (_, contents, request = {}) => {
  expect(await read(contents, request)).toMatchObject({ projects: [record], rejected: [] });
});

test.each([
  [/--encoding/, Buffer.from(csv, 'latin1')],
  [/UTF-16/, Buffer.from(`${header}\n`, 'utf16le')],
  [/is empty/, ''],
  [/two columns named "title"/, `${header},Title\n`],
  [/Row 3 has a quotation mark/, `${csv}b,"Gym,design\nc,Pool,design`],
  [/at most 1 MB/, 'x'.repeat(2 ** 21), { format: 'jsonl' }],
  [/"project" is not one/, '{"project": []}', { format: 'json' }],
  [/"projects" is not one/, '{"projects": {"id": "a"}}', { format: 'json' }],
  [/"projects" twice/, '{"projects": [], "projects": []}', { format: 'json' }],
  [/must be an object/, '"projects"', { format: 'json' }],
  [/not JSON: Unexpected "x" near position \d/, '[{"id": x}]', { format: 'json' }],
  [/not JSON: Unexpected/, '[] 1', { format: 'json' }],
  [/not JSON: it ends too soon/, '[{"id": "a"}', { format: 'json' }],
  [/record may be at most 1 MB/, `["${'x'.repeat(2 ** 21)}"]`, { format: 'json' }],
  [/not an XLSX/, csv, { format: 'xlsx' }],
  [/not an XLSX/, workbook({ A: '<row><c><v>1</c></row>' }), { format: 'xlsx' }],
  [/Row 1 is longer/, workbook({ A: [['x'.repeat(2 ** 21)]] }), { format: 'xlsx' }],
  [/Several sheets/, workbook({ A: [header], B: [header] }), { format: 'xlsx' }],
])('a file that cannot be read is refused with %s', async (cause, contents, request = {}) => {
  await expect(read(contents, request)).rejects.toThrow(cause);
});

test('lists past a size limit are refused', async () => {
  expect(() => refuseOversizedList('csv', 2 ** 31)).not.toThrow();
  expect(() => refuseOversizedList('jsonl', 2 ** 31 + 1)).toThrow('2 GB');
  expect(() => refuseOversizedList('xlsx', 2 ** 27)).toThrow('100 MB');
  const swollen = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(2 ** 21) }));
  const unpackedSizeAt = swollen.lastIndexOf('PK\x01\x02') + 24;
  swollen.writeUInt32LE(2 ** 30 + 1, unpackedSizeAt);
  await expect(read(swollen, { format: 'xlsx' })).rejects.toThrow('at most 1 GB');
  const understated = workbook({ A: [header] });
  understated.writeUInt32LE(10, understated.lastIndexOf('PK\x01\x02') + 24);
  await expect(read(understated, { format: 'xlsx' })).rejects.toThrow('more than it says');
});

test("a workbook's cell may begin with a quotation mark, and lie beyond the header", async () => {
  const rows = [header, ['a', '"The Yard"\nGym', 'design', 1, '', 'A remark']];
  expect(await read(workbook({ A: rows }), { format: 'xlsx' })).toMatchObject({
    projects: [{ id: 'a' }],
    rejected: [],
  });
});

test('broken rows are reported under the row number that a spreadsheet shows', async () => {
  const { projects, rejected, warnings } = await read(
    'id,title,stage,valeu\n\na,Gym, north,design,1\nb,"Pool,design\nc,"Rink",design\nd,12" main,design\ne,Nul\0,design',
  );
  expect(projects).toMatchObject([{ title: '12" main' }]);
  expect(rejected).toMatchObject([
    { row: 3, message: expect.stringContaining('5 cells') },
    { row: 4, message: expect.stringContaining('quotation mark') },
    { row: 6, column: 'title' },
  ]);
  expect(warnings).toMatchObject([{ message: 'These columns were ignored: "valeu"' }]);
});

test("a mapping's rules are tried in order, and faults name the file's own column", async () => {
  const yaml = `
project:
  id: No
  title: { column: [Site, Work], join: ': ' }
  stage:
    - { column: Note, values: { Scrapped: cancelled }, optional: true }
    - { column: Code, values: { 01: design } }
  value: { column: Cost, unit: 1000, unknown: [0, n/a] }`;
  const rows = [
    'No,Site,Work,Note,Code,Cost',
    '1,Gym,Roof,Late,01,$1.1',
    '2.0,Gym,,SCRAPPED,01,$0',
    '3,Gym,,,1,N/A',
    '4,Gym,,,01,lots',
    '5,Gym,,,01,-4',
  ];
  expect(await read(rows.join('\n'), { mapping: { name: 'town', yaml } })).toMatchObject({
    projects: [
      { id: 'town-1', title: 'Gym: Roof', stage: 'design', valueMin: 1100, valueMax: 1100 },
      { id: 'town-2', title: 'Gym', stage: 'cancelled', valueMin: null },
    ],
    rejected: [
      { row: 4, column: 'Code' },
      { row: 5, column: 'Cost' },
      { row: 6, column: 'Cost' },
    ],
  });
});

test('a placeholder is a blank cell, and never a firm', async () => {
  const yaml = `
project: { id: No, title: Name, stage: { constant: design }, value: Cost, bidDate: Bids }
firms: [{ role: owner, name: { column: Owner, split: / } }]`;
  const rows = 'No,Name,Cost,Bids,Owner\n1,TBD,#N/A,T.B.D.,N/A\n2,Gym,-,unknown,Lee / TBA';
  expect(await read(rows, { mapping: { name: 'town', yaml } })).toMatchObject({
    projects: [{ title: 'TBD', valueMin: null, bidDate: null }, { title: 'Gym' }],
    firms: [{ name: 'Lee' }],
    rejected: [],
  });
});

test('a row keeps its id when a placeholder in its key is blanked', async () => {
  const yaml = 'key: [Name, Street]\nproject: { title: Name, stage: { constant: design } }';
  const rows = 'Name,Street\nGym,N/A\nGym,\nGym,Oak St';
  const { projects } = await read(rows, { mapping: { name: 'town', yaml } });
  expect(projects.map(({ id }) => id === projects[0].id)).toEqual([true, true, false]);
});

test('a rule takes only the cells that match its pattern', async () => {
  const mappingWith = (pattern) => ({
    name: 'town',
    yaml: `
project: { id: No, title: No, stage: { constant: design } }
firms: [{ role: owner, name: Owner, phone: { column: Phone, matching: '${pattern}' } }]`,
  });
  const rows = 'No,Owner,Phone\n1,Lee,555-0100\n2,Kim,555-0101 (City hall)';
  const { firms } = await read(rows, { mapping: mappingWith('^[^a-z]+$') });
  expect(firms.map(({ phone }) => phone)).toEqual(['555-0100', null]);
  await expect(read(rows, { mapping: mappingWith('(') })).rejects.toThrow('regular expression');
});

test.each([
  ['23 Mar 2027 2:30 PM', '', '14:30'],
  ['23 Mar 2027 at 2 p.m.', '', '14:00'],
  ['Tuesday March 23 2027 @ 2:00 PM', '', '14:00'],
  ['3/23/2027 - 2:00 PM', '', '14:00'],
  ['23 Mar 2027 2:30 PM', '10:00', '10:00'],
  [toCell(new Date('2027-03-23T13:59:59.999Z')), '', '14:00'],
  [toCell(new Date('2027-03-23')), '', null],
  ['2027-03-23T19:00:00Z', '', null],
])('the bid date %s, beside the time "%s", gives the time %s', async (date, time, bidTime) => {
  const { projects } = await read(`id,title,stage,bidDate,bidTime\na,Gym,design,${date},${time}`);
  expect(projects).toMatchObject([{ bidDate: '2027-03-23', bidTime }]);
});

test('a rounded id, a bad value, a day number and an unknown town are each named as the file has them', async () => {
  const rows =
    'id,title,stage,value,town,bidDate\n1.23457E+11,Gym,design\nb,Gym,design,-5\nc,Gym,design,,Zzyx\nd,Gym,design,,,46469';
  expect(await read(rows)).toMatchObject({
    rejected: [
      { column: 'id', message: expect.stringContaining('has rounded') },
      { column: 'value' },
      { column: 'bidDate', message: expect.stringContaining('day number') },
    ],
    warnings: [{ row: 4, message: expect.stringContaining('"Zzyx" is not a known place') }],
  });
});

test.each([
  ['CSV', (value) => `id,title,stage,value\na,Gym,design,${value}\n`],
  ['TSV', (value) => `id\ttitle\tstage\tvalue\na\tGym\tdesign\t${value}\n`],
  [
    'XLSX',
    (value) =>
      workbook({
        A: [
          ['id', 'title', 'stage', 'value'],
          ['a', 'Gym', 'design', value],
        ],
      }),
    { format: 'xlsx' },
  ],
])('in %s, 950.000 is not taken for 950 dollars', async (_, fileWith, request = {}) => {
  for (const value of ['950.000', '$950.000']) {
    const { rejected } = await read(fileWith(value), request);
    expect(rejected).toMatchObject([{ message: expect.stringContaining('950 or 950000') }]);
  }
  for (const [decimalMark, valueMin] of [
    ['.', 950],
    [',', 950_000],
  ]) {
    const { projects } = await read(fileWith('950.000'), { ...request, decimalMark });
    expect(projects).toMatchObject([{ valueMin }]);
  }
});

test('a range fills both bounds, and a column of its own wins over it', async () => {
  const rows =
    'id,title,stage,value,valueMax\na,Gym,design,$500K - $1M,\nb,Gym,design,Under 90,\nc,Gym,design,5-10,20';
  expect((await read(rows)).projects).toMatchObject([
    { valueMin: 500_000, valueMax: 1_000_000 },
    { valueMin: null, valueMax: 90 },
    { valueMin: 5, valueMax: 20 },
  ]);
});

test('what programs write for nothing is a blank cell', async () => {
  const rows = [
    'id,title,stage,value,bidDate,buildingType',
    'a,Gym,design,NA,NA,NA',
    'b,Gym,design,NaN,NaT,nan',
    'c,Gym,design, $ -   ,1900-01-01,\\N',
    'd,Gym,design,Not available,12/31/9999,',
  ];
  const blank = { valueMin: null, bidDate: null, buildingType: null };
  expect((await read(rows.join('\n'))).projects).toMatchObject(Array(4).fill(blank));
});

test('a download that broke off in a row does not shorten its value', async () => {
  const whole = 'id,title,stage,value,town\na,Gym,design,5,\nb,Pool,design,1250000,';
  expect((await read(whole)).projects).toMatchObject([{}, { valueMin: 1_250_000 }]);
  expect(await read(whole.slice(0, -6))).toMatchObject({
    projects: [{ id: 'a' }],
    rejected: [{ row: 3, message: expect.stringContaining('ends in the middle') }],
  });
  // Some writers leave out every row's last blank cells.
  expect((await read(whole.replace(/,$/gm, ''))).projects).toHaveLength(2);
});

const text = (value) => `<c t="str"><v>${value}</v></c>`;
const row = (...cells) =>
  `<row>${cells.map((cell) => (cell[0] === '<' ? cell : text(cell))).join('')}</row>`;

test('a formula without a result is reported, unless its row holds nothing else', async () => {
  const error = '<c t="e"><v>#REF!</v></c>';
  const sheet = [
    row('id', 'title', 'stage', 'buildingType'),
    row('a', 'Gym', 'design', error),
    row('b', 'Gym', 'design', '<c><f>B1</f><v/></c>'),
    row('c', 'Gym', 'design', '<c t="str"><f>""</f><v/></c>'),
    row('', '', '', error),
  ].join('');
  const rejection = (row, cell) => ({
    row,
    column: 'buildingType',
    message: expect.stringContaining(cell),
  });
  expect(await read(workbook({ sheet }), { format: 'xlsx' })).toMatchObject({
    projects: [{ id: 'c' }],
    rejected: [rejection(2, '#REF!'), rejection(3, '#UNCALCULATED!')],
  });
  const { rejected } = await read('id,title,stage,buildingType\na,Gym,design,#REF!');
  expect(rejected).toMatchObject([rejection(2, '#REF!')]);
});

test('a cell merged down several rows belongs to each of them', async () => {
  const sheet = [
    row('id', 'title', 'stage', 'address'),
    row(),
    row('a', 'Gym', 'design', 'Plano, TX'),
    row(),
    row('b', 'Pool'),
    row('c', 'Rink', 'bidding'),
    row('d', 'Hall', 'bidding'),
    ...['A1:A2', 'C3:C5', 'D3:D6'].map((cells) => `<mergeCell ref="${cells}"/>`),
  ].join('');
  expect(await read(workbook({ sheet }), { format: 'xlsx' })).toMatchObject({
    projects: [
      { stage: 'design', town: 'Plano' },
      { stage: 'design', town: 'Plano' },
      { stage: 'bidding', town: 'Plano' },
      { stage: 'bidding', town: null },
    ],
    rejected: [],
  });
});

test('an id keeps the leading zeros that a spreadsheet shows', async () => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
    <cellXfs><xf/><xf numFmtId="164"/></cellXfs></styleSheet>`;
  const sheet = row('id', 'title', 'stage') + row('<c s="1"><v>317</v></c>', 'Gym', 'design');
  const padded = { projects: [{ id: '00317' }] };
  expect(await read(workbook({ sheet }, { styles }), { format: 'xlsx' })).toMatchObject(padded);
  expect(await read('id,title,stage\n="00317",Gym,design')).toMatchObject(padded);
});
