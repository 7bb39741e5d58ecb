import type { ProjectSummary } from '@leads/contract/catalogue/records';
import type { PlatformOSType } from 'react-native';
import { formatAddress } from '../../ui/format/place';

export type Destination = Pick<
  ProjectSummary,
  'address' | 'town' | 'region' | 'lat' | 'lon' | 'precision'
>;

/** An approximate point would lead to the middle of town, so the map app is given the address. */
export function directionsUrl(to: Destination, system: PlatformOSType): string | undefined {
  const place = encodeURIComponent(
    to.precision === 'exact' ? `${to.lat},${to.lon}` : formatAddress(to),
  );
  if (!place) return undefined;
  if (system === 'ios') return `https://maps.apple.com/?daddr=${place}`;
  if (system === 'android') return `geo:0,0?q=${place}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${place}`;
}
