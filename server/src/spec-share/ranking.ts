import { id as recordId } from '@leads/contract/api/fields';
import type { RouteReply } from '@leads/contract/api/route';
import type { RankedFirm, Ranking, specShareRoutes } from '@leads/contract/spec-share/routes';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { listBrands } from '../brands/brands';
import { decodeCursor, toPage } from '../database/cursor';
import type { Db } from '../database/schema';
import { countedProjects, namings, rolesOf } from './counted';

type Reply = RouteReply<typeof specShareRoutes.ranking>;
type Row = Omit<RankedFirm, 'leader'> & { projectIds: string[]; position: unknown };

const PAGE_SIZE = 25;

/** In billionths, since a cursor must hold it exactly. */
const share = sql`(named * 1000000000 / projects)`;

/** Ascending. Of two equal shares, the one that rests on more projects comes first. */
const sortKeys: Record<Ranking['order'], RawBuilder<unknown>> = {
  missed: sql`named - projects, ${share}, id`,
  lowest: sql`${share}, -projects, id`,
  highest: sql`-${share}, -projects, id`,
};

async function findLeaders(
  db: Db,
  teamId: string,
  firms: Row[],
): Promise<Map<string, RankedFirm['leader']>> {
  const brands = await listBrands(db, [teamId]);
  const competitorIds = brands.flatMap(({ id, relation }) => (relation === 'ours' ? [] : id));
  const companyIds = firms.flatMap(({ id, projectIds }) => projectIds.map(() => id));
  const projectIds = firms.flatMap((firm) => firm.projectIds);
  const { rows } = await sql<NonNullable<RankedFirm['leader']> & { companyId: string }>`
    with job (company_id, project_id) as (
      select * from unnest(${companyIds}::text[], ${projectIds}::text[]))
    select distinct on (company_id) tally.*, name as brand
    from (
      select company_id, brand_id, count(*) as named,
        count(*) filter (where is_basis) as basis_of_design
      from job join (${namings(competitorIds, 'job')}) as naming using (project_id)
      group by company_id, brand_id) as tally
      join brands on brands.id = brand_id
    order by company_id, named desc, basis_of_design desc, name collate "C"`.execute(db);
  return new Map(rows.map(({ companyId, ...leader }) => [companyId, leader]));
}

export async function rankFirms(
  db: Db,
  teamId: string,
  { type, region, order, cursor }: Ranking & { cursor?: string },
): Promise<Reply> {
  const keys = sortKeys[order];
  const isInRegion = region ? sql`region = ${region}` : sql`true`;
  const after = cursor && decodeCursor(cursor, z.tuple([z.int(), z.int(), recordId]));
  const isAfter = after ? sql`(${keys}) > (${sql.join(after)})` : sql`true`;
  // "offset 0" keeps the planner from reading the whole catalogue to find a few thousand rows.
  const { rows } = await sql<Pick<Reply, 'total' | 'regions'> & { page: Row[] }>`
    with tally as (
      select company_id, array_agg(project_id::text) as project_ids, count(*) as projects,
        count(*) filter (where is_named) as named, count(*) filter (where is_basis) as basis
      from (${countedProjects(teamId)}) as counted,
        lateral (select distinct company_id from participations
          where project_id = counted.project_id and role = any(${rolesOf(type)})) as firm
      group by company_id),
    firms as (
      select * from tally,
        lateral (select id, name, type, town, region from companies
          where id = company_id offset 0) as company
      where type = ${type}),
    page as (
      select * from firms where ${isInRegion} and ${isAfter} order by ${keys} limit ${PAGE_SIZE + 1})
    select (select count(*) from firms where ${isInRegion}) as total,
      array(select distinct region from firms where region is not null order by region) as regions,
      to_json(array(
        select json_build_object('id', id, 'name', name, 'town', town, 'region', region,
          'projects', projects, 'ours', json_build_object('named', named, 'basisOfDesign', basis),
          'projectIds', project_ids, 'position', json_build_array(${keys}))
        from page order by ${keys})) as page`.execute(db);
  const { total = 0, regions = [], page = [] } = rows[0] ?? {};
  const { items, nextCursor } = toPage(page, PAGE_SIZE, ({ position }) => position);
  const leaders = await findLeaders(db, teamId, items);
  return {
    items: items.map(({ projectIds, position, ...firm }) => ({
      ...firm,
      leader: leaders.get(firm.id) ?? null,
    })),
    nextCursor,
    total,
    regions,
  };
}
