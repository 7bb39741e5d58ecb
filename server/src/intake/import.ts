import type { ImportReport } from '@leads/contract/intake/operator-routes';
import { sql } from 'kysely';
import { ValidationError } from 'yup';
import type { Context } from '../context';
import { notifyJob } from '../notifications/notify-job';
import { Refusal } from '../refusal';
import { tableNames, type Bundle } from './bundle';
import { shapes, type RecordOf, type TableName } from './records';
import { writers, type Turn } from './writers';

const BATCH_RECORDS = 500;

/** `seen` holds the ids so far, so that a second record cannot overwrite the first unnoticed. */
async function load<Table extends TableName>(
  table: Table,
  given: unknown,
  turn: Turn,
  seen: Map<string, string>,
): Promise<void> {
  try {
    const record = shapes[table].required().validateSync(given, { strict: true });
    if ('id' in record && record.id) {
      const [earlier, contents] = [seen.get(record.id), JSON.stringify(record)];
      if (earlier === contents) return;
      if (earlier) throw new Refusal('conflict', `An earlier record has the id ${record.id}`);
      seen.set(record.id, contents);
    }
    await writers[table](turn, record as RecordOf<Table>);
  } catch (error) {
    if (!(error instanceof ValidationError || error instanceof Refusal)) throw error;
    const column = (error instanceof ValidationError && error.path) || undefined;
    turn.report.rejected.push({ table, row: turn.row, column, message: error.message });
  }
}

/** Each batch commits with its Updates. Followers are told when the whole import has ended. */
export async function importBundle(
  context: Context,
  { importId, bundle, files }: Pick<Turn, 'importId' | 'files'> & { bundle: Bundle },
): Promise<ImportReport> {
  const { db, clock } = context;
  const projects = { created: 0, updated: 0, unchanged: 0 };
  const report: ImportReport = { projects, documents: [], rejected: [], warnings: [] };
  const started = { startedAt: clock.now(), finishedAt: null };
  await db
    .insertInto('imports')
    .values({ id: importId, ...started })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(started))
    .execute();

  for (const table of tableNames) {
    const records = bundle[table] ?? [];
    const seen = new Map<string, string>();
    for (let from = 0; from < records.length; from += BATCH_RECORDS) {
      await context.transaction(async (tx) => {
        // Two imports take turns by the batch, or both could create one record.
        await sql`select pg_advisory_xact_lock(hashtext('intake'))`.execute(tx.db);
        const now = clock.now();
        for (const [offset, record] of records.slice(from, from + BATCH_RECORDS).entries()) {
          const row = from + offset + 1;
          const warn = (message: string): void =>
            void report.warnings.push({ table, row, message });
          await load(table, record, { tx, importId, now, row, report, files, warn }, seen);
        }
      });
    }
  }

  await context.transaction(async (tx) => {
    await tx.db
      .updateTable('imports')
      .set({ finishedAt: clock.now() })
      .where('id', '=', importId)
      .execute();
    await tx.enqueue(notifyJob, {});
  });
  return report;
}
