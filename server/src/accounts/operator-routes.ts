import { accountOperatorRoutes as routes } from '@leads/contract/accounts/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { addTeam, addUser, setSubscription } from './teams';

export function serveAccountOperations(handle: Handle, context: Context): void {
  handle(routes.addTeam, ({ body }) => addTeam(context, body));

  handle(routes.setSubscription, ({ params, body }) =>
    setSubscription(context, params.id, body.status),
  );

  handle(routes.listTeams, async () => ({
    items: await context.db
      .selectFrom('teams')
      .leftJoin('users', 'users.teamId', 'teams.id')
      .select(['teams.id', 'name', 'subscriptionStatus', 'seats'])
      .select(({ fn }) => fn.count<number>('users.id').as('members'))
      .groupBy('teams.id')
      .orderBy('teams.createdAt')
      .execute(),
  }));

  handle(routes.addUser, async ({ body, request }) => {
    const { id, invitationToken } = await addUser(context, body);
    const origin = context.settings.publicUrl ?? `${request.protocol}://${request.host}`;
    return {
      id,
      invitationUrl: invitationToken && `${origin}/invitation?token=${invitationToken}`,
    };
  });
}
