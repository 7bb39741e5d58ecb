import type { Command } from 'commander';
import { readSettings } from '../settings';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API, the background jobs and the web app on one port')
    .action(async () => {
      const { runServer } = await import('./run-server');
      await runServer(readSettings(), { onReady: (url) => console.log(`Serving at ${url}`) });
    });
}
