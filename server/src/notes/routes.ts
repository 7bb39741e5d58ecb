import type { Target } from '@leads/contract/catalogue/target';
import { noteRoutes, type Note } from '@leads/contract/notes/routes';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import type { Handle } from '../http/handle';
import { publish } from '../sync/publish';
import { saveNote } from './save';

async function listNotes(db: Db, userId: string, target: Partial<Target>): Promise<Note[]> {
  const [notes, lostTexts] = await Promise.all([
    db
      .selectFrom('notes')
      .select(['id', 'targetType', 'targetId', 'body', 'editId', 'updatedAt'])
      .where((row) => row.and({ userId, ...target }))
      .orderBy('updatedAt', 'desc')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('noteEdits')
      .select(['noteId', 'editId', 'lostBody as body', 'updatedAt'])
      .where('userId', '=', userId)
      .where('lostBody', 'is not', null)
      .$narrowType<{ body: string }>()
      .orderBy('updatedAt', 'desc')
      .execute(),
  ]);
  return notes
    .map((note) => ({ ...note, lostTexts: lostTexts.filter(({ noteId }) => noteId === note.id) }))
    .filter((note) => note.body !== null || note.lostTexts.length > 0);
}

export function serveNotes(handle: Handle, context: Context): void {
  handle(noteRoutes.list, async ({ user, query }) => ({
    items: await listNotes(context.db, user.id, query),
  }));

  handle(noteRoutes.save, ({ user, params, body }) =>
    saveNote(context, { userId: user.id, id: params.id }, body),
  );

  handle(noteRoutes.dismissLostText, ({ user, params }) =>
    context.transaction(async ({ db }) => {
      await db
        .updateTable('noteEdits')
        .set({ lostBody: null })
        .where((row) => row.and({ userId: user.id, noteId: params.id, editId: params.editId }))
        .execute();
      await publish(db, 'notes', [user.id]);
    }),
  );
}
