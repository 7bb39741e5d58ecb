import { Command } from 'commander';
import { version } from '../../../package.json';
import { addTeamCommands, addUserCommands } from '../accounts/commands';
import { addDemoCommand } from '../demo/commands';
import { addAttachCommand } from '../documents/commands';
import { addReindexCommand } from '../documents/reindex-command';
import { addImportCommand } from '../intake/commands';
import { addReadCommand } from '../reading/commands';
import { Refusal } from '../refusal';
import { printable } from './output';
import { addServeCommand } from './serve-command';

const commands = [
  addDemoCommand,
  addServeCommand,
  addImportCommand,
  addAttachCommand,
  addReadCommand,
  addReindexCommand,
  addTeamCommands,
  addUserCommands,
];

const program = new Command('leads')
  .description('Run Construction Project Leads and load its catalogue')
  .version(version)
  .showHelpAfterError('(add --help for usage)');
for (const add of commands) add(program);

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call (no such file, connection refused) explains itself; a fault needs its stack.
  const explainsItself = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(explainsItself ? error.message.split('\n').map(printable).join('\n') : error);
  process.exitCode = 1;
}
