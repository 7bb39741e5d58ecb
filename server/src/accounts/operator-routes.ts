import { accountOperatorRoutes as routes } from '@leads/contract/accounts/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { publicAddress } from '../http/public-address';
import { addTeam, addUser, resetUser, setSeats, setSubscription } from './teams';

export function serveAccountOperations(handle: Handle, context: Context): void {
  handle(routes.addTeam, ({ body }) => addTeam(context, body));

  handle(routes.setSubscription, ({ params, body }) =>
    setSubscription(context, params.id, body.status),
  );

  handle(routes.listTeams, async () => ({
    items: await context.db
      .selectFrom('teams')
      .leftJoin('users', (join) =>
        join.onRef('teamId', '=', 'teams.id').on('isDeactivated', '=', false),
      )
      .select(['teams.id', 'name', 'subscriptionStatus', 'seats'])
      .select(({ fn }) => fn.count<number>('users.id').as('members'))
      .groupBy('teams.id')
      .orderBy('teams.createdAt')
      .execute(),
  }));

  handle(routes.setSeats, ({ params, body }) => setSeats(context, params.id, body.seats ?? null));

  handle(routes.addUser, async ({ body, request }) => {
    const { id, invitationPath } = await addUser(context, body);
    return {
      id,
      invitationUrl: invitationPath && publicAddress(context, request) + invitationPath,
    };
  });

  handle(routes.resetPassword, async ({ body, request }) => ({
    url: publicAddress(context, request) + (await resetUser(context, body.email)),
  }));
}
