import type { Account } from '@leads/contract/accounts/account';
import {
  focusManager,
  IsRestoringProvider,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { accountSlot } from '../platform/account-slot';
import { watchConnectivity } from '../platform/connectivity';
import { watchForeground } from '../platform/foreground';
import type { Api } from './client';
import type { DocumentCache } from './offline/document-cache';
import {
  createSessionStore,
  type Notify,
  type Session,
  type SessionActions,
  type SessionState,
  type SessionStore,
} from './session-store';

const SessionContext = createContext<(Session & { actions: SessionActions }) | null>(null);

interface SessionProviderProps {
  notify: Notify;
  children: ReactNode;
}

export function SessionProvider({ notify, children }: SessionProviderProps): ReactElement {
  const [store] = useState(() => createSessionStore(notify));
  const session = useSyncExternalStore(store.subscribe, store.current);
  const value = useMemo(() => ({ ...session, actions: store.actions }), [session, store]);
  useEffect(() => run(store), [store]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={session.queryClient}>
        <IsRestoringProvider value={!!session.isRestoring}>{children}</IsRestoringProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

function run(store: SessionStore): () => void {
  const resumeIf = (isBack: boolean): void => void (isBack && store.resume());
  focusManager.setEventListener(watchForeground);
  onlineManager.setEventListener(watchConnectivity);
  const stops = [
    focusManager.subscribe(resumeIf),
    onlineManager.subscribe(resumeIf),
    accountSlot.watch?.(() => void store.recall()),
    store.close,
  ];
  void store.launch();
  return () => stops.forEach((stop) => stop?.());
}

function useSessionContext(): Session & { actions: SessionActions } {
  const context = use(SessionContext);
  if (!context) throw new Error('There is no SessionProvider above this component');
  return context;
}

export function useSession(): SessionState & SessionActions {
  const { state, actions } = useSessionContext();
  return { ...state, ...actions };
}

/** For screens behind the sign-in. One that is on its way out still sees its own user. */
export function useUser(): Account {
  const { user } = useSessionContext().state;
  const [firstUser] = useState(user);
  const shown = user ?? firstUser;
  if (!shown) throw new Error('Nobody is signed in');
  return shown;
}

/** Like `useUser`, for screens behind the sign-in. */
export function useDocumentCache(): DocumentCache {
  const { documents } = useSessionContext();
  const [first] = useState(documents);
  const cache = documents ?? first;
  if (!cache) throw new Error('Nobody is signed in');
  return cache;
}

export function useApi(): Api {
  return useSessionContext().api;
}
