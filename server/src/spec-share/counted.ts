import { role, type CompanyType, type Role } from '@leads/contract/catalogue/vocabulary';
import { specifiedStandings } from '@leads/contract/standing/standing';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { weAreSpecified } from '../search/document-conditions';

export interface TeamAndFirm {
  teamId: string;
  companyId: string;
}

/**
 * The projects that count in a team's share, with whether each `is_named` for one of its own brands
 * and `is_basis`. A section in which only competitors are looked for says nothing of us. They are in
 * order of id, so that what is looked up for each lies next to what was looked up for the last.
 */
export function countedProjects(teamId: string, where = sql`true`): RawBuilder<unknown> {
  return sql`
    select project_id, bool_or(${weAreSpecified}) as is_named,
      bool_or(our_standing = 'basis_of_design') as is_basis
    from team_sections where team_id = ${teamId} and ${where}
    group by project_id having bool_or(is_readable and our_standing <> 'unknown')
    order by project_id`;
}

/** Each project in the table `among` that specifies a brand, by brand, and whether it `is_basis`. */
export function namings(brandIds: string[], among: string): RawBuilder<unknown> {
  return sql`
    select brand_id, project_id, bool_or(standing = 'basis_of_design') as is_basis
    from team_standings
    where brand_id = any(${brandIds}) and standing = any(${specifiedStandings})
      and project_id in (select project_id from ${sql.table(among)})
    group by brand_id, project_id`;
}

/** A designer answers for what it designs, and an owner for what it owns, not for what they bid on. */
export function rolesOf(type: CompanyType): Role[] {
  if (type === 'architect' || type === 'engineer') return ['architect', 'engineer'];
  return type === 'owner' ? ['owner'] : role.options;
}

/** Selects the ids. */
export async function projectsOfFirm(db: Db, companyId: string): Promise<RawBuilder<unknown>> {
  const company = db.selectFrom('companies').select('type').where('id', '=', companyId);
  const { type } = found(await company.executeTakeFirst(), 'company');
  return sql`select distinct project_id from participations
    where company_id = ${companyId} and role = any(${rolesOf(type)})`;
}

/** Of a row of `projects`. One with neither a bid date nor a document has only a correction. */
export const projectYear = sql<number>`extract(year from coalesce(bid_date,
  (select min(issued_at) from documents where project_id = projects.id),
  (created_at at time zone 'UTC')::date))::integer`;
