import type { RouteReply } from '@leads/contract/api/route';
import type { catalogueRoutes } from '@leads/contract/catalogue/routes';
import type { Db } from '../database/schema';
import { found } from '../refusal';

export async function findContact(
  db: Db,
  id: string,
): Promise<RouteReply<typeof catalogueRoutes.contact>> {
  const contact = await db
    .selectFrom('contacts')
    .innerJoin('companies', 'companies.id', 'companyId')
    .selectAll('contacts')
    .select('companies.name as companyName')
    .where('contacts.id', '=', id)
    .executeTakeFirst();
  return found(contact, 'contact');
}
