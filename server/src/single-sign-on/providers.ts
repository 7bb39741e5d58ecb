import type { NewProvider } from '@leads/contract/single-sign-on/operator-routes';
import { lockTeam } from '../accounts/seats';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { found, Refusal } from '../refusal';
import { discover } from './oidc';
import type { Provider } from './tables';

export async function findProvider(db: Db, teamId: string): Promise<Provider> {
  const provider = db.selectFrom('ssoProviders').selectAll().where('teamId', '=', teamId);
  return found(await provider.executeTakeFirst(), 'team with single sign-on');
}

export function findProviderFor(db: Db, email: string): Promise<Provider | undefined> {
  return db
    .selectFrom('ssoDomains')
    .innerJoin('ssoProviders', 'ssoProviders.teamId', 'ssoDomains.teamId')
    .selectAll('ssoProviders')
    .where('domain', '=', email.slice(email.lastIndexOf('@') + 1))
    .executeTakeFirst();
}

export async function listDomains(db: Db, teamId: string): Promise<string[]> {
  const domains = db.selectFrom('ssoDomains').select('domain').where('teamId', '=', teamId);
  return (await domains.orderBy('domain').execute()).map(({ domain }) => domain);
}

export async function setProvider(
  context: Context,
  teamId: string,
  { domains, ...client }: NewProvider,
): Promise<void> {
  const configuration = await discover({ teamId, ...client }).catch((error: Error) => {
    throw new Refusal('invalid', `${client.issuer} cannot be the issuer: ${error.message}`);
  });
  const provider = { ...client, teamId, issuer: configuration.serverMetadata().issuer };

  await context.transaction(async ({ db }) => {
    await lockTeam(db, teamId);
    // A subject means nothing to another issuer, so a change of issuer takes the identities along.
    await db
      .deleteFrom('ssoProviders')
      .where('teamId', '=', teamId)
      .where('issuer', '!=', provider.issuer)
      .execute();
    await db
      .insertInto('ssoProviders')
      .values(provider)
      .onConflict((conflict) => conflict.column('teamId').doUpdateSet(provider))
      .execute();
    await db.deleteFrom('ssoDomains').where('teamId', '=', teamId).execute();
    for (const domain of new Set(domains)) {
      await db
        .insertInto('ssoDomains')
        .values({ domain, teamId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('domain')
        .executeTakeFirstOrThrow(() => new Refusal('conflict', `${domain} is another team's`));
    }
  });
}
