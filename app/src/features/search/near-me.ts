import type { Search } from '../../api/search';
import { useDevicePosition, type DevicePosition } from '../map/device-position';
import { toSearch, type SearchState } from './search-state';

interface Located {
  /** Missing while a search near the device has no position. Never store it: store the state. */
  search: Search | undefined;
  device: DevicePosition;
}

/** The request for a search, with "near me" resolved on the device. */
export function useLocatedSearch(state: SearchState): Located {
  const device = useDevicePosition(!!state.nearMe);
  return { search: toSearch(state, device.point), device };
}
