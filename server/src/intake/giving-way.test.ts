import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { restEarnedBy } from './giving-way';

test.each([
  { path: '/operator/imports', replyTakes: [20], rest: 0 },
  { path: '/search', replyTakes: [], rest: 0 },
  { path: '/search', replyTakes: [2, 3], rest: 15 },
  { path: '/search', replyTakes: [40], rest: 120 },
])(
  'replies of $replyTakes ms to $path earn $rest ms of rest',
  async ({ path, replyTakes, rest }) => {
    let now = 0;
    const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
    const durations = replyTakes.values();
    const server = createServer((_request, response) => {
      now += durations.next().value;
      response.end();
    }).listen(0, '127.0.0.1');
    onTestFinished(() => {
      clock.mockRestore();
      server.close().closeAllConnections();
    });
    await once(server, 'listening');

    const earned = await restEarnedBy(async () => {
      for (let sent = 0; sent < replyTakes.length; sent += 1) {
        await fetch(`http://127.0.0.1:${server.address().port}${path}`);
      }
      now += 100;
    });
    expect(earned).toBe(rest);
  },
);
