import { mkdirSync, mkdtempSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { limits } from '@leads/contract/limits';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { expect, inject, test } from 'vitest';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { runLeads } from '../testing/command';
import { useServer } from '../testing/server';
import { copyStore } from '../testing/stores';
import { listDocuments } from './queries';
import { addProject } from './testing/documents';

const server = useServer();

/** A new folder in which each name is a PDF of its own. */
async function folderOf(...names) {
  const root = mkdtempSync(join(inject('template').scratch, 'pdfs-'));
  const path = (name = '') => join(root, name);
  for (const name of names) {
    mkdirSync(dirname(path(name)), { recursive: true });
    writeFileSync(path(name), await makePdf([path(name)]));
  }
  return path;
}

const uploads = () => server.logLines.filter((line) => line.includes('/operator/files"')).length;

test('files are typed and titled from their names, and indexed by the time it returns', async () => {
  const project = await addProject(server);
  const path = await folderOf('project_manual.pdf', 'addendum_1.PDF');
  const run = await server.leads([
    'attach',
    project,
    path('project_manual.pdf'),
    path('addendum_1.PDF'),
    '--json',
  ]);
  const documents = await listDocuments(server.db, project);
  expect(documents).toMatchObject([
    { type: 'specification', title: 'Project Manual', state: 'ready' },
    { type: 'addendum', title: 'Addendum 1', state: 'ready' },
  ]);
  expect(run.json().documents).toMatchObject(documents);
  expect(run).toMatchObject({ status: 0, stderr: expect.stringContaining('[2/2]') });
});

test('options override the file name', async () => {
  const project = await addProject(server);
  const path = await folderOf('drawings.pdf');
  const options = ['--type', 'other', '--issued', '2027-02-28', '--title', 'Soils report'];
  const { stdout } = await server.leads(['attach', project, path('drawings.pdf'), ...options]);
  expect(stdout).toContain('Attached Soils report');
  expect(await listDocuments(server.db, project)).toMatchObject([
    { type: 'other', issuedAt: '2027-02-28', title: 'Soils report' },
  ]);
});

test('attaching a known file with an option corrects that detail alone', async () => {
  const project = await addProject(server);
  const file = (await folderOf('scan.pdf'))('scan.pdf');
  await server.leads(['attach', project, file, '--title', 'Bulletin', '--issued', '2027-02-28']);
  const { stdout } = await server.leads(['attach', project, file, '--type', 'addendum']);
  expect(stdout).toContain('Corrected Bulletin');
  expect(await listDocuments(server.db, project)).toMatchObject([
    { type: 'addendum', issuedAt: '2027-02-28', title: 'Bulletin' },
  ]);
});

test('bad files are reported with their reasons while the good one loads', async () => {
  const project = await addProject(server);
  const names = ['corrupt.pdf', 'huge.pdf', 'good.pdf'];
  const path = await folderOf(...names);
  writeFileSync(path('corrupt.pdf'), 'not a PDF');
  truncateSync(path('huge.pdf'), limits.pdfBytes + 1);
  const before = uploads();
  const run = await server.leads([
    'attach',
    project,
    ...[...names, 'missing.pdf'].map((name) => path(name)),
    '--json',
  ]);
  expect(run.status).toBe(1);
  expect(run.json()).toMatchObject({
    documents: [{ title: 'Good', state: 'ready' }],
    rejected: [
      { file: path('huge.pdf'), message: 'A PDF may be at most 1 GB' },
      { file: path('missing.pdf'), message: 'No such file' },
      { file: path('corrupt.pdf'), message: 'The file is damaged, or is not a PDF' },
    ],
  });
  expect(uploads() - before).toBe(2);
});

test('a folder loads by project id, reports what matches none, and sends nothing twice', async () => {
  await addProject(server, { id: 'gym' });
  const path = await folderOf(
    'gym/drawings.PDF',
    'gym/Addenda/1.pdf',
    'gym/._drawings.pdf',
    'gym/notes.txt',
    'pool/manual.pdf',
  );
  const first = await server.leads(['attach', '--folder', path(), '--json']);
  expect(first.json()).toMatchObject({
    documents: [{ type: 'addendum' }, { type: 'plan' }],
    unmatchedFolders: ['pool'],
    skippedFiles: [path('gym/notes.txt')],
    rejected: [],
  });
  expect(first.stderr).toContain('Skipped the folder pool');

  const before = uploads();
  const second = await server.leads(['attach', '--folder', path()]);
  expect(second).toMatchObject({ status: 0, stdout: '0 attached, 2 already there, 0 failed\n' });
  expect(uploads()).toBe(before);
});

test.each([
  [['none', 'a.pdf'], 'No project has the id none'],
  [['none'], 'Give either a project id and PDFs, or --folder'],
  [['none', 'a.pdf', '--issued', '2027-02-30'], 'Write a real date'],
  [['none', 'a.pdf', 'b.pdf', '--title', 'Manual'], '--title names one PDF'],
])('attach %j is refused', async (args, message) => {
  expect(await server.leads(['attach', ...args])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});

test('with no server running, the command indexes the file itself', async ({ onTestFinished }) => {
  const { env, remove } = await copyStore(inject('template'));
  onTestFinished(remove);
  const installation = await openInstallation({
    settings: readSettings(env),
    log: createLog('error'),
    duty: 'command',
  });
  const project = await addProject(installation.context);
  await installation.close();
  const path = await folderOf('manual.pdf');
  const run = await runLeads(['attach', project, path('manual.pdf'), '--json'], { env });
  expect(run.json().documents).toMatchObject([{ state: 'ready', pageCount: 1 }]);
});
