import type { TargetSummary } from '@leads/contract/catalogue/target';
import { asksDocuments, type DocumentFilters } from '@leads/contract/search/document-filters';
import type { Lead } from '@leads/contract/search/lead';
import { standingOrder, type StandingSummary } from '@leads/contract/standing/standing';
import { sql, type RawBuilder } from 'kysely';
import { prepared } from '../database/prepared';
import type { Db } from '../database/schema';
import { allOf, type Condition } from './conditions';
import { brandCondition, sectionCondition, weAreSpecified } from './document-conditions';
import type { Standpoint } from './matching';
import { earliestCurrentDate } from './today';

function rankOf(column: string): RawBuilder<number> {
  return sql`array_position(${standingOrder}::text[], ${sql.ref(column)})`;
}

/**
 * For each project, the section that matters most of those that match: `columns` of both, with its
 * `deadline` and whether it `is_over`. One who is specified can go on selling until the bid.
 */
export function leadingSections(
  columns: RawBuilder<unknown>,
  where: Condition,
  now: Date,
): RawBuilder<unknown> {
  const today = earliestCurrentDate(now);
  // "offset 0" keeps the planner from reading every project to find a team's few thousand.
  return sql`(
    select distinct on (project_id) ${columns}, deadline, is_over
    from team_sections,
      lateral (select * from projects where id = project_id offset 0) as projects,
      lateral (select case when ${weAreSpecified} and (is_closed or closes_on < ${today})
        then bid_date else coalesce(closes_on, bid_date) end as deadline) as due,
      lateral (select (stage not in ('planning', 'design', 'bidding') or deadline < ${today}
        or (is_closed and not ${weAreSpecified})) is true as is_over) as state
    where ${where}
    order by project_id, our_standing = 'unknown' and competitor_standing is null, is_over, deadline,
      ${rankOf('our_standing')}, ${rankOf('competitor_standing')}, section)`;
}

export async function findStandings(
  db: Db,
  projectIds: string[],
  filters: DocumentFilters,
  { teamId, now }: Standpoint,
): Promise<Map<string, StandingSummary>> {
  if (projectIds.length === 0) return new Map();
  const where = allOf(sectionCondition(filters, teamId), sql`project_id = any(${projectIds})`);
  // A brand that was asked for is shown in place of the best of its side.
  const placed = (relation: string, side: string): RawBuilder<unknown> => {
    const [brand, standing] = [sql.ref(`${side}_brand`), sql.ref(`${side}_standing`)];
    return sql`coalesce(
      (select json_build_object('brand', name, 'standing', standing)
        from team_standings join brands on brands.id = brand_id
        where relation = ${relation} and ${brandCondition(filters)}
        order by ${rankOf('standing')}, name limit 1),
      case when ${brand} is not null
        then json_build_object('brand', ${brand}, 'standing', ${standing}) end)`;
  };
  const { rows } = await sql<StandingSummary & { projectId: string }>`
    select project_id, section, closes_on, had_closed, is_closed,
      ${placed('ours', 'our')} as ours, ${placed('competitor', 'competitor')} as competitor
    from ${leadingSections(sql`team_sections.*`, where, now)} as team_sections
    ${asksDocuments(filters) ? sql`` : prepared}`.execute(db);
  return new Map(rows.map(({ projectId, ...summary }) => [projectId, summary]));
}

export function toLead(record: TargetSummary, standings: Map<string, StandingSummary>): Lead {
  return record.kind === 'project' ? { ...record, standing: standings.get(record.id) } : record;
}

/** Gives each project the team's standing in it, in a section that matches `filters`. */
export async function withStandings(
  db: Db,
  records: TargetSummary[],
  standpoint: Standpoint,
  filters: DocumentFilters = {},
): Promise<Lead[]> {
  const projectIds = records.flatMap(({ kind, id }) => (kind === 'project' ? id : []));
  const standings = await findStandings(db, projectIds, filters, standpoint);
  return records.map((record) => toLead(record, standings));
}
