import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { accountCalls } from '../accounts/testing/calls';
import { createApiClient } from '../cli/api-client';
import { search } from '../documents/testing/documents';
import { runLeads } from '../testing/command';
import { newStore, scratchPath, serve } from './testing/moves';

const folder = join(import.meta.dirname, 'testing/formats');
const samples = readdirSync(folder);

test('this release has a sample backup, from `npm run write-format`', () => {
  expect(samples).toContain(`${version}.tar.gz`);
});

test.each(samples)('%s is restored, migrated and served', { timeout: 300_000 }, async (name) => {
  const [path, env] = [scratchPath(), await newStore()];
  writeFileSync(path, gunzipSync(readFileSync(join(folder, name))));
  const { stderr, json } = await runLeads(['restore', path, '--json'], { env });
  expect(stderr).toBe('');
  const server = await serve(env);

  const body = { email: 'rep@demo.example.com' };
  const { url } = await server.operator.call(accountOperatorRoutes.resetPassword, { body });
  const rep = createApiClient(server.url, (await accountCalls(server).openLink(url)).accessToken);
  const all = await rep.call(searchRoutes.search, { body: { kind: 'project', query: '' } });
  expect(all.total).toBe(json().rows.projects);
  expect((await rep.call(updateRoutes.feed, {})).items).not.toEqual([]);

  const { id, projectId, sizeBytes } = await server.db
    .selectFrom('documents')
    .selectAll()
    .where('type', '=', 'specification')
    .executeTakeFirstOrThrow();
  expect((await search(rep, projectId, 'section')).hits).not.toEqual([]);
  const link = await rep.call(documentRoutes.link, { params: { id } });
  expect((await (await fetch(server.url + link.url)).arrayBuffer()).byteLength).toBe(sizeBytes);
});
