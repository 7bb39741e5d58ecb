import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { found } from '../refusal';
import { findCompany, listCompanyProjects } from './companies';
import { findProject } from './projects';

export function serveCatalogue(handle: Handle, { db }: Context): void {
  handle(catalogueRoutes.project, ({ params }) => findProject(db, params.id));

  handle(catalogueRoutes.company, ({ params }) => findCompany(db, params.id));

  handle(catalogueRoutes.companyProjects, ({ params, query }) =>
    listCompanyProjects(db, params.id, query),
  );

  handle(catalogueRoutes.contact, async ({ params }) => {
    const contact = await db
      .selectFrom('contacts')
      .innerJoin('companies', 'companies.id', 'companyId')
      .selectAll('contacts')
      .select('companies.name as companyName')
      .where('contacts.id', '=', params.id)
      .executeTakeFirst();
    return found(contact, 'contact');
  });
}
