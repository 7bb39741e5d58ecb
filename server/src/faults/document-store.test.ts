import { documentOperatorRoutes } from '@leads/contract/documents/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { expect, inject, onTestFinished, test } from 'vitest';
import { startBucket } from './testing/bucket';
import { createSite } from './testing/site';
import { beginStory } from './testing/story';
import { until } from './testing/until';

const troubles = {
  down: ({ socket }) => socket.destroy(),
  failing: (_, response) => response.writeHead(500).end(),
  slow: (_, response, object) =>
    response.writeHead(200, { 'content-length': object.length }).flushHeaders(),
};

test('work waits for a document store that is down, failing or slow, and is then done', async () => {
  const bucket = await startBucket(onTestFinished);
  const site = await createSite(onTestFinished, { env: bucket.env, retries: false });
  const server = await site.serve();
  const story = await beginStory(site);

  for (const trouble of [troubles.down, troubles.failing]) {
    bucket.trouble = trouble;
    await expect(story.import()).rejects.toMatchObject({ code: 'unavailable' });
    expect([await server.statusOf('/healthz'), await story.readNotes()]).toEqual([200, []]);
  }

  // Uploads are let through, so that the store fails work which has been acknowledged.
  bucket.readsOnly = true;
  for (const [job, step] of [
    ['import', story.import],
    ['index-document', story.attach],
  ]) {
    const postponed = () =>
      server.metric(`leads_job_seconds_count{job="${job}",outcome="postponed"}`);
    bucket.trouble = troubles.down;
    await step();
    for (const trouble of Object.values(troubles)) {
      bucket.trouble = trouble;
      const before = await postponed();
      await until(async () => (await postponed()) > before);
    }
    bucket.trouble = undefined;
    await story.idle();
  }

  const project = { params: { id: 'job-1' } };
  const [{ id }] = (await server.operator.call(documentOperatorRoutes.list, project)).items;
  const link = await story.ana.call(documentRoutes.link, { params: { id } });
  const statuses = [];
  for (bucket.trouble of [...Object.values(troubles), undefined])
    statuses.push(await server.statusOf(link.url));
  expect(statuses).toEqual([503, 503, 503, 200]);

  expect(await story.finish()).toEqual(inject('undisturbed'));
});
