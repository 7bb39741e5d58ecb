import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import { parseKeywords } from '@leads/contract/search/keywords';
import type { SearchFilters } from '@leads/contract/search/request';
import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';
import { within } from './geography';
import { toTsquery } from './tsvector';

/** SQL over the columns of `projects` or `companies`, which go by those names. */
export type Condition = RawBuilder<boolean>;

export function allOf(...conditions: (Condition | undefined)[]): Condition {
  const given = conditions.filter((condition) => condition !== undefined);
  return given.length > 0 ? sql`(${sql.join(given, sql`) and (`)})` : sql`true`;
}

/** The same test, for which the planner uses no index. */
export function rowByRow(condition: Condition | undefined): Condition | undefined {
  return condition && sql`(${condition}) is true`;
}

export function oneOf(column: string, values: string[] | undefined): Condition | undefined {
  if (!values?.length) return undefined;
  // With a plain equality, an index that starts with the column also gives the order.
  return sql`${sql.ref(column)} in (${sql.join(values)})`;
}

/** Nothing for a blank query. One with no letters or digits matches nothing. */
export function keywordCondition(query: string, completions?: string[]): Condition | undefined {
  if (query.trim() === '') return undefined;
  const { required, excluded } = parseKeywords(query);
  const terms = [
    ...required.map((phrase) => toTsquery(phrase, completions)),
    ...excluded.map((phrase) => `!${toTsquery(phrase)}`),
  ];
  return terms.length > 0 ? sql`search @@ ${terms.join(' & ')}::tsquery` : sql`false`;
}

export function titleCondition(kind: TargetType, query: string): Condition {
  const column = sql.ref(kind === 'project' ? 'title' : 'name');
  const words = query.match(/[^\s"“”]+/g) ?? [];
  return allOf(
    ...words.map((word) =>
      /^-./.test(word)
        ? sql<boolean>`${column} not ilike ${containing(word.slice(1))}`
        : sql<boolean>`${column} ilike ${containing(word)}`,
    ),
  );
}

/** A LIKE pattern in which the user's own % and _ stay text. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function valueCondition(value: NonNullable<SearchFilters['value']>): Condition {
  const { currency, min, max, includeUnknown } = value;
  const isUnknown = sql`coalesce(value_max, value_min) is null`;
  const overlaps = allOf(
    sql`currency = ${currency} and not ${isUnknown}`,
    min === undefined ? undefined : sql`value_max is null or value_max >= ${min}`,
    max === undefined ? undefined : sql`value_min is null or value_min <= ${max}`,
  );
  return includeUnknown ? sql`(${overlaps}) or ${isUnknown}` : overlaps;
}

function projectConditions(filters: SearchFilters): (Condition | undefined)[] {
  const { stage, buildingType, value, bidFrom, bidTo } = filters;
  return [
    oneOf('stage', stage),
    oneOf('building_type', buildingType),
    value && valueCondition(value),
    bidFrom ? sql`bid_date >= ${bidFrom}` : undefined,
    bidTo ? sql`bid_date <= ${bidTo}` : undefined,
  ];
}

function companyConditions({
  companyType,
  buildingType,
}: SearchFilters): (Condition | undefined)[] {
  // "offset 0" has each firm's own projects read, and not every project of the type.
  const buildsType: Condition = sql`preferred_building_types && ${buildingType}::text[] or exists (
    select from participations,
      lateral (select building_type from projects where id = project_id offset 0) as project
    where company_id = companies.id and building_type = any(${buildingType}) offset 0)`;
  return [oneOf('type', companyType), buildingType?.length ? buildsType : undefined];
}

/** The filters on a record's own fields. */
export function recordCondition(kind: TargetType, filters: SearchFilters, now: Date): Condition {
  const { region, updatedWithinDays: days, near, radiusMeters } = filters;
  return allOf(
    ...(kind === 'project' ? projectConditions(filters) : companyConditions(filters)),
    oneOf('region', region),
    days ? sql`updated_at >= ${subHours(now, days * 24)}` : undefined,
    near && radiusMeters ? within(near, radiusMeters) : undefined,
  );
}
