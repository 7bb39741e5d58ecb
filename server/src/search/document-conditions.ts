import {
  asksDocuments,
  asksStanding,
  type DocumentFilters,
  type Opportunity,
} from '@leads/contract/search/document-filters';
import { specifiedStandings } from '@leads/contract/standing/standing';
import { parsePhrase, type Phrase } from '@leads/contract/text/phrase';
import { sql } from 'kysely';
import { allOf, oneOf, type Condition } from './conditions';
import { toTsquery } from './tsvector';
import { pairsRequiredBy } from './word-pairs';

/** Few projects have any, and those have an index of their own. */
export const hasDocuments: Condition = sql`document_count > 0`;
export const isIndexed: Condition = sql`documents.state in ('ready', 'partly_readable')`;
export const weAreSpecified: Condition = sql`our_standing in (${sql.join(specifiedStandings)})`;

/** Over `team_sections`. Our absence counts only from a section that was read whole. */
const opportunities: Record<Opportunity, Condition> = {
  specified: weAreSpecified,
  competitor: sql`is_readable and our_standing in ('not_named', 'rejected')
    and competitor_standing is not null`,
  unnamed: sql`is_readable and our_standing = 'not_named' and not names_anyone`,
};

/** The older 08710 is today's 08 71 00. Both start with the same five digits, which an index finds. */
function startsWithAny(column: string, prefixes: string[] | undefined): Condition | undefined {
  if (!prefixes?.length) return undefined;
  const number = sql`${sql.ref(column)} collate "C"`;
  // Without "coalesce", the planner expects the second test to leave almost nothing.
  const tests = prefixes.map(
    (prefix) => sql`${number} like ${`${prefix.slice(0, 5)}%`}
      and coalesce(rpad(replace(${number}, '.', ''), ${Math.max(6, prefix.length)}, '0')
        like ${`${prefix}%`}, false)`,
  );
  return sql.join(tests, sql` or `) as Condition;
}

/** Over `document_passages`. */
export function hasPhrase(phrase: Phrase): Condition {
  if (phrase.readings.length === 0) return sql`false`;
  const pairs = pairsRequiredBy(phrase);
  return allOf(
    pairs.length > 0 ? sql`pairs @> ${pairs}::smallint[]` : undefined,
    sql`document_passages.search @@ ${toTsquery(phrase)}::tsquery`,
  );
}

/** Over `document_passages`, joined to `documents`. */
export function passageCondition(phrase: string): Condition {
  return allOf(
    sql`document_passages.document_id = documents.id`,
    sql`document_passages.project_id = documents.project_id`,
    isIndexed,
    hasPhrase(parsePhrase(phrase)),
  );
}

/** Over `team_standings`: the chosen brands, in the `team_sections` row at hand. */
export function brandCondition({ brand = [], standing }: DocumentFilters): Condition {
  return allOf(
    sql`team_standings.team_id = team_sections.team_id`,
    sql`team_standings.project_id = team_sections.project_id`,
    sql`team_standings.section is not distinct from team_sections.section`,
    oneOf('brand_id', brand) ?? sql`false`,
    oneOf('standing', standing) ?? sql`standing not in ('not_named', 'unknown')`,
  );
}

/** Over `team_sections`: those of the team's sections that the filters ask for. */
export function sectionCondition(filters: DocumentFilters, teamId: string): Condition {
  const { section, brand, standing, opportunity } = filters;
  return allOf(
    sql`team_sections.team_id = ${teamId}`,
    startsWithAny('team_sections.section', section),
    opportunity && opportunities[opportunity],
    brand?.length
      ? sql`exists (select from team_standings where ${brandCondition(filters)})`
      : oneOf('our_standing', standing),
  );
}

/** Over `projects`. */
export function phraseCondition(phrase: string): Condition {
  return sql`${hasDocuments} and id in (
    select project_id from documents
    where exists (select from document_passages where ${passageCondition(phrase)}))`;
}

/** Over `projects`. Nothing if no filter asks about documents. */
export function documentCondition(filters: DocumentFilters, teamId: string): Condition | undefined {
  if (!asksDocuments(filters)) return undefined;
  const { phrase, section } = filters;
  const numbered = startsWithAny('number', section);
  return allOf(
    phrase ? phraseCondition(phrase) : undefined,
    asksStanding(filters)
      ? sql`id in (select project_id from team_sections where ${sectionCondition(filters, teamId)})`
      : numbered &&
          sql`${hasDocuments} and id in (select project_id from document_sections where ${numbered})`,
  );
}
