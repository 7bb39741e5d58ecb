import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { sql } from 'kysely';
import { importFile } from '../intake/import-file';
import { notify } from './activity';

/** Writes a file beside those that `loadRecords` imports. An array is the pages of a PDF. */
export async function saveFile({ context }, name, content) {
  const path = join(context.settings.dataDir, name);
  await writeFile(path, Array.isArray(content) ? await makePdf(content) : content);
  return path;
}

/** Imports an object of arrays, and lets all that follows from it happen. */
export async function loadRecords(server, records, options = {}) {
  const path = await saveFile(server, `${randomUUID()}.json`, JSON.stringify(records));
  const report = await importFile(server.operator, path, options);
  await notify(server);
  return report;
}

/** The rows, in any table, that match a regular expression. Each starts with its table's name. */
export async function rowsMatching({ db }, pattern) {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const selects = tables.map(
    ({ tablename }) => sql`select ${tablename}::text || ' ' || to_jsonb(t) as row
      from ${sql.table(tablename)} as t`,
  );
  const { rows } = await sql`select row from (${sql.join(selects, sql` union all `)}) as everything
    where row ~ ${pattern}`.execute(db);
  return rows.map(({ row }) => row);
}

export async function tablesMatching(server, pattern) {
  return [...new Set((await rowsMatching(server, pattern)).map((row) => row.split(' ')[0]))].sort();
}
