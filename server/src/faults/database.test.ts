import { expect, inject, onTestFinished, test } from 'vitest';
import { createNativeDatabase } from '../testing/stores';
import { startPrivatePostgres, startRelay } from './testing/postgres';
import { createSite } from './testing/site';
import { openSocket } from './testing/socket';
import { beginStory } from './testing/story';
import { until } from './testing/until';

const undisturbed = inject('undisturbed');

test('Postgres crashes during an import, and restarts during indexing and sending', async () => {
  const postgres = await startPrivatePostgres(onTestFinished);
  const site = await createSite(onTestFinished, { database: postgres.url, retries: false });
  const [api, worker] = await Promise.all([site.serve('api'), site.serve('jobs')]);
  const story = await beginStory(site);
  const { heard } = await openSocket(api, story.ana);

  const importing = site.closeGate('import');
  await story.import();
  await importing.reached();
  const spare = await site.serve('jobs');
  await postgres.stop('immediate');
  importing.open();
  for (const { statusOf, metric } of [api, worker]) {
    expect([await statusOf('/livez'), await statusOf('/healthz')]).toEqual([200, 503]);
    expect(await metric('leads_database_up')).toBe(0);
  }
  await expect(story.note()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await spare.kill('SIGTERM')).toBe(0);
  await postgres.start();
  await until(() => heard.includes('ready'));
  await story.note();
  await until(() => heard.includes('notes'));
  await story.idle();

  const indexing = site.closeGate('indexing');
  await story.attach();
  await indexing.reached();
  await postgres.stop('fast');
  indexing.open();
  await postgres.start();
  await story.idle();

  // The push service's answer comes while there is nowhere to record it.
  const held = site.expo.holdNext();
  await story.share();
  await held.arrived;
  await postgres.stop('fast');
  held.release();
  const sent = 'leads_push_outcomes_total{service="expo",outcome="unconfirmed"}';
  await until(async () => (await worker.metric(sent)) === undisturbed.pushes.length);
  await postgres.start();

  expect(await story.finish()).toEqual(undisturbed);
});

test('connections that go dead without closing are given up, and made anew', async () => {
  const database = await createNativeDatabase();
  onTestFinished(database.drop);
  const relay = await startRelay(database.url, onTestFinished);
  const site = await createSite(onTestFinished, { database: relay.url, retries: false });
  const server = await site.serve();
  const story = await beginStory(site);
  const { heard, socket } = await openSocket(server, story.ana);

  const gate = site.closeGate('import');
  await story.import();
  await gate.reached();
  relay.goSilent();
  gate.open();
  await until(() => heard.includes('ready'));
  await story.note();
  await until(() => heard.includes('notes'));
  socket.terminate();

  expect(await story.finish()).toEqual(undisturbed);
});
