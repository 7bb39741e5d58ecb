import type { Target, TargetSummary } from '@leads/contract/catalogue/target';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { findSummaries } from './summaries';

export async function requireTarget(db: Db, { targetType, targetId }: Target): Promise<void> {
  const table = targetType === 'project' ? 'projects' : 'companies';
  const row = await db.selectFrom(table).select('id').where('id', '=', targetId).executeTakeFirst();
  found(row, targetType);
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
