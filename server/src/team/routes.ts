import { teamRoutes } from '@leads/contract/team/routes';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';

function byName<Row extends { displayName: string }>(rows: Row[]): { items: Row[] } {
  return { items: rows.sort((a, b) => a.displayName.localeCompare(b.displayName, 'en')) };
}

export function serveTeam(handle: Handle, { db }: Context): void {
  handle(teamRoutes.teammates, ({ user }) =>
    db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('teamId', '=', user.teamId)
      .where('id', '!=', user.id)
      .execute()
      .then(byName),
  );

  handle(teamRoutes.members, async ({ user }) => {
    if (!user.isAdmin) throw new Refusal('forbidden', 'Only an admin can see the member list');
    const status = sql<'active' | 'invited'>`case
      when exists (select from invitations where user_id = users.id) then 'invited' else 'active' end`;
    return db
      .selectFrom('users')
      .select(['id', 'displayName', 'email', 'isAdmin', status.as('status')])
      .where('teamId', '=', user.teamId)
      .execute()
      .then(byName);
  });
}
