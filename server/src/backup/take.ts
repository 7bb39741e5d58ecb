import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sql, type RawBuilder } from 'kysely';
import { version } from '../../../package.json';
import type { Context } from '../context';
import { appliedMigrations } from '../database/migrate';
import type { Db } from '../database/schema';
import type { FileStore } from '../files/file-store';
import { entryOf, observed, writeArchive, type AddEntry } from './archive';
import { columnNames, listTables, readSequences, type Table } from './catalog';
import { FORMAT, MANIFEST, SUMMARY, type Manifest, type Summary } from './format';
import { withSnapshot } from './snapshot';

const ROWS_PER_FETCH = 250;
const CHARACTERS_PER_BATCH = 2 ** 21;

/** `query` selects one JSON text per row, as `line`. */
async function* linesOf(db: Db, query: RawBuilder<unknown>): AsyncGenerator<string> {
  await sql`declare lines no scroll cursor for ${query}`.execute(db);
  for (let isFull = true; isFull;) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_PER_FETCH)} lines`.execute(
      db,
    );
    yield* rows.map(({ line }) => line);
    isFull = rows.length === ROWS_PER_FETCH;
  }
  await sql`close lines`.execute(db);
}

/** A tar entry must state its size first, so rows go in batches. Resolves to their number. */
async function addBatches(
  add: AddEntry,
  folder: string,
  lines: AsyncIterable<string>,
): Promise<number> {
  let batch: string[] = [];
  let characters = 0;
  let count = 0;
  async function flush(): Promise<void> {
    const packed = await promisify(gzip)(`[${batch.join(',\n')}]`, { level: 1 });
    await add(entryOf(`${folder}/${count + 1}.json.gz`, packed));
    count += batch.length;
    [batch, characters] = [[], 0];
  }
  for await (const line of lines) {
    batch.push(line);
    if ((characters += line.length) >= CHARACTERS_PER_BATCH) await flush();
  }
  if (batch.length > 0) await flush();
  return count;
}

function rowsOf({ name, columns }: Table): RawBuilder<unknown> {
  const values = columns.map((column) => sql`${sql.id(column.name)}::text`);
  return sql`select to_json(array[${sql.join(values)}])::text as line from ${sql.id(name)}`;
}

const unfinishedJobs = sql`
  select json_build_object('name', name, 'payload', data, 'dueAt', start_after)::text as line
  from pgboss.job where state < 'completed' and not starts_with(name, '__pgboss')
  order by created_on`;

async function addDatabase(add: AddEntry, db: Db, takenAt: Date) {
  const tables = await listTables(db);
  const manifest: Manifest = {
    product: 'leads',
    format: FORMAT,
    release: version,
    takenAt: takenAt.toISOString(),
    migrations: await appliedMigrations(db),
    tables: columnNames(tables),
    sequences: await readSequences(db),
  };
  await add(entryOf(MANIFEST, JSON.stringify(manifest)));

  const rows: Summary['rows'] = {};
  for (const table of tables)
    rows[table.name] = await addBatches(add, `tables/${table.name}`, linesOf(db, rowsOf(table)));
  const jobs = await addBatches(add, 'jobs', linesOf(db, unfinishedJobs));
  const documents = await db.selectFrom('documents').select(['id', 'hash']).execute();
  return { rows, jobs, documents };
}

/** Resolves to the hashes of the files that were intact. */
async function addFiles(add: AddEntry, files: FileStore): Promise<Set<string>> {
  const intact = new Set<string>();
  for await (const { hash, sizeBytes } of files.list()) {
    const content = await files.read(hash).catch(async (error: unknown) => {
      // Unless it was cleared away since it was listed.
      if (await files.find(hash)) throw error;
    });
    if (!content) continue;
    const digest = createHash('sha256');
    const checked = observed(content, (chunk) => digest.update(chunk));
    await add({ name: `files/${hash}`, size: sizeBytes, content: checked }).finally(() =>
      content.destroy(),
    );
    if (digest.digest('hex') === hash) intact.add(hash);
  }
  return intact;
}

/** A file is stored before any row names it, so listing them after the snapshot misses none. */
export function takeBackup(context: Context): Readable {
  return writeArchive(async (add) => {
    const takenAt = context.clock.now();
    const { documents, ...counts } = await withSnapshot(context, (db) =>
      addDatabase(add, db, takenAt),
    );
    const intact = await addFiles(add, context.files);
    const summary: Summary = {
      ...counts,
      files: intact.size,
      documentsWithoutFile: documents.flatMap(({ id, hash }) => (intact.has(hash) ? [] : id)),
    };
    await add(entryOf(SUMMARY, JSON.stringify(summary)));
  });
}
