import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../cli/api-client';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { runLeads, spawnLeads } from '../testing/command';
import { copyStore } from '../testing/stores';
import { importFile } from './import-file';

const ROWS = 4000;
const OPERATOR_KEY = 'an-operator-key-that-is-only-for-these-tests';
const MAPPING = `project: { id: id, title: title, stage: stage, address: address }
firms: [{ role: owner, name: owner }]`;

/** The first row is invalid and the last two repeat early ones, so the report spans a crash. */
function list(count, stage) {
  const row = (n, title = `Job ${n}`) => `${n},${title},${stage},"Plano, TX",Owner ${n % 50}`;
  const rows = Array.from({ length: count }, (_, n) => row(n));
  return ['id,title,stage,address,owner', row(-1, ''), ...rows, row(0), row(1, 'Other')].join('\n');
}

async function contentsOf(env) {
  const { db } = await openDatabase(readSettings(env), createLog('error'));
  const rowsOf = async (statement) => (await sql.raw(statement).execute(db)).rows;
  const contents = {
    projects: await rowsOf('select id, title, stage, lat from projects order by id'),
    participations: await rowsOf('select project_id, company_id from participations order by 1, 2'),
    updates: await rowsOf('select target_id, project_id, summary from updates order by id'),
    imports: await rowsOf('select cursor from imports order by finished_at'),
    keys: await rowsOf('select key from import_keys'),
  };
  await db.destroy();
  return contents;
}

async function serve(env) {
  const server = spawnLeads(['serve'], env);
  const exited = once(server, 'exit');
  const kill = () => (server.kill('SIGKILL'), exited);
  onTestFinished(kill);
  const [line] = await once(createInterface(server.stdout), 'line');
  return { kill, ...createApiClient(/http\S+/.exec(line)[0], OPERATOR_KEY) };
}

async function importSecondList(resumedBy) {
  const store = await copyStore(inject('template'));
  const env = {
    ...store.env,
    PORT: '0',
    LEADS_LOG_LEVEL: 'warn',
    LEADS_OPERATOR_KEY: OPERATOR_KEY,
  };
  onTestFinished(store.remove);
  const { call, kill } = await serve(env);

  const [file, mapping] = ['list.csv', 'jobs.yaml'].map((name) => join(env.LEADS_DATA_DIR, name));
  await writeFile(mapping, MAPPING);
  await writeFile(file, list(20, 'design'));
  await importFile({ call }, file, { mapping });
  await writeFile(file, list(ROWS, 'bidding'));

  let params;
  async function callUntilMidway(route, input) {
    const reply = await call(route, input);
    params = input.params;
    if (reply.records > 0) await kill();
    return reply;
  }
  const crash = () =>
    expect(importFile({ call: callUntilMidway }, file, { mapping })).rejects.toThrow(
      /does not answer/,
    );
  const ways = {
    nothing: () => importFile({ call }, file, { mapping }).finally(kill),
    async command() {
      await crash();
      return (await runLeads(['import', file, '--mapping', mapping, '--json'], { env })).json();
    },
    async restart() {
      await crash();
      const restarted = await serve(env);
      const report = async () =>
        (await restarted.call(intakeOperatorRoutes.status, { params })).report;
      return vi.waitUntil(report, { timeout: 150_000, interval: 100 }).finally(restarted.kill);
    },
  };
  return { report: await ways[resumedBy](), ...(await contentsOf(env)) };
}

test('an import resumed after kill -9, by the command or by a restart, equals a whole one', async () => {
  const [whole, ...resumed] = await Promise.all(
    ['nothing', 'command', 'restart'].map(importSecondList),
  );
  expect(whole.report).toMatchObject({
    projects: { created: ROWS - 20, updated: 20 },
    rejectedCount: 2,
    warningCount: 1,
  });
  expect(whole.updates).toHaveLength(ROWS);
  expect(whole.keys).toEqual([]);
  expect(resumed).toEqual([whole, whole]);
}, 180_000);
