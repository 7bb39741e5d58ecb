import { deadline, mention, section, statedBidDate } from '@leads/contract/reading/reading';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import type { Correction, Dossier, PageText } from './rules/dossier';
import type { PageRange } from './rules/running-text';

function listOf<Shape extends z.ZodObject>(
  table: string,
  { shape }: Shape,
): RawBuilder<z.infer<Shape>[]> {
  const pairs = Object.keys(shape).flatMap((field) => [sql.lit(field), sql.ref(`item.${field}`)]);
  return sql`(select coalesce(json_agg(json_build_object(${sql.join(pairs)}) order by position), '[]')
    from ${sql.table(table)} as item where document_id = documents.id)`;
}

const readingLists = [
  listOf('documentSections', section).as('sections'),
  listOf('documentMentions', mention).as('mentions'),
  listOf('documentDeadlines', deadline).as('deadlines'),
  listOf('documentBidDates', statedBidDate).as('bidDates'),
] as const;

export async function loadDossier(db: Db, projectId: string): Promise<Dossier> {
  const [project, bidMoves, documents] = await Promise.all([
    db.selectFrom('projects').select('bidDate').where('id', '=', projectId).executeTakeFirst(),
    db
      .selectFrom('bidMoves')
      .select(['fromDate', 'movedOn'])
      .where('projectId', '=', projectId)
      .orderBy('id')
      .execute(),
    // One statement, so that a reading stored meanwhile is seen whole or not at all.
    db
      .selectFrom('documents')
      .select(['id', 'title', 'type', 'state', 'pageCount', 'unreadablePages', 'addendumNumber'])
      .select(readingLists)
      .where('projectId', '=', projectId)
      .orderBy('issuedAt')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  ]);
  return { ...found(project, 'project'), bidMoves, documents };
}

export async function loadPages(db: Db, ranges: PageRange[]): Promise<PageText[]> {
  if (ranges.length === 0) return [];
  // "offset 0" keeps the planner, which expects 100,000 pages here, from reading every document's.
  const { rows } = await sql<PageText>`
    select distinct on (document_id, page) document_id, page, text
    from json_to_recordset(${JSON.stringify(ranges)}::text::json)
      as ranges ("documentId" text, "firstPage" integer, "lastPage" integer),
      lateral (select document_id, page, text from document_pages
        where document_id = "documentId" collate "C" and page between "firstPage" and "lastPage"
        offset 0) as pages
    order by document_id, page`.execute(db);
  return rows;
}

/** Every team's: a correction is matched to its team by its brand. */
export function loadCorrections(db: Db, projectId: string): Promise<Correction[]> {
  return db
    .selectFrom('corrections')
    .leftJoin('users', 'users.id', 'userId')
    .select(['brandId', 'section', 'standing', 'corrections.createdAt as at'])
    .select(sql<string>`coalesce(display_name, 'A former teammate')`.as('by'))
    .where('projectId', '=', projectId)
    .execute();
}
