import { projectSearchVector } from '../../catalogue/search-text';
import { noteBidMoves } from '../../standing/bid-moves';
import type { Item } from '../batches';
import type { ProjectDraft, ProjectRow } from '../drafts';
import { reposition } from '../position';
import { learnStreets, moveOntoStreets } from '../streets';
import { byId, insertAll, isAmong, updateAll } from './bulk';
import { describeChanges } from './changes';
import { matchFirms } from './firms';
import { compareParticipations, writeParticipationChanges } from './participations';
import { announce, isSame, noteForAlerts, overlay, type Turn } from './turn';

type Known = Omit<ProjectRow, 'search'>;

const OWN_FIELDS = [
  'title',
  'stage',
  'valueMin',
  'valueMax',
  'currency',
  'buildingType',
  'bidDate',
  'bidTime',
  'description',
] as const;

function merge(known: Known, { fresh, given }: ProjectDraft): Known {
  const fields = OWN_FIELDS.filter((field) => given.includes(field));
  const row = { ...overlay(known, fresh, fields), ...reposition(known, fresh) };
  // A bound from before gives way to a new one that contradicts it.
  if ((row.valueMin ?? 0) > (row.valueMax ?? Infinity)) {
    row[given.includes('valueMin') ? 'valueMax' : 'valueMin'] = null;
  }
  return row;
}

async function findKnown({ tx }: Turn, ids: string[]): Promise<Map<string, Known>> {
  const query = tx.db
    .selectFrom('projects')
    .select(['id', ...OWN_FIELDS, 'address', 'town', 'region', 'lat', 'lon', 'precision']);
  return byId(await query.where(isAmong('id', ids)).execute());
}

async function noteListed(
  { tx, sourceTitle: source, startedAt }: Turn,
  ids: string[],
): Promise<void> {
  if (source === undefined) return;
  const listings = ids.map((projectId) => ({ projectId, source, lastListedAt: startedAt }));
  await insertAll(tx.db, 'projectListings', listings, ['projectId']);
}

/** An interrupted import may resume after its source's next list has loaded, and must not undo it. */
async function withoutOutdated(turn: Turn, items: Item<'projects'>[]): Promise<Item<'projects'>[]> {
  if (turn.sourceTitle === undefined) return items;
  const later = await turn.tx.db
    .selectFrom('projectListings')
    .select('projectId')
    .where(
      isAmong(
        'projectId',
        items.map(({ draft }) => draft.fresh.id),
      ),
    )
    .where('lastListedAt', '>', turn.startedAt)
    .execute();
  const outdated = new Set(later.map(({ projectId }) => projectId));
  turn.tally.projects.unchanged += outdated.size;
  return items.filter(({ draft }) => !outdated.has(draft.fresh.id));
}

export async function writeProjects(turn: Turn, listed: Item<'projects'>[]): Promise<void> {
  const { tx, now, tally } = turn;
  const items = await withoutOutdated(turn, listed);
  const ids = items.map(({ draft }) => draft.fresh.id);
  const known = await findKnown(turn, ids);
  const created: ProjectRow[] = [];
  const changed: { before: Known; after: Known }[] = [];
  const relocated = [];
  for (const { row, draft } of items) {
    const { fresh, streetKey } = draft;
    const before = known.get(fresh.id);
    const after = before ? merge(before, draft) : fresh;
    if (!before) created.push(fresh);
    else if (!isSame(before, after)) changed.push({ before, after });
    if (before?.lat !== after.lat || before.lon !== after.lon)
      relocated.push({ position: after, streetKey });
    if (before?.precision === 'exact' && after.precision !== 'exact') {
      turn.warn(row, 'It is now at another address, so its earlier coordinates were replaced');
    }
  }

  const firms = await matchFirms(
    turn,
    items.map(({ draft }) => draft),
  );
  const joined = await compareParticipations(turn, firms, new Set(known.keys()));
  const updated = new Set([
    ...changed.map(({ after }) => after.id),
    ...joined.map(({ row }) => row.projectId).filter((id) => known.has(id)),
  ]);
  tally.projects.created += created.length;
  tally.projects.updated += updated.size;
  tally.projects.unchanged += known.size - updated.size;
  if (turn.isDryRun) return;

  await learnStreets(tx.db, relocated);
  await moveOntoStreets(tx.db, relocated);
  await noteForAlerts(turn, 'project', [...created, ...changed.map(({ after }) => after)]);
  const updatedAt = now.toISOString();
  await insertAll(
    tx.db,
    'projects',
    created.map((row) => ({ ...row, createdAt: updatedAt, updatedAt })),
  );
  await updateAll(
    tx.db,
    'projects',
    changed.map(({ after }) => ({ ...after, search: projectSearchVector(after), updatedAt })),
  );
  await noteListed(turn, ids);
  await noteBidMoves(tx, changed, { now, silent: turn.isSilent });
  await announce(
    turn,
    changed.flatMap(({ before, after }) => describeChanges(before, after)),
  );
  await writeParticipationChanges(turn, joined);
}
