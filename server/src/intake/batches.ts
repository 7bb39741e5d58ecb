import type { ImportRequest, Problem } from '@leads/contract/intake/operator-routes';
import { BadRecord } from './bad-record';
import { digest } from './digest';
import { draftCompany, draftProject } from './drafts';
import type { CompanyDraft, ProjectDraft, Warn } from './drafts';
import { readEntries, type Entry, type Reading } from './reading/entries';
import type { RecordOf, TableName } from './records';

const BATCH_RECORDS = 500;
/** Rows with long descriptions fill a batch sooner, so that memory stays bounded. */
const BATCH_CHARACTERS = 1_000_000;

export type DraftOf<Table extends TableName> = Table extends 'projects'
  ? ProjectDraft
  : Table extends 'companies'
    ? CompanyDraft
    : RecordOf<Table>;

export interface Item<Table extends TableName = TableName> {
  row: number;
  /** What no other record of its table may share, if anything. */
  key: string | undefined;
  fingerprint: string;
  draft: DraftOf<Table>;
}

/** Records of one table, from one cursor position to the next. */
export interface Batch<Table extends TableName = TableName> {
  table: Table;
  from: number;
  to: number;
  progress: number;
  items: Item<Table>[];
  rejected: Problem[];
  warnings: Problem[];
}

function draft(table: TableName, { record, firms = [] }: Reading, warn: Warn): DraftOf<TableName> {
  if (table === 'projects') return draftProject(record as RecordOf<'projects'>, firms, warn);
  if (table === 'companies') return draftCompany(record as RecordOf<'companies'>, warn);
  return record as DraftOf<typeof table>;
}

function keyOf(table: TableName, { record }: Reading): string | undefined {
  if (table !== 'participations')
    return 'id' in record && table !== 'updates' ? record.id : undefined;
  const { projectId, companyId, role } = record as RecordOf<'participations'>;
  // The project comes first, so that neighbours in the file are neighbours in the index of keys.
  return `${projectId}:${digest(`${role}:${companyId}`)}`;
}

/** @returns The record's length. */
function add(batch: Batch, entry: Entry): number {
  const { table, row, progress, warning } = entry;
  const warn: Warn = (message) => batch.warnings.push({ table, row, message });
  batch.to += 1;
  batch.progress = progress;
  if (warning) warn(warning);
  try {
    const reading = entry.read();
    const key = keyOf(table, reading);
    batch.items.push({
      row,
      key,
      fingerprint: digest(reading.written),
      draft: draft(table, reading, warn),
    });
    return reading.written.length;
  } catch (error) {
    if (!(error instanceof BadRecord)) throw error;
    batch.rejected.push({ table, row, column: error.column, message: error.message });
    return 0;
  }
}

export interface BatchSource {
  path: string;
  request: ImportRequest;
  cursor: number;
}

/** A file always gives the same batches, wherever among them the cursor stands. */
export async function* readBatches({ path, request, cursor }: BatchSource): AsyncGenerator<Batch> {
  let batch: Batch | undefined;
  let position = 0;
  let characters = 0;
  for await (const entry of readEntries(path, request)) {
    if (position++ < cursor) continue;
    if (
      batch &&
      (batch.table !== entry.table ||
        batch.to - batch.from === BATCH_RECORDS ||
        characters > BATCH_CHARACTERS)
    ) {
      yield batch;
      batch = undefined;
      characters = 0;
    }
    const from = position - 1;
    batch ??= {
      table: entry.table,
      from,
      to: from,
      progress: 0,
      items: [],
      rejected: [],
      warnings: [],
    };
    characters += add(batch, entry);
  }
  if (batch) yield batch;
}
