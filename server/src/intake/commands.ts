import {
  conventions,
  type ImportReport,
  type Problem,
} from '@leads/contract/intake/operator-routes';
import { Option, type Command } from 'commander';
import { withOperator } from '../cli/operator';
import { jsonOption, printable, printResult, type OutputOptions } from '../cli/output';
import type { ImportOptions } from './import-file';

/** More would push the rejections off the screen. */
const PRINTED_WARNINGS = 50;

function printProblems(label: string, problems: Problem[], count: number): void {
  for (const { table, row, column, message } of problems) {
    console.error(
      printable(`${label}: ${table} row ${row}${column ? `, ${column}` : ''}: ${message}`),
    );
  }
  if (count > problems.length)
    console.error(`${label}: ${count - problems.length} more, not shown`);
}

function printReport(report: ImportReport, options: ImportOptions & OutputOptions): void {
  const { projects, rejected, rejectedCount, warnings, warningCount, failure } = report;
  printProblems('Warning', warnings.slice(0, PRINTED_WARNINGS), warningCount);
  printProblems('Rejected', rejected, rejectedCount);
  if (failure) console.error(printable(`The import stopped. ${failure}`));
  printResult(options, report, [
    ...(options.dryRun ? ['A dry run: nothing was changed.'] : []),
    `Projects: ${projects.created} created, ${projects.updated} updated, ${projects.unchanged} unchanged.`,
    `Rejected: ${rejectedCount}. Warnings: ${warningCount}.`,
  ]);
}

export function addImportCommand(program: Command): void {
  const { dateOrder, decimalMark } = conventions.shape;
  program
    .command('import')
    .description(
      'load a CSV, XLSX, JSON or JSON Lines file, and wait until its PDFs can be searched',
    )
    .argument('<file>')
    .option('--mapping <name-or-file>', "how to read a publisher's list")
    .option('--dry-run', 'report what would happen, and change nothing')
    .option('--silent', 'record no Updates and set off no alerts, as for a first load')
    .option('--encoding <name>', 'of a file that is not UTF-8, such as windows-1252')
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2027').choices(
        dateOrder.unwrap().options,
      ),
    )
    .addOption(
      new Option('--decimal-mark <mark>', 'how to read 1,234').choices(
        decimalMark.unwrap().options,
      ),
    )
    .addOption(jsonOption())
    .action(async (path: string, options: ImportOptions & OutputOptions) => {
      const { importFile } = await import('./import-file');
      const report = await withOperator((operator) => importFile(operator, path, options));
      printReport(report, options);
      if (report.rejectedCount > 0 || report.failure) process.exitCode = 1;
    });
}
