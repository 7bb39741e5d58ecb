import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { createMemoryAdapter } from 'oidc-provider/lib/adapters/memory_adapter.js';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const SIGN_IN_PAGE = `<!doctype html><title>Company sign-in</title><form>
  <label>Staff number <input name="sub"></label>
  <label>Address <input name="email"></label>
  <button>Log in</button></form>`;

/** A real OpenID provider on loopback, whose sign-in page believes whatever claims it is given. */
export async function startIdentityProvider(redirectUri) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const client = { clientId: 'leads', clientSecret: randomUUID() };
  const people = new Map();
  const lifetimes = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

  const provider = new Provider(issuer, {
    adapter: createMemoryAdapter(),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [redirectUri],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: Object.fromEntries(lifetimes.map((name) => [name, 600])),
    findAccount: (_context, accountId) => ({ accountId, claims: () => people.get(accountId) }),
  });

  async function signIn(request, response, { sub, email, verified }) {
    if (sub === undefined) return response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);
    if (sub === '') {
      return provider.interactionFinished(request, response, { error: 'access_denied' });
    }
    people.set(sub, { sub, email, email_verified: verified && JSON.parse(verified) });
    const grant = new provider.Grant({ accountId: sub, clientId: client.clientId });
    grant.addOIDCScope('openid email');
    const result = { login: { accountId: sub }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  }

  const serveProtocol = provider.callback();
  server.on('request', (request, response) => {
    const { pathname, searchParams } = new URL(request.url, issuer);
    if (!pathname.startsWith('/interaction/')) return serveProtocol(request, response);
    return signIn(request, response, Object.fromEntries(searchParams));
  });

  return {
    settings: { issuer, ...client },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
