import type { ReturnTo } from '@leads/contract/single-sign-on/routes';
import type { Instant } from '../database/columns';

export interface Provider {
  teamId: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export interface SingleSignOnTables {
  ssoProviders: Provider;
  ssoDomains: { domain: string; teamId: string };
  ssoIdentities: { userId: string; teamId: string; issuer: string; subject: string };
  /** A sign-on under way. It has a state until the provider answers, and then a code and a user. */
  ssoFlows: {
    verifierHash: string;
    teamId: string;
    returnTo: ReturnTo;
    state: string | null;
    nonce: string;
    pkceVerifier: string;
    codeHash: string | null;
    userId: string | null;
    expiresAt: Instant;
  };
}
