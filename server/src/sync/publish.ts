import type { Topic } from '@leads/contract/sync/messages';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { inChunks } from '../in-chunks';
import { isAmong } from '../intake/writing/bulk';

export const CHANNEL = 'changes';

export interface Change {
  topic: Topic;
  userIds: string[];
}

/** A NOTIFY payload stops at 7,999 bytes. */
const USERS_PER_PAYLOAD = 150;

/** Tells these users' devices, on whichever server, to refetch. In a transaction, at its commit. */
export async function publish(db: Db, topic: Topic, userIds: string[]): Promise<void> {
  for (const some of inChunks([...new Set(userIds)], USERS_PER_PAYLOAD)) {
    const change: Change = { topic, userIds: some };
    await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(change)})`.execute(db);
  }
}

export async function publishToTeams(db: Db, topic: Topic, teamIds: string[]): Promise<void> {
  const members = await db
    .selectFrom('users')
    .select('id')
    .where(isAmong('teamId', teamIds))
    .execute();
  await publish(
    db,
    topic,
    members.map(({ id }) => id),
  );
}
