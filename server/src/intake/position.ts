import { distanceMeters, type Point, type Precision } from '@leads/contract/geography/distance';
import { parseAddress } from '@leads/places/address';
import { streetKey } from '@leads/places/streets';
import { FAR_FROM_TOWN_METERS } from '@leads/places/town-matching';

export interface Position {
  address: string;
  town: string | null;
  region: string | null;
  lat: number | null;
  lon: number | null;
  precision: Precision | null;
}

const coarseToFine: (Precision | null)[] = [null, 'town', 'postal', 'street', 'exact'];

export function isPlaced<Row extends Position>(row: Row): row is Row & Point {
  return row.precision !== null;
}

/** An address without a number may be a building's name, or "To be announced". */
function isOnAnotherStreet(known: string, given: string): boolean {
  if (known === given || !/\d/.test(known) || !/\d/.test(given)) return false;
  const [before, after] = [known, given].map((address) => streetKey(parseAddress(address).street));
  return Boolean(before && after) && before !== after;
}

function hasMoved(known: Position, given: Position): boolean {
  if (!isPlaced(known) || !isPlaced(given)) return false;
  if (isOnAnotherStreet(known.address, given.address)) return true;
  if (known.town === given.town && known.region === given.region) return false;
  // A site near a boundary is listed now under one town and now under the other.
  return known.precision !== 'exact' || distanceMeters(known, given) > FAR_FROM_TOWN_METERS;
}

/** A record never makes a position less precise, unless it says that the place is another. */
export function reposition(known: Position, given: Position): Position {
  const isFiner = coarseToFine.indexOf(known.precision) > coarseToFine.indexOf(given.precision);
  const { lat, lon, precision } = isFiner && !hasMoved(known, given) ? known : given;
  return {
    address: given.address || known.address,
    town: given.town ?? known.town,
    region: given.region ?? known.region,
    lat,
    lon,
    precision,
  };
}
