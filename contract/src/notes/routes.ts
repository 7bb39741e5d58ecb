import { z } from 'zod';
import { id, idParams, instant, text } from '../api/fields';
import { route } from '../api/route';
import { target } from '../catalogue/target';
import { limits } from '../limits';

export const noteBody = text(limits.noteCharacters).regex(/\S/, 'Write something first');

export const MAX_BASED_ON = 100;

const edit = target.extend({
  updatedAt: instant,
  /** Made by the client, so that an edit sent twice takes effect once. */
  editId: id.optional(),
  /** The edits whose text the writer had seen. Over any other, this edit is a conflict. */
  basedOn: z.array(id).max(MAX_BASED_ON).default([]),
});

/** A null body deletes the note. */
export const noteEdit = edit.extend({ body: noteBody.nullable() });
export type NoteEdit = z.infer<typeof noteEdit>;

export const note = target.extend({
  id,
  /** Null marks a deleted note, which is listed only while it has lost texts. */
  body: z.string().nullable(),
  updatedAt: instant,
  editId: id,
  /** Texts that lost a conflict. They stay until the user dismisses them. */
  lostTexts: z.array(z.object({ editId: id, body: z.string(), updatedAt: instant })),
});
export type Note = z.infer<typeof note>;

export const noteRoutes = {
  list: route({
    method: 'GET',
    path: '/notes',
    summary: "The user's notes, newest first: all of them, or those on one project or company",
    query: target.partial(),
    reply: z.object({ items: z.array(note) }),
  }),
  save: route({
    method: 'PUT',
    path: '/notes/{id}',
    summary:
      'Write or delete a note. Of two conflicting edits the later wins, and the other is kept.',
    // A lapsed user's unsent notes must still arrive, so the reply tells them nothing.
    access: 'user',
    params: idParams,
    body: noteEdit,
  }),
  dismissLostText: route({
    method: 'DELETE',
    path: '/notes/{id}/lost-texts/{editId}',
    summary: 'Discard a text that lost a conflict',
    params: z.object({ id, editId: id }),
  }),
};
