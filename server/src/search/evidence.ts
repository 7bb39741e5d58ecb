import type { PhraseEvidence, SearchItem } from '@leads/contract/search/routes';
import { parsePhrase } from '@leads/contract/text/phrase';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { hitsOn } from '../documents/search';
import { passageCondition } from './document-conditions';

type FirstPage = Pick<PhraseEvidence, 'documentId' | 'documentTitle' | 'page'> & {
  projectId: string;
};

/** For each project that has the phrase, its first page: from the specification, if that has it. */
export async function firstPagesWith(
  db: Db,
  projects: { id: string }[],
  phrase: string,
): Promise<FirstPage[]> {
  const { rows } = await sql<FirstPage>`
    select wanted.id as project_id, found.*
    from unnest(${projects.map(({ id }) => id)}::text[]) as wanted (id), lateral (
      select documents.id as document_id, title as document_title, page
      from (
        select * from documents where project_id = wanted.id collate "C"
        order by type <> 'specification', issued_at, id
      ) as documents, lateral (
        select page from document_passages where ${passageCondition(phrase)} order by page limit 1
      ) as earliest
      order by type <> 'specification', issued_at, documents.id limit 1
    ) as found`.execute(db);
  return rows;
}

export async function withEvidence(
  db: Db,
  items: SearchItem[],
  phrase: string,
): Promise<SearchItem[]> {
  const rows = await firstPagesWith(db, items, phrase);
  const hits = await hitsOn(db, rows, parsePhrase(phrase));
  const hitIn = new Map(hits.map((hit) => [hit.documentId, hit]));
  const evidence = new Map(
    rows.map(({ projectId, documentId, documentTitle }) => {
      const hit = hitIn.get(documentId);
      return [projectId, hit && { ...hit, documentTitle }];
    }),
  );
  return items.map((item) => ({ ...item, evidence: evidence.get(item.id) }));
}
