import { brandRoutes } from '@leads/contract/brands/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { isTeamStale } from '../standing/stale';
import { listBrands } from './brands';
import { addBrand, changeBrand, removeBrand } from './edit';
import { complete, suggest } from './suggestions';

export function serveBrands(handle: Handle, context: Context): void {
  const { db } = context;

  handle(brandRoutes.list, async ({ user }) => ({
    items: await listBrands(db, [user.teamId]),
    isApplying: await isTeamStale(db, user.teamId),
  }));

  handle(brandRoutes.add, async ({ user, body }) => ({
    id: await addBrand(context, user.teamId, body),
  }));

  handle(brandRoutes.change, ({ user, params, body }) =>
    changeBrand(context, user.teamId, { ...body, ...params }),
  );

  handle(brandRoutes.remove, ({ user, params }) => removeBrand(context, user.teamId, params.id));

  handle(brandRoutes.complete, ({ body }) => complete(db, body.text));

  handle(brandRoutes.suggest, ({ body }) => suggest(db, body));
}
