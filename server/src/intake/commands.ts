import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import type { ImportReport, Problem, Uploads } from '@leads/contract/intake/operator-routes';
import type { Command } from 'commander';
import { withOperator, type Operator } from '../cli/operator';
import { jsonOption, printable, printResult, type OutputOptions } from '../cli/output';
import { uploadPdf } from '../documents/upload-pdf';
import { waitForIndexing } from '../documents/wait-for-indexing';
import { uploadFile } from '../files/upload';
import { Refusal } from '../refusal';
import { readBundle, refuseOversizedList } from './bundle';
import { shapes } from './records';

async function uploadDocuments(operator: Operator, path: string): Promise<Uploads> {
  const { documents = [] } = await readBundle(createReadStream(path));
  const folder = resolve(dirname(path));
  const uploads: Uploads = {};
  for (const document of documents) {
    if (!shapes.documents.required().isValidSync(document, { strict: true })) continue;
    const pdf = resolve(folder, document.fileUrl);
    // Otherwise a list from elsewhere could publish any file on the operator's machine.
    if (!pdf.startsWith(folder + sep)) {
      uploads[document.fileUrl] = { failure: "It must lie in the imported file's folder" };
      continue;
    }
    uploads[document.fileUrl] = await uploadPdf(operator, pdf).catch((error: unknown) => {
      if (error instanceof Refusal) return { failure: error.message };
      throw error;
    });
  }
  return uploads;
}

async function importFile(operator: Operator, path: string): Promise<ImportReport> {
  const uploads = await uploadDocuments(operator, path);
  const { hash } = await uploadFile(operator, path);
  const report = await operator.call(intakeOperatorRoutes.import, { body: { hash, uploads } });
  const indexed = await waitForIndexing(
    operator,
    report.documents.map(({ id }) => id),
  );
  const failures = new Map(indexed.map(({ id, failure }) => [id, failure]));
  for (const { id, row } of report.documents) {
    const message = failures.get(id);
    if (message) report.rejected.push({ table: 'documents', row, column: 'fileUrl', message });
  }
  return report;
}

function printProblems(label: string, problems: Problem[]): void {
  for (const { table, row, column, message } of problems) {
    console.error(
      printable(`${label} ${table} row ${row}${column ? `, ${column}` : ''}: ${message}`),
    );
  }
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('load a JSON file of records, and wait until its PDFs can be searched')
    .argument('<file>')
    .addOption(jsonOption())
    .action(async (path: string, options: OutputOptions) => {
      refuseOversizedList((await stat(path)).size);
      const report = await withOperator((operator) => importFile(operator, path));
      const { projects, rejected, warnings } = report;
      printProblems('Warning on', warnings);
      printProblems('Rejected', rejected);
      printResult(options, report, [
        `Projects: ${projects.created} created, ${projects.updated} updated, ${projects.unchanged} unchanged. Records rejected: ${rejected.length}.`,
      ]);
      if (rejected.length > 0) process.exitCode = 1;
    });
}
