import type { ParsedInput, RouteReply } from '@leads/contract/api/route';
import type { ProjectDocument } from '@leads/contract/documents/document';
import { findMatches, hitOn } from '@leads/contract/documents/hits';
import type { DocumentHit, documentRoutes } from '@leads/contract/documents/routes';
import type { Phrase } from '@leads/contract/text/phrase';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { containing } from '../search/conditions';
import { hasPhrase } from '../search/document-conditions';
import { getDocument, listDocuments } from './queries';

type Routes = typeof documentRoutes;
type SearchRequest = ParsedInput<Routes['search']>['body'];
type Results = Omit<RouteReply<Routes['search']>, 'notReady'>;

interface PageKey {
  documentId: string;
  page: number;
}

/** Finding the matches in a page's text holds the thread, so others get a turn between these. */
const PAGES_PER_READ = 50;

/** In the order of `documents`, which belong to one project. */
async function pagesWith(db: Db, documents: ProjectDocument[], phrase: Phrase): Promise<PageKey[]> {
  const indexed = documents.filter((document) => document.indexed);
  if (!indexed[0] || phrase.readings.length === 0) return [];
  const rows = await db
    .selectFrom('documentPassages')
    .select(['documentId', sql<number[]>`array_agg(distinct page order by page)`.as('pages')])
    .where('projectId', '=', indexed[0].projectId)
    .where(hasPhrase(phrase))
    .groupBy('documentId')
    .execute();
  const pages = new Map(rows.map((row) => [row.documentId, row.pages]));
  return indexed.flatMap(({ id }) =>
    (pages.get(id) ?? []).map((page) => ({ documentId: id, page })),
  );
}

export async function hitsOn(db: Db, pages: PageKey[], phrase: Phrase): Promise<DocumentHit[]> {
  const hits: DocumentHit[] = [];
  if (pages.length === 0) return hits;
  const sections = await db
    .selectFrom('documentSections')
    .select(['documentId', 'number', 'title', 'firstPage', 'firstLine', 'lastPage'])
    .where('documentId', 'in', [...new Set(pages.map(({ documentId }) => documentId))])
    .orderBy('position')
    .execute();
  for (let from = 0; from < pages.length; from += PAGES_PER_READ) {
    const keys = pages.slice(from, from + PAGES_PER_READ);
    const { rows } = await sql<PageKey & { text: string }>`
      select document_id, page, text
      from unnest(${keys.map((key) => key.documentId)}::text[], ${keys.map((key) => key.page)}::int[])
        with ordinality as wanted (document_id, page, place)
      join document_pages using (document_id, page)
      order by place`.execute(db);
    for (const row of rows) {
      const own = sections.filter(({ documentId }) => documentId === row.documentId);
      hits.push(hitOn(row, phrase, own));
    }
  }
  return hits;
}

async function searchText(
  db: Db,
  documents: ProjectDocument[],
  { query, offset, limit }: SearchRequest,
): Promise<Results> {
  const { phrase, asPrefix, pages } = await findMatches(query, (sought) =>
    pagesWith(db, documents, sought),
  );
  const hits = await hitsOn(db, pages.slice(offset, offset + limit), phrase);
  return { hits, total: pages.length, asPrefix, titleOnly: false };
}

async function searchTitles(
  db: Db,
  projectId: string,
  { query, offset, limit }: SearchRequest,
): Promise<Results> {
  const rows = await db
    .selectFrom('documents')
    .select(['id as documentId', 'title as snippet'])
    .where('projectId', '=', projectId)
    .where('title', 'ilike', containing(query))
    .orderBy('issuedAt')
    .orderBy('id')
    .execute();
  const hits = rows
    .slice(offset, offset + limit)
    .map((row) => ({ ...row, page: 1, marks: [], matchCount: 0, section: null }));
  return { hits, total: rows.length, asPrefix: false, titleOnly: true };
}

export async function searchDocuments(
  { db, log }: Context,
  projectId: string,
  request: SearchRequest,
): Promise<RouteReply<Routes['search']>> {
  const documents = await listDocuments(db, projectId);
  const results = await searchText(db, documents, request).catch(({ code }: { code?: string }) => {
    // The error's message can quote the query, which stays out of the log.
    log.warn({ code }, 'Document search fell back to titles');
    return searchTitles(db, projectId, request);
  });
  return { ...results, notReady: documents.filter(({ indexed }) => !indexed).map(({ id }) => id) };
}

export async function findMatchingPages(
  db: Db,
  documentId: string,
  query: string,
): Promise<RouteReply<Routes['matchingPages']>> {
  const documents = [await getDocument(db, documentId)];
  const { phrase, asPrefix, pages } = await findMatches(query, (sought) =>
    pagesWith(db, documents, sought),
  );
  const hits = await hitsOn(db, pages, phrase);
  return { pages: hits.map(({ page, matchCount }) => ({ page, matchCount })), asPrefix };
}
