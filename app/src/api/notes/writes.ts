import type { Target } from '@leads/contract/catalogue/target';
import { MAX_BASED_ON, noteRoutes, type Note } from '@leads/contract/notes/routes';
import { newId } from '../../platform/ids';
import type { Api } from '../client';

/** A note as the writer saw it. An edit replaces that text, and conflicts with any other. */
export interface Base extends Target {
  noteId: string;
  /** The edit that was on screen, then the unsent ones that it had replaced, then the server's. */
  basedOn: string[];
}

export type Edit = Base & { kind: 'edit'; id: string; body: string | null; updatedAt: string };
export type Write = Edit | { kind: 'dismissal'; id: string; noteId: string; editId: string };

export type UnsentWrite = Write & {
  /** Why the server would not take it, the last time that it was asked. */
  refusal?: string;
};

export type LostText = Note['lostTexts'][number];

export interface ShownNote extends Base, Pick<Note, 'body' | 'updatedAt' | 'lostTexts'> {
  isPending: boolean;
  refusal?: string;
}

export function newNote({ targetType, targetId }: Target): Base {
  return { targetType, targetId, noteId: newId(), basedOn: [] };
}

/** A null body deletes the note. */
export function editOf(base: Base, body: string | null, now: Date): Edit {
  const { targetType, targetId, noteId, basedOn } = base;
  const updatedAt = now.toISOString();
  return { kind: 'edit', id: newId(), targetType, targetId, noteId, basedOn, body, updatedAt };
}

export function dismissalOf({ noteId }: Base, { editId }: LostText): Write {
  return { kind: 'dismissal', id: newId(), noteId, editId };
}

/** A lost text comes back as a note of its own: the same note, if two devices restore it. */
export function restorationOf(note: Base, lost: LostText, now: Date): Write[] {
  const base = { ...note, noteId: lost.editId, basedOn: [] };
  return [editOf(base, lost.body, now), dismissalOf(note, lost)];
}

/** What an edit made on top of this one is based on. Any of them may be what the server holds. */
export function lineageOf({ id, basedOn }: Edit): string[] {
  return [id, ...basedOn.slice(1 - MAX_BASED_ON)];
}

export async function deliver(api: Pick<Api, 'call'>, write: Write): Promise<void> {
  if (write.kind === 'dismissal') {
    const params = { id: write.noteId, editId: write.editId };
    await api.call(noteRoutes.dismissLostText, { params });
  } else {
    const { targetType, targetId, body, updatedAt, basedOn } = write;
    await api.call(noteRoutes.save, {
      params: { id: write.noteId },
      body: { targetType, targetId, body, updatedAt, basedOn, editId: write.id },
    });
  }
}

/** The server's notes with the unsent writes laid over them, newest first. */
export function withUnsent(saved: Note[], unsent: UnsentWrite[]): ShownNote[] {
  const notes = new Map<string, ShownNote>(
    saved.map(({ id, editId, ...note }) => [
      id,
      { ...note, noteId: id, basedOn: [editId], isPending: false },
    ]),
  );
  for (const write of unsent) {
    const note = notes.get(write.noteId);
    if (write.kind === 'edit') {
      const { kind, id, ...edited } = write;
      const lostTexts = note?.lostTexts ?? [];
      notes.set(write.noteId, { ...edited, basedOn: lineageOf(write), lostTexts, isPending: true });
    } else if (note) {
      note.lostTexts = note.lostTexts.filter(({ editId }) => editId !== write.editId);
    }
  }
  return [...notes.values()]
    .filter(({ body, lostTexts }) => body !== null || lostTexts.length > 0)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
