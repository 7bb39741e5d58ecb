import { searchRoutes } from '@leads/contract/search/routes';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import type { Handle } from '../http/handle';
import { withEvidence } from './evidence';
import { search } from './search';

const SAMPLED_PROJECTS = 2000;

/** Hops along an index from each value to the next. `select distinct` would read every row. */
async function distinctValues(db: Db, tableName: string, columnName: string): Promise<string[]> {
  const [table, column] = [sql.table(tableName), sql.ref(columnName)];
  const { rows } = await sql<{ value: string }>`
    with recursive hops (value) as (
      select min(${column}) from ${table}
      union all
      select (select min(${column}) from ${table} where ${column} > value)
      from hops where value is not null
    )
    select value from hops where value is not null`.execute(db);
  return rows.map(({ value }) => value);
}

/** The commonest first, judged by the latest projects, since counting them all is slow. */
async function listBuildingTypes(db: Db): Promise<string[]> {
  const { rows } = await sql<{ value: string; count: number }>`
    select building_type as value, count(*) from (
      select building_type from projects order by updated_at desc, id desc limit ${SAMPLED_PROJECTS}
    ) as latest group by building_type`.execute(db);
  const counts = new Map(rows.map(({ value, count }) => [value, count]));
  const countOf = (type: string): number => counts.get(type) ?? 0;
  const types = await distinctValues(db, 'projects', 'building_type');
  return types.sort((a, b) => countOf(b) - countOf(a) || a.localeCompare(b, 'en'));
}

export function serveSearch(handle: Handle, context: Context): void {
  handle(searchRoutes.search, async ({ user, body }) => {
    const reply = await search(context, user.teamId, body);
    const { phrase } = body.filters;
    if (!phrase || body.kind !== 'project') return reply;
    return { ...reply, items: await withEvidence(context.db, reply.items, phrase) };
  });

  handle(searchRoutes.options, async () => {
    const [buildingTypes, currencies, projectRegions, companyRegions] = await Promise.all([
      listBuildingTypes(context.db),
      distinctValues(context.db, 'projects', 'currency'),
      distinctValues(context.db, 'projects', 'region'),
      distinctValues(context.db, 'companies', 'region'),
    ]);
    return {
      buildingTypes,
      currencies,
      regions: [...new Set([...projectRegions, ...companyRegions])].sort(),
    };
  });
}
