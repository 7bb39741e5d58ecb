import {
  singleSignOnOperatorRoutes as routes,
  type ProviderSummary,
} from '@leads/contract/single-sign-on/operator-routes';
import type { Command } from 'commander';
import { withOperator } from '../cli/operator';
import { jsonOption, printResult, type OutputOptions } from '../cli/output';
import { readSecret } from '../cli/secret-input';

interface ProviderOptions extends OutputOptions {
  issuer: string;
  clientId: string;
  domain: string[];
}

function printProvider(options: OutputOptions, provider: ProviderSummary): void {
  printResult(options, provider, [
    `Issuer        ${provider.issuer}`,
    `Client id     ${provider.clientId}`,
    `Domains       ${provider.domains.join(', ')}`,
    `Redirect URI  ${provider.redirectUri}`,
  ]);
}

export function addSingleSignOnCommands(team: Command): void {
  const sso = team.command('sso').description("manage a team's single sign-on (OpenID Connect)");

  sso
    .command('set')
    .description('set the provider, and print the redirect URI to register with it')
    .argument('<team-id>', 'as `leads team list` prints it')
    .requiredOption('--issuer <url>', "the issuer of the company's own tenant")
    .requiredOption('--client-id <id>', 'the id under which the provider knows this server')
    .requiredOption('--client-secret-stdin', 'read the client secret from standard input')
    .requiredOption('--domain <domain...>', 'the e-mail domains that sign in there')
    .addOption(jsonOption())
    .action(async (id: string, options: ProviderOptions) => {
      const { issuer, clientId, domain: domains } = options;
      const body = { issuer, clientId, domains, clientSecret: await readSecret() };
      const input = { params: { id }, body };
      printProvider(options, await withOperator(({ call }) => call(routes.set, input)));
    });

  sso
    .command('show')
    .description('show the provider, without its secret')
    .argument('<team-id>', 'as `leads team list` prints it')
    .addOption(jsonOption())
    .action(async (id: string, options: OutputOptions) => {
      const input = { params: { id } };
      printProvider(options, await withOperator(({ call }) => call(routes.get, input)));
    });

  sso
    .command('remove')
    .description('turn single sign-on off')
    .argument('<team-id>', 'as `leads team list` prints it')
    .addOption(jsonOption())
    .action(async (id: string, options: OutputOptions) => {
      await withOperator(({ call }) => call(routes.remove, { params: { id } }));
      printResult(options, { id }, ['Single sign-on is off. Its users now need a password reset.']);
    });
}
