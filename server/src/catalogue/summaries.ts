import type { CompanySummary, ProjectSummary } from '@leads/contract/catalogue/records';
import { activeStages } from '@leads/contract/catalogue/vocabulary';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { prepared } from '../database/prepared';
import type { Db, Tables } from '../database/schema';

export const whereabouts = ['address', 'town', 'region', 'lat', 'lon', 'precision'] as const;

export function selectProjects(db: Db): SelectQueryBuilder<Tables, 'projects', ProjectSummary> {
  return db
    .selectFrom('projects')
    .select([sql.lit('project' as const).as('kind'), 'projects.id', 'title', 'stage'])
    .select(['valueMin', 'valueMax', 'currency', 'buildingType', ...whereabouts])
    .select(['bidDate', 'bidTime', 'documentCount', 'projects.updatedAt']);
}

/** For reading all of a firm's projects: an array is looked up in order, at half the cost of a join. */
export function isAnyProjectOf(companyId: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`projects.id = any(array(
    select project_id from participations where company_id = ${companyId}))`;
}

export function selectCompanies(db: Db): SelectQueryBuilder<Tables, 'companies', CompanySummary> {
  const activeProjectCount = sql<number>`(
    select count(*) from projects
    where ${isAnyProjectOf(sql`companies.id`)} and stage = any(${activeStages}))`;
  return db
    .selectFrom('companies')
    .select([sql.lit('company' as const).as('kind'), 'companies.id', 'name', 'type'])
    .select([...whereabouts, activeProjectCount.as('activeProjectCount'), 'companies.updatedAt']);
}

/** The summaries of the given records, by id. Unknown ids are left out. */
export async function findSummaries(
  db: Db,
  kind: 'project' | 'company',
  ids: string[],
): Promise<Map<string, ProjectSummary | CompanySummary>> {
  if (ids.length === 0) return new Map();
  const isWanted = sql<boolean>`id = any(${ids})`;
  const rows = await (kind === 'project'
    ? selectProjects(db).where(isWanted).modifyEnd(prepared).execute()
    : selectCompanies(db).where(isWanted).execute());
  return new Map(rows.map((row) => [row.id, row]));
}
