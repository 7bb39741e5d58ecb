import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { findCompany, listCompanyProjects } from './companies';
import { findContact } from './contacts';
import { findProject } from './projects';

export function serveCatalogue(handle: Handle, { db, clock }: Context): void {
  handle(catalogueRoutes.project, ({ params }) => findProject(db, params.id));

  handle(catalogueRoutes.company, ({ params }) => findCompany(db, params.id));

  handle(catalogueRoutes.companyProjects, ({ user: { teamId }, params, query }) =>
    listCompanyProjects(db, params.id, { teamId, now: clock.now() }, query),
  );

  handle(catalogueRoutes.contact, ({ params }) => findContact(db, params.id));
}
