import type { DocumentFilters } from '@leads/contract/search/document-filters';
import { specShareRoutes, type Figure } from '@leads/contract/spec-share/routes';
import { specifiedStandings } from '@leads/contract/standing/standing';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { withStandings } from '../search/leading-sections';
import { firmShare } from './firm';
import { projectsBehind } from './projects-behind';
import { rankFirms } from './ranking';

/** So that a row shows the section and the brand that put it in the count. */
function filtersOf({ brandId, count }: Figure): DocumentFilters {
  if (count === 'projects') return {};
  return {
    brand: brandId ? [brandId] : undefined,
    standing: count === 'named' ? [...specifiedStandings] : ['basis_of_design'],
  };
}

export function serveSpecShare(handle: Handle, { db, clock }: Context): void {
  handle(specShareRoutes.ofFirm, ({ user: { teamId }, params }) =>
    firmShare(db, { teamId, companyId: params.id }),
  );

  handle(specShareRoutes.projectsBehind, async ({ user: { teamId }, params, query }) => {
    const { items, nextCursor } = await projectsBehind(db, { teamId, companyId: params.id }, query);
    const leads = await withStandings(db, items, { teamId, now: clock.now() }, filtersOf(query));
    return { items: leads.filter((lead) => lead.kind === 'project'), nextCursor };
  });

  handle(specShareRoutes.ranking, ({ user, query }) => rankFirms(db, user.teamId, query));
}
