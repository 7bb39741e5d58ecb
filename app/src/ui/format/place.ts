import type { Units } from '@leads/contract/accounts/account';
import { metersPer } from '@leads/contract/geography/distance';
import { formatCount } from './count';

/** "3.2 mi", "41 km". */
export function formatDistance(meters: number, units: Units): string {
  const distance = meters / metersPer[units];
  const rounded = distance < 10 ? Math.round(distance * 10) / 10 : Math.round(distance);
  return `${formatCount(rounded)} ${units}`;
}

/** "Kenai, AK", or as much of it as is known. */
export function formatTown(place: { town: string | null; region: string | null }): string {
  return [place.town, place.region].filter(Boolean).join(', ');
}
