import { documentOperatorRoutes as routes } from '@leads/contract/documents/operator-routes';
import type { Command } from 'commander';
import { withOperator, type Operator } from '../cli/operator';
import { jsonOption, printable, printResult, type OutputOptions } from '../cli/output';
import { waitForIndexing } from './wait-for-indexing';

interface Report {
  reindexed: number;
  failed: { id: string; message: string }[];
}

async function reindex(operator: Operator, all: boolean): Promise<Report> {
  const report: Report = { reindexed: 0, failed: [] };
  for (let after: string | undefined = ''; after !== undefined;) {
    const { ids }: { ids: string[] } = await operator.call(routes.reindex, {
      body: { all, after },
    });
    for (const { id, title, failure } of await waitForIndexing(operator, ids)) {
      if (failure === null) report.reindexed += 1;
      else {
        report.failed.push({ id, message: failure });
        console.error(printable(`${title} (${id}): ${failure}`));
      }
    }
    after = ids.at(-1);
  }
  return report;
}

export function addReindexCommand(program: Command): void {
  program
    .command('reindex')
    .description('read again the documents that an older reader read, telling nobody')
    .option('--all', 'also those that are up to date')
    .addOption(jsonOption())
    .action(async (options: OutputOptions & { all?: boolean }) => {
      const report = await withOperator((operator) => reindex(operator, options.all ?? false));
      printResult(options, report, [
        `${report.reindexed} reindexed, ${report.failed.length} failed`,
      ]);
      if (report.failed.length > 0) process.exitCode = 1;
    });
}
