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

  for (const [job, step] of [
    ['import', story.import],
    ['index-document', story.attach],
  ]) {
    const postponed = () =>
      server.metric(`leads_job_seconds_count{job="${job}",outcome="postponed"}`);
    // Uploads are let through, so that the store fails work which has been acknowledged.
    const failReads =
      (trouble) =>
      (request, ...rest) =>
        request.method === 'GET' && (trouble(request, ...rest), true);
    bucket.trouble = failReads(troubles.down);
    await step();
    for (const trouble of Object.values(troubles)) {
      bucket.trouble = failReads(trouble);
      const before = await postponed();
      await until(async () => (await postponed()) > before);
    }
    bucket.trouble = undefined;
    await story.idle();
  }

  expect(await story.finish()).toEqual(inject('undisturbed'));
});
