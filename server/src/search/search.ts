import { id, instant } from '@leads/contract/api/fields';
import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import { limits } from '@leads/contract/limits';
import { asksDocuments } from '@leads/contract/search/document-filters';
import type { Lead } from '@leads/contract/search/lead';
import type { SearchFilters, SearchRequest } from '@leads/contract/search/request';
import type { SearchItem, SearchReply } from '@leads/contract/search/routes';
import { z } from 'zod';
import { findSummaries } from '../catalogue/summaries';
import type { Context } from '../context';
import { badCursor, decodeCursor, toPage } from '../database/cursor';
import type { Db } from '../database/schema';
import { Refusal } from '../refusal';
import {
  allOf,
  keywordCondition,
  oneOf,
  recordCondition,
  rowByRow,
  titleCondition,
} from './conditions';
import type { Condition } from './conditions';
import { countUpTo } from './count';
import { findCoverage } from './coverage';
import { findStandings, toLead } from './leading-sections';
import { filterCondition } from './matching';
import { orderOf, type Stretch } from './orders';
import { scanStretch, type Scan, type ScannedRow } from './scan';
import { lookUpWords } from './word-index';

/** `asOf` keeps "today" and "the last 7 days" the same on every page. */
const searchCursor = z.object({ asOf: instant, stretch: z.int(), after: z.array(z.unknown()) });
type SearchCursor = z.infer<typeof searchCursor>;

type Sought = Omit<Scan, 'stretch' | 'after' | 'limit'>;

function checkCursor({ stretch, after }: SearchCursor, order: Stretch[]): void {
  const keys = order[stretch]?.keys;
  const shapes = [...(keys ?? []).map(({ shape }) => shape), id];
  const fits = shapes.every((shape, index) => shape.safeParse(after[index]).success);
  if (!keys || !fits || after.length !== shapes.length) throw badCursor();
}

async function scanOrder(
  db: Db,
  matching: Sought,
  { order, cursor, limit }: { order: Stretch[]; cursor?: SearchCursor; limit: number },
): Promise<(ScannedRow & { stretch: number })[]> {
  const rows = [];
  for (const [index, stretch] of order.entries()) {
    if (index < (cursor?.stretch ?? 0) || rows.length === limit) continue;
    const after = index === cursor?.stretch ? cursor.after : undefined;
    const found = await scanStretch(db, {
      ...matching,
      stretch,
      after,
      limit: limit - rows.length,
    });
    rows.push(...found.map((row) => ({ ...row, stretch: index })));
  }
  return rows;
}

function withDistance(summary: Lead, centre?: Point): SearchItem {
  const { lat, lon } = summary;
  const isPlaced = centre && lat !== null && lon !== null;
  return {
    ...summary,
    distanceMeters: isPlaced ? distanceMeters(centre, { lat, lon }) : null,
  };
}

async function searchWhere(
  { db, clock }: Context,
  teamId: string,
  request: SearchRequest,
  { keyword, lookup }: Pick<Sought, 'keyword' | 'lookup'>,
): Promise<Omit<SearchReply, 'titleOnly'>> {
  const { kind, filters, limit, withTotal } = request;
  const cursor = request.cursor ? decodeCursor(request.cursor, searchCursor) : undefined;
  const asOf = cursor ? new Date(cursor.asOf) : clock.now();
  const standpoint = { teamId, now: asOf };
  const order = orderOf(request, standpoint);
  if (cursor) checkCursor(cursor, order);

  const { region, near, radiusMeters } = filters;
  const { stage: stages, buildingType }: SearchFilters = kind === 'project' ? filters : {};
  // A stage holds so many projects that its index costs more than it saves beside a word's.
  const inStage = keyword ? rowByRow(oneOf('stage', stages)) : oneOf('stage', stages);
  const where = (some: SearchFilters): Condition =>
    allOf(inStage, filterCondition(kind, { ...some, stage: undefined }, standpoint));
  const matching: Sought = {
    table: kind === 'project' ? 'projects' : 'companies',
    filters: where({ ...filters, phrase: undefined }),
    phrase: kind === 'project' ? filters.phrase : undefined,
    stages,
    indexed: recordCondition(kind, { region, buildingType }, asOf),
    near,
    radiusMeters,
    keyword,
    lookup,
  };
  const rows = await scanOrder(db, matching, { order, cursor, limit: limit + 1 });
  const page = toPage(rows, limit, ({ stretch, position }) => ({ asOf, stretch, after: position }));
  const ids = page.items.map((row) => row.id);

  const isWholeResult = !cursor && !page.nextCursor;
  const [summaries, standings, count, coverage] = await Promise.all([
    findSummaries(db, kind, ids),
    findStandings(db, kind === 'project' ? ids : [], filters, standpoint),
    withTotal && !isWholeResult
      ? countUpTo(db, { ...matching, filters: where(filters) }, limits.exactTotal + 1)
      : ids.length,
    withTotal && kind === 'project' && asksDocuments(filters)
      ? findCoverage(db, filters, { ...matching, filters: recordCondition(kind, filters, asOf) })
      : null,
  ]);
  const records = ids.flatMap((id) => summaries.get(id) ?? []);
  return {
    items: records.map((row) => withDistance(toLead(row, standings), filters.near)),
    nextCursor: page.nextCursor,
    total: withTotal ? Math.min(count, limits.exactTotal) : null,
    totalIsCapped: count > limits.exactTotal,
    coverage,
  };
}

export async function search(
  context: Context,
  teamId: string,
  request: SearchRequest,
): Promise<SearchReply> {
  const keyword = keywordCondition(request.query);
  const lookup = keyword && lookUpWords(context.db, request.kind, request);
  try {
    return {
      ...(await searchWhere(context, teamId, request, { keyword, lookup })),
      titleOnly: false,
    };
  } catch (err) {
    if (!keyword || err instanceof Refusal) throw err;
    // Only the code: the message can quote what was searched for.
    context.log.warn({ code: (err as { code?: string }).code }, 'Full-text search failed');
    const byTitle = { keyword: titleCondition(request.kind, request.query) };
    return { ...(await searchWhere(context, teamId, request, byTitle)), titleOnly: true };
  }
}
