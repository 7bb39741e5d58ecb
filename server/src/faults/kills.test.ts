import { expect, inject, test } from 'vitest';
import { createSite } from './testing/site';
import { beginStory, PAGES, ROWS } from './testing/story';
import { until } from './testing/until';

const undisturbed = inject('undisturbed');
const imported = 'leads_job_seconds_count{job="import",outcome="done"}';

/** The service has taken the push, and the sender dies before it hears so. */
async function killWhileSending(site, story, sender) {
  const held = site.expo.holdNext();
  await story.share();
  await held.arrived;
  await sender.kill();
  await site.agePushes(2);
}

const withPushInFlightRepeated = { ...undisturbed, pushes: [...undisturbed.pushes, 'Yours?'] };

test('the story that faults are measured against has something to lose', () => {
  const { projects, pages, notes, notifications, pushes, leftOver, errors } = undisturbed;
  const counts = [projects, pages, notes, notifications, pushes].map(({ length }) => length);
  expect(counts).toEqual([ROWS, PAGES, 1, 2, 2]);
  expect([leftOver, errors]).toEqual([[], []]);
});

test.concurrent(
  'an embedded server killed while importing, indexing and sending carries on',
  async ({ onTestFinished }) => {
    const site = await createSite(onTestFinished, { database: 'embedded' });
    await site.serve();
    const story = await beginStory(site);
    await story.note();

    for (const [place, step] of [
      ['import', story.import],
      ['indexing', story.attach],
    ]) {
      const gate = site.closeGate(place);
      await step();
      await gate.reached();
      await site.api.kill();
      gate.open();
      await site.serve();
      await story.idle();
    }
    await killWhileSending(site, story, site.api);
    await site.serve();

    expect(await story.finish()).toEqual(withPushInFlightRepeated);
  },
);

test.concurrent(
  'a worker keeps its job while it lives, even frozen, and loses it when killed',
  async ({ onTestFinished }) => {
    const site = await createSite(onTestFinished);
    const [api, first] = await Promise.all([site.serve('api'), site.serve('jobs')]);
    const story = await beginStory(site);
    expect(await first.statusOf('/api/v1/operator/status')).toBe(404);

    const importing = site.closeGate('import');
    await story.import();
    await importing.reached();
    void first.kill('SIGSTOP');
    const second = await site.serve('jobs');
    // A worker looks for orphans before it takes its first job.
    await site.runNotifyJob();
    await until(() => second.metric('leads_job_seconds_count{job="notify",outcome="done"}'));
    expect((await story.status()).queues).toContainEqual(
      expect.objectContaining({ name: 'import', running: 1, waiting: 0, delayed: 0 }),
    );
    expect(second.log()).toBe('');
    await first.kill();
    importing.open();
    await until(() => second.metric(imported));
    await story.idle();

    const indexing = site.closeGate('indexing');
    await story.attach();
    await indexing.reached();
    await second.kill();
    indexing.open();
    const third = await site.serve('jobs');
    await story.idle();

    await killWhileSending(site, story, third);
    await site.serve('jobs');

    expect(await api.metric(imported)).toBe(0);
    expect(await story.finish()).toEqual(withPushInFlightRepeated);
  },
);

test.concurrent(
  'told to stop, a server answers the request under way and hands its job back',
  async ({ onTestFinished }) => {
    const site = await createSite(onTestFinished, { retries: false });
    const server = await site.serve();
    const story = await beginStory(site);
    const gates = ['import', 'note'].map(site.closeGate);
    await story.import();
    const saving = story.note();
    await Promise.all(gates.map((gate) => gate.reached()));

    const stopped = server.kill('SIGTERM');
    await until(async () => (await server.statusOf('/healthz').catch(() => 0)) !== 200);
    for (const gate of gates) gate.open();
    await saving;
    expect(await stopped).toBe(0);

    const next = await site.serve();
    await until(() => next.metric(imported));
    expect(await story.finish()).toEqual(undisturbed);
  },
);
