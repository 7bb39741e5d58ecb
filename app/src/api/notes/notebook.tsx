import { noteRoutes, type Note } from '@leads/contract/notes/routes';
import {
  focusManager,
  onlineManager,
  QueryObserver,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { deviceStore } from '../../platform/device-store';
import { otherTabs } from '../../platform/other-tabs';
import type { Api } from '../client';
import { savedOnDevice } from '../query-cache';
import { useApi, useSession } from '../session';
import { createNoteQueue, type NoteQueue } from './queue';
import { createShelf, type Shelf } from './shelf';
import { deliver, type Base } from './writes';

/** What is in the editor. It is kept as it is typed, since the app can close without asking. */
export interface Draft extends Base {
  original: string;
  body: string;
}

/** Everything that a user has written and the server does not have. */
interface Notebook {
  queue: NoteQueue;
  drafts: Shelf<Draft>;
  open(): () => void;
}

const NOTES = { queryKey: ['notes'] };

/** All of the user's notes at once, so that any of them can be read offline. */
export function notesQuery(api: Api): UseQueryOptions<Note[]> {
  return {
    ...NOTES,
    queryFn: async ({ signal }) => (await api.call(noteRoutes.list, { query: {}, signal })).items,
    ...savedOnDevice,
  };
}

function createNotebook(
  userId: string,
  mayRead: boolean,
  api: Api,
  queryClient: QueryClient,
): Notebook {
  const queue = createNoteQueue({
    userId,
    store: deviceStore,
    deliver: (write) => deliver(api, write),
    async refresh() {
      if (!mayRead) return;
      // A fetch that is under way may have been answered before the write arrived.
      await queryClient.cancelQueries(NOTES);
      await queryClient.fetchQuery({ ...notesQuery(api), staleTime: 0 });
    },
    onStored: () => otherTabs.tell('notes'),
  });

  function open(): () => void {
    const flushIf = (isBack: boolean): void => void (isBack && queue.flush());
    const saved = new QueryObserver(queryClient, { ...notesQuery(api), enabled: mayRead });
    const stops = [
      queue.start(),
      saved.subscribe(() => undefined),
      focusManager.subscribe(flushIf),
      onlineManager.subscribe(flushIf),
      otherTabs.watch('notes', () => {
        void Promise.allSettled([queue.reload(), queryClient.invalidateQueries(NOTES)]);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { queue, drafts: createShelf(deviceStore, userId, 'drafts'), open };
}

const NotebookContext = createContext<Notebook | undefined>(undefined);

/** Stands above the subscription check, since a lapsed user's notes are uploaded too. */
export function NotebookProvider({ children }: PropsWithChildren): ReactElement {
  const { user, status } = useSession();
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = user?.id;
  const notebook = useMemo(
    () => (userId ? createNotebook(userId, status === 'signedIn', api, queryClient) : undefined),
    [userId, status, api, queryClient],
  );
  useEffect(() => notebook?.open(), [notebook]);
  return <NotebookContext value={notebook}>{children}</NotebookContext>;
}

/** A screen that is on its way out still sees its own user's. */
export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  const [first] = useState(notebook);
  const shown = notebook ?? first;
  if (!shown) throw new Error('Nobody is signed in');
  return shown;
}
