import type { Db, Tables } from '../database/schema';
import { isAmong } from '../intake/writing/bulk';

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
