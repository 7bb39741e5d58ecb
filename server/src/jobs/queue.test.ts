import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import { createMetrics } from '../operations/metrics';
import { Outage } from '../outage';
import { readSettings } from '../settings';
import { copyStore } from '../testing/stores';
import { openJobQueue } from './queue';

const log = createLog('silent');

async function setUp() {
  const store = await copyStore(inject('template'));
  const database = await openDatabase(readSettings(store.env), log);
  const queues = [];
  onTestFinished(async () => {
    for (const queue of queues) await queue.stop();
    await database.db.destroy();
    await store.remove();
  });
  const open = async (duty, ...jobs) => {
    const queue = await openJobQueue({ database, jobs, duty, log });
    queues.push(queue);
    await queue.startWorking({ log, metrics: createMetrics() });
    return queue;
  };
  const rows = async (statement) => (await statement.execute(database.db)).rows;
  return Object.assign(open, { rows, pool: database.pool });
}

function recorder(name, fields = {}) {
  const done = [];
  return { name, done, run: async (_, { n }) => void done.push(n), ...fields };
}

test("a rollback takes its own job with it, and nobody else's", async () => {
  const job = recorder('record');
  const { transaction } = await (await setUp())('server', job);

  const failing = transaction(async ({ db, enqueue }) => {
    await enqueue(job, { n: 1 });
    await sql`select 1 / 0`.execute(db);
  });
  const succeeding = transaction(({ enqueue }) => enqueue(job, { n: 2 }));
  await expect(failing).rejects.toThrow('division by zero');
  await succeeding;
  await transaction(({ enqueue }) => enqueue(job, { n: 3 }));

  await expect.poll(() => job.done).toEqual([2, 3]);
});

test('a command works only its own intake jobs, and leaves the rest to a server', async () => {
  const open = await setUp();
  const [intake, sending] = [recorder('intake', { runsInCommands: true }), recorder('sending')];
  const command = await open('command', intake, sending);
  await command.transaction(async ({ enqueue }) => {
    await enqueue(sending, { n: 1 });
    await enqueue(intake, { n: 2 });
  });
  await expect.poll(() => intake.done).toEqual([2]);
  await command.stop();
  expect(sending.done).toEqual([]);

  await open('server', intake, sending);
  await expect.poll(() => sending.done).toEqual([1]);
  expect(intake.done).toEqual([2]);
});

test('a job that a shutdown interrupts runs again at the next start', async () => {
  const open = await setUp();
  let hasStarted = false;
  const endless = recorder('long', {
    run: (_context, _payload, stopping) =>
      new Promise((_, reject) => {
        hasStarted = true;
        stopping.addEventListener('abort', () => reject(stopping.reason));
      }),
  });
  const first = await open('server', endless);
  await first.transaction(({ enqueue }) => enqueue(endless, { n: 1 }));
  await expect.poll(() => hasStarted).toBe(true);
  await first.stop();

  const job = recorder('long');
  await open('server', job);
  await expect.poll(() => job.done).toEqual([1]);
});

function failing(name, errors, fields = {}) {
  const job = recorder(name, { givenUp: [], ...fields });
  const record = job.run;
  job.run = async (...given) =>
    errors.length > 0 ? Promise.reject(errors.shift()) : record(...given);
  job.giveUp = async (_, { n }, error) => void job.givenUp.push([n, error.message]);
  return job;
}

test('an outage uses up no attempt, unlike a fault, an overrun or a death of the worker', async () => {
  const open = await setUp();
  const refused = Object.assign(new Error('connect'), { code: 'ECONNREFUSED' });
  const patient = failing('patient', [new Outage(), refused], { retries: 0 });
  const faulty = failing('faulty', [new Error('first'), new Error('second')], { retries: 1 });
  const deadly = failing('deadly', [], { retries: 0 });
  const stuck = failing('stuck', [], { retries: 0, expireInSeconds: 0.01 });
  stuck.run = (_context, _payload, stopping) =>
    new Promise((_, reject) => stopping.addEventListener('abort', () => reject(stopping.reason)));
  const jobs = [patient, faulty, deadly, stuck];

  const api = await open('api', ...jobs);
  for (const job of jobs) await api.transaction(({ enqueue }) => enqueue(job, { n: 1 }));
  await open.rows(
    sql`update pgboss.job set state = 'active', started_on = now() where name = 'deadly'`,
  );
  await open('server', ...jobs);

  await expect
    .poll(() => jobs.map(({ done, givenUp }) => [...done, ...givenUp.flat()]))
    .toEqual([
      [1],
      [1, 'second'],
      [1, 'Its worker died at every attempt'],
      [1, 'It took too long'],
    ]);
  expect([patient.givenUp, deadly.done]).toEqual([[], []]);
});

test('a stop waits for the scheduler, which would otherwise meet a closed database', async () => {
  const open = await setUp();
  const job = recorder('scheduled');
  await (await open('server', job)).stop();
  await open.rows(sql`insert into pgboss.job (name, data)
    values ('__pgboss__send-it', '{"name": "scheduled"}')`);

  let answer;
  const mayAnswer = new Promise((resolve) => (answer = resolve));
  const { connect } = open.pool;
  vi.spyOn(open.pool, 'connect').mockImplementation(async () => {
    const { query, release } = await connect();
    let isHeld = false;
    return {
      release: () => isHeld || release(),
      async query(text, values) {
        const result = await query(text, values);
        isHeld = result.rows?.some(({ data }) => data?.name === job.name);
        if (!isHeld) return result;
        release();
        return mayAnswer.then(() => result);
      },
    };
  });
  const queue = await open('server', job);
  const ticks = () =>
    open.rows(sql`select state from pgboss.job where data ->> 'name' = 'scheduled'`);
  await expect.poll(ticks).toEqual([{ state: 'active' }]);

  // The answer comes only once pg-boss itself has stopped.
  const stop = PgBoss.prototype.stop;
  const stopping = vi.spyOn(PgBoss.prototype, 'stop').mockImplementation(async function (options) {
    await stop.call(this, options);
    setImmediate(answer);
  });
  onTestFinished(() => stopping.mockRestore());
  await queue.stop();
  expect(await ticks()).toEqual([{ state: 'completed' }]);
});
