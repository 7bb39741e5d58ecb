import type { Brand } from '@leads/contract/brands/routes';
import type { FirmShare, Share } from '@leads/contract/spec-share/routes';
import { sql } from 'kysely';
import { listBrands } from '../brands/brands';
import type { Db } from '../database/schema';
import { countedProjects, namings, projectsOfFirm, projectYear, type TeamAndFirm } from './counted';

/** One year of one brand or, with no brand, of the team as a whole. */
interface Tally {
  year: number;
  brandId: string | null;
  projects: number;
  named: number;
  basisOfDesign: number;
}

function shareOf(tallies: Tally[], brands: Brand[]): Share {
  const sum = (brandId: string | null, field: 'projects' | 'named' | 'basisOfDesign'): number =>
    tallies.reduce((total, tally) => total + (tally.brandId === brandId ? tally[field] : 0), 0);
  const countsOf = (brandId: string | null): Share['ours'] => ({
    named: sum(brandId, 'named'),
    basisOfDesign: sum(brandId, 'basisOfDesign'),
  });
  return {
    projects: sum(null, 'projects'),
    ours: countsOf(null),
    brands: brands
      .map(({ id, name, relation }) => ({ brandId: id, brand: name, relation, ...countsOf(id) }))
      .sort(
        (a, b) =>
          b.relation.localeCompare(a.relation) ||
          b.named - a.named ||
          b.basisOfDesign - a.basisOfDesign,
      ),
  };
}

export async function firmShare(db: Db, { teamId, companyId }: TeamAndFirm): Promise<FirmShare> {
  const [projectIds, brands] = await Promise.all([
    projectsOfFirm(db, companyId),
    listBrands(db, [teamId]),
  ]);
  const brandIds = brands.map(({ id }) => id);
  const counted = countedProjects(teamId, sql`project_id in (${projectIds})`);
  // "offset 0" keeps the planner from reading every project to find a few thousand.
  const [{ rows: tallies }, { rows: all }] = await Promise.all([
    sql<Tally>`
      with dated as (
        select counted.*, year from (${counted}) as counted,
          lateral (select ${projectYear} as year from projects
            where id = counted.project_id offset 0) as project)
      select year, null as brand_id, count(*) as projects, count(*) filter (where is_named) as named,
        count(*) filter (where is_basis) as basis_of_design
      from dated group by year
      union all
      select year, brand_id, 0, count(*), count(*) filter (where naming.is_basis)
      from dated join (${namings(brandIds, 'dated')}) as naming using (project_id)
      group by year, brand_id
      order by year`.execute(db),
    sql<{ count: number }>`select count(*) from (${projectIds}) as all_projects`.execute(db),
  ]);
  const years = [...new Set(tallies.map(({ year }) => year))].map((year) => ({
    year,
    ...shareOf(
      tallies.filter((tally) => tally.year === year),
      brands,
    ),
  }));
  return { ...shareOf(tallies, brands), allProjects: all[0]?.count ?? 0, years };
}
