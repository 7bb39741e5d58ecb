import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { signIn } from './testing/fixtures';
import { startInstallation } from './testing/installation';
import { ANYTHING_PLANTED, planted, plantedMessage } from './testing/planted';

test('a crash offers a way on, and its report holds nothing personal @desktop', async ({
  page,
}) => {
  const received = [];
  const sentry = createServer(async (request, response) => {
    received.push(`${request.url} ${JSON.stringify(request.headers)}\n${await text(request)}`);
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const LEADS_SENTRY_DSN = `http://key@127.0.0.1:${sentry.address().port}/1`;
  const installation = await startInstallation({ LEADS_SENTRY_DSN });

  try {
    const id = 'planted-id';
    await installation.load({ projects: [{ id, title: planted.note, stage: 'design' }] });
    const user = await installation.addUser();
    // A title that is no text cannot be drawn.
    await page.route(`**/api/v1/projects/${id}`, async (route) => {
      const project = await (await route.fetch()).json();
      await route.fulfill({ json: { ...project, title: { [planted.email]: 1 } } });
    });
    await signIn(page, user, `${installation.url}/projects/${id}?q=${planted.query}`);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await expect.poll(() => received.join()).toContain('"screen":"/projects/[id]"');

    await page.getByRole('button', { name: 'Go to Today' }).click();
    await expect(page.getByText('Follow projects or companies to see updates here')).toBeVisible();
    await page.evaluate((message) => {
      console.error(message);
      void Promise.reject(new RangeError(message));
    }, plantedMessage);
    await expect.poll(() => received.join()).toMatch(/"screen":"\/".*"type":"RangeError"/);

    expect(received.join()).toMatch(/"filename":"app:\/\/\/entry-\w+\.js"/);
    expect(received.join()).not.toMatch(ANYTHING_PLANTED);
  } finally {
    await installation.stop();
    sentry.close();
  }
});
