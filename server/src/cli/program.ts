import { Command } from 'commander';
import { version } from '../../../package.json';

type Adder = (program: Command) => void;

/** By the names of the commands that each adds. */
const adders: Record<string, () => Promise<Adder>> = {
  demo: async () => (await import('../demo/commands')).addDemoCommand,
  serve: async () => (await import('./serve-command')).addServeCommand,
  'status retry': async () => (await import('../operations/commands')).addStatusCommands,
  import: async () => (await import('../intake/commands')).addImportCommand,
  attach: async () => (await import('../documents/commands')).addAttachCommand,
  read: async () => (await import('../reading/commands')).addReadCommand,
  reindex: async () => (await import('../documents/reindex-command')).addReindexCommand,
  backup: async () => (await import('../backup/commands')).addBackupCommand,
  restore: async () => (await import('../backup/commands')).addRestoreCommand,
  team: async () => (await import('../accounts/commands')).addTeamCommands,
  user: async () => (await import('../accounts/commands')).addUserCommands,
  'find merge withdraw reinstate erase': async () =>
    (await import('../curation/commands')).addCurationCommands,
};

/** With only the command that is named, so that it starts sooner. Without one, with all of them. */
export async function createProgram(name = ''): Promise<Command> {
  const program = new Command('leads')
    .description('Run Construction Project Leads and load its catalogue')
    .version(version)
    .showHelpAfterError('(add --help for usage)');
  const all = Object.entries(adders);
  const named = all.filter(([names]) => names.split(' ').includes(name));
  for (const [, load] of named.length > 0 ? named : all) (await load())(program);
  return program;
}
