import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import { useQuery } from '@tanstack/react-query';
import { locateDevice } from '../../platform/location';
import type { Whereabouts } from '../../platform/whereabouts';

/** A smaller change is the receiver's noise, and would move the map at every return to the app. */
const LEAST_MOVE_METERS = 150;

const problems = {
  denied: 'Location is turned off for this app.',
  unavailable: 'Your location could not be found.',
};

export interface DevicePosition {
  point?: Point;
  /** Why there is no point, in words. With neither, it is still being found. */
  problem?: string;
  retry: () => void;
}

function steady(last: Whereabouts | undefined, next: Whereabouts): Whereabouts {
  if (typeof last !== 'object' || next === 'denied') return next;
  return next === 'unavailable' || distanceMeters(last, next) < LEAST_MOVE_METERS ? last : next;
}

/** Asks for permission when first wanted. The position is held in memory and nowhere else. */
export function useDevicePosition(isWanted: boolean): DevicePosition {
  const { data, refetch } = useQuery({
    queryKey: ['device-position'],
    queryFn: async ({ client, queryKey }): Promise<Whereabouts> =>
      steady(client.getQueryData(queryKey), await locateDevice()),
    enabled: isWanted,
  });
  const retry = (): void => void refetch();
  if (!isWanted || !data) return { retry };
  return typeof data === 'string' ? { problem: problems[data], retry } : { point: data, retry };
}
