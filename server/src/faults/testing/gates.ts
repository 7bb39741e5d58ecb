import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { until } from './until';

/** Rows in the middle of a transaction, after earlier ones of the same work have committed. */
const places = {
  import: `projects for each row when (new.title = 'Job 700')`,
  indexing: 'document_pages for each row when (new.page = 60)',
  note: 'notes for each row',
};

/**
 * A closed gate holds the server inside a write, so that a fault strikes at a known point.
 * The signals are files in `folder`, since nobody else can query an embedded database.
 */
export async function installGates(db, { folder, knownToPostgresAs }) {
  await sql
    .raw(
      `create function gate() returns trigger language plpgsql as $$
      declare path text := '${knownToPostgresAs}/' || tg_name;
      begin
        if pg_stat_file(path || '.closed', true) is null then return new; end if;
        execute format('copy (select where false) to %L', path || '.reached');
        while not pg_stat_file(path || '.closed', true) is null loop perform pg_sleep(0.05); end loop;
        return new;
      end $$`,
    )
    .execute(db);
  for (const [name, place] of Object.entries(places)) {
    await sql
      .raw(`create trigger ${name} before insert on ${place} execute function gate()`)
      .execute(db);
  }

  return function closeGate(name) {
    const [closed, reached] = ['closed', 'reached'].map((end) => join(folder, `${name}.${end}`));
    rmSync(reached, { force: true });
    writeFileSync(closed, '');
    return { reached: () => until(() => existsSync(reached)), open: () => rmSync(closed) };
  };
}
