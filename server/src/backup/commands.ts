import type { Command } from 'commander';
import { jsonOption, printResult, type OutputOptions } from '../cli/output';
import { createLog } from '../log';
import { Refusal } from '../refusal';
import { readSettings } from '../settings';
import type { Contents } from './inspect';

function report(options: OutputOptions, verb: string, contents: Contents): void {
  const { rows, files, jobs, takenAt, documentsWithoutFile } = contents;
  const rowCount = Object.values(rows).reduce((sum, count) => sum + count, 0);
  printResult(options, contents, [
    `${verb} the installation as it was at ${takenAt}`,
    `Rows: ${rowCount}, files: ${files}, unfinished jobs: ${jobs}`,
  ]);
  if (documentsWithoutFile.length > 0) {
    const ids = documentsWithoutFile.join('\n');
    throw new Refusal('not_found', `The files of these documents were lost or damaged:\n${ids}`);
  }
}

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('copy the database and the documents to one file, which also holds secrets')
    .argument('<file>', 'where to write it; an earlier backup there is replaced')
    .addOption(jsonOption())
    .action(async (file: string, options: OutputOptions) => {
      const { saveBackup } = await import('./save');
      report(options, 'Backed up', await saveBackup(readSettings(), file));
    });
}

export function addRestoreCommand(program: Command): void {
  program
    .command('restore')
    .description('fill a stopped and empty store, of either kind, from a backup')
    .argument('<file>', 'a file from `leads backup`')
    .addOption(jsonOption())
    .action(async (file: string, options: OutputOptions) => {
      const { restoreBackup } = await import('./restore');
      const settings = readSettings();
      const log = createLog(settings.logLevel ?? 'warn');
      report(options, 'Restored', await restoreBackup(settings, file, log));
    });
}
