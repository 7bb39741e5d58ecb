import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import { documentFilters } from '@leads/contract/search/document-filters';
import { sql, type RawBuilder } from 'kysely';
import { targetTables } from '../catalogue/targets';
import type { Db } from '../database/schema';
import { allOf, type Condition } from '../search/conditions';
import { conditionsOf, type Alert } from './alerts';
import { FILTERED_COLUMNS } from './changes';
import type { Outline } from './shortlist';

/** A queue of changes. Its batch is in the table `changes_in_hand` while the alerts are matched. */
export interface Queue {
  table: string;
  /** Over `saved_searches` and `users`: the alerts that the batch may concern. */
  concerns: Condition;
  /** Readies the batch for `matches`, and resolves to the records in it. */
  prepare(db: Db): Promise<Partial<Record<TargetType, Outline[]>>>;
  /** Selects `target_id`, `import_id` and `is_news` of what the alert is to remember. */
  matches(alert: Alert, now: Date): RawBuilder<unknown>;
}

const changesOf = (kind: TargetType): RawBuilder<unknown> => sql`(
  select *, lag(id, 1, 0::bigint) over (partition by target_id order by id) as previous_id
  from changes_in_hand where target_type = ${sql.lit(kind)}) as changes`;

/**
 * For each change, the record as it was and as it is now, under the columns that a search reads.
 * Only new companies are noted as changes, so they have no earlier version.
 */
const versions = {
  project: sql`
    select id as change_id, previous_id, import_id, false as is_current, target_id as id,
      ${FILTERED_COLUMNS}
    from ${changesOf('project')} where search is not null
    union all
    select changes.id, previous_id, import_id, true, latest.*
    from ${changesOf('project')}, lateral (
      select id, ${FILTERED_COLUMNS} from projects where id = target_id limit 1) as latest`,
  company: sql`
    select changes.id as change_id, previous_id, import_id, true as is_current, companies.*
    from ${changesOf('company')} join companies on companies.id = target_id`,
};

/** With these indexes an alert reads little more than what it finds, however large the catalogue. */
async function tabulateVersions(db: Db, kind: TargetType): Promise<Outline[]> {
  const table = sql.table(`${kind}_versions`);
  await sql`create temporary table ${table} on commit drop as
    ${versions[kind]} order by region, lat`.execute(db);
  for (const index of ['(region)', '(lat, lon)', 'using gin (search)']) {
    await sql`create index on ${table} ${sql.raw(index)}`.execute(db);
  }
  await sql`analyze ${table}`.execute(db);
  const kinds = kind === 'project' ? sql`, stage, building_type` : sql``;
  return (await sql<Outline>`select region, lat, lon ${kinds} from ${table}`.execute(db)).rows;
}

export const catalogueChanges: Queue = {
  table: 'catalogue_changes',
  concerns: sql`true`,
  async prepare(db) {
    const kinds = sql<{
      kind: TargetType;
    }>`select distinct target_type as kind from changes_in_hand`;
    const outlines: Partial<Record<TargetType, Outline[]>> = {};
    for (const { kind } of (await kinds.execute(db)).rows) {
      outlines[kind] = await tabulateVersions(db, kind);
    }
    return outlines;
  },
  matches(alert, now) {
    const { record, documents } = conditionsOf(alert, now);
    const { kind } = alert.definition;
    const baseline = alert.alertsAfterChange;
    // A record's first change since the baseline, if just one of its two versions matches.
    return sql`
      select id, import_id, bool_or(is_current)
      from ${sql.table(`${kind}_versions`)} as ${sql.table(targetTables[kind])}
      where ${allOf(
        sql`previous_id <= ${baseline} and change_id > ${baseline}`,
        record,
        documents && sql`id in (select id from projects where ${documents})`,
      )}
      group by id, import_id having count(*) = 1`;
  },
};

/** A silent change must not take into the baseline a match whose news is still on its way. */
function awaitsNews({ definition }: Alert): Condition {
  return sql`project_id in (select project_id from stale_projects where not silent)
    or project_id in (select project_id from document_changes where not silent)
    or project_id in (select target_id from catalogue_changes where target_type = 'project')
    or ${Boolean(definition.filters.phrase)}
      and exists (select from documents where project_id = changed.project_id and awaits_ocr)`;
}

export const documentChanges: Queue = {
  table: 'document_changes',
  concerns: allOf(
    sql`definition -> 'filters' ?| ${documentFilters.keyof().options}::text[]`,
    sql`team_id in (select team_id from changes_in_hand)
      or exists (select from changes_in_hand where team_id is null)`,
  ),
  async prepare(db) {
    await sql`analyze changes_in_hand`.execute(db);
    const { rows } = await sql<Outline>`
      select region, lat, lon, stage, building_type from projects
      where id in (select project_id from changes_in_hand)`.execute(db);
    return { project: rows };
  },
  matches(alert, now) {
    const { record, documents = sql`false` } = conditionsOf(alert, now);
    return sql`
      select project_id, null, is_news from (
        select project_id, bool_or(not silent) as is_news from changes_in_hand
        where team_id is null or team_id = ${alert.teamId} group by project_id
      ) as changed
      where (is_news or not (${awaitsNews(alert)})) and exists (
        select from projects where id = changed.project_id and ${allOf(record, documents)})`;
  },
};
