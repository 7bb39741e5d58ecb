import * as oidc from 'openid-client';
import type { Provider } from './tables';

/** Below the app's own timeout, so that it hears why. */
const TIMEOUT_SECONDS = 8;
const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];

export interface Checks {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface Person {
  issuer: string;
  subject: string;
  email?: string;
  isEmailUnverified: boolean;
}

export async function discover(provider: Provider): Promise<oidc.Configuration> {
  const issuer = new URL(provider.issuer);
  // Basic is the one way of sending a secret that every provider must accept.
  const authentication = oidc.ClientSecretBasic(provider.clientSecret);
  const configuration = await oidc.discovery(issuer, provider.clientId, {}, authentication, {
    timeout: TIMEOUT_SECONDS,
    execute: LOOPBACK_HOSTS.includes(issuer.hostname) ? [oidc.allowInsecureRequests] : [],
  });
  // The library lets Microsoft's "common" issuer stand for any tenant, and tenants choose e-mails.
  if (new URL(configuration.serverMetadata().issuer).href !== issuer.href) {
    throw new Error("it names another issuer; use the address of the company's own tenant");
  }
  return configuration;
}

export async function authorizationUrl(
  provider: Provider,
  request: Checks & { redirectUri: string; email: string },
): Promise<string> {
  return oidc.buildAuthorizationUrl(await discover(provider), {
    redirect_uri: request.redirectUri,
    scope: 'openid email',
    login_hint: request.email,
    state: request.state,
    nonce: request.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(request.pkceVerifier),
    code_challenge_method: 'S256',
  }).href;
}

/** Exchanges the code in `answer` for who signed in. Resolves to nothing if the provider refused. */
export async function identify(
  provider: Provider,
  answer: URL,
  checks: Checks,
): Promise<Person | undefined> {
  if (answer.searchParams.get('error') === 'access_denied') return undefined;
  const configuration = await discover(provider);
  const tokens = await oidc.authorizationCodeGrant(configuration, answer, {
    expectedState: checks.state,
    expectedNonce: checks.nonce,
    pkceCodeVerifier: checks.pkceVerifier,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error('The provider sent no ID token');

  // Some providers keep the e-mail, or whether it is verified, out of the ID token.
  const hasMore = !('email_verified' in claims) && configuration.serverMetadata().userinfo_endpoint;
  const more =
    hasMore && (await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub));
  const { email, email_verified: verified = true } = { ...claims, ...more };
  return {
    issuer: provider.issuer,
    subject: claims.sub,
    email: typeof email === 'string' ? email : undefined,
    isEmailUnverified: String(verified) !== 'true',
  };
}
