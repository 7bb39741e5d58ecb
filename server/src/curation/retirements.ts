import type { Insertable } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { isAmong } from '../intake/writing/bulk';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { RetiredKind } from './tables';

export interface Reference {
  kind: RetiredKind;
  id: string;
}

export interface Fate {
  name: string;
  /** The id that it goes by now. */
  currentId: string;
  /** It, or what it was merged into, is withdrawn or erased. */
  isGone: boolean;
}

const storedId = ({ kind, id }: Reference): string => (kind === 'contact' ? sha256(id) : id);

/** One query, however many ids. The function that it gives knows nothing of an id in use. */
export async function findFates(
  db: Db,
  references: Reference[],
): Promise<(reference: Reference) => Fate | undefined> {
  const rows = await db
    .selectFrom('retirements as own')
    .leftJoin('retirements as survivor', (join) =>
      join.onRef('survivor.id', '=', 'own.survivorId').onRef('survivor.kind', '=', 'own.kind'),
    )
    .select(['own.kind', 'own.id', 'own.name', 'own.survivorId', 'survivor.id as withdrawnId'])
    .where(isAmong('own.id', references.map(storedId)))
    .execute();
  const byKey = new Map(rows.map((row) => [`${row.kind} ${row.id}`, row]));
  return (reference) => {
    const row = byKey.size > 0 && byKey.get(`${reference.kind} ${storedId(reference)}`);
    if (!row) return undefined;
    const { name, survivorId, withdrawnId } = row;
    return { name, currentId: survivorId ?? reference.id, isGone: !survivorId || !!withdrawnId };
  };
}

export async function findFate(db: Db, reference: Reference): Promise<Fate | undefined> {
  return (await findFates(db, [reference]))(reference);
}

export async function retire(db: Db, row: Insertable<Tables['retirements']>): Promise<void> {
  const { kind, id, survivorId } = row;
  if (survivorId) {
    await db
      .updateTable('retirements')
      .set({ survivorId })
      .where((eb) => eb.and({ kind, survivorId: id }))
      .execute();
  }
  await db
    .insertInto('retirements')
    .values({ ...row, id: storedId(row) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export class WithdrawnDocument extends Refusal {
  constructor(id: string) {
    super('conflict', `It was withdrawn. To load it again: leads reinstate document ${id}`);
  }
}

export async function refuseWithdrawnDocument(
  db: Db,
  { id = '', projectId, hash }: { id?: string; projectId: string; hash: string },
): Promise<void> {
  const withdrawn = await db
    .selectFrom('retirements')
    .select('id')
    .where((eb) => eb.and({ kind: 'document', survivorId: null }))
    .where((eb) => eb.or([eb('id', '=', id), eb.and({ projectId, hash })]))
    .executeTakeFirst();
  if (withdrawn) throw new WithdrawnDocument(withdrawn.id);
}
