import { subscriptionStatus, type SubscriptionStatus } from '@leads/contract/accounts/account';
import { accountOperatorRoutes as routes } from '@leads/contract/accounts/operator-routes';
import { Argument, type Command } from 'commander';
import { withOperator } from '../cli/operator';
import { jsonOption, printResult, type OutputOptions } from '../cli/output';
import { readSecret } from '../cli/secret-input';
import { Refusal } from '../refusal';
import { addSingleSignOnCommands } from '../single-sign-on/commands';

interface UserOptions extends OutputOptions {
  team: string;
  name?: string;
  admin?: boolean;
  passwordStdin?: boolean;
}

function parseSeats(count: string): number | undefined {
  if (count === 'unlimited') return undefined;
  if (/^\d+$/.test(count)) return Number(count);
  throw new Refusal('invalid', 'Seats must be a whole number, or "unlimited"');
}

export function addTeamCommands(program: Command): void {
  const team = program.command('team').description('manage teams and their subscriptions');

  team
    .command('add')
    .description('add a team with an active subscription')
    .argument('<name>')
    .option('--seats <count>', 'how many users it may have', 'unlimited')
    .addOption(jsonOption())
    .action(async (name: string, options: OutputOptions & { seats: string }) => {
      const body = { name, seats: parseSeats(options.seats) };
      const added = await withOperator(({ call }) => call(routes.addTeam, { body }));
      printResult(options, added, [`Added the team ${name}, with id ${added.id}`]);
    });

  team
    .command('list')
    .description('list the teams')
    .addOption(jsonOption())
    .action(async (options: OutputOptions) => {
      const teams = await withOperator(({ call }) => call(routes.listTeams, {}));
      const lines = teams.items.map(
        ({ id, name, subscriptionStatus, members, seats }) =>
          `${id}  ${subscriptionStatus}  ${members} of ${seats ?? 'unlimited'} seats  ${name}`,
      );
      printResult(options, teams, lines.length > 0 ? lines : ['There are no teams yet']);
    });

  team
    .command('subscription')
    .description("renew or lapse a team's subscription")
    .argument('<team-id>', 'as `leads team list` prints it')
    .addArgument(new Argument('<status>').choices(subscriptionStatus.options))
    .addOption(jsonOption())
    .action(async (id: string, status: SubscriptionStatus, options: OutputOptions) => {
      const input = { params: { id }, body: { status } };
      await withOperator(({ call }) => call(routes.setSubscription, input));
      printResult(options, { id, status }, [`The subscription is now ${status}`]);
    });

  team
    .command('seats')
    .description("change a team's seats")
    .argument('<team-id>', 'as `leads team list` prints it')
    .argument('<count>', 'a number, or "unlimited"')
    .addOption(jsonOption())
    .action(async (id: string, count: string, options: OutputOptions) => {
      const body = { seats: parseSeats(count) };
      await withOperator(({ call }) => call(routes.setSeats, { params: { id }, body }));
      printResult(options, { id, ...body }, [`The team now has ${count} seats`]);
    });

  addSingleSignOnCommands(team);
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage users');

  user
    .command('add')
    .description('add a user; without a password, print an invitation link')
    .argument('<email>')
    .requiredOption('--team <team-id>', 'the team to join, by the id that `leads team list` prints')
    .option('--name <name>', 'the name that teammates see')
    .option('--admin', 'make them an admin of the team')
    .option('--password-stdin', 'read the password from standard input')
    .addOption(jsonOption())
    .action(async (email: string, options: UserOptions) => {
      const password = options.passwordStdin ? await readSecret() : undefined;
      const { team: teamId, name: displayName, admin: isAdmin } = options;
      const body = { email, teamId, displayName, isAdmin, password };
      const added = await withOperator(({ call }) => call(routes.addUser, { body }));
      printResult(options, added, [
        `Added ${email}, with id ${added.id}`,
        ...(added.invitationUrl ? [`They choose a password at ${added.invitationUrl}`] : []),
      ]);
    });

  user
    .command('reset')
    .description('print a link with which a user chooses a new password')
    .argument('<email>')
    .addOption(jsonOption())
    .action(async (email: string, options: OutputOptions) => {
      const link = await withOperator(({ call }) =>
        call(routes.resetPassword, { body: { email } }),
      );
      printResult(options, link, [`They choose a new password at ${link.url}`]);
    });
}
