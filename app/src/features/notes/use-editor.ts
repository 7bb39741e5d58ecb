import type { Target } from '@leads/contract/catalogue/target';
import { noteBody } from '@leads/contract/notes/routes';
import { useRef, useState } from 'react';
import type { StoredDraft } from '../../api/notes/hooks';
import { useNotebook, type Draft } from '../../api/notes/notebook';
import { editOf, lineageOf, newNote, type ShownNote } from '../../api/notes/writes';

export const NOT_STORED = 'This device could not store that. Free some space and try again.';

export interface Editor {
  draft: Draft;
  isNew: boolean;
  hasChanges: boolean;
  error: string | undefined;
  type(body: string): void;
  edit(note: ShownNote): void;
  /** Drops the draft, and starts a new note. */
  reset(): void;
  save(): Promise<void>;
}

const hasChanges = ({ body, original }: Draft): boolean => body.trim() !== original.trim();

/** The draft follows the keyboard alone: nothing that the server sends ever changes it. */
export function useEditor(target: Target, stored: StoredDraft): Editor {
  const { queue } = useNotebook();
  const blank = (): Draft => ({ ...newNote(target), original: '', body: '' });
  const [draft, setDraft] = useState(() => stored.draft ?? blank());
  const [error, setError] = useState<string>();
  const latest = useRef(draft);
  const isNew = draft.basedOn.length === 0;

  function change(next: Draft): void {
    latest.current = next;
    setDraft(next);
    setError(undefined);
    stored.store(hasChanges(next) ? next : undefined);
  }

  async function save(): Promise<void> {
    const saved = latest.current;
    if (!isNew && !hasChanges(saved)) return change(blank());
    const { data: body, error: invalid } = noteBody.safeParse(saved.body.trim());
    if (invalid) return setError(invalid.issues[0]?.message);

    const edit = editOf(saved, body, new Date());
    try {
      await queue.add(edit);
    } catch {
      return setError(NOT_STORED);
    }
    const now = latest.current;
    if (now === saved) change(blank());
    // Typing went on while the note was being stored, and carries on as an edit of it.
    else if (now.noteId === saved.noteId) {
      change({ ...now, basedOn: lineageOf(edit), original: body });
    }
  }

  return {
    draft,
    isNew,
    hasChanges: hasChanges(draft),
    error,
    type: (body) => change({ ...latest.current, body }),
    edit: ({ noteId, basedOn, body }) =>
      change({ ...target, noteId, basedOn, original: body ?? '', body: body ?? '' }),
    reset: () => change(blank()),
    save,
  };
}
