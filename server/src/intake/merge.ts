import { isDeepStrictEqual } from 'node:util';
import { place, type Placement, type Whereabouts } from '@leads/places/placing';
import type { Precision } from '@leads/contract/geography/distance';

type Placed = Pick<Placement, 'town' | 'region' | 'lat' | 'lon'> & {
  address: string;
  precision: Precision | null;
};

/** The named fields that a record gives, over `base`. A field that it leaves out erases nothing. */
export function overlay<Row extends object>(
  base: Row,
  record: object,
  fields: (keyof Row & string)[],
): Row {
  const given = Object.entries(record).filter(([field]) => (fields as string[]).includes(field));
  return { ...base, ...Object.fromEntries(given) };
}

export function isSame(known: object, row: object): boolean {
  return isDeepStrictEqual(known, { ...known, ...row });
}

/** Keeps the known position unless the record gives a point or says that it is somewhere else. */
export function locate(
  record: Whereabouts,
  known: Placed | undefined,
  warn: (message: string) => void,
): Placed {
  const address = record.address ?? known?.address ?? '';
  const { town, region, lat, lon, precision, warnings } = place({ ...record, address });
  if (known && precision !== 'exact' && address === known.address) {
    const isElsewhere =
      (record.town && town !== known.town) || (record.region && region !== known.region);
    if (!isElsewhere) {
      const { town, region, lat, lon, precision } = known;
      return { address, town, region, lat, lon, precision };
    }
  }
  warnings.forEach(warn);
  if (precision === null && address)
    warn('The address could not be placed, so it is not on the map');
  return { address, town, region, lat, lon, precision };
}
