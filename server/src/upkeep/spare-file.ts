import type { StoredFile } from '@leads/contract/files/operator-routes';
import type { Context } from '../context';
import { Refusal } from '../refusal';

export const beingCleared = (): Refusal =>
  new Refusal('unavailable', 'An old copy of this file is being cleared. Try again.');

/** Starts a file's grace again, since it is about to be used. A file that is found will stay. */
export async function spareFile(
  { db, files }: Context,
  hash: string,
): Promise<StoredFile | undefined> {
  await db
    .deleteFrom('unusedFiles')
    .where('hash', '=', hash)
    .where('isGoing', '=', false)
    .execute();
  const going = db
    .selectFrom('unusedFiles')
    .select('hash')
    .where('hash', '=', hash)
    .where('isGoing', '=', true);
  if (await going.executeTakeFirst()) throw beingCleared();
  return files.find(hash);
}
