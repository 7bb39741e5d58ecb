import { isDeepStrictEqual } from 'node:util';
import type { StoredFile } from '@leads/contract/files/operator-routes';
import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { noteComingChanges } from '../../saved-searches/changes';
import { recordUpdates, type NewUpdate } from '../../updates/record';
import type { Tally } from '../tables';

/** Imports take turns by the batch, or two could both create one record. */
export const lockIntake = sql`pg_advisory_xact_lock(hashtext('intake'))`;

/** What is the same for every batch of an import. */
export interface Run {
  importId: string;
  startedAt: string;
  /** The source as a rep sees it named. */
  sourceTitle: string | undefined;
  isSilent: boolean;
  /** Writers work everything out, and write nothing. */
  isDryRun: boolean;
  /** By `fileUrl`. */
  files: Map<string, StoredFile | { failure: string }>;
}

/** One batch's turn at the catalogue. */
export interface Turn extends Run {
  tx: Transaction;
  now: Date;
  tally: Tally;
  reject(row: number, message: string, column?: string): void;
  warn(row: number, message: string): void;
}

export async function announce(turn: Turn, updates: Omit<NewUpdate, 'createdAt'>[]): Promise<void> {
  const { tx, importId, now, isSilent } = turn;
  if (isSilent) return;
  await recordUpdates(
    tx,
    updates.map((update) => ({ createdAt: now, ...update, importId })),
  );
}

/** Call before writing the records. */
export async function noteForAlerts(
  turn: Turn,
  targetType: TargetType,
  rows: { id: string }[],
): Promise<void> {
  const { tx, importId, isSilent } = turn;
  if (isSilent) return;
  await noteComingChanges(tx.db, { targetType, ids: rows.map(({ id }) => id), importId });
}

/** The named fields that a record gives, over `base`. A field that it leaves out erases nothing. */
export function overlay<Row extends object>(
  base: Row,
  record: object,
  fields: readonly string[],
): Row {
  const given = Object.entries(record).filter(([field]) => fields.includes(field));
  return { ...base, ...Object.fromEntries(given) };
}

export function isSame<Row extends object>(known: Row, row: Row): boolean {
  return (Object.keys(row) as (keyof Row)[]).every((field) =>
    isDeepStrictEqual(known[field], row[field]),
  );
}
