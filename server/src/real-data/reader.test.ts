import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { distPath } from '../dist-path';
import { runLeads } from '../testing/command';

const documents = join(process.env.REAL_DATA, 'documents');

const FLOORS = {
  sectionRecall: 0.97,
  sectionPrecision: 0.97,
  manufacturerRecall: 0.92,
  manufacturerPrecision: 0.92,
  standing: 0.95,
  basisOfDesignKept: 8 / 9,
  deadlineRecall: 3 / 4,
  deadlinePrecision: 1,
};

async function readKenai(file) {
  const path = join(documents, 'kenai-rec-center', file);
  return (await runLeads(['read', '--json', path])).json();
}

function naming({ mentions }, maker) {
  return mentions.filter(({ manufacturer }) => manufacturer.includes(maker));
}

test('the reader keeps to its floors against the answer key', { timeout: 300_000 }, async () => {
  const scorer = join(process.env.REAL_DATA, '../tools/score-reader.mjs');
  const command = [process.execPath, distPath('../bin/leads.js'), 'read', '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, [
    scorer,
    documents,
    '--misses',
    '--',
    ...command,
  ]);
  const scores = JSON.parse(stdout.trimEnd().split('\n').at(-1));
  for (const [measure, floor] of Object.entries(FLOORS))
    expect.soft(scores[measure], `${measure} in\n${stdout}`).toBeGreaterThanOrEqual(floor);
});

test("Kenai's manual gives each maker its standing, page and purpose", async () => {
  const manual = await readKenai('project_manual.pdf');
  expect(naming(manual, 'Carlisle')[0]).toMatchObject({
    section: '075500',
    page: 96,
    standing: 'basis_of_design',
  });
  expect(naming(manual, 'Firestone')[0]).toMatchObject({
    section: '075500',
    page: 96,
    standing: 'listed',
  });
  expect(naming(manual, 'Johns Manville')[0].article).toMatch(/insulation/i);
  expect(naming(manual, 'Sherman')).toMatchObject([
    { section: '099000', page: 114, standing: 'listed' },
  ]);
  expect(naming(manual, 'ICI')).toContainEqual(
    expect.objectContaining({ page: 115, standing: 'basis_of_design' }),
  );
  expect(manual.deadlines).toMatchObject([
    { page: 1, section: null, days: 10 },
    { page: 57, section: '016300', days: 7 },
    { page: 92, section: '075500', days: 14 },
  ]);
  expect(manual.sections.filter(({ whole }) => !whole)).toEqual([]);
});

test("Kenai's first addendum approves three makers and attaches a section", async () => {
  const { addendumNumber, mentions, sections } = await readKenai('addendum_1.pdf');
  const approved = mentions.filter(({ standing }) => standing === 'approved');
  expect(addendumNumber).toBe(1);
  expect([...new Set(approved.map(({ manufacturer }) => manufacturer))]).toEqual([
    'York',
    'Rupp Air',
    'Nailor',
  ]);
  expect(sections).toMatchObject([{ number: '077200', whole: true }]);
});

test("Kenai's second addendum moves the bid, whatever year it is dated", async () => {
  const { addendumNumber, bidDates } = await readKenai('addendum_2.pdf');
  expect(addendumNumber).toBe(2);
  expect([...new Set(bidDates.map(({ date }) => date))]).toEqual(['2023-03-28']);
});
