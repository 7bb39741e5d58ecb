import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { routePath } from '@leads/contract/api/route';
import { documentOperatorRoutes } from '@leads/contract/documents/operator-routes';
import { fileOperatorRoutes } from '@leads/contract/files/operator-routes';
import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';

export type Operator = ReturnType<typeof operatorOf>;

function clientOf(url, bearer) {
  return async (route, { params = {}, query = {}, body = undefined } = {}) => {
    const response = await fetch(
      `${url}${routePath(route, params)}?${new URLSearchParams(query)}`,
      {
        method: route.method,
        headers: {
          authorization: `Bearer ${bearer}`,
          // A test can hold the thread until the server has closed an idle connection unnoticed.
          connection: 'close',
          ...(body && { 'content-type': route.upload ?? 'application/json' }),
        },
        body: route.upload ? body : body && JSON.stringify(body),
      },
    );
    const text = await response.text();
    if (!response.ok) throw new Error(`${route.method} ${route.path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

async function poll(read, isDone) {
  for (;;) {
    const answer = await read();
    if (isDone(answer)) return answer;
    await pause(50);
  }
}

/** Seeds a running server over HTTP, as its operator would. `access` is plain data. */
export function operatorOf(access) {
  const { url, folder, command, env } = access;
  const operator = clientOf(url, env.LEADS_OPERATOR_KEY);
  const upload = async (body) => (await operator(fileOperatorRoutes.upload, { body })).hash;

  const setSubscription = ({ teamId }, status: 'active' | 'lapsed') =>
    operator(accountOperatorRoutes.setSubscription, { params: { id: teamId }, body: { status } });

  return {
    url,
    access,
    operator,
    setSubscription,

    /** Runs a command, and resolves to what it prints with `--json`. */
    async leads(...args) {
      const run = promisify(execFile)(process.execPath, [command, ...args, '--json'], { env });
      return JSON.parse((await run).stdout);
    },

    /** Writes a file for a command or an import to read, and resolves to its path. */
    async file(name, content) {
      await writeFile(join(folder, name), content);
      return join(folder, name);
    },

    /** Imports `{projects, companies, contacts, participations, documents}`, indexing included. */
    async load(records) {
      const uploads = {};
      for (const { fileUrl } of records.documents ?? []) {
        uploads[fileUrl] = { hash: await upload(await readFile(resolve(folder, fileUrl))) };
      }
      const [hash, uploadsHash] = await Promise.all(
        [records, uploads].map((each) => upload(JSON.stringify(each))),
      );
      const body = { hash, uploadsHash, format: 'json' };
      const params = await operator(intakeOperatorRoutes.start, { body });
      const { report } = await poll(
        () => operator(intakeOperatorRoutes.status, { params }),
        (status) => status.report,
      );
      if (report.failure || report.rejectedCount) throw new Error(JSON.stringify(report));

      const ids = report.documents.map(({ id }) => id);
      if (ids.length === 0) return;
      await poll(
        () => operator(documentOperatorRoutes.status, { body: { ids } }),
        ({ items }) => items.every(({ state }) => state !== 'queued'),
      );
    },

    /** A new user, in a new team unless one is named. `call` is the API as another of their devices. */
    async addUser({ teamId = undefined, lapsed = false, ...fields } = {}) {
      teamId ??= (await operator(accountOperatorRoutes.addTeam, { body: { name: 'Northwest' } }))
        .id;
      const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
      const body = { ...credentials, teamId, ...fields };
      await operator(accountOperatorRoutes.addUser, { body });
      if (lapsed) await setSubscription({ teamId }, 'lapsed');
      const { user, accessToken } = await clientOf(url, 'none')(accountRoutes.signIn, { body });
      return { ...user, password: body.password, call: clientOf(url, accessToken) };
    },
  };
}
