import { routePath } from '@leads/contract/api/route';
import {
  failureMessages,
  PHONE_RETURN_ADDRESS,
  RETURN_PATH,
  singleSignOnRoutes,
  type Failure,
  type ReturnTo,
} from '@leads/contract/single-sign-on/routes';
import { addMinutes } from 'date-fns/addMinutes';
import type { Proof } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { randomToken, sha256 } from '../secrets';
import { findOrLinkMember, type Outcome } from './identities';
import { authorizationUrl, identify, type Checks } from './oidc';
import { findProvider, findProviderFor } from './providers';

const MINUTES_AT_PROVIDER = 15;
const MINUTES_FOR_CODE = 2;

interface Site {
  origin: string;
  teamId: string;
}

/** Each team has its own, so that one team's provider cannot be handed another's code. */
export function redirectUri({ origin, teamId }: Site): string {
  return origin + routePath(singleSignOnRoutes.callback, { id: teamId });
}

export async function startFlow(
  { db, clock, log }: Context,
  { origin, email, returnTo }: { origin: string; email: string; returnTo: ReturnTo },
): Promise<{ url: string; verifier: string }> {
  const provider = await findProviderFor(db, email);
  if (!provider) {
    throw new Refusal('not_found', 'Company sign-in is not set up for that e-mail address.');
  }
  const { teamId } = provider;
  const checks = { state: randomToken(), nonce: randomToken(), pkceVerifier: randomToken() };
  const request = { ...checks, email, redirectUri: redirectUri({ origin, teamId }) };
  const url = await authorizationUrl(provider, request).catch((err: unknown) => {
    log.warn({ err, teamId }, 'A sign-on provider failed');
    throw new Refusal('conflict', failureMessages.provider);
  });

  const verifier = randomToken();
  const expiresAt = addMinutes(clock.now(), MINUTES_AT_PROVIDER);
  await db
    .insertInto('ssoFlows')
    .values({ ...checks, teamId, returnTo, expiresAt, verifierHash: sha256(verifier) })
    .execute();
  return { url, verifier };
}

async function askProvider(
  context: Context,
  teamId: string,
  answer: URL,
  checks: Checks,
): Promise<Outcome> {
  let person;
  try {
    person = await identify(await findProvider(context.db, teamId), answer, checks);
  } catch (err) {
    context.log.warn({ err, teamId }, 'A sign-on provider failed');
    return { failure: 'provider' };
  }
  if (!person) return { failure: 'denied' };
  return context.transaction(({ db }) => findOrLinkMember(db, teamId, person));
}

function returnAddress(
  origin: string,
  returnTo: ReturnTo,
  result: { code: string } | { failure: Failure },
): string {
  const screen = returnTo === 'phone' ? PHONE_RETURN_ADDRESS : origin + RETURN_PATH;
  return `${screen}?${new URLSearchParams(result)}`;
}

/** Takes the provider's answer, once. Resolves to where the browser goes next. */
export async function continueFlow(
  context: Context,
  { state, search, ...site }: Site & { state: string; search: string },
): Promise<string> {
  const { db, clock } = context;
  const { origin, teamId } = site;
  const flow = await db
    .updateTable('ssoFlows')
    .set({ state: null })
    .where((row) => row.and({ state, teamId }))
    .returning(['verifierHash', 'returnTo', 'nonce', 'pkceVerifier', 'expiresAt'])
    .executeTakeFirst();
  if (!flow || new Date(flow.expiresAt) <= clock.now()) {
    return returnAddress(origin, flow?.returnTo ?? 'web', { failure: 'expired' });
  }

  const answer = new URL(redirectUri(site) + search);
  const outcome = await askProvider(context, teamId, answer, { ...flow, state });
  if ('failure' in outcome) return returnAddress(origin, flow.returnTo, outcome);

  const code = randomToken();
  const expiresAt = addMinutes(clock.now(), MINUTES_FOR_CODE);
  await db
    .updateTable('ssoFlows')
    .set({ userId: outcome.userId, codeHash: sha256(code), expiresAt })
    .where('verifierHash', '=', flow.verifierHash)
    .execute();
  return returnAddress(origin, flow.returnTo, { code });
}

/** The code is worth nothing without the verifier, which only the app that began has. */
export function finishFlow({ clock }: Context, held: { code: string; verifier: string }): Proof {
  return async (db) => {
    const flow = await db
      .deleteFrom('ssoFlows')
      .where('verifierHash', '=', sha256(held.verifier))
      .where('codeHash', '=', sha256(held.code))
      .where('expiresAt', '>', clock.now().toISOString())
      .returning('userId')
      .executeTakeFirst();
    if (!flow?.userId) throw new Refusal('wrong_credentials', failureMessages.expired);
    return flow.userId;
  };
}
