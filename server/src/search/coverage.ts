import { asksStanding } from '@leads/contract/search/document-filters';
import type { SearchFilters } from '@leads/contract/search/request';
import type { Coverage } from '@leads/contract/search/routes';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, type Condition } from './conditions';
import { countUpTo } from './count';
import { hasDocuments, isIndexed } from './document-conditions';
import type { Matching } from './walk';

const MOST_COUNTED = 10_000;

/** Of the projects that `inScope` leaves, how many have what the document filters look through. */
export async function findCoverage(
  db: Db,
  filters: SearchFilters,
  inScope: Matching,
): Promise<Coverage> {
  const needsSections = asksStanding(filters) || Boolean(filters.section?.length);
  const hasSections: Condition = sql`exists (
    select from document_sections where document_id = documents.id and position = 0)`;
  const isRead: Condition = sql`${hasDocuments} and id in (select project_id from documents
    where ${allOf(isIndexed, needsSections ? hasSections : undefined)})`;
  const [read, projects] = await Promise.all([
    countUpTo(db, { ...inScope, filters: allOf(inScope.filters, isRead) }, null),
    countUpTo(db, inScope, MOST_COUNTED + 1),
  ]);
  return {
    basis: needsSections ? 'specifications' : 'documents',
    read,
    projects: Math.min(projects, MOST_COUNTED),
    projectsIsCapped: projects > MOST_COUNTED,
  };
}
