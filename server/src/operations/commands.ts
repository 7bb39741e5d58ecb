import {
  failureKind,
  operationsOperatorRoutes as routes,
  type FailureKind,
  type Failures,
  type QueueStatus,
  type Status,
} from '@leads/contract/operations/operator-routes';
import { Argument, type Command } from 'commander';
import { withOperator, type Operator } from '../cli/operator';
import { jsonOption, printResult, type OutputOptions } from '../cli/output';
import { waitForIndexing } from '../documents/wait-for-indexing';

function queueTable(queues: QueueStatus[]): string[] {
  const width = Math.max(...queues.map(({ name }) => name.length));
  const line = (name: string, cells: (string | number)[]): string =>
    name.padEnd(width) + cells.map((cell) => String(cell).padStart(9)).join('');
  return [
    line('Queue', ['Waiting', 'Longest', 'Running', 'Delayed', 'Failed']),
    ...queues.map(({ name, waiting, longestWaitSeconds, running, delayed, failed }) =>
      line(name, [waiting, waiting ? `${longestWaitSeconds} s` : '-', running, delayed, failed]),
    ),
  ];
}

function failureLines(kind: FailureKind, { total, items }: Failures): string[] {
  if (total === 0) return [`Failed ${kind}: none`];
  return [
    `Failed ${kind}: ${total}. Try again with: leads retry ${kind} [ID...]`,
    ...items.map(({ id, subject, reason }) => `  ${id}  ${subject}: ${reason}`),
    ...(total > items.length ? [`  and ${total - items.length} more`] : []),
  ];
}

function statusLines({ queues, pendingPushes, failed }: Status): string[] {
  return [
    ...queueTable(queues),
    '',
    `Pushes to send: ${pendingPushes}`,
    ...failureKind.options.flatMap((kind) => failureLines(kind, failed[kind])),
  ];
}

interface RetryReport {
  retried: number;
  problems: { id: string; message: string }[];
}

async function retry(operator: Operator, kind: FailureKind, named: string[]): Promise<RetryReport> {
  const retried: string[] = [];
  for (let count = -1; count < retried.length;) {
    count = retried.length;
    const body = { kind, ids: named.length > 0 ? named : undefined, after: retried.at(-1) };
    retried.push(...(await operator.call(routes.retry, { body })).ids);
  }
  const unknown = named.filter((id) => !retried.includes(id));
  const documents = kind === 'documents' ? await waitForIndexing(operator, retried) : [];
  return {
    retried: retried.length,
    problems: [
      ...unknown.map((id) => ({ id, message: `Not among the failed ${kind}` })),
      ...documents.flatMap(({ id, failure }) => (failure ? { id, message: failure } : [])),
    ],
  };
}

export function addStatusCommands(program: Command): void {
  program
    .command('status')
    .description('show the queues, and the documents, pushes and jobs that have failed')
    .addOption(jsonOption())
    .action(async (options: OutputOptions) => {
      const status = await withOperator((operator) => operator.call(routes.status, {}));
      printResult(options, status, statusLines(status));
    });

  program
    .command('retry')
    .description('try again what has failed')
    .addArgument(new Argument('<kind>', 'what to try again').choices(failureKind.options))
    .argument('[ids...]', 'as `leads status` lists them; without any, all of the kind')
    .addOption(jsonOption())
    .action(async (kind: FailureKind, ids: string[], options: OutputOptions) => {
      const report = await withOperator((operator) => retry(operator, kind, ids));
      const problems = report.problems.map(({ id, message }) => `${id}: ${message}`);
      printResult(options, report, [`${report.retried} tried again`, ...problems]);
      if (problems.length > 0) process.exitCode = 1;
    });
}
