import { accountRoutes, type Grant, type SigningInDevice } from '@leads/contract/accounts/routes';
import { newId } from '../platform/ids';
import { vault, type Credential } from '../platform/vault';
import { ApiError, localError } from './errors';
import { send } from './transport';

/** The life of this device's refresh token. */
export interface Credentials {
  keep(grant: Grant): Promise<void>;
  /** For a request that signs in, so that the server ends the sign-in that it replaces. */
  device(): Promise<SigningInDevice>;
  refresh(signal: AbortSignal): Promise<Grant>;
  /** Ends the sign-in on the server. Should that fail, the token stays for a later try. */
  revoke(signal: AbortSignal): Promise<void>;
}

export function createCredentials(): Credentials {
  /** A token that the vault would not take. The one that it holds is then spent. */
  let unsaved: Credential | undefined;

  async function read(): Promise<Credential | null> {
    try {
      return unsaved ?? (await vault.read());
    } catch {
      throw localError('vault_locked');
    }
  }

  async function write(credential: Credential): Promise<void> {
    try {
      await vault.write(credential);
      unsaved = undefined;
    } catch {
      unsaved = credential;
    }
  }

  const keep = ({ refreshToken }: Grant): Promise<void> => write({ refreshToken });

  return {
    keep,
    device: async () => ({
      ...(await read().catch(() => null)),
      refreshTokenIn: vault.refreshTokenIn,
    }),
    async refresh(signal) {
      const held = await read();
      // The vault may be the next user's by now.
      if (signal.aborted) throw localError('cancelled');
      if (!held) throw new ApiError('unauthenticated', 'Please sign in.');
      // Stored first: if the reply is lost, only this id keeps a repeat from passing for theft.
      const body = { ...held, attemptId: held.attemptId ?? newId() };
      await write(body);
      const grant = await send(accountRoutes.refresh, { body, signal });
      await keep(grant);
      return grant;
    },
    async revoke(signal) {
      const body = await read();
      if (!body) return;
      await send(accountRoutes.signOut, { body, signal });
      unsaved = undefined;
      await vault.clear();
    },
  };
}
