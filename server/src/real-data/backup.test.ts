import { join } from 'node:path';
import { searchRoutes } from '@leads/contract/search/routes';
import { expect, test } from 'vitest';
import { embedded, moveAndCompare, serve } from '../backup/testing/moves';
import { createApiClient } from '../cli/api-client';
import { search, whenRecognised } from '../documents/testing/documents';
import { notify } from '../testing/activity';

test('Kenai moves from the embedded store row for row, and is found as before', async () => {
  const source = await serve(embedded());
  await source.leads(['import', join(process.env.REAL_DATA, 'kenai.json')]);
  const documents = await source.db.selectFrom('documents').selectAll().execute();
  for (const { id } of documents) await whenRecognised(source, id);
  const { grant } = await source.signUp();
  await notify(source);

  const { copy } = await moveAndCompare(source);
  function answersOf({ url }) {
    const user = createApiClient(url, grant.accessToken);
    return Promise.all([
      ...['carlisle', '07 92 00', 'ASTM E 84', 'substitutions'].map((query) =>
        search(user, documents[0].projectId, query),
      ),
      user.call(searchRoutes.search, { body: { kind: 'project', query: 'kenai' } }),
    ]);
  }
  const answers = await answersOf(copy);
  expect(answers).toEqual(await answersOf(source));
  expect(answers[0].hits.map(({ page }) => page)).toEqual([96, 98, 99]);
  expect(answers.at(-1).total).toBe(1);
}, 400_000);
