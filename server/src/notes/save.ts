import type { NoteEdit } from '@leads/contract/notes/routes';
import { min } from 'date-fns/min';
import { lockUser } from '../accounts/accounts';
import { noteTargetId } from '../catalogue/targets';
import type { Context } from '../context';
import { sha256 } from '../secrets';
import { publish } from '../sync/publish';

interface Version {
  editId: string;
  body: string | null;
  updatedAt: string;
}

/** An edit that saw the current text replaces it whatever its clock says. Otherwise the later wins. */
function resolve(
  current: Version | undefined,
  edit: Version,
  basedOn: string[],
): { winner: Version; loser?: Version } {
  if (!current) return { winner: edit };
  const isLater = edit.updatedAt >= current.updatedAt;
  if (basedOn.includes(current.editId)) {
    return { winner: isLater ? edit : { ...edit, updatedAt: current.updatedAt } };
  }
  return isLater ? { winner: edit, loser: current } : { winner: current, loser: edit };
}

export function saveNote(
  context: Context,
  note: { userId: string; id: string },
  { targetType, targetId, body, basedOn, ...sent }: NoteEdit,
): Promise<void> {
  const edits = { userId: note.userId, noteId: note.id };
  const editId = sent.editId ?? sha256(JSON.stringify([body, sent.updatedAt]));
  const updatedAt = min([sent.updatedAt, context.clock.now()]).toISOString();

  return context.transaction(async ({ db }) => {
    await lockUser(db, note.userId);
    const [repeat, current] = await Promise.all([
      db
        .selectFrom('noteEdits')
        .select('editId')
        .where((row) => row.and({ ...edits, editId }))
        .executeTakeFirst(),
      db
        .selectFrom('notes')
        .select(['editId', 'body', 'updatedAt'])
        .where((row) => row.and(note))
        .executeTakeFirst(),
    ]);
    if (repeat) return;
    // A note whose target is gone can still be deleted, or its writer could never be rid of it.
    if (body !== null && !current?.body)
      targetId = await noteTargetId(db, { targetType, targetId });

    const { winner, loser } = resolve(current, { editId, body, updatedAt }, basedOn);
    await db
      .insertInto('notes')
      .values({ ...note, targetType, targetId, ...winner })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(winner))
      .execute();
    // An edit that this one supersedes may still be on its way, and must then do nothing.
    await db
      .insertInto('noteEdits')
      .values([editId, ...basedOn].map((seen) => ({ ...edits, editId: seen, updatedAt })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (loser && loser.body !== winner.body) {
      await db
        .updateTable('noteEdits')
        .set({ lostBody: loser.body, updatedAt: loser.updatedAt })
        .where((row) => row.and({ ...edits, editId: loser.editId }))
        .execute();
    }
    await publish(db, 'notes', [note.userId]);
  });
}
