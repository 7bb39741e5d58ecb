import { targetType, type TargetType } from '@leads/contract/catalogue/vocabulary';
import {
  curationOperatorRoutes as routes,
  erasable,
  findable,
  withdrawable,
} from '@leads/contract/curation/operator-routes';
import type { Erasable, Findable, Withdrawable } from '@leads/contract/curation/operator-routes';
import { Argument, type Command } from 'commander';
import { withOperator } from '../cli/operator';
import { jsonOption, printResult, type OutputOptions } from '../cli/output';

const AS_FOUND = 'as `leads find` prints it';

export function addCurationCommands(program: Command): void {
  const command = (name: string, kinds: string[], description: string): Command =>
    program
      .command(name)
      .description(description)
      .addArgument(new Argument('<kind>', 'the kind of record').choices(kinds))
      .addOption(jsonOption());

  command('find', findable.options, 'look up the ids of records and users')
    .argument('[words...]', 'part of a name, or an id')
    .action(async (kind: Findable, words: string[], options: OutputOptions) => {
      const body = { kind, query: words.join(' ') };
      const result = await withOperator(({ call }) => call(routes.find, { body }));
      const lines = result.items.map(({ id, name, detail }) => `${id}  ${name}  (${detail})`);
      if (result.hasMore) lines.push('There are more. Add a word to narrow the list.');
      printResult(options, result, lines.length > 0 ? lines : ['Nothing matches']);
    });

  command('merge', targetType.options, 'merge a duplicate into another record, for good')
    .argument('<duplicate-id>', AS_FOUND)
    .requiredOption('--into <id>', 'the record that survives')
    .action(async (kind: TargetType, id: string, options: OutputOptions & { into: string }) => {
      const body = { kind, duplicateId: id, survivorId: options.into };
      const merged = await withOperator(({ call }) => call(routes.merge, { body }));
      printResult(options, merged, [
        `Merged "${merged.duplicate.name}" into "${merged.survivor.name}"`,
      ]);
    });

  command('withdraw', withdrawable.options, 'remove a project or document, and keep it out')
    .argument('<id>', AS_FOUND)
    .action(async (kind: Withdrawable, id: string, options: OutputOptions) => {
      const gone = await withOperator(({ call }) =>
        call(routes.withdraw, { params: { kind, id } }),
      );
      printResult(options, gone, [`Withdrew "${gone.name}"`]);
    });

  command('reinstate', withdrawable.options, 'let a withdrawn project or document be loaded again')
    .argument('<id>', AS_FOUND)
    .action(async (kind: Withdrawable, id: string, options: OutputOptions) => {
      const params = { kind, id };
      const lifted = await withOperator(({ call }) => call(routes.reinstate, { params }));
      printResult(options, lifted, [`"${lifted.name}" returns when it is next loaded`]);
    });

  command('erase', erasable.options, 'erase a contact or a user, for good')
    .argument('<id>', AS_FOUND)
    .action(async (kind: Erasable, id: string, options: OutputOptions) => {
      const erased = await withOperator(({ call }) => call(routes.erase, { params: { kind, id } }));
      printResult(options, erased, [`Erased ${erased.name}`]);
    });
}
