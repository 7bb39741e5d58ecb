import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { restEarnedBy } from './giving-way';
import { importFile } from './import-file';

const server = useServer();

async function save(lines) {
  const path = join(server.context.settings.dataDir, `${randomUUID()}.jsonl`);
  await writeFile(path, lines.map((line) => JSON.stringify(line)).join('\n'));
  return path;
}

const load = async (lines) => importFile(server.operator, await save(lines));
const project = (id, fields = {}) => ({ id, title: 'Library', stage: 'design', ...fields });
const summaries = async () =>
  (await server.db.selectFrom('updates').select('summary').execute()).map(({ summary }) => summary);

test('JSON Lines carry firms and participations, and a silent load announces none', async () => {
  const joins = { table: 'participations', projectId: 'lined', companyId: 'liner', role: 'bidder' };
  const lines = [
    { table: 'companies', id: 'liner', name: 'Liner Builders' },
    project('lined'),
    joins,
    { table: 'documents' },
    { table: 'firms' },
  ];
  const path = await save(lines);
  const { json } = await server.leads(['import', path, '--silent', '--json']);
  expect(json().rejected).toMatchObject([
    { row: 4, column: 'table', message: expect.stringContaining('leads attach') },
    { row: 5, column: 'table', message: expect.stringContaining('"firms" is not one of') },
  ]);
  const joined = server.db.selectFrom('participations').where('projectId', '=', 'lined');
  expect(await joined.select('companyId').execute()).toEqual([{ companyId: 'liner' }]);
  expect(await summaries()).toEqual([]);

  await load([project('lined', { stage: 'bidding' })]);
  expect(await summaries()).toEqual(['Stage moved from Design to Bidding']);
});

test("a large import gives back its keys' disk, but never takes those of an unfinished one", async () => {
  const sizeOfKeys = async () =>
    (await sql`select pg_total_relation_size('import_keys')::integer as bytes`.execute(server.db))
      .rows[0].bytes;
  const unfinished = {
    id: 'unfinished',
    request: {},
    tally: {},
    isSilent: false,
    startedAt: new Date(),
  };
  await server.db.insertInto('imports').values(unfinished).execute();
  await sql`insert into import_keys select 'unfinished:' || n, n, '' from generate_series(1, 20000) as n`.execute(
    server.db,
  );
  await load([project('beside')]);
  expect(await server.db.selectFrom('importKeys').select('row').execute()).toHaveLength(20_000);

  await server.db.deleteFrom('imports').where('id', '=', 'unfinished').execute();
  await load([project('alone')]);
  expect(await sizeOfKeys()).toBeLessThan(100_000);
});

test("an import rests for users' requests, and not for its own command's", async () => {
  expect(await restEarnedBy(() => load([project('busy')]))).toBe(0);
  const user = await server.signUp();
  const open = () => user.call(catalogueRoutes.project, { params: { id: 'busy' } });
  expect(await restEarnedBy(open)).toBeGreaterThan(0);
});
