import type { Target, TargetSummary } from '@leads/contract/catalogue/target';
import { sql, type RawBuilder } from 'kysely';
import { findFate } from '../curation/retirements';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { findSummaries } from './summaries';

export const targetTables = { project: 'projects', company: 'companies' } as const;

/** Keeps it from being merged or withdrawn until the transaction ends. */
function holdTarget(db: Db, { targetType, targetId }: Target): Promise<object | undefined> {
  const rows = db.selectFrom(targetTables[targetType]).select('id');
  return rows.where('id', '=', targetId).forKeyShare().executeTakeFirst();
}

export async function requireTarget(db: Db, target: Target): Promise<void> {
  found(await holdTarget(db, target), target.targetType);
}

/** The id to file a note under. A note written offline may be about something since withdrawn. */
export async function noteTargetId(db: Db, target: Target): Promise<string> {
  const { targetType: kind, targetId: id } = target;
  if (await holdTarget(db, target)) return id;
  return found(await findFate(db, { kind, id }), kind).currentId;
}

/** Adds each row's project or company. A row whose target is gone is left out. */
export async function withTargets<Row extends Target>(
  db: Db,
  rows: Row[],
): Promise<(Row & { target: TargetSummary })[]> {
  const summariesOf = (kind: Target['targetType']): ReturnType<typeof findSummaries> =>
    findSummaries(
      db,
      kind,
      rows.flatMap((row) => (row.targetType === kind ? row.targetId : [])),
    );
  const [project, company] = await Promise.all([summariesOf('project'), summariesOf('company')]);
  return rows.flatMap((row) => {
    const target = { project, company }[row.targetType].get(row.targetId);
    return target ? { ...row, target } : [];
  });
}

/** The title or name of the target of a row in `table`. */
export function targetName(table: string): RawBuilder<string> {
  const [type, id] = [sql.ref(`${table}.target_type`), sql.ref(`${table}.target_id`)];
  return sql`coalesce(case ${type}
    when 'project' then (select title from projects where id = ${id})
    else (select name from companies where id = ${id}) end, '')`;
}
