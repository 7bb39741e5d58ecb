import { id as recordId, instant } from '@leads/contract/api/fields';
import type { ProjectSummary } from '@leads/contract/catalogue/records';
import type { Figure } from '@leads/contract/spec-share/routes';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { listBrands } from '../brands/brands';
import { selectProjects } from '../catalogue/summaries';
import { decodeCursor, toPage } from '../database/cursor';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { countedProjects, namings, projectsOfFirm, projectYear, type TeamAndFirm } from './counted';

const PAGE_SIZE = 25;

/** A condition on a row of `countedProjects`. */
function isInCount({ brandId, count }: Figure): RawBuilder<unknown> {
  if (count === 'projects') return sql`true`;
  const isBasis = count === 'basisOfDesign';
  if (!brandId) return isBasis ? sql`is_basis` : sql`is_named`;
  return sql`project_id in (select project_id from (${namings([brandId], 'counted')}) as naming
    where ${isBasis ? sql`naming.is_basis` : sql`true`})`;
}

/** Most recently updated first. */
export async function projectsBehind(
  db: Db,
  { teamId, companyId }: TeamAndFirm,
  { cursor, ...figure }: Figure & { cursor?: string },
): Promise<{ items: ProjectSummary[]; nextCursor: string | null }> {
  const { year, brandId } = figure;
  if (brandId) {
    const brand = (await listBrands(db, [teamId])).find(({ id }) => id === brandId);
    found(brand, 'brand');
  }
  const isFirms = sql`project_id in (${await projectsOfFirm(db, companyId)})`;
  let query = selectProjects(db)
    .where(
      sql<boolean>`id = any(array(with counted as (${countedProjects(teamId, isFirms)})
        select project_id from counted where ${isInCount(figure)}))`,
    )
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (year) query = query.where(projectYear, '=', year);
  if (cursor) {
    const after = decodeCursor(cursor, z.tuple([instant, recordId]));
    query = query.where(sql<boolean>`(updated_at, id) < (${sql.join(after)})`);
  }
  return toPage(await query.execute(), PAGE_SIZE, ({ updatedAt, id }) => [updatedAt, id]);
}
