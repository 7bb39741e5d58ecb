import type { Target } from '@leads/contract/catalogue/target';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useApi } from '../session';
import { notesQuery, useNotebook, type Draft } from './notebook';
import { withUnsent, type ShownNote, type UnsentWrite } from './writes';

const keyOf = ({ targetType, targetId }: Target): string => `${targetType}/${targetId}`;

function useUnsent(): UnsentWrite[] {
  const { queue } = useNotebook();
  return useSyncExternalStore(queue.subscribe, queue.unsent);
}

/** `notes` holds the unsent ones even while `saved`, the server's side, has not loaded. */
export function useNotes(target: Target): { notes: ShownNote[]; saved: UseQueryResult } {
  const saved = useQuery(notesQuery(useApi()));
  const unsent = useUnsent();
  const notes = useMemo(() => withUnsent(saved.data ?? [], unsent), [saved.data, unsent]);
  return { saved, notes: notes.filter((note) => keyOf(note) === keyOf(target)) };
}

export interface StoredDraft {
  isLoaded: boolean;
  draft: Draft | undefined;
  store(draft: Draft | undefined): void;
}

export function useStoredDraft(target: Target): StoredDraft {
  const { drafts } = useNotebook();
  const queryClient = useQueryClient();
  const key = keyOf(target);
  const queryKey = ['drafts', key];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => (await drafts.all()).find((draft) => keyOf(draft) === key) ?? null,
  });
  return {
    isLoaded: !isPending,
    draft: data ?? undefined,
    store(draft) {
      queryClient.setQueryData(queryKey, draft ?? null);
      // The text is still on screen, and Save will say that the device cannot store it.
      (draft ? drafts.put(key, draft) : drafts.remove(key)).catch(() => undefined);
    },
  };
}

export interface UnsyncedNotes {
  /** How many notes have text or changes that only this device holds. */
  count(): Promise<number>;
  discard(): Promise<void>;
}

export function useUnsyncedNotes(): UnsyncedNotes {
  const { queue, drafts } = useNotebook();
  return {
    async count() {
      const [typed] = await Promise.all([drafts.all(), queue.reload()]);
      const edits = queue.unsent().filter(({ kind }) => kind === 'edit');
      return new Set([...typed, ...edits].map(({ noteId }) => noteId)).size;
    },
    async discard() {
      await Promise.all([queue.discard(), drafts.clear()]);
    },
  };
}
