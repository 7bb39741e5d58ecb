import { brandRoutes } from '@leads/contract/brands/routes';
import { standingRoutes } from '@leads/contract/standing/routes';

export async function addBrand(user, name, fields = {}) {
  return (await user.call(brandRoutes.add, { body: { name, relation: 'ours', ...fields } })).id;
}

/** A user whose team sells the first brand against the rest. */
export async function seller(server, sections, ours, ...competitors) {
  const user = await server.signUp();
  const brandId = await addBrand(user, ours, { sections });
  for (const name of competitors) await addBrand(user, name, { relation: 'competitor' });
  return { ...user, brandId };
}

export const standingOn = (user, id) => user.call(standingRoutes.ofProject, { params: { id } });

/** "075500 Acme listed 96" */
export const inBrief = (items) =>
  items.map(({ section, brand, standing, page }) =>
    [section, brand, standing, page].filter(Boolean).join(' '),
  );
