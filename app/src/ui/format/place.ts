import type { Units } from '@leads/contract/accounts/account';
import { metersPer, type Precision } from '@leads/contract/geography/distance';
import { formatCount } from './count';

interface Town {
  town: string | null;
  region: string | null;
}

/** "3.2 mi", "41 km". */
export function formatDistance(meters: number, units: Units): string {
  const distance = meters / metersPer[units];
  const rounded = distance < 10 ? Math.round(distance * 10) / 10 : Math.round(distance);
  return `${formatCount(rounded)} ${units}`;
}

/** The distance to a record, as sure as its position: "3.2 mi", "About 3 mi", "In the area". */
export function describeDistance(
  meters: number,
  precision: Precision | null,
  units: Units,
): string {
  if (precision === 'exact') return formatDistance(meters, units);
  const whole = Math.round(meters / metersPer[units]);
  return whole === 0 ? 'In the area' : `About ${formatCount(whole)} ${units}`;
}

/** "Kenai, AK", or as much of it as is known. */
export function formatTown(place: Town): string {
  return [place.town, place.region].filter(Boolean).join(', ');
}

/** The address, with its town where it does not end in one. */
export function formatAddress(place: Town & { address: string }): string {
  const address = place.address.trim();
  const { town, region } = place;

  const endsInRegion =
    !!region &&
    address
      .split(/[\s,]+/)
      .slice(-3)
      .includes(region);
  // A street may be named after its town, so a part must be the town alone, or with a postal code.
  const namesTown = address.split(',').some(
    (part) =>
      part
        .trim()
        .replace(/\s+\S*\d.*/, '')
        .toLowerCase() === town?.toLowerCase(),
  );
  if (endsInRegion || namesTown) return address;
  return [address, formatTown(place)].filter(Boolean).join(', ');
}
