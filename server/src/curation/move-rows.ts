import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import { sql } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { allOf, type Condition } from '../search/conditions';

export interface Pair {
  kind: TargetType;
  duplicateId: string;
  survivorId: string;
}

interface Move {
  column: 'projectId' | 'companyId' | 'targetId';
  /** A row that the survivor has too, going by these columns, is dropped. */
  sameIf?: string[];
  among?: Condition;
}

export async function moveRows(
  db: Db,
  { duplicateId, survivorId }: Pair,
  table: keyof Tables,
  { column, sameIf, among }: Move,
): Promise<void> {
  const [rows, id] = [sql.table(table), sql.ref(column)];
  const isDuplicates = allOf(sql`${id} = ${duplicateId}`, among);
  if (sameIf) {
    const isTwin = sameIf.map(
      (name): Condition => sql`${sql.ref(name)} is not distinct from ${sql.ref(`own.${name}`)}`,
    );
    await sql`delete from ${rows} as own where ${isDuplicates} and exists (
      select from ${rows} where ${allOf(sql`${id} = ${survivorId}`, ...isTwin)})`.execute(db);
  }
  await sql`update ${rows} set ${id} = ${survivorId} where ${isDuplicates}`.execute(db);
}

/** What users have made of a project or company, and its history. */
export async function moveActivity(db: Db, pair: Pair): Promise<void> {
  const { kind, duplicateId, survivorId } = pair;
  const targeted: Move = { column: 'targetId', among: sql`target_type = ${kind}` };
  await moveRows(db, pair, 'follows', { ...targeted, sameIf: ['userId', 'targetType'] });
  for (const table of ['notes', 'shares'] as const) await moveRows(db, pair, table, targeted);
  const sameNews = ['targetType', 'projectId', 'documentId', 'summary'];
  await moveRows(db, pair, 'updates', { ...targeted, sameIf: sameNews });
  // Copied, since a waiting notification refers to its match. The survivor is then no news.
  await sql`
    insert into alert_matches
    select matches.user_id, search_id, ${survivorId} from alert_matches as matches
    join saved_searches on (saved_searches.user_id, id) = (matches.user_id, search_id)
    where target_id = ${duplicateId} and definition ->> 'kind' = ${kind}
    on conflict do nothing`.execute(db);
}

/** Where both hold one role, the survivor's row gains what it lacks. */
export async function moveParticipations(db: Db, pair: Pair): Promise<void> {
  const [column, other] =
    pair.kind === 'project'
      ? (['projectId', 'companyId'] as const)
      : (['companyId', 'projectId'] as const);
  const [own, twin] = ['own', 'twin'].map(
    (row) => sql`(${sql.ref(`${row}.${other}`)}, ${sql.ref(`${row}.role`)})`,
  );
  await sql`
    update participations as own
    set contact_id = coalesce(own.contact_id, twin.contact_id),
      interested_since = coalesce(own.interested_since, twin.interested_since)
    from participations as twin
    where ${sql.ref(`own.${column}`)} = ${pair.survivorId}
      and ${sql.ref(`twin.${column}`)} = ${pair.duplicateId} and ${own} = ${twin}`.execute(db);
  await moveRows(db, pair, 'participations', { column, sameIf: [other, 'role'] });
}
