import { documentType, type ProjectDocument } from '@leads/contract/documents/document';
import { prepared } from '../database/prepared';
import type { Db } from '../database/schema';
import { found } from '../refusal';

const titleOrder = new Intl.Collator('en', { numeric: true });

function selectDocuments(db: Db) {
  return db
    .selectFrom('documents')
    .select(['documents.id', 'projectId', 'type', 'documents.title', 'issuedAt', 'pageCount'])
    .select(['hash', 'sizeBytes', 'state', 'failure', 'unreadablePages', 'awaitsOcr', 'reindexing'])
    .select((eb) =>
      eb
        .selectFrom('documentSections')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('documentId', '=', 'documents.id')
        .$asScalar()
        .$notNull()
        .as('sectionCount'),
    )
    .select((eb) =>
      eb('state', 'in', ['ready', 'partly_readable']).$castTo<boolean>().as('indexed'),
    );
}

/** "Addendum 2" comes before "Addendum 10" of the same day. */
function inListOrder(a: ProjectDocument, b: ProjectDocument): number {
  return (
    documentType.options.indexOf(a.type) - documentType.options.indexOf(b.type) ||
    a.issuedAt.localeCompare(b.issuedAt) ||
    titleOrder.compare(a.title, b.title) ||
    a.id.localeCompare(b.id)
  );
}

export async function listDocuments(db: Db, projectId: string): Promise<ProjectDocument[]> {
  const documents = await selectDocuments(db)
    .where('projectId', '=', projectId)
    .modifyEnd(prepared)
    .execute();
  if (documents.length === 0) {
    found(
      await db.selectFrom('projects').select('id').where('id', '=', projectId).executeTakeFirst(),
      'project',
    );
  }
  return documents.sort(inListOrder);
}

export function findDocuments(db: Db, ids: string[]): Promise<ProjectDocument[]> {
  return selectDocuments(db).where('id', 'in', ids).execute();
}

export async function getDocument(
  db: Db,
  id: string,
): Promise<ProjectDocument & { projectTitle: string }> {
  const document = await selectDocuments(db)
    .innerJoin('projects', 'projects.id', 'projectId')
    .select('projects.title as projectTitle')
    .where('documents.id', '=', id)
    .executeTakeFirst();
  return found(document, 'document');
}
