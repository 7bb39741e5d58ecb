import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { CHANNEL } from '../sync/publish';
import { createSite } from './testing/site';
import { openSocket } from './testing/socket';
import { beginStory } from './testing/story';
import { until } from './testing/until';

test('a client that stops reading is dropped, and nobody else is', async () => {
  const site = await createSite(onTestFinished);
  const server = await site.serve();
  const story = await beginStory(site);
  const [deaf, healthy] = [await openSocket(server, story.bo), await openSocket(server, story.ana)];
  expect(await server.metric('leads_sockets')).toBe(2);

  deaf.socket.pause();
  // The kernel buffers megabytes before the server has any to hold.
  const change = JSON.stringify({ topic: 'feed', userIds: Array(150).fill(story.bo.id) });
  const flood = sql`select pg_notify(${CHANNEL}, ${change} || repeat(' ', n)) from generate_series(1, 100) as n`;
  await site.withDatabase((db) =>
    until(async () => {
      await flood.execute(db);
      return (await server.metric('leads_sockets')) === 1;
    }),
  );
  expect(await server.metric('leads_dropped_sockets_total')).toBe(1);
  await story.note();
  await until(() => healthy.heard.includes('notes'));

  const closed = once(deaf.socket, 'close');
  deaf.socket.resume();
  await closed;
  await openSocket(server, story.bo);
  expect(await story.finish()).toEqual(inject('undisturbed'));
});
