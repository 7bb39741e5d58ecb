import { FIX_TIMEOUT_MS, RECENT_FIX_MS, type Whereabouts } from './whereabouts';

export function locateDevice(): Promise<Whereabouts> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { maximumAge: RECENT_FIX_MS, timeout: FIX_TIMEOUT_MS },
    ),
  );
}
