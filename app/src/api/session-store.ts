import type { Account } from '@leads/contract/accounts/account';
import { accountRoutes, type Grant, type SigningInDevice } from '@leads/contract/accounts/routes';
import { singleSignOnRoutes } from '@leads/contract/single-sign-on/routes';
import type { QueryClient } from '@tanstack/react-query';
import { accountSlot } from '../platform/account-slot';
import { hasNetwork } from '../platform/connectivity';
import { createApi, type Api } from './client';
import { createCredentials } from './credentials';
import { hasCode, localError, type ApiError } from './errors';
import { createDocumentCache, type DocumentCache } from './offline/document-cache';
import { createQueryClient, restoreQueries, SAVED_FOR_MS } from './query-cache';
import { recallAccount, rememberAccount } from './remembered-account';
import { send } from './transport';
import { wipeSavedContent } from './wipe';

type Ending = 'byChoice' | 'expired';

export type SessionState =
  | { status: 'starting'; user?: undefined }
  | { status: 'signedOut'; user?: undefined; ended?: Ending }
  | { status: 'signedIn' | 'lapsed'; user: Account };

/** Every change of user or status brings a new client and cache, and closes the ones before. */
export interface Session {
  state: SessionState;
  api: Api;
  queryClient: QueryClient;
  /** A reader's alone. */
  documents?: DocumentCache;
  /** Saved answers are still being read. Screens show what there is, and fetch nothing yet. */
  isRestoring?: boolean;
}

export interface SessionActions {
  signIn(form: { email: string; password: string }): Promise<void>;
  choosePassword(form: { token: string; password: string }): Promise<void>;
  finishSingleSignOn(form: { code: string; verifier: string }): Promise<void>;
  signOut(): Promise<void>;
  /** Reads the subscription again. */
  checkAccount(): Promise<void>;
}

export interface SessionStore {
  actions: SessionActions;
  current(): Session;
  subscribe(listener: () => void): () => void;
  /** Shows whoever the device remembers, and then asks the server about them. */
  launch(): Promise<void>;
  /** Follows a sign-in or sign-out made in another tab. */
  recall(): Promise<void>;
  /** For when the app returns to the foreground or the network comes back. */
  resume(): Promise<void>;
  close(): void;
}

export type Notify = (message: string, action?: { label: string; onPress(): void }) => void;

function stateOf(user: Account): SessionState {
  return { status: user.subscriptionStatus === 'active' ? 'signedIn' : 'lapsed', user };
}

export function createSessionStore(notify: Notify): SessionStore {
  const credentials = createCredentials();
  const listeners = new Set<() => void>();
  let lifetime = new AbortController();
  let revocation = new AbortController();
  /** Ahead of `session.state` while a reader's saved content is being restored. */
  let latest: SessionState = { status: 'starting' };
  let session = open(latest);
  /** The user whose sign-out the server has yet to answer. */
  let leavingId: string | undefined;

  function publish(next: Session): void {
    session = next;
    for (const listener of listeners) listener();
  }

  function open(state: SessionState, accessToken?: string): Session {
    const closed = lifetime.signal;
    const queryClient = createQueryClient();
    closed.addEventListener('abort', () => queryClient.clear());

    async function fetchAccessToken(): Promise<string> {
      if (!state.user) throw localError('cancelled');
      const grant = await credentials.refresh(closed);
      if (closed.aborted) throw localError('cancelled');
      // Another tab may have put another user's cookie in place. That closes this session, and
      // with it every request that waits for this token.
      await admit(grant.user, grant.accessToken);
      return grant.accessToken;
    }

    const api = createApi({ accessToken, fetchAccessToken, onFailure, closed });
    const documents =
      state.status === 'signedIn' ? createDocumentCache(state.user.id, api, closed) : undefined;
    return { state, queryClient, api, documents };
  }

  function close(): void {
    lifetime.abort();
    revocation.abort();
    lifetime = new AbortController();
    revocation = new AbortController();
  }

  async function enter(state: SessionState, accessToken?: string): Promise<void> {
    const previous = latest;
    latest = state;
    if (state.status === previous.status && state.user?.id === previous.user?.id) {
      if (session.state === previous) publish({ ...session, state });
      return;
    }

    close();
    const closed = lifetime.signal;
    const next = open(state, accessToken);
    const readerId = state.status === 'signedIn' ? state.user.id : undefined;
    if (readerId) {
      if (previous.status === 'signedIn') publish(open({ status: 'starting' }));
      await restoreQueries(next.queryClient, readerId, closed, () =>
        publish({ ...next, state: latest, isRestoring: true }),
      );
      if (closed.aborted) return;
    }
    publish({ ...next, state: latest });
    await wipeSavedContent(readerId);
  }

  async function admit(user: Account, accessToken?: string): Promise<void> {
    await Promise.all([rememberAccount(user), enter(stateOf(user), accessToken)]);
  }

  async function leave(ended: Ending): Promise<void> {
    leavingId = latest.user?.id;
    await Promise.allSettled([accountSlot.clear(), enter({ status: 'signedOut', ended })]);
    void revoke().then(() => (leavingId = undefined));
  }

  async function revoke(): Promise<void> {
    if (latest.user) return;
    await credentials.revoke(revocation.signal).catch(() => undefined);
  }

  async function signInWith(request: (device: SigningInDevice) => Promise<Grant>): Promise<void> {
    // A late answer to the last user's sign-out would clear the new cookie.
    revocation.abort();
    const grant = await request(await credentials.device()).catch((error: unknown) => {
      revocation = new AbortController();
      throw error;
    });
    // Whoever was signed in must not refresh with the new token, nor overwrite it.
    if (latest.user) await enter({ status: 'signedOut' });
    revocation.abort();
    await credentials.keep(grant);
    await admit(grant.user, grant.accessToken);
  }

  function onFailure({ code, message }: ApiError): void {
    const { user } = latest;
    if (code === 'unauthenticated') void leave('expired');
    if (code === 'subscription_lapsed' && user) {
      void admit({ ...user, subscriptionStatus: 'lapsed' });
    }
    if (code === 'forbidden') notify(message);
    if (code === 'timeout') offerRetry(message);
  }

  function offerRetry(message: string): void {
    notify(message, { label: 'Retry', onPress: retry });
  }

  function retry(): void {
    const { queryClient } = session;
    const shown = { type: 'active' } as const;
    void queryClient.cancelQueries(shown).then(() => queryClient.refetchQueries(shown));
    void checkAccount();
  }

  async function checkAccount({ isAsked = true } = {}): Promise<void> {
    if (!latest.user) return revoke();
    try {
      await session.api.renew();
    } catch (error) {
      if (!hasCode(error, 'unreachable', 'vault_locked')) return;
      // With no network the banner says so, and its return brings the next attempt.
      if (isAsked || error.code === 'vault_locked' || (await hasNetwork()))
        offerRetry(error.message);
    }
  }

  async function contentHasExpired(): Promise<boolean> {
    const remembered = await recallAccount();
    return !!remembered && Date.now() - remembered.checkedAt > SAVED_FOR_MS;
  }

  async function recall(): Promise<void> {
    const remembered = await recallAccount();
    // Another tab's refresh crossed this sign-out, and must not undo it.
    if (remembered && remembered.user.id === leavingId) return accountSlot.clear();
    if (remembered) return enter(stateOf(remembered.user));
    if (latest.status === 'starting') return enter({ status: 'signedOut' });
    if (latest.user) return enter({ status: 'signedOut', ended: 'byChoice' });
  }

  return {
    actions: {
      signIn: (form) =>
        signInWith((device) => send(accountRoutes.signIn, { body: { ...form, ...device } })),
      choosePassword: (form) =>
        signInWith((device) =>
          send(accountRoutes.choosePassword, { body: { ...form, ...device } }),
        ),
      finishSingleSignOn: (form) =>
        signInWith((device) => send(singleSignOnRoutes.finish, { body: { ...form, ...device } })),
      signOut: () => leave('byChoice'),
      checkAccount: () => checkAccount(),
    },
    current: () => session,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async launch() {
      if (await contentHasExpired()) await wipeSavedContent();
      await recall();
      await checkAccount({ isAsked: false });
    },
    recall,
    async resume() {
      const { status } = session.state;
      if (status === 'starting') return;
      // A reader's subscription is checked by the refetches that follow.
      if (status !== 'signedIn') return checkAccount({ isAsked: false });
      if (await contentHasExpired()) {
        await Promise.all([wipeSavedContent(), session.queryClient.resetQueries()]);
      }
    },
    close,
  };
}
