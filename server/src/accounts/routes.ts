import { accountRoutes as routes } from '@leads/contract/accounts/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { listAdminResets } from './admin-resets';
import { refreshDevice, signInDevice, signOutDevice } from './grants';
import { choosePassword, mailResetLink } from './password-links';
import { changePassword, checkPassword } from './passwords';

export function serveAccounts(handle: Handle, context: Context): void {
  handle(routes.signIn, async (exchange) => {
    const credentials = { ...exchange.body, networkAddress: exchange.request.ip };
    return signInDevice(context, exchange, await checkPassword(context, credentials));
  });

  handle(routes.refresh, (exchange) => refreshDevice(context, exchange));

  handle(routes.signOut, (exchange) => signOutDevice(context, exchange));

  handle(routes.forgotPassword, async ({ body, request }) => {
    const sendsMail = context.settings.mail !== undefined;
    if (sendsMail) await mailResetLink(context, { ...body, networkAddress: request.ip });
    return { sendsMail };
  });

  handle(routes.choosePassword, async (exchange) =>
    signInDevice(context, exchange, await choosePassword(context, exchange.body)),
  );

  handle(routes.changePassword, ({ user: { email }, sessionId, body, request }) =>
    changePassword(context, { ...body, email, sessionId, networkAddress: request.ip }),
  );

  handle(routes.adminResets, async ({ user }) => ({
    items: await listAdminResets(context, { 'members.id': user.id }),
  }));

  handle(routes.me, async ({ user }) => user);
}
