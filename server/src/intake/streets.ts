import { distanceMeters } from '@leads/contract/geography/distance';
import { townKey } from '@leads/places/names';
import type { LearnedStreet } from '@leads/places/streets';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { isPlaced, type Position } from './position';

export interface StreetAddress {
  position: Position;
  streetKey: string | null;
}

/** About 5 km from north to south. The middle of a longer street says no more than a ZIP code. */
const MAX_SPAN_DEGREES = 0.05;
/** Further than this from a record's ZIP code, it is another stretch of the street. */
const MAX_METERS_FROM_ZIP = 5000;

const isShort = sql<boolean>`greatest(north - south, east - west) <= ${sql.lit(MAX_SPAN_DEGREES)}`;
const middle = (from: string, to: string): ReturnType<typeof sql<number>> =>
  sql<number>`round((${sql.ref(from)} + ${sql.ref(to)}) * 5e5) / 1e6`;

function asTable(addresses: StreetAddress[]): ReturnType<typeof sql> | undefined {
  const rows = addresses.flatMap(({ position: { town, region, lat, lon }, streetKey }, n) =>
    town && region && streetKey
      ? { n, region, town_key: townKey(town), key: streetKey, lat, lon }
      : [],
  );
  if (rows.length === 0) return undefined;
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
    as given (n integer, region text, town_key text, key text, lat float8, lon float8)`;
}

export async function learnStreets(db: Db, addresses: StreetAddress[]): Promise<void> {
  const given = asTable(addresses.filter(({ position }) => position.precision === 'exact'));
  if (!given) return;
  await sql`
    insert into streets as known
    select region, town_key, key, min(lat), max(lat), min(lon), max(lon) from ${given} group by 1, 2, 3
    on conflict (region, town_key, key) do update set
      south = least(known.south, excluded.south), north = greatest(known.north, excluded.north),
      west = least(known.west, excluded.west), east = greatest(known.east, excluded.east)
    where excluded.south < known.south or excluded.north > known.north
      or excluded.west < known.west or excluded.east > known.east`.execute(db);
}

/** Moves each position that has only a town or a ZIP code onto its street, if that is known. */
export async function moveOntoStreets(db: Db, addresses: StreetAddress[]): Promise<void> {
  const vague = addresses.filter(
    ({ position: { precision } }) => precision === 'town' || precision === 'postal',
  );
  const given = asTable(vague);
  if (!given) return;
  const { rows } = await sql<{ n: number; lat: number; lon: number }>`
    select n, street.* from ${given}, lateral (
      select ${middle('south', 'north')} as lat, ${middle('west', 'east')} as lon from streets
      where (region, town_key, key) = (given.region, given.town_key, given.key) and ${isShort} limit 1
    ) as street`.execute(db);
  for (const { n, ...point } of rows) {
    const position = vague[n]?.position;
    if (!position || !isPlaced(position)) continue;
    if (position.precision === 'town' || distanceMeters(position, point) <= MAX_METERS_FROM_ZIP) {
      Object.assign(position, point, { precision: 'street' });
    }
  }
}

export function streetsOf(
  db: Db,
  { town, region }: { town: string; region: string },
): Promise<LearnedStreet[]> {
  return db
    .selectFrom('streets')
    .select(['key', middle('south', 'north').as('lat'), middle('west', 'east').as('lon')])
    .where('region', '=', region)
    .where('townKey', '=', townKey(town))
    .where(isShort)
    .orderBy('key')
    .execute();
}
