import type { Contact, Participant, ProjectDetail } from '@leads/contract/catalogue/records';
import { role } from '@leads/contract/catalogue/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { selectProjects } from './summaries';

async function findParticipants(db: Db, projectId: string): Promise<Participant[]> {
  const participations = db.selectFrom('participations').where('projectId', '=', projectId);
  const [rows, contacts] = await Promise.all([
    participations
      .innerJoin('companies', 'companies.id', 'companyId')
      .select(['role', 'interestedSince', 'contactId', 'id', 'name', 'town', 'region', 'phone'])
      .orderBy(sql`array_position(${role.options}::text[], role)`)
      .orderBy('matchKey')
      .execute(),
    db
      .selectFrom('contacts')
      .selectAll()
      .where('id', 'in', participations.select('contactId'))
      .execute(),
  ]);
  const contactsById = new Map<string | null, Contact>(contacts.map((row) => [row.id, row]));
  return rows.map(({ role, interestedSince, contactId, ...company }) => ({
    role,
    interestedSince,
    company,
    contact: contactsById.get(contactId) ?? null,
  }));
}

export async function findProject(db: Db, id: string): Promise<ProjectDetail> {
  const [project, source, participants] = await Promise.all([
    selectProjects(db).select('description').where('id', '=', id).executeTakeFirst(),
    db
      .selectFrom('projectListings')
      .select(['source as name', 'lastListedAt'])
      .where('projectId', '=', id)
      .executeTakeFirst(),
    findParticipants(db, id),
  ]);
  return { ...found(project, 'project'), source: source ?? null, participants };
}
