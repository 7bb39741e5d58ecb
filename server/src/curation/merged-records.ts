import { isDeepStrictEqual } from 'node:util';
import type { Item } from '../intake/batches';
import type { CompanyDraft, ProjectDraft } from '../intake/drafts';
import type { Position } from '../intake/position';
import type { TableName } from '../intake/records';
import { insertAll, isAmong } from '../intake/writing/bulk';
import type { Turn } from '../intake/writing/turn';

type Said = Record<string, unknown>;

const nowhere: Position = {
  address: '',
  town: null,
  region: null,
  lat: null,
  lon: null,
  precision: null,
};
const MONEY = ['valueMin', 'valueMax', 'currency'];

/** An approximate point is ours, and is no part of what a record says. */
function placeIn(said: Partial<Position>): unknown[] {
  const { address, town, region, lat, lon, precision } = said;
  return [address, town, region, ...(precision === 'exact' ? [lat, lon] : [])];
}

const isAtOnePlace = (before: Said, now: Position): boolean =>
  isDeepStrictEqual(placeIn(before), placeIn(now));

/** Each of these cuts a draft down to its news, and gives all that it said. */
function trimProject(draft: ProjectDraft, before: Said): Said {
  const said: Said = { ...draft.fresh, search: undefined };
  const news = draft.given.filter((field) => !isDeepStrictEqual(before[field], said[field]));
  if (MONEY.some((field) => news.includes(field))) news.push(...MONEY);
  const told = [...draft.given, ...Object.keys(nowhere)].map((field) => [field, said[field]]);
  draft.given = draft.given.filter((field) => news.includes(field));
  if (isAtOnePlace(before, draft.fresh)) Object.assign(draft.fresh, nowhere);
  return Object.fromEntries(told) as Said;
}

function trimCompany(draft: CompanyDraft, before: Said): Said {
  const said = { ...draft.record, ...draft.position };
  for (const [field, value] of Object.entries(draft.record)) {
    const isNews = field === 'id' || !isDeepStrictEqual(before[field], value);
    if (!isNews) Reflect.deleteProperty(draft.record, field);
  }
  if (isAtOnePlace(before, draft.position)) draft.position = nowhere;
  return said;
}

/**
 * The records of a merged project or company may disagree. Each changes it only in what it says
 * differently from last time, or every import would turn it back and forth and notify its followers.
 */
export async function keepNews(turn: Turn, table: TableName, items: Item[]): Promise<void> {
  if (table !== 'projects' && table !== 'companies') return;
  const { db } = turn.tx;
  const kind = table === 'projects' ? 'project' : 'company';
  const drafts = new Map(items.map(({ key = '', draft }) => [key, draft]));
  const merged = await db
    .selectFrom('mergedRecords')
    .selectAll()
    .where('kind', '=', kind)
    .where(isAmong('id', [...drafts.keys()]))
    .execute();
  const updated = merged.map(({ id, lastSaid }) => {
    const said =
      kind === 'project'
        ? trimProject(drafts.get(id) as ProjectDraft, lastSaid)
        : trimCompany(drafts.get(id) as CompanyDraft, lastSaid);
    return { id, kind, lastSaid: { ...lastSaid, ...said } } as const;
  });
  if (!turn.isDryRun) await insertAll(db, 'mergedRecords', updated, ['id', 'kind']);
}
