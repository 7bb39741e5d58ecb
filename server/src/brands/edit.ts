import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Brand } from '@leads/contract/brands/routes';
import { limits } from '@leads/contract/limits';
import { fold } from '@leads/contract/text/tokens';
import type { Context, Transaction } from '../context';
import { found, Refusal } from '../refusal';
import { markTeamStale } from '../standing/stale';
import { publishToTeams } from '../sync/publish';
import { listBrands } from './brands';

type BrandFields = Omit<Brand, 'id'>;

/** Teammates' edits take turns, so that the limit holds and no name is added twice. */
function editList<T>(
  context: Context,
  teamId: string,
  edit: (tx: Transaction, brands: Brand[]) => Promise<T>,
): Promise<T> {
  return context.transaction(async (tx) => {
    const { db } = tx;
    await db.selectFrom('teams').select('id').where('id', '=', teamId).forNoKeyUpdate().execute();
    const before = await listBrands(db, [teamId]);
    const result = await edit(tx, before);
    if (!isDeepStrictEqual(before, await listBrands(db, [teamId]))) {
      await markTeamStale(tx, teamId);
      await publishToTeams(db, 'brands', [teamId]);
    }
    return result;
  });
}

function namesake(brands: Brand[], { name }: BrandFields): Brand | undefined {
  return brands.find((brand) => fold(brand.name) === fold(name));
}

export function addBrand(context: Context, teamId: string, fields: BrandFields): Promise<string> {
  return editList(context, teamId, async ({ db }, brands) => {
    const known = namesake(brands, fields);
    if (!known && brands.length >= limits.brands) {
      throw new Refusal(
        'limit_reached',
        `A team can list at most ${limits.brands} brands and competitors. Remove one first.`,
      );
    }
    const id = known?.id ?? randomUUID();
    await db
      .insertInto('brands')
      .values({ ...fields, id, teamId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
      .execute();
    return id;
  });
}

export function changeBrand(context: Context, teamId: string, brand: Brand): Promise<void> {
  return editList(context, teamId, async ({ db }, brands) => {
    const { id, ...fields } = brand;
    found(
      brands.find((known) => known.id === id),
      'brand',
    );
    const twin = namesake(brands, fields);
    if (twin && twin.id !== id)
      throw new Refusal('conflict', `${twin.name} is already on the list`);
    await db.updateTable('brands').set(fields).where('id', '=', id).execute();
  });
}

export function removeBrand(context: Context, teamId: string, id: string): Promise<void> {
  return editList(context, teamId, async ({ db }) => {
    await db
      .deleteFrom('brands')
      .where((eb) => eb.and({ id, teamId }))
      .execute();
  });
}
