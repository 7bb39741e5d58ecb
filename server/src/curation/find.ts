import type { RouteReply } from '@leads/contract/api/route';
import { FOUND_AT_MOST } from '@leads/contract/curation/operator-routes';
import type {
  curationOperatorRoutes,
  Findable,
  Finding,
} from '@leads/contract/curation/operator-routes';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, keywordCondition, type Condition } from '../search/conditions';

function holds(query: string, ...columns: string[]): Condition {
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  return sql`strpos(lower(${text}), lower(${query})) > 0`;
}

const isListedAs = (query: string): Condition =>
  sql`id = ${query} or ${allOf(keywordCondition(query))}`;

// An address may be a street alone, or already end in its town and region.
const place = sql`
  case when strpos(lower(address), lower(', ' || town || ',')) > 0 then address
  else nullif(concat_ws(', ', nullif(address, ''), town, region), '') end`;

const lookUps: Record<Findable, (query: string) => RawBuilder<unknown>> = {
  project: (query) => sql`
    select id, title as name,
      concat_ws(', ', stage, ${place}, source) as detail
    from projects left join project_listings on project_id = id where ${isListedAs(query)}`,
  company: (query) => sql`
    select id, name, concat_ws(', ', type, ${place}) as detail
    from companies where ${isListedAs(query)}`,
  document: (query) => sql`
    select documents.id, documents.title as name,
      concat_ws(', ', type, issued_at, projects.title) as detail
    from documents join projects on projects.id = project_id
    where ${holds(query, 'projectId', 'documents.id', 'documents.title', 'projects.title')}`,
  contact: (query) => sql`
    select contacts.id, contacts.name,
      concat_ws(', ', email, contacts.phone, companies.name) as detail
    from contacts join companies on companies.id = company_id
    where ${holds(query, 'contacts.id', 'contacts.name', 'email', 'contacts.phone', 'companies.name')}`,
  user: (query) => sql`
    select users.id, display_name as name,
      concat_ws(', ', email, case when is_admin then 'admin' end, teams.name) as detail
    from users join teams on teams.id = team_id
    where ${holds(query, 'users.id', 'displayName', 'email', 'teams.name')}`,
  withdrawn: (query) => sql`
    select id, name, concat_ws(', ', kind, (retired_at at time zone 'UTC')::date) as detail
    from retirements
    where survivor_id is null and kind <> 'contact' and ${holds(query, 'id', 'name')}`,
};

export async function find(
  db: Db,
  { kind, query }: { kind: Findable; query: string },
): Promise<RouteReply<typeof curationOperatorRoutes.find>> {
  const { rows } = await sql<Finding>`
    select * from (${lookUps[kind](query)}) as found
    order by name collate "C", id limit ${FOUND_AT_MOST + 1}`.execute(db);
  return { items: rows.slice(0, FOUND_AT_MOST), hasMore: rows.length > FOUND_AT_MOST };
}
