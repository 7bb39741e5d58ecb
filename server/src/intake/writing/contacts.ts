import type { Item } from '../batches';
import { byId, insertAll, isAmong } from './bulk';
import { keepResolved } from './keys';
import { isSame, overlay, type Turn } from './turn';

export async function writeContacts(turn: Turn, items: Item<'contacts'>[]): Promise<void> {
  const { db } = turn.tx;
  const records = (await keepResolved(turn, items, 'companyId', 'companies')).map(
    ({ draft }) => draft,
  );
  if (turn.isDryRun) return;
  const ids = records.map(({ id }) => id);
  const known = byId(
    await db.selectFrom('contacts').selectAll().where(isAmong('id', ids)).execute(),
  );
  const changed = records.flatMap((record) => {
    const { id, companyId, name } = record;
    const before = known.get(id);
    const title = record.title ?? before?.title ?? '';
    const base = { phone: null, email: null, ...before, id, companyId, name, title };
    const after = overlay(base, record, ['phone', 'email']);
    return before && isSame(before, after) ? [] : after;
  });
  await insertAll(db, 'contacts', changed, ['id']);
}
