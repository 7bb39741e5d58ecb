import { teamRoutes as routes } from '@leads/contract/team/routes';
import type { FastifyRequest } from 'fastify';
import { countSeats } from '../accounts/seats';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { publicAddress } from '../http/public-address';
import { changeMember, inviteMember, listMembers, requireAdmin, resetMember } from './members';

function byName<Row extends { displayName: string }>(rows: Row[]): Row[] {
  return rows.sort((a, b) => a.displayName.localeCompare(b.displayName, 'en'));
}

export function serveTeam(handle: Handle, context: Context): void {
  const { db, settings } = context;

  /** A link that mail can carry is never shown to an admin. */
  const unlessMailed = (path: string, request: FastifyRequest): { url?: string } =>
    settings.mail ? {} : { url: publicAddress(context, request) + path };

  handle(routes.teammates, async ({ user }) => ({
    items: await db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where((row) => row.and({ teamId: user.teamId, isDeactivated: false }))
      .where('id', '!=', user.id)
      .execute()
      .then(byName),
  }));

  handle(routes.members, async ({ user }) => {
    requireAdmin(user);
    return {
      items: byName(await listMembers(context, user.teamId)),
      subscription: { status: user.subscriptionStatus, ...(await countSeats(db, user.teamId)) },
    };
  });

  handle(routes.invite, async ({ user, body, request }) =>
    unlessMailed(await inviteMember(context, user, body), request),
  );

  handle(routes.resetPassword, async ({ user, params, request }) =>
    unlessMailed(await resetMember(context, user, params.id), request),
  );

  handle(routes.changeMember, ({ user, params, body }) =>
    changeMember(context, user, params.id, body),
  );
}
