import { once } from 'node:events';
import { request } from 'node:https';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { routePath } from '@leads/contract/api/route';
import { limits } from '@leads/contract/limits';
import { SYNC_PATH } from '@leads/contract/sync/messages';
import { expect } from '@playwright/test';
import { signIn, test } from '../testing/fixtures';

test('the cookie is Secure, the socket is wss, and a sign-in outlasts a reload', async ({
  page,
  context,
  installation,
}) => {
  const frames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) =>
      frames.push([socket.url(), JSON.parse(payload).type]),
    ),
  );
  const ready = [installation.url.replace('https:', 'wss:') + SYNC_PATH, 'ready'];
  await signIn(page, await installation.addUser());
  await expect.poll(() => frames).toContainEqual(ready);
  expect(await context.cookies()).toMatchObject([{ secure: true, httpOnly: true }]);

  frames.length = 0;
  await page.reload();
  await expect.poll(() => frames).toContainEqual(ready);
});

test('a link leads through the proxy, not to the process that made it', async ({
  page,
  installation,
}) => {
  const { email } = await installation.addUser();
  const { url } = await installation.operator(accountOperatorRoutes.resetPassword, {
    body: { email },
  });
  expect(new URL(url).origin).toBe(installation.url);
  await page.goto(url);
  await expect(page.getByLabel(/password/i).first()).toBeVisible();
});

test("failed sign-ins count against the client's own address, whatever it claims", async ({
  installation,
}) => {
  const { email, password } = await installation.addUser();
  async function statusOf(localAddress, claimed, guess) {
    const sent = request(installation.url + routePath(accountRoutes.signIn), {
      method: 'POST',
      ca: installation.certificate,
      localAddress,
      headers: { 'content-type': 'application/json', 'x-forwarded-for': claimed },
    }).end(JSON.stringify({ email, password: guess }));
    const [response] = await once(sent, 'response');
    return response.resume().statusCode;
  }

  for (let count = 0; count < limits.failedSignIns; count += 1)
    expect(await statusOf('127.0.0.2', `127.0.1.${count}`, 'wrong')).toBe(401);
  expect(await statusOf('127.0.0.2', '127.0.0.3', password)).toBe(429);
  expect(await statusOf('127.0.0.3', '127.0.0.2', password)).toBe(200);
});
