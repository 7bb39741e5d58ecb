import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { expect, type Page } from '@playwright/test';
import { signIn, test } from './testing/fixtures';

test.use({ serviceWorkers: 'allow' });

const digest = (text) => createHash('sha256').update(text).digest('hex');

/** Stands before the server, where it can put out another release or lose the signal. */
async function startFront(url) {
  const textOf = async (path) => (await fetch(url + path)).text();
  const [shell, worker] = await Promise.all([textOf('/'), textOf('/service-worker.js')]);
  const front = { release: 'first', signal: 'good' };

  const server = createServer((asked, reply) => {
    const { url: path, method, headers } = asked;
    if (front.signal === 'weak') return;
    if (front.signal === 'none') return reply.destroy();
    const page = shell.replace('<html', `<html data-release="${front.release}"`);
    const send = (type, text) =>
      reply.writeHead(200, { 'content-type': type, 'cache-control': 'no-cache' }).end(text);
    if (path === '/service-worker.js') {
      // As the build does, which lists each file by its content.
      return send('text/javascript', worker.replace(digest(shell), digest(page)));
    }
    if (path === '/index.html' || headers['sec-fetch-dest'] === 'document') {
      return send('text/html', page);
    }
    const passed = request(url + path, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    asked.pipe(passed).on('error', () => reply.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(front, {
    url: `http://127.0.0.1:${(server.address() as { port: number }).port}`,
    stop: () => server.close().closeAllConnections(),
  });
}

/** The release of each copy of the app's page that the browser keeps. */
const savedReleases = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const copies = await Promise.all(
      stores.map((each) => each.matchAll('/index.html', { ignoreSearch: true })),
    );
    const texts = await Promise.all(copies.flat().map((copy) => copy.text()));
    return texts.map((text) => /data-release="(\w+)"/.exec(text)[1]);
  });

test('a new release replaces the saved app, which starts on a weak signal or none @desktop', async ({
  page,
  installation,
}) => {
  const front = await startFront(installation.url);
  try {
    await signIn(page, await installation.addUser(), `${front.url}/settings`);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(await savedReleases(page)).toEqual(['first']);

    front.release = 'second';
    await page.reload();
    await expect.poll(() => savedReleases(page), { timeout: 45_000 }).toEqual(['second']);

    for (const signal of ['none', 'weak']) {
      front.signal = signal;
      await page.goto(`${front.url}/settings`);
      await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
      await expect(page.getByText('No documents saved')).toBeVisible();
    }
  } finally {
    front.stop();
  }
});
