import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import type { Tables } from '../../database/schema';
import type { Item } from '../batches';
import type { RecordOf } from '../records';
import { byId, insertAll, isAmong } from './bulk';
import { keepResolved } from './keys';
import { announce, isSame, overlay, type Turn } from './turn';

export type Participation = RecordOf<'participations'> & {
  /** It came under an id that was merged away, and the survivor's own record may disagree. */
  onlyFillsGaps?: boolean;
};
type Row = Tables['participations'];

interface Change {
  row: Row;
  isNewRole: boolean;
  /** The firm had no role on the project before. */
  isNewFirm: boolean;
}

const pairOf = ({ projectId, companyId }: Participation): string => `${projectId}\0${companyId}`;

/** Only the projects in `knownProjects` can have participants already. */
export async function compareParticipations(
  { tx }: Turn,
  records: Participation[],
  knownProjects: Set<string>,
): Promise<Change[]> {
  if (records.length === 0) return [];
  const stored = await tx.db
    .selectFrom('participations')
    .selectAll()
    .where(isAmong('projectId', [...knownProjects]))
    .execute();
  const roles = new Map<string, Row[]>();
  const remember = (row: Row): unknown =>
    roles.set(pairOf(row), [row, ...(roles.get(pairOf(row)) ?? [])]);
  stored.forEach(remember);

  return records.flatMap((record) => {
    const { projectId, companyId, role } = record;
    const held = roles.get(pairOf(record));
    const known = held?.find((row) => row.role === role);
    const blank = { projectId, companyId, role, contactId: null, interestedSince: null };
    const row = overlay<Row>(known ?? blank, record, ['contactId', 'interestedSince']);
    if (known && record.onlyFillsGaps) {
      row.contactId = known.contactId ?? row.contactId;
      row.interestedSince = known.interestedSince ?? row.interestedSince;
    }
    if (known && isSame(known, row)) return [];
    remember(row);
    return { row, isNewRole: !known, isNewFirm: !held };
  });
}

async function announceNewcomers(turn: Turn, changes: Change[]): Promise<void> {
  const { db } = turn.tx;
  const bidders = changes.filter(({ row, isNewRole }) => isNewRole && row.role === 'bidder');
  const firms = changes.filter(({ isNewFirm }) => isNewFirm);
  const companies = byId(
    await db
      .selectFrom('companies')
      .select(['id', 'name'])
      .where(
        isAmong(
          'id',
          bidders.map(({ row }) => row.companyId),
        ),
      )
      .execute(),
  );
  const projects = byId(
    await db
      .selectFrom('projects')
      .select(['id', 'title'])
      .where(
        isAmong(
          'id',
          firms.map(({ row }) => row.projectId),
        ),
      )
      .execute(),
  );
  await announce(turn, [
    ...bidders.map(({ row: { projectId, companyId } }) => ({
      targetType: 'project' as const,
      targetId: projectId,
      projectId,
      kind: 'new_bidder' as const,
      summary: `New bidder: ${companies.get(companyId)?.name}`,
    })),
    ...firms.map(({ row: { projectId, companyId, role } }) => ({
      targetType: 'company' as const,
      targetId: companyId,
      projectId,
      kind: 'new_project_for_company' as const,
      summary: `${tradeLabels[role]} on ${projects.get(projectId)?.title}`,
    })),
  ]);
}

export async function writeParticipationChanges(turn: Turn, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const { db } = turn.tx;
  const rows = changes.map(({ row }) => row);
  await insertAll(
    db,
    'participations',
    changes.flatMap(({ row, isNewRole }) => (isNewRole ? row : [])),
  );
  await insertAll(
    db,
    'participations',
    changes.flatMap(({ row, isNewRole }) => (isNewRole ? [] : row)),
    ['projectId', 'companyId', 'role'],
  );
  // Moving updatedAt rewrites every index, so once in an import is enough.
  await db
    .updateTable('projects')
    .set({ updatedAt: turn.now })
    .where(
      isAmong(
        'id',
        rows.map(({ projectId }) => projectId),
      ),
    )
    .where('updatedAt', '<', turn.startedAt)
    .execute();
  if (!turn.isSilent) await announceNewcomers(turn, changes);
}

export async function writeParticipations(
  turn: Turn,
  items: Item<'participations'>[],
): Promise<void> {
  items = await keepResolved(turn, items, 'projectId', 'projects');
  items = await keepResolved(turn, items, 'companyId', 'companies');
  items = await keepResolved(turn, items, 'contactId', 'contacts');
  if (turn.isDryRun) return;
  const records = items.map(({ draft }) => draft);
  const projects = new Set(records.map(({ projectId }) => projectId));
  await writeParticipationChanges(turn, await compareParticipations(turn, records, projects));
}
