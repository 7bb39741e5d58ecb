import type { Db } from '../database/schema';
import { found, Refusal } from '../refusal';

/** Makes changes to a team's members take turns, so that a count made next stays true. */
export async function lockTeam(db: Db, teamId: string): Promise<void> {
  const team = db.selectFrom('teams').select('id').where('id', '=', teamId);
  found(await team.forNoKeyUpdate().executeTakeFirst(), 'team');
}

/** An invitation holds a seat, and a deactivated member does not. */
export function countSeats(
  db: Db,
  teamId: string,
): Promise<{ seats: number | null; seatsTaken: number }> {
  return db
    .selectFrom('teams')
    .leftJoin('users', (join) =>
      join.onRef('teamId', '=', 'teams.id').on('isDeactivated', '=', false),
    )
    .select(({ fn }) => ['seats', fn.count<number>('users.id').as('seatsTaken')])
    .where('teams.id', '=', teamId)
    .groupBy('teams.id')
    .executeTakeFirstOrThrow();
}

/** Call this after a change, with the team locked: the refusal rolls the change back. */
export async function requireEnoughSeats(db: Db, teamId: string): Promise<void> {
  const { seats, seatsTaken } = await countSeats(db, teamId);
  if (seats !== null && seatsTaken > seats) {
    throw new Refusal(
      'limit_reached',
      `That needs ${seatsTaken} seats, and the subscription has ${seats}. Deactivate a member first.`,
    );
  }
}
