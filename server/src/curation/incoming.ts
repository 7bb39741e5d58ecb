import type { Item } from '../intake/batches';
import type { TableName } from '../intake/records';
import type { Turn } from '../intake/writing/turn';
import { keepNews } from './merged-records';
import { findFates, type Fate, type Reference } from './retirements';

/** A field of a record that holds an id. */
interface Link extends Reference {
  holder: Record<string, unknown>;
  field: string;
}

function links(holder: object, kinds: Record<string, Reference['kind']>): Link[] {
  const fields = holder as Link['holder'];
  return Object.entries(kinds).flatMap(([field, kind]) => {
    const id = fields[field];
    return typeof id === 'string' ? { holder: fields, field, kind, id } : [];
  });
}

const linksOf: { [Table in TableName]: (item: Item<Table>) => Link[] } = {
  projects: ({ draft }) => links(draft.fresh, { id: 'project' }),
  companies: ({ draft }) => links(draft.record, { id: 'company' }),
  contacts: ({ draft }) => links(draft, { id: 'contact', companyId: 'company' }),
  participations: ({ draft }) =>
    links(draft, { projectId: 'project', companyId: 'company', contactId: 'contact' }),
  documents: ({ draft }) => links(draft, { id: 'document', projectId: 'project' }),
  updates: ({ draft }) => links(draft, { targetId: draft.targetType, projectId: 'project' }),
};

function redirect({ holder, field, kind }: Link, { currentId, isGone }: Fate): void {
  if (isGone) holder[field] = null;
  // The survivor has this file under details of its own, which are not to be overwritten.
  else if (kind === 'document') holder[field] = undefined;
  else holder[field] = currentId;
}

/**
 * Leaves out what was withdrawn or erased, and points old ids at their survivors. Two records may
 * then be about one row, so they come in rounds, in each of which no two are.
 */
export async function applyCuration<Table extends TableName>(
  turn: Turn,
  table: Table,
  items: Item<Table>[],
): Promise<Item<Table>[][]> {
  const linked = items.map((item) => ({ item, links: linksOf[table](item) }));
  const fateOf = await findFates(
    turn.tx.db,
    linked.flatMap((one) => one.links),
  );
  const kept = linked.filter(({ item, links }) => {
    const gone = links.find((link) => link.field !== 'contactId' && fateOf(link)?.isGone);
    const fate = gone?.kind === 'contact' ? 'erased' : 'withdrawn';
    if (gone) turn.warn(item.row, `Left out, since the ${gone.kind} was ${fate}`);
    return !gone;
  });
  await keepNews(
    turn,
    table,
    kept.map(({ item }) => item),
  );

  const rounds: Item<Table>[][] = [[]];
  const earlier = new Map<string, number>();
  for (const { item, links } of kept) {
    const retired = links.flatMap((link) => {
      const fate = fateOf(link);
      if (fate) redirect(link, fate);
      return fate && !fate.isGone ? link : [];
    });
    let round = 0;
    if (retired.length > 0) {
      const ids = links.flatMap(({ holder, field }) =>
        field === 'contactId' ? [] : holder[field],
      );
      round = (earlier.get(ids.join('\0')) ?? 0) + 1;
      earlier.set(ids.join('\0'), round);
      if (table === 'participations') Object.assign(item.draft, { onlyFillsGaps: true });
    }
    (rounds[round] ??= []).push(item);
  }
  return rounds;
}
