import type { Db, Tables } from '../database/schema';
import { isAmong } from '../intake/writing/bulk';
import { publish } from '../sync/publish';

/** Ours first, then by name. */
export async function listBrands(db: Db, teamIds: string[]): Promise<Tables['brands'][]> {
  const brands = await db
    .selectFrom('brands')
    .selectAll()
    .where(isAmong('teamId', teamIds))
    .execute();
  return brands.sort(
    (a, b) => b.relation.localeCompare(a.relation) || a.name.localeCompare(b.name),
  );
}

/** Tells the teams' members that their brands, or where those stand, have changed. */
export async function publishBrands(db: Db, teamIds: string[]): Promise<void> {
  const members = await db
    .selectFrom('users')
    .select('id')
    .where(isAmong('teamId', teamIds))
    .execute();
  await publish(
    db,
    'brands',
    members.map(({ id }) => id),
  );
}
