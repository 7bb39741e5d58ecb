import { sql } from 'kysely';
import type { Db, Tables } from '../../database/schema';
import { quote } from '../bad-record';
import type { Batch, Item } from '../batches';
import type { TableName } from '../records';
import { insertAll, isAmong } from './bulk';
import { lockIntake, type Turn } from './turn';

const keyIn = ({ importId }: Turn, table: TableName, key: string): string =>
  `${importId}:${table}:${key}`;

/** Deleting keys gives no disk back. Truncating does, but waits for a running backup. */
const TRUNCATE_FROM_BYTES = 2 ** 20;

/** Call in the transaction that ends the import, before it locks any row. */
export async function forgetKeys(db: Db, importId: string): Promise<void> {
  await sql`select ${lockIntake}`.execute(db);
  const { rows } = await sql`select
    where pg_total_relation_size('import_keys') > ${TRUNCATE_FROM_BYTES}
      and not exists (select from imports where finished_at is null and id <> ${importId})`.execute(
    db,
  );
  if (rows.length > 0) await sql`truncate import_keys`.execute(db);
  else await db.deleteFrom('importKeys').where('key', '^@', `${importId}:`).execute();
}

async function findMet(
  { tx }: Turn,
  keys: string[],
): Promise<Map<string, { row: number; fingerprint: string }>> {
  const rows = await tx.db
    .selectFrom('importKeys')
    .select(['key', 'row', 'fingerprint'])
    .where(isAmong('key', keys))
    .execute();
  return new Map(rows.map(({ key, ...first }) => [key, first]));
}

/** The first record with a key wins, so that none is overwritten unnoticed. */
export async function keepFirstOfEachKey<Table extends TableName>(
  turn: Turn,
  { table, items }: Batch<Table>,
): Promise<Item<Table>[]> {
  const met = await findMet(
    turn,
    items.flatMap(({ key }) => (key ? keyIn(turn, table, key) : [])),
  );
  const added: Tables['importKeys'][] = [];
  const kept = items.filter(({ key: own, row, fingerprint }) => {
    if (!own) return true;
    const key = keyIn(turn, table, own);
    const first = met.get(key);
    if (!first) {
      met.set(key, { row, fingerprint });
      added.push({ key, row, fingerprint });
    } else if (first.fingerprint === fingerprint) {
      turn.warn(row, `It repeats row ${first.row}`);
    } else {
      turn.reject(row, `Row ${first.row} has the same id or key but other contents, and was kept`);
    }
    return !first;
  });
  await insertAll(turn.tx.db, 'importKeys', added);
  return kept;
}

const nouns = { projects: 'project', companies: 'company', contacts: 'contact' };

/** Rejects the items whose `field` names a record that does not exist, and gives the others. */
export async function keepResolved<
  Field extends string,
  Referrer extends { row: number; draft: { [Name in Field]?: string | null } },
>(turn: Turn, items: Referrer[], field: Field, table: keyof typeof nouns): Promise<Referrer[]> {
  const ids = items.flatMap(({ draft }): string | never[] => draft[field] ?? []);
  if (ids.length === 0) return items;
  const stored = await turn.tx.db
    .selectFrom(table)
    .select('id')
    .where(isAmong('id', ids))
    .execute();
  const existing = new Set(stored.map(({ id }) => id));
  const unwritten = turn.isDryRun
    ? await findMet(
        turn,
        ids.map((id) => keyIn(turn, table, id)),
      )
    : undefined;
  return items.filter(({ row, draft }) => {
    const id = draft[field];
    if (id == null || existing.has(id) || unwritten?.has(keyIn(turn, table, id))) return true;
    turn.reject(row, `No such ${nouns[table]}: ${quote(id)}`, field);
    return false;
  });
}
