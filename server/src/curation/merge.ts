import type { RouteReply } from '@leads/contract/api/route';
import type { curationOperatorRoutes } from '@leads/contract/curation/operator-routes';
import type { Selectable } from 'kysely';
import { companySearchVector, projectSearchVector } from '../catalogue/search-text';
import { targetTables } from '../catalogue/targets';
import type { Context, Transaction } from '../context';
import type { Db, Tables } from '../database/schema';
import { recountDocuments } from '../documents/count';
import { firmId, firmIdentity } from '../intake/firm-names';
import { Refusal } from '../refusal';
import { markProjectsStale } from '../standing/stale';
import { withdrawUpdates } from '../updates/record';
import { curate } from './curate';
import { moveActivity, moveParticipations, moveRows, type Pair } from './move-rows';
import { findFate, retire } from './retirements';

type Project = Selectable<Tables['projects']>;
type Company = Selectable<Tables['companies']>;

interface Merge<Row> extends Pair {
  duplicate: Row;
  survivor: Row;
  now: Date;
}

const position = ['lat', 'lon', 'precision', 'town', 'region'] as const;

const isBlank = (value: unknown): boolean => value === null || value === '';

/** Where the survivor's `telling` fields are all blank, it takes the duplicate's, and `also` those. */
function withGapsFilled<Row extends object>(
  { survivor, duplicate }: Merge<Row>,
  gaps: { telling: (keyof Row)[]; also?: readonly (keyof Row)[] }[],
): Row {
  const filled = { ...survivor };
  for (const { telling, also = [] } of gaps) {
    const isGapIn = (row: Row): boolean => telling.every((field) => isBlank(row[field]));
    if (!isGapIn(survivor) || isGapIn(duplicate)) continue;
    for (const field of [...telling, ...also]) filled[field] = duplicate[field] ?? survivor[field];
  }
  return filled;
}

const each = <Field>(...fields: Field[]): { telling: Field[] }[] =>
  fields.map((field) => ({ telling: [field] }));

/** A file that both projects have is kept once, and the other's id leads to it. */
async function dropRepeatedDocuments(db: Db, merge: Merge<Project>): Promise<void> {
  const repeated = await db
    .selectFrom('documents as own')
    .innerJoin('documents as twin', 'twin.hash', 'own.hash')
    .select(['own.id', 'own.title as name', 'twin.id as survivorId'])
    .where('own.projectId', '=', merge.duplicateId)
    .where('twin.projectId', '=', merge.survivorId)
    .execute();
  for (const document of repeated) {
    await withdrawUpdates(db, { id: document.id, projectId: merge.duplicateId });
    await db.deleteFrom('documents').where('id', '=', document.id).execute();
    await retire(db, { ...document, kind: 'document', retiredAt: merge.now });
  }
}

/** The tables whose rows move, each with the columns by which a row may be the survivor's twin. */
const ofProjects = {
  documents: undefined,
  documentPassages: undefined,
  documentSections: undefined,
  documentMentions: undefined,
  documentDeadlines: undefined,
  documentBidDates: undefined,
  updates: undefined,
  retirements: undefined,
  projectListings: [],
  bidMoves: ['fromDate', 'movedOn'],
  corrections: ['brandId', 'section'],
  reminders: ['userId', 'closesOn'],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

async function mergeProjects(tx: Transaction, merge: Merge<Project>): Promise<void> {
  const { db } = tx;
  const { survivorId, now } = merge;
  const filled = withGapsFilled(merge, [
    ...each<keyof Project>('buildingType', 'description', 'address', 'town', 'region'),
    { telling: ['valueMin', 'valueMax'], also: ['currency'] },
    { telling: ['bidDate'], also: ['bidTime'] },
    { telling: ['precision'], also: position },
  ]);
  await db
    .updateTable('projects')
    .set({ ...filled, search: projectSearchVector(filled), updatedAt: now })
    .where('id', '=', survivorId)
    .execute();
  await dropRepeatedDocuments(db, merge);
  for (const [table, sameIf] of Object.entries(ofProjects)) {
    await moveRows(db, merge, table as keyof Tables, { column: 'projectId', sameIf });
  }
  await recountDocuments(db, survivorId);
  await markProjectsStale(tx, [survivorId], { silent: true });
}

async function mergeCompanies({ db }: Transaction, merge: Merge<Company>): Promise<void> {
  const { survivorId, duplicate, now } = merge;
  const filled = withGapsFilled(merge, [
    ...each<keyof Company>('website', 'phone', 'preferredBuildingTypes', 'specifiedProducts'),
    ...each<keyof Company>('address', 'town'),
    { telling: ['avgProjectValue'], also: ['avgProjectCurrency'] },
    { telling: ['precision'], also: position },
  ]);
  const type = filled.type === 'other' ? duplicate.type : filled.type;
  await db
    .updateTable('companies')
    .set({ ...filled, type, search: companySearchVector(filled), updatedAt: now })
    .where('id', '=', survivorId)
    .execute();
  await moveRows(db, merge, 'contacts', { column: 'companyId' });

  // A list that names either firm without an id would otherwise make it anew.
  for (const { name, matchKey, region } of [duplicate, merge.survivor]) {
    const id = firmId(firmIdentity(matchKey, region));
    const holder = db.selectFrom('companies').select('id').where('id', '=', id);
    if (await holder.executeTakeFirst()) continue;
    await retire(db, { kind: 'company', id, name, survivorId, retiredAt: now });
  }
}

const nameOf = (row: Project | Company): string => ('title' in row ? row.title : row.name);

/** Asking again for a merge that is done changes nothing. */
export function mergeRecords(
  context: Context,
  pair: Pair,
): Promise<RouteReply<typeof curationOperatorRoutes.merge>> {
  const { kind, duplicateId, survivorId } = pair;
  if (duplicateId === survivorId) throw new Refusal('invalid', `Name two different ${kind} ids`);
  const missing = (id: string): Refusal => new Refusal('not_found', `No ${kind} has the id ${id}`);

  return curate(context, async (tx, now) => {
    const { db } = tx;
    const rows = (await db
      .selectFrom(targetTables[kind])
      .selectAll()
      .where('id', 'in', [duplicateId, survivorId])
      .forUpdate()
      .execute()) as (Project | Company)[];
    const [duplicate, survivor] = [duplicateId, survivorId].map((wanted) =>
      rows.find(({ id }) => id === wanted),
    );
    if (!survivor) throw missing(survivorId);
    if (!duplicate) {
      const fate = await findFate(db, { kind, id: duplicateId });
      if (fate?.currentId !== survivorId) throw missing(duplicateId);
      return { duplicate: fate, survivor: { name: nameOf(survivor) } };
    }

    await db
      .insertInto('mergedRecords')
      .values(rows.map((row) => ({ kind, id: row.id, lastSaid: { ...row, search: undefined } })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const merge = { ...pair, duplicate, survivor, now };
    if (kind === 'project') await mergeProjects(tx, merge as Merge<Project>);
    else await mergeCompanies(tx, merge as Merge<Company>);
    await moveParticipations(db, pair);
    await moveActivity(db, pair);
    await db.deleteFrom(targetTables[kind]).where('id', '=', duplicateId).execute();
    const name = nameOf(duplicate);
    await retire(db, { kind, id: duplicateId, name, survivorId, retiredAt: now });
    return { duplicate: { name }, survivor: { name: nameOf(survivor) } };
  });
}
