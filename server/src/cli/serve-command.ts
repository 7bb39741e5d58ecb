import { Option, type Command } from 'commander';
import { Refusal } from '../refusal';
import { readSettings } from '../settings';
import type { Part } from './run-server';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API, the background jobs and the web app on one port')
    .addOption(
      new Option('--only <part>', 'leave the other part to other processes').choices([
        'api',
        'jobs',
      ]),
    )
    .action(async ({ only }: { only?: Part }) => {
      const settings = readSettings();
      if (only && !settings.databaseUrl)
        throw new Refusal('invalid', '--only needs DATABASE_URL: the embedded one has one process');
      const { runServer } = await import('./run-server');
      const doing = only === 'jobs' ? 'Working on jobs, with health and metrics' : 'Serving';
      await runServer(settings, { only, onReady: (url) => console.log(`${doing} at ${url}`) });
    });
}
