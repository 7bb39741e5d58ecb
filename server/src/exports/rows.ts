import type { CompanySummary } from '@leads/contract/catalogue/records';
import type { Role, TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Lead, ProjectLead } from '@leads/contract/search/lead';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { linkTo } from './links';

/** The names of a project's firms in each role. */
type Firms = Partial<Record<Role, string>>;

export type ExportRow = { link: string } & (
  | (ProjectLead & { firms?: Firms })
  | (CompanySummary & { phone?: string | null; website?: string | null })
);

async function findFirms(db: Db, projectIds: string[]): Promise<Map<string, Firms>> {
  const rows = await db
    .selectFrom('participations')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select([
      'projectId',
      'role',
      sql<string>`string_agg(name, '; ' order by match_key)`.as('names'),
    ])
    .where(sql<boolean>`project_id = any(${projectIds})`)
    .where('role', '<>', 'bidder')
    .groupBy(['projectId', 'role'])
    .execute();
  const firms = new Map<string, Firms>();
  for (const { projectId, role, names } of rows) {
    firms.set(projectId, { ...firms.get(projectId), [role]: names });
  }
  return firms;
}

/** Adds to each record what a list on screen leaves out and a CRM wants: whom to call. */
export async function toExportRows(db: Db, origin: string, records: Lead[]): Promise<ExportRow[]> {
  const idsOf = (wanted: TargetType): string[] =>
    records.filter(({ kind }) => kind === wanted).map(({ id }) => id);
  const [firms, companies] = await Promise.all([
    findFirms(db, idsOf('project')),
    db
      .selectFrom('companies')
      .select(['id', 'phone', 'website'])
      .where(sql<boolean>`id = any(${idsOf('company')})`)
      .execute(),
  ]);
  const companiesById = new Map(companies.map((company) => [company.id, company]));
  return records.map((record) => ({
    ...record,
    ...(record.kind === 'project' ? { firms: firms.get(record.id) } : companiesById.get(record.id)),
    link: linkTo(origin, record),
  }));
}
