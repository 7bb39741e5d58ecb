import type { NewUpdate } from '../../updates/record';
import type { Item } from '../batches';
import { isAmong } from './bulk';
import { keepResolved } from './keys';
import { announce, type Turn } from './turn';

type Given = Item<'updates'>;

/** An Update is about one project. A firm's that names none is about the one in its summary. */
async function findProject({ tx }: Turn, { draft }: Given): Promise<string | undefined> {
  if (draft.targetType === 'project') return draft.targetId;
  if (draft.projectId) return draft.projectId;
  const projects = await tx.db
    .selectFrom('participations')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['id', 'title'])
    .distinct()
    .where('companyId', '=', draft.targetId)
    .execute();
  const named = projects.filter(
    ({ title }) => projects.length === 1 || draft.summary.includes(title),
  );
  return named.sort((a, b) => b.title.length - a.title.length)[0]?.id;
}

async function keepResolvedTargets(turn: Turn, items: Given[]): Promise<Given[]> {
  const about = (type: string): Given[] => items.filter(({ draft }) => draft.targetType === type);
  const resolved = [
    ...(await keepResolved(turn, about('project'), 'targetId', 'projects')),
    ...(await keepResolved(turn, about('company'), 'targetId', 'companies')),
  ];
  return keepResolved(turn, resolved, 'projectId', 'projects');
}

/** The provider's own Updates. One that is there already, given or derived, is not added again. */
export async function writeUpdates(turn: Turn, given: Given[]): Promise<void> {
  const items = await keepResolvedTargets(turn, given);
  if (turn.isDryRun) return;
  const stored = await turn.tx.db
    .selectFrom('updates')
    .select(['targetType', 'targetId', 'kind', 'summary', 'createdAt'])
    .where('targetType', 'in', ['project', 'company'])
    .where(
      isAmong(
        'targetId',
        items.map(({ draft }) => draft.targetId),
      ),
    )
    .execute();
  const identity = ({ targetType, targetId, kind, summary }: Given['draft'], time = ''): string =>
    JSON.stringify([targetType, targetId, kind, summary, time]);
  const seen = new Set(stored.flatMap((row) => [identity(row), identity(row, row.createdAt)]));

  const updates: NewUpdate[] = [];
  for (const item of items) {
    const { targetType, targetId, kind, summary } = item.draft;
    const time = item.draft.createdAt && new Date(item.draft.createdAt).toISOString();
    if (seen.has(identity(item.draft, time))) continue;
    seen.add(identity(item.draft, time));
    const projectId = await findProject(turn, item);
    if (!projectId) turn.reject(item.row, 'Name the project that it is about', 'projectId');
    else
      updates.push({ targetType, targetId, projectId, kind, summary, createdAt: time ?? turn.now });
  }
  await announce(turn, updates);
}
