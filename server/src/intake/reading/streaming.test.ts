import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { tableNames } from '../records';
import { countRecords, readRecords } from './bundle';
import { workbook } from './testing/workbooks';
import { withSheet } from './workbook';
import { createStringTable } from './xlsx/string-table';

const folder = mkdtempSync(join(tmpdir(), 'leads-lists-'));
const path = join(folder, 'list');
afterAll(() => rmSync(folder, { recursive: true }));

async function all(items) {
  const list = [];
  for await (const item of items) list.push(item);
  return list;
}

function rowsOf(contents) {
  writeFileSync(path, contents);
  return all(withSheet(path, { columns: ['id'] }, ({ rows }) => rows));
}

test('a JSON file gives the records that JSON.parse does, wherever its pieces end', () => {
  const records = fc.array(fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }), { maxLength: 4 });
  const bundles = fc.dictionary(fc.constantFrom(...tableNames), records);
  return fc.assert(
    fc.asyncProperty(bundles, fc.nat(200), async (bundle, inFirstPiece) => {
      const json = JSON.stringify(bundle);
      writeFileSync(path, ' '.repeat(2 ** 16 - inFirstPiece) + json);
      const counts = await countRecords({ path });
      for (const [table, expected] of Object.entries(JSON.parse(json))) {
        expect(counts.get(table) ?? 0).toBe(expected.length);
        expect(await all(readRecords({ path }, table))).toEqual(expected);
      }
    }),
    { numRuns: 50 },
  );
});

test('strings come back as they were added, from memory and from disk', () => {
  const texts = fc.array(fc.string({ unit: 'binary' }), { maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(texts, fc.nat(1000), (added, bytesInMemory) => {
      const table = createStringTable(bytesInMemory);
      added.forEach((text) => table.add(text));
      expect([...added, 'beyond'].map((_, index) => table.get(index))).toEqual([
        ...added,
        undefined,
      ]);
      table.close();
    }),
  );
});

test("a workbook's cells are read as a spreadsheet shows them, in their rows and columns", async () => {
  const sharedStrings = `<x:sst><x:si><x:t>id</x:t></x:si><x:si/>
    <si><r><t>R&amp;D </t></r> <r><t>lab_x000A_2</t></r><rPh><t>phonetic</t></rPh></si></x:sst>`;
  const sheet = `<row r="2"><c r="B2" t="s"><v>0</v></c></row>
    <row r="4"><c r="B4" t="s"><v>2</v></c><c t="s"><v>1</v></c><c><f>1+1</f><v>2</v></c></row>
    <row><c t="e"><v>#REF!</v></c><c t="b"><v>1</v></c><c t="str"><f>A1</f><v> 007 </v></c></row>
    <row><c r="AB6" t="d"><v>2027-03-23T14:00:00.000Z</v></c></row>`;
  expect(await rowsOf(workbook({ sheet }, { sharedStrings }))).toEqual([
    [],
    ['', 'R&D lab\n2', '', 2],
    ['#REF!', 'true', '007'],
    [...Array(27).fill(''), '2027-03-23T14:00:00'],
  ]);
});

test.each([
  ['', 46469],
  ['<workbookPr date1904="1"/>', 45007],
])('a number is a date when its format says so %s', async (properties, day) => {
  const styles = `<styleSheet>
    <numFmts><numFmt numFmtId="164" formatCode="d mmm yyyy h:mm"/>
      <numFmt numFmtId="165" formatCode="[Red]0 &quot;days&quot;"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`;
  const cells = [day, day, day + 14 / 24, day].map((value, s) => `<c s="${s}"><v>${value}</v></c>`);
  const sheet = `<row><c t="str"><v>id</v></c></row><row>${cells.join('')}</row>`;
  expect(await rowsOf(workbook({ sheet }, { styles, properties }))).toEqual([
    [day, '2027-03-23T00:00:00', '2027-03-23T14:00:00', day],
  ]);
});
