import type { Selectable } from 'kysely';
import { companySearchVector } from '../../catalogue/search-text';
import type { Tables } from '../../database/schema';
import type { Item } from '../batches';
import { firmKey } from '../firm-names';
import { reposition, type Position } from '../position';
import { learnStreets, moveOntoStreets, type StreetAddress } from '../streets';
import { byId, insertAll, isAmong, updateAll } from './bulk';
import { isSame, noteForAlerts, overlay, type Turn } from './turn';

export type CompanyRow = Omit<
  Selectable<Tables['companies']>,
  'search' | 'createdAt' | 'updatedAt'
>;

export interface CompanyChange {
  before: CompanyRow | undefined;
  after: CompanyRow;
  streetKey: string | null;
}

const OWN_FIELDS = [
  'name',
  'type',
  'website',
  'phone',
  'preferredBuildingTypes',
  'specifiedProducts',
  'avgProjectValue',
  'avgProjectCurrency',
] as const;

export function blankCompany(id: string, name: string, position: Position): CompanyRow {
  return {
    id,
    name,
    matchKey: firmKey(name),
    type: 'other',
    website: null,
    phone: null,
    preferredBuildingTypes: null,
    specifiedProducts: null,
    avgProjectValue: null,
    avgProjectCurrency: null,
    ...position,
  };
}

/** Oldest first. */
export function findCompanies(
  { tx }: Turn,
  column: 'id' | 'matchKey',
  values: string[],
): Promise<CompanyRow[]> {
  return tx.db
    .selectFrom('companies')
    .select([
      'id',
      'matchKey',
      ...OWN_FIELDS,
      'address',
      'town',
      'region',
      'lat',
      'lon',
      'precision',
    ])
    .where(isAmong(column, values))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function saveCompanies(turn: Turn, changes: CompanyChange[]): Promise<void> {
  if (turn.isDryRun) return;
  const { db } = turn.tx;
  const relocated = changes.flatMap(({ before, after, streetKey }): StreetAddress | [] =>
    before?.lat === after.lat && before.lon === after.lon ? [] : { position: after, streetKey },
  );
  await learnStreets(db, relocated);
  await moveOntoStreets(db, relocated);

  const updatedAt = turn.now.toISOString();
  const stamp = ({ after }: CompanyChange): CompanyRow & { search: string; updatedAt: string } => ({
    ...after,
    search: companySearchVector(after),
    updatedAt,
  });
  const created = changes.filter(({ before }) => !before).map(stamp);
  const changed = changes.filter(({ before, after }) => before && !isSame(before, after));
  await noteForAlerts(turn, 'company', created);
  await insertAll(
    db,
    'companies',
    created.map((row) => ({ ...row, createdAt: updatedAt })),
  );
  await updateAll(db, 'companies', changed.map(stamp));
}

export async function writeCompanies(turn: Turn, items: Item<'companies'>[]): Promise<void> {
  const known = byId(
    await findCompanies(
      turn,
      'id',
      items.map(({ draft }) => draft.record.id),
    ),
  );
  const changes = items.map(({ draft: { record, position, streetKey } }) => {
    const before = known.get(record.id);
    const base = before
      ? { ...before, ...reposition(before, position) }
      : blankCompany(record.id, record.name, position);
    const after = overlay(base, record, OWN_FIELDS);
    return { before, after: { ...after, matchKey: firmKey(after.name) }, streetKey };
  });
  await saveCompanies(turn, changes);
}
