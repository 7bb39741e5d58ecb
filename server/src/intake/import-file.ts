import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import type {
  Conventions,
  ImportReport,
  ImportStatus,
  ListFormat,
} from '@leads/contract/intake/operator-routes';
import { SingleBar } from 'cli-progress';
import type { Operator } from '../cli/operator';
import { waitForIndexing } from '../documents/wait-for-indexing';
import { uploadFile } from '../files/upload';
import { Refusal } from '../refusal';
import { readMappingFile } from './mapping/mapping-files';
import { refuseOversizedList } from './size-limit';
import { uploadDocuments } from './upload-documents';

export interface ImportOptions extends Conventions {
  /** A shipped mapping's name, or a YAML file's path. */
  mapping?: string;
  dryRun?: boolean;
  silent?: boolean;
}

const formats: Record<string, ListFormat> = {
  '.csv': 'csv',
  '.tsv': 'csv',
  '.txt': 'csv',
  '.xlsx': 'xlsx',
  '.xlsm': 'xlsx',
  '.json': 'json',
  '.geojson': 'json',
  '.jsonl': 'jsonl',
  '.ndjson': 'jsonl',
};

const LONGEST_PAUSE_MILLISECONDS = 250;

function formatOf(path: string): ListFormat {
  const format = formats[extname(path).toLowerCase()];
  if (format) return format;
  const endings = Object.keys(formats).join(', ');
  throw new Refusal('invalid', `Save the list in a format that ends in one of ${endings}`);
}

/** Progress goes to standard error, once the import proves not to be instant. */
async function waitForReport(status: () => Promise<ImportStatus>): Promise<ImportReport> {
  const bar = new SingleBar({
    format: 'Importing {bar} {percentage}% ({records} records)',
    clearOnComplete: true,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  try {
    for (let pause = 5; ; pause = Math.min(pause * 1.2, LONGEST_PAUSE_MILLISECONDS)) {
      const { records, progress, report } = await status();
      if (report) return report;
      if (!bar.isActive && pause > LONGEST_PAUSE_MILLISECONDS / 2)
        bar.start(1, progress, { records });
      if (bar.isActive) bar.update(progress, { records });
      await setTimeout(pause);
    }
  } finally {
    bar.stop();
  }
}

async function reportUnreadableDocuments(operator: Operator, report: ImportReport): Promise<void> {
  const indexed = await waitForIndexing(
    operator,
    report.documents.map(({ id }) => id),
  );
  const failures = new Map(indexed.map(({ id, failure }) => [id, failure]));
  for (const { id, row } of report.documents) {
    const message = failures.get(id);
    if (!message) continue;
    report.rejected.push({ table: 'documents', row, column: 'fileUrl', message });
    report.rejectedCount += 1;
  }
}

/**
 * Loads a local file through the operator API, and resolves once its PDFs are indexed.
 * Look at the report's `failure` and `rejected`: neither is thrown.
 */
export async function importFile(
  operator: Operator,
  path: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new Refusal('invalid', `${path} is not a file`);
  if (stats.size === 0) throw new Refusal('invalid', 'The file is empty');
  const format = formatOf(path);
  refuseOversizedList(format, stats.size);
  const mapping =
    options.mapping === undefined ? undefined : await readMappingFile(options.mapping);
  const uploadsHash =
    format === 'json' && !mapping ? await uploadDocuments(operator, path, options) : undefined;
  const { hash } = await uploadFile(operator, path);
  const params = await operator.call(intakeOperatorRoutes.start, {
    body: { ...options, hash, format, mapping, uploadsHash },
  });
  const report = await waitForReport(() => operator.call(intakeOperatorRoutes.status, { params }));
  await reportUnreadableDocuments(operator, report);
  return report;
}
