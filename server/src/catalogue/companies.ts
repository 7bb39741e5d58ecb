import { id as recordId, instant } from '@leads/contract/api/fields';
import type { RouteReply } from '@leads/contract/api/route';
import type { CompanyProfile } from '@leads/contract/catalogue/records';
import type { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { activeStages, specifier, type Role } from '@leads/contract/catalogue/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { commonestMakers } from '../brands/suggestions';
import { decodeCursor, toPage } from '../database/cursor';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { findStandings } from '../search/leading-sections';
import type { Standpoint } from '../search/matching';
import { isAnyProjectOf, selectProjects, whereabouts } from './summaries';

const PREFERRED_TYPES = 4;
/** A manual names hundreds of makers, and a firm's habits change, so only its latest are read. */
const SAMPLED_PROJECTS = 20;
const PAGE_SIZE = 25;

function involves(companyId: string): RawBuilder<boolean> {
  return sql`projects.id in (select project_id from participations where company_id = ${companyId})`;
}

interface Tally {
  buildingType: string | null;
  currency: string;
  count: number;
  active: number;
  completed: number;
  valued: number;
  valueSum: number;
}

function tallyProjects(db: Db, companyId: string): Promise<Tally[]> {
  const midpoint = sql`(coalesce(value_min, value_max) + coalesce(value_max, value_min)) / 2`;
  return db
    .selectFrom('projects')
    .select([
      'buildingType',
      'currency',
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where stage = any(${activeStages}))`.as('active'),
      sql<number>`count(*) filter (where stage = 'completed')`.as('completed'),
      sql<number>`count(${midpoint})`.as('valued'),
      sql<number>`coalesce(sum(${midpoint}), 0)`.as('valueSum'),
    ])
    .where(isAnyProjectOf(companyId))
    .where('stage', '!=', 'cancelled')
    .groupBy(['buildingType', 'currency'])
    .orderBy('buildingType')
    .execute();
}

function sum(tallies: Tally[], field: Exclude<keyof Tally, 'buildingType' | 'currency'>): number {
  return tallies.reduce((total, tally) => total + tally[field], 0);
}

function commonestTypes(tallies: Tally[]): CompanyProfile['preferredBuildingTypes'] {
  const countOf = (type: string): number =>
    sum(
      tallies.filter(({ buildingType }) => buildingType === type),
      'count',
    );
  const types = [...new Set(tallies.flatMap(({ buildingType }) => buildingType ?? []))];
  return {
    values: types.toSorted((a, b) => countOf(b) - countOf(a)).slice(0, PREFERRED_TYPES),
    basedOnProjects: sum(
      tallies.filter(({ buildingType }) => buildingType !== null),
      'count',
    ),
  };
}

function averageValues(tallies: Tally[]): CompanyProfile['averageProjectValues'] {
  const valued = tallies.filter((tally) => tally.valued > 0);
  return [...new Set(valued.map(({ currency }) => currency))].sort().map((currency) => {
    const inCurrency = valued.filter((tally) => tally.currency === currency);
    const basedOnProjects = sum(inCurrency, 'valued');
    return {
      currency,
      basedOnProjects,
      amount: Math.round(sum(inCurrency, 'valueSum') / basedOnProjects),
    };
  });
}

/** A firm that only bids or builds has specified nothing. */
async function specifiedBefore(
  db: Db,
  companyId: string,
): Promise<CompanyProfile['specifiedProducts']> {
  // "offset 0" has the planner sort first, and look for mentions only until it has enough.
  const { rows } = await sql<{ projectId: string }>`
    select project_id from (
      select project_id from documents
      where project_id in (select project_id from participations
        where company_id = ${companyId} and role = any(${specifier.options}))
      group by project_id order by max(issued_at) desc, project_id offset 0) as latest
    where exists (select from document_mentions where project_id = latest.project_id offset 0)
    limit ${SAMPLED_PROJECTS}`.execute(db);
  const ids = rows.map(({ projectId }) => projectId);
  const makers = ids.length > 0 ? await commonestMakers(db, sql`project_id = any(${ids})`) : [];
  return { values: makers.map(({ name }) => name), basedOnProjects: ids.length };
}

export async function findCompany(db: Db, id: string): Promise<CompanyProfile> {
  const [row, contacts, tallies, specified] = await Promise.all([
    db
      .selectFrom('companies')
      .select(['id', 'name', 'type', ...whereabouts, 'updatedAt'])
      .select(['website', 'phone', 'preferredBuildingTypes', 'specifiedProducts'])
      .select(['avgProjectValue', 'avgProjectCurrency'])
      .where('id', '=', id)
      .executeTakeFirst(),
    db.selectFrom('contacts').selectAll().where('companyId', '=', id).orderBy('name').execute(),
    tallyProjects(db, id),
    specifiedBefore(db, id),
  ]);
  const {
    avgProjectValue: amount,
    avgProjectCurrency: currency,
    ...company
  } = found(row, 'company');
  const given = { basedOnProjects: null };
  return {
    ...company,
    kind: 'company',
    contacts,
    activeProjectCount: sum(tallies, 'active'),
    pastProjectCount: sum(tallies, 'completed'),
    preferredBuildingTypes: company.preferredBuildingTypes?.length
      ? { values: company.preferredBuildingTypes, ...given }
      : commonestTypes(tallies),
    specifiedProducts: company.specifiedProducts?.length
      ? { values: company.specifiedProducts, ...given }
      : specified,
    averageProjectValues:
      amount === null
        ? averageValues(tallies)
        : [{ amount, currency: currency ?? 'USD', ...given }],
  };
}

export async function listCompanyProjects(
  db: Db,
  companyId: string,
  standpoint: Standpoint,
  { state, cursor }: { state: 'active' | 'past'; cursor?: string },
): Promise<RouteReply<typeof catalogueRoutes.companyProjects>> {
  const roles = sql<Role[]>`array(
    select role from participations where project_id = projects.id and company_id = ${companyId})`;
  let query = selectProjects(db)
    .select(roles.as('roles'))
    .where(involves(companyId))
    .where('stage', 'in', state === 'active' ? activeStages : ['completed'])
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const after = decodeCursor(cursor, z.tuple([instant, recordId]));
    query = query.where(sql<boolean>`(updated_at, id) < (${sql.join(after)})`);
  }
  const page = toPage(await query.execute(), PAGE_SIZE, ({ updatedAt, id }) => [updatedAt, id]);
  const ids = page.items.map(({ id }) => id);
  const standings = await findStandings(db, ids, {}, standpoint);
  return {
    ...page,
    items: page.items.map((item) => ({ ...item, standing: standings.get(item.id) })),
  };
}
