import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import { createApiClient } from '../../cli/api-client';
import { openInstallation } from '../../installation';
import { createLog } from '../../log';
import { startExpoStandIn } from '../../notifications/testing/expo-stand-in';
import { readSettings } from '../../settings';
import { spawnLeads } from '../../testing/command';
import { createNativeDatabase } from '../../testing/stores';
import { installGates } from './gates';

const OPERATOR_KEY = 'an-operator-key-that-is-only-for-these-tests';

/** So that a fault which is wrongly counted against a job ends it at once, not at the fifth time. */
const ALLOW_NO_RETRIES = sql`
  create function no_retries() returns trigger language plpgsql
    as $$ begin new.retry_limit = 0; return new; end $$;
  create trigger no_retries before insert on pgboss.job for each row execute function no_retries()`;

export function temporaryFolder(atEnd) {
  const folder = mkdtempSync(join(tmpdir(), 'leads-faults-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function startProcess(args, env, atEnd) {
  const child = spawnLeads(['serve', ...args], env);
  const exited = once(child, 'close').then(([status]) => status);
  const kill = (signal = 'SIGKILL') => (child.kill(signal), exited);
  atEnd(() => kill());
  let log = '';
  child.stderr.on('data', (lines) => (log += lines));
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => Promise.reject(new Error(`The server ended: ${log}`))),
  ]);
  const url = /http\S+/.exec(line)[0];
  const get = (path) => fetch(url + path, { headers: { authorization: `Bearer ${OPERATOR_KEY}` } });
  return {
    url,
    pid: child.pid,
    kill,
    log: () => log,
    statusOf: async (path) => (await get(path)).status,
    operator: createApiClient(url, OPERATOR_KEY),
    async metric(name) {
      const lines = (await (await get('/metrics')).text()).split('\n');
      return Number(lines.find((one) => one.startsWith(`${name} `))?.slice(name.length) ?? 0);
    },
  };
}

/**
 * An installation of real processes, with a push service of its own. `database` is `embedded`,
 * `native`, or an address. `atEnd` takes what must be cleared away, to be run last first.
 */
export async function createSite(atEnd, options = {}) {
  const { database = 'native', dataDir = temporaryFolder(atEnd), retries = true } = options;
  const isEmbedded = database === 'embedded';
  const native = database === 'native' ? await createNativeDatabase() : undefined;
  const expo = await startExpoStandIn();
  atEnd(() => Promise.all([native?.drop(), expo.close()]));
  const env = {
    LEADS_DATA_DIR: dataDir,
    DATABASE_URL: isEmbedded ? '' : (native?.url ?? database),
    PORT: '0',
    LEADS_OPERATOR_KEY: OPERATOR_KEY,
    LEADS_LOG_LEVEL: 'warn',
    LEADS_PUSH: 'expo',
    EXPO_BASE_URL: expo.url,
    ...options.env,
  };

  /** The embedded database must have no server running. */
  async function withDatabase(work) {
    const opening = { settings: readSettings(env), log: createLog('error'), duty: 'api' };
    const { context, close } = await openInstallation(opening);
    return work(context.db).finally(close);
  }

  const folder = isEmbedded ? join(dataDir, 'database') : temporaryFolder(atEnd);
  if (!isEmbedded) chmodSync(folder, 0o777);
  const closeGate = await withDatabase(async (db) => {
    if (!retries) await ALLOW_NO_RETRIES.execute(db);
    return installGates(db, { folder, knownToPostgresAs: isEmbedded ? '/pglite/data' : folder });
  });

  const processes = [];
  const site = {
    env,
    expo,
    closeGate,
    withDatabase,
    processes,
    scratch: temporaryFolder(atEnd),
    /** The latest process that serves the API. */
    api: undefined,
    async serve(only = undefined) {
      const started = await startProcess(only ? ['--only', only] : [], env, atEnd);
      processes.push(started);
      if (only !== 'jobs') site.api = started;
      return started;
    },
    /** As if that long had passed for the pushes that wait. */
    agePushes: (minutes) =>
      withDatabase((db) =>
        sql`update pushes set due_at = due_at - make_interval(mins => ${minutes})
          where state = 'pending'`.execute(db),
      ),
    /** What the schedule does each minute. */
    runNotifyJob: () =>
      withDatabase((db) =>
        sql`insert into pgboss.job (name, data) values ('notify', '{}')`.execute(db),
      ),
  };
  return site;
}
