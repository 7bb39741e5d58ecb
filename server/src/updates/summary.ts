import { sql, type Expression, type RawBuilder } from 'kysely';

/** The summary of an Update in `table`, in the words for this team where it has its own. */
export function summaryFor(table: string, teamId: string | Expression<string>): RawBuilder<string> {
  const update = sql.table(table);
  return sql`coalesce(
    (select summary from team_news where team_id = ${teamId}
      and project_id = ${update}.project_id and document_id = ${update}.document_id),
    ${update}.summary)`;
}
